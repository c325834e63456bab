import type { Composition, SectionPlan, SyntheticDish } from './composition';
import { addOptions, writeOptions } from './itemOptions';
import { addPriceColumns, getPriceColumnWidth } from './priceColumns';
import type { Theme } from './theme';
import {
  applyLetterCase,
  type Frame,
  measureText,
  type PlacedWord,
  type TextRun,
} from './typesetter';
import { BASE_FONT_SIZE_PX, type TypeStyle } from './typeStyles';
import { writeDish, writeListedNames, writeMarks, writeOrigin, writeQuantity } from './writeDish';

const QUANTITY_COLUMN_WIDTH_PX = 5.5 * BASE_FONT_SIZE_PX;
const MIN_NAME_WIDTH_PX = 10 * BASE_FONT_SIZE_PX;

/** Returns the parts of `dish` as runs. Each getter gives none unless the design has its placement. */
function createItemRuns(
  { theme, writer, dishes }: Composition,
  plan: SectionPlan,
  dish: SyntheticDish,
  hasPrice: boolean
) {
  const { styles } = theme;
  const itemIndex = dishes.indexOf(dish);
  const createRuns = (
    text: string,
    style: TypeStyle,
    role: TextRun['role'],
    format = '_'
  ): TextRun[] => (text ? [{ text: format.replace('_', () => text), style, role, itemIndex }] : []);
  const prices = Array.from({ length: hasPrice ? plan.sizeCount : 0 }, (_, index) =>
    index === 0
      ? createRuns(dish.price ?? '', styles.price, 'price')
      : createRuns(writer.writePrice(), styles.price, 'mark')
  ).flat();
  return {
    createRuns,
    prices,
    name: [
      ...createRuns(theme.itemPrefix.replace('#', String(itemIndex + 1)), styles.name, 'mark'),
      ...createRuns(dish.name, styles.name, 'name').map((run) => ({
        ...run,
        gapEm: theme.itemPrefixGapEm,
        hasManualBreak: measureText(run.text, run.style) > theme.maxNameWidthEm * BASE_FONT_SIZE_PX,
      })),
    ],
    getAlternate: (placement: Theme['alternatePlacement'], format?: string) =>
      theme.alternatePlacement === placement
        ? createRuns(dish.alternateName, styles.alternate, 'alternate', format)
        : [],
    getDescription: (placement: Theme['descriptionPlacement'], format?: string) =>
      theme.descriptionPlacement === placement
        ? createRuns(dish.description, styles.description, 'description', format)
        : [],
    getPrices: (placement: Theme['pricePlacement']) =>
      (plan.pricePlacement === placement ? prices : []).map((run, index) => ({
        ...run,
        text:
          (index > 0 ? '/ ' : placement.startsWith('after') ? theme.pricePrefix : '') + run.text,
        gapEm: index > 0 ? 0 : theme.priceGapEm,
      })),
  };
}
type ItemRuns = ReturnType<typeof createItemRuns>;

/** Returns what follows the name and its marks in their paragraph. */
function listInlineRuns({ alternateFormat, inlineFormat }: Theme, runs: ItemRuns): TextRun[] {
  const [prices, description] = [
    runs.getPrices('afterName'),
    runs.getDescription('inline', inlineFormat),
  ];
  return [
    ...runs.getAlternate('inline', alternateFormat),
    ...(inlineFormat === '_' ? [...prices, ...description] : [...description, ...prices]),
    ...(runs.getDescription('below').length > 0 ? [] : runs.getPrices('afterDescription')),
  ];
}

/** Sets the paragraphs below the name, and adds a translated description to `dish`. */
function addBody(
  composition: Composition,
  dish: SyntheticDish,
  runs: ItemRuns,
  frame: Frame
): PlacedWord[] {
  const { random, theme, alternateWriter, typesetter } = composition;
  const style = theme.styles.description;
  const isList = random.getBoolean(theme.ingredientListShare);
  const description = runs
    .getDescription('below', isList ? '_' : theme.descriptionFormat)
    .flatMap((run) =>
      (isList ? run.text.split(/, |、/) : [run.text]).map((text) => [{ ...run, text }])
    );
  const translation =
    theme.isFullyTranslated && theme.alternatePlacement !== 'mirrored' && description.length > 0
      ? applyLetterCase(alternateWriter.writePhrase('descriptions'), style)
      : '';
  if (translation) dish.description += ` ${translation}`;
  description.at(-1)?.push(...runs.getPrices('afterDescription'));
  const alternate = runs.getAlternate('below');
  const words = [
    ...(translation ? [] : [alternate]),
    runs.getPrices('belowName'),
    ...description,
    ...(translation ? [alternate, runs.createRuns(translation, style, 'description')] : []),
  ].flatMap((paragraph) => typesetter.addParagraph(paragraph, frame));
  const alignment = frame.alignment === 'left' && theme.priceGapEm > 0 ? 'right' : frame.alignment;
  typesetter.addParagraph(runs.getPrices('belowDescription'), { ...frame, alignment });
  return words;
}

/** Returns the word after which a column of prices follows, among the `words` of an item. */
function findPriceAnchor(
  words: PlacedWord[],
  { pricePlacement }: SectionPlan,
  frame: Frame
): PlacedWord | undefined {
  const [first, last] = [
    words.findLast((word) => word.baseline === words[0]?.baseline),
    words.at(-1),
  ];
  if (pricePlacement === 'rightOfMiddle' && first && last)
    return { ...first, right: frame.right, baseline: (first.baseline + last.baseline) / 2 };
  return pricePlacement === 'rightOfLastLine' ? last : first;
}

/** Writes one item and sets it in `itemFrame` as the theme and `plan` prescribe. */
export function composeItem(composition: Composition, plan: SectionPlan, itemFrame: Frame): void {
  const { theme, typesetter, dishes } = composition;
  const { styles } = theme;
  const dish = writeDish(composition, plan);
  dishes.push(dish);
  const options = dish.price && !plan.groupPrice ? writeOptions(composition, dish.price) : [];
  const runs = createItemRuns(composition, plan, dish, !options[0]?.isItemPrice);

  const mirroredWidth =
    theme.alternatePlacement === 'mirrored' ? 0.38 * (itemFrame.right - itemFrame.left) : 0;
  const frame = { ...itemFrame, right: itemFrame.right - mirroredWidth };
  const hasPriceColumn = plan.pricePlacement.startsWith('right');
  const columnWidth = getPriceColumnWidth(composition);
  const left = frame.left + (plan.pricePlacement === 'leftOfName' ? columnWidth : 0);
  const priceLeft = frame.right - (hasPriceColumn ? plan.sizeCount * columnWidth : 0);
  const hasQuantityColumn =
    hasPriceColumn &&
    theme.hasQuantityColumn &&
    theme.quantityShare > 0 &&
    priceLeft - left > MIN_NAME_WIDTH_PX + QUANTITY_COLUMN_WIDTH_PX;
  const right = priceLeft - (hasQuantityColumn ? QUANTITY_COLUMN_WIDTH_PX : 0);
  const quantity = runs.createRuns(writeQuantity(composition), styles.description, 'mark');
  const origin =
    theme.hasOriginColumn && hasPriceColumn && !theme.hasLeaders ? writeOrigin(composition) : '';
  const sideRuns = [
    ...runs.getAlternate('beside'),
    ...runs.getDescription('beside'),
    ...runs.createRuns(origin, styles.description, 'description'),
  ];
  const nameInset =
    (right - left) *
    (sideRuns.length > 0
      ? 0.58
      : theme.descriptionPlacement === 'inline'
        ? 0
        : 1 - theme.nameWidthShare);
  const nameShift = theme.isCentered ? nameInset / 2 : 0;

  typesetter.addParagraph(runs.getPrices('aboveName'), frame);
  const { top } = typesetter.cursor;
  const nameWords = typesetter.addParagraph(
    [
      ...runs.name,
      ...(plan.listSeparator && !dish.alternateName
        ? writeListedNames(composition, plan, right - left - measureText(dish.name, styles.name))
        : []),
      ...(hasQuantityColumn ? [] : quantity),
      ...runs.createRuns(writeMarks(composition), styles.description, 'mark'),
      ...listInlineRuns(theme, runs),
    ],
    { ...frame, left: left + nameShift, right: right - nameInset + nameShift }
  );
  typesetter.addSideParagraph(
    sideRuns,
    { ...frame, left: right - 0.52 * (right - left), right },
    top
  );
  const bodyFrame = { ...frame, left: left + theme.indentEm * BASE_FONT_SIZE_PX, right };
  const words = [...nameWords, ...addBody(composition, dish, runs, bodyFrame)];
  const baseline = nameWords[0]?.baseline ?? 0;
  if (hasQuantityColumn)
    words.splice(
      nameWords.length,
      0,
      ...typesetter.addToRow(
        quantity,
        { left: right, right: priceLeft, alignment: 'right' },
        baseline
      )
    );
  if (hasPriceColumn)
    addPriceColumns(composition, runs.prices, frame, findPriceAnchor(words, plan, frame));
  if (plan.pricePlacement === 'leftOfName')
    typesetter.addToRow(runs.prices.slice(0, 1), frame, baseline);
  addOptions(composition, options, { ...bodyFrame, right: frame.right }, hasPriceColumn);
  typesetter.addSideParagraph(
    runs.getAlternate('mirrored'),
    {
      left: frame.right + 1.5 * BASE_FONT_SIZE_PX,
      right: itemFrame.right,
      alignment: theme.isHeadingCentered ? 'right' : 'left',
    },
    top
  );
}
