import { capitalize } from '@dishvane/core';

import type { Random } from '../random';
import type { Composition, SectionPlan, SyntheticDish } from './composition';
import type { PhraseWriter } from './phraseWriter';
import type { Theme } from './theme';
import { applyLetterCase, measureText, type TextRun } from './typesetter';

const MAX_BRIEF_NAME_LENGTH = 26;
const MAX_ATTEMPT_COUNT = 20;
const QUANTITIES = [
  '300 g',
  '250g',
  '0,33 l',
  '0.5 l',
  '12 oz',
  '(6 pcs)',
  '(4)',
  '175ml',
  '(540 kcal)',
  '200/50 g',
];
const MARK_CODES = {
  none: [],
  diet: ['V', 'VG', 'GF', 'DF'],
  letters: [...'ACDFGHLM'],
  numbers: ['1', '2', '3', '4', '7', '9', '11'],
};

function writeName(theme: Theme, writer: PhraseWriter, minLength = 0): string {
  const maxLength = theme.hasBriefNames ? MAX_BRIEF_NAME_LENGTH : Infinity;
  for (let attempt = 1; ; attempt += 1) {
    const name = writer.writePhrase('names');
    if (attempt === MAX_ATTEMPT_COUNT || (name.length >= minLength && name.length <= maxLength))
      return name;
  }
}

function writeDescription(random: Random, theme: Theme, writer: PhraseWriter): string {
  return theme.hasBriefDescriptions
    ? Array.from({ length: random.getInteger(1, 3) }, writer.writeIngredient).join(', ')
    : writer.writePhrase('descriptions');
}

export function writeDish(
  { random, theme, writer, alternateWriter }: Composition,
  plan: SectionPlan
): SyntheticDish {
  const { styles } = theme;
  const count =
    !theme.itemPrefix && random.getBoolean(0.03) ? `${random.pickElement([2, 3, 6, 12])} ` : '';
  const hasDescription = plan.hasDescriptions && random.getBoolean(theme.descriptionShare);
  const minNameLength =
    theme.hasLongNames &&
    theme.descriptionShare === 0 &&
    !theme.hasBriefNames &&
    random.getBoolean(0.7)
      ? MAX_BRIEF_NAME_LENGTH
      : 0;
  const writeCourse = () =>
    random.pickElement(['', '', '', '1 ', '2 ']) +
    capitalize(writeName({ ...theme, hasBriefNames: true }, writer));
  return {
    name: applyLetterCase(
      count +
        (plan.hasShortNames && random.getBoolean(0.8)
          ? writer.writeIngredient()
          : writeName(theme, writer, minNameLength)),
      styles.name
    ),
    alternateName:
      theme.alternatePlacement === 'none'
        ? ''
        : applyLetterCase(alternateWriter.writePhrase('names'), styles.alternate),
    description: hasDescription
      ? applyLetterCase(
          theme.hasSetMeals
            ? Array.from({ length: random.getInteger(3, 5) }, writeCourse).join(', ')
            : writeDescription(random, theme, writer),
          styles.description
        )
      : '',
    price: plan.pricePlacement === 'none' ? null : (plan.groupPrice ?? writer.writePrice()),
  };
}

/** Writes further dishes for the same line, as many as fit into `width`. */
export function writeListedNames(
  composition: Composition,
  plan: SectionPlan,
  width: number
): TextRun[] {
  const style = composition.theme.styles.name;
  const dish = writeDish(composition, plan);
  const text = `${plan.listSeparator} ${dish.name}`;
  const remainingWidth = width - measureText(`  ${text}`, style);
  if (remainingWidth < 0) return [];
  return [
    { text, style, role: 'name', itemIndex: composition.dishes.push(dish) - 1 },
    ...writeListedNames(composition, plan, remainingWidth),
  ];
}

export function writeQuantity({ random, theme }: Composition): string {
  return random.getBoolean(theme.quantityShare) ? random.pickElement(QUANTITIES) : '';
}

export function writeOrigin({ random, writer }: Composition): string {
  return Array.from({ length: random.getInteger(1, 2) }, () =>
    capitalize(writer.writeUnknownWord())
  ).join(', ');
}

export function writeMarks({ random, theme }: Composition): string {
  const codes = MARK_CODES[theme.markKind].filter(() =>
    random.getBoolean(theme.markKind === 'diet' ? 0.15 : 0.3)
  );
  return codes.length > 0 ? theme.markFormat.replace('_', codes.join(',')) : '';
}
