import type { LanguageCode } from '@dishvane/core';

import { calculateSum } from '../../../src/collections';
import { composeItem } from './composeItem';
import { addGap, type Composition, createRun, type SectionPlan } from './composition';
import { addOptionList } from './optionLists';
import { getPriceColumnWidth } from './priceColumns';
import { addSizeLabels } from './sectionHeader';
import { scaleTheme } from './theme';
import { type Frame, measureText, type TextRun } from './typesetter';
import { writeDish } from './writeDish';

const ALTERNATIVE_WORDS: Partial<Record<LanguageCode, string>> = {
  en: 'or',
  fr: 'ou',
  pt: 'ou',
  de: 'oder',
  it: 'oppure',
  nl: 'of',
};

/** Adds a few items with one price, which stands beside their middle. */
function addItemsWithSharedPrice(composition: Composition, plan: SectionPlan, frame: Frame): void {
  const { random, theme, writer, typesetter, dishes } = composition;
  const [itemIndex, wordIndex, price] = [
    dishes.length,
    typesetter.words.length,
    writer.writePrice(),
  ];
  for (let count = random.getInteger(2, 4); count > 0; count -= 1) {
    composeItem(
      composition,
      { ...plan, hasDescriptions: false, pricePlacement: 'heading', groupPrice: price },
      { ...frame, right: frame.right - getPriceColumnWidth(composition) }
    );
  }
  for (const dish of dishes.slice(itemIndex)) dish.priceOwnerIndex = itemIndex;
  const baseline = (typesetter.words[wordIndex]!.baseline + typesetter.words.at(-1)!.baseline) / 2;
  typesetter.addToRow(
    [{ text: price, style: theme.styles.price, role: 'price', itemIndex }],
    { ...frame, alignment: 'right' },
    baseline
  );
  addGap(composition, 1);
}

/** Adds a paragraph of items that are each followed by their price. */
function addItemsInParagraph(composition: Composition, plan: SectionPlan, frame: Frame): void {
  const { random, theme, typesetter, dishes } = composition;
  const { name, price } = theme.styles;
  const separator = theme.pricePrefix.trim().replace('...', '•');
  const runs: TextRun[] = [];
  for (let count = random.getInteger(2, 4); count > 0; count -= 1) {
    const dish = writeDish(composition, { ...plan, hasDescriptions: false });
    const itemIndex = dishes.length;
    const itemRuns: TextRun[] = [
      { text: runs.length > 0 ? separator : '', style: name, role: 'mark', itemIndex },
      { text: dish.name, style: name, role: 'name', itemIndex, gapEm: separator ? 0 : 0.3 },
      { text: dish.price ?? '', style: price, role: 'price', itemIndex },
    ];
    const width = calculateSum([...runs, ...itemRuns], (run) =>
      measureText(`${run.text}  `, run.style)
    );
    if (runs.length > 0 && width > frame.right - frame.left) break;
    dishes.push(dish);
    runs.push(...itemRuns);
  }
  typesetter.addParagraph(runs, frame);
}

function addCard(composition: Composition, plan: SectionPlan, frame: Frame): void {
  const { random, theme, writer, typesetter } = composition;
  const scale = random.getBoolean(0.25) ? random.getNumber(0.8, 1.6) : 1;
  composeItem({ ...composition, theme: scaleTheme(theme, scale) }, plan, frame);
  if (!random.getBoolean(0.12)) return;
  // Text in the next picture: a badge or a brand.
  addGap(composition, 2);
  typesetter.addParagraph([createRun(writer.writeUnknownWord(), theme.styles.note, 'other')], {
    ...frame,
    alignment: 'right',
  });
}

function selectListDesign({ random, theme }: Composition, plan: SectionPlan): typeof composeItem {
  if (theme.hasCards) return addCard;
  const hasDescriptions = plan.hasDescriptions && theme.descriptionShare > 0;
  if (theme.isExcerpt || theme.alternatePlacement !== 'none' || hasDescriptions) return composeItem;
  if (plan.pricePlacement.startsWith('right') && random.getBoolean(0.04))
    return addItemsWithSharedPrice;
  return plan.pricePlacement.startsWith('after') && random.getBoolean(0.25)
    ? addItemsInParagraph
    : composeItem;
}

/** Fills `frame` with at least `itemCount` items, and now and then lists of options. */
export function addItems(
  composition: Composition,
  plan: SectionPlan,
  frame: Frame,
  itemCount: number
): void {
  const { random, theme, typesetter, dishes } = composition;
  const hasAlternatives =
    plan.pricePlacement === 'none' && theme.isCentered && random.getBoolean(0.3);
  const addEntry = selectListDesign(composition, plan);
  addSizeLabels(composition, plan, frame);
  for (const end = dishes.length + itemCount; dishes.length < end;) {
    addEntry(composition, plan, frame);
    if (hasAlternatives && dishes.length < end)
      typesetter.addParagraph(
        [createRun(ALTERNATIVE_WORDS[theme.language] ?? '', theme.styles.description, 'other')],
        frame
      );
    addGap(composition, theme.itemGapEm * (plan.hasDescriptions || theme.hasCards ? 1 : 0.5));
  }
  addGap(composition, theme.sectionGapEm);
  while (random.getBoolean(theme.optionListShare)) addOptionList(composition, frame);
}
