import type { Random } from '../random';
import type { PhraseWriter } from './phraseWriter';
import { BASE_FONT_SIZE_PX, type Theme, type TypeStyle } from './theme';
import {
  applyLetterCase,
  type Frame,
  measureText,
  type PlacedWord,
  type TextRun,
  type Typesetter,
} from './typesetter';

export interface SyntheticDish {
  name: string;
  alternateName: string;
  description: string;
  price: string | null;
}

export interface Composition {
  random: Random;
  theme: Theme;
  writer: PhraseWriter;
  alternateWriter: PhraseWriter;
  typesetter: Typesetter;
  dishes: SyntheticDish[];
}

/** What the items of one section have in common. */
export interface SectionPlan {
  hasDescriptions: boolean;
  /** Items are single foods, as under "Sides" or "Tacos". */
  hasShortNames: boolean;
  pricePlacement: Theme['pricePlacement'];
  groupPrice: string | null;
  /** Separates several items on one line; empty when each has its own. */
  listSeparator: string;
  sizeCount: number;
}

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

export function getPriceColumnWidth({ writer, theme }: Composition): number {
  return measureText(writer.writePrice(28), theme.styles.price) + 1.6 * BASE_FONT_SIZE_PX;
}

function writeDish(
  { random, theme, writer, alternateWriter }: Composition,
  plan: SectionPlan
): SyntheticDish {
  const { styles } = theme;
  const count =
    !theme.itemPrefix && random.getBoolean(0.03) ? `${random.pickElement([2, 3, 6, 12])} ` : '';
  const hasDescription = plan.hasDescriptions && random.getBoolean(theme.descriptionShare);
  return {
    name: applyLetterCase(
      count + (plan.hasShortNames ? writer.writeIngredient() : writer.writePhrase('names')),
      styles.name
    ),
    alternateName:
      theme.alternatePlacement === 'none'
        ? ''
        : applyLetterCase(alternateWriter.writePhrase('names'), styles.alternate),
    description: hasDescription
      ? applyLetterCase(writer.writePhrase('descriptions'), styles.description)
      : '',
    price: plan.pricePlacement === 'none' ? null : (plan.groupPrice ?? writer.writePrice()),
  };
}

/** Writes further dishes for the same line, as many as fit into `width`. */
function writeListedNames(composition: Composition, plan: SectionPlan, width: number): TextRun[] {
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

function writeAnnotations({ random, theme }: Composition): string {
  const codes = MARK_CODES[theme.markKind].filter(() =>
    random.getBoolean(theme.markKind === 'diet' ? 0.15 : 0.3)
  );
  const quantity = random.getBoolean(theme.quantityShare) ? random.pickElement(QUANTITIES) : '';
  return `${quantity} ${codes.length > 0 ? theme.markFormat.replace('_', codes.join(',')) : ''}`.trim();
}

/** Sets `prices` in columns at the right of `frame`, on the row that ends with `lastWord`. */
export function addPriceColumns(
  composition: Composition,
  prices: TextRun[],
  frame: Frame,
  lastWord?: PlacedWord
): void {
  if (!lastWord) return;
  const { typesetter, theme } = composition;
  const columnWidth = getPriceColumnWidth(composition);
  const [firstPrice] = prices.flatMap((price, index) =>
    typesetter.addToRow(
      [price],
      {
        ...frame,
        right: frame.right - (prices.length - 1 - index) * columnWidth,
        alignment: 'right',
      },
      lastWord.baseline
    )
  );
  const dotCount =
    Math.floor(((firstPrice?.left ?? 0) - lastWord.right) / measureText('.', lastWord.style)) - 2;
  if (!theme.hasLeaders || dotCount < 3) return;
  const leaderFrame: Frame = {
    left: lastWord.right,
    right: firstPrice?.left ?? 0,
    alignment: 'center',
  };
  typesetter.addToRow(
    [{ ...lastWord, text: '.'.repeat(dotCount), role: 'mark' }],
    leaderFrame,
    lastWord.baseline
  );
}

/** Adds the priced lines under an item that are not items: add-ons, sizes and fillings. */
function addOptions(composition: Composition, frame: Frame, hasPriceColumn: boolean): void {
  const { random, theme, writer, typesetter, dishes } = composition;
  const style = theme.styles.description;
  const itemIndex = dishes.length - 1;
  const variants = random.getBoolean(0.5)
    ? writer.listPhrases('sizes')
    : [writer.writeIngredient(), writer.writeIngredient()];
  const options = [
    ...(random.getBoolean(theme.variantShare) && style.fontSize < BASE_FONT_SIZE_PX
      ? variants
      : []
    ).map((text) => ({ text, price: writer.writePrice() })),
    ...(random.getBoolean(theme.addOnShare)
      ? [
          {
            text: writer.writePhrase('addOns'),
            price: random.pickElement(['', '+']) + writer.writePrice(2),
          },
        ]
      : []),
  ];
  const isInColumn = hasPriceColumn && random.getBoolean(0.5);
  for (const { text, price } of options) {
    const priceRun: TextRun = { text: price, style, role: 'mark', itemIndex };
    const words = typesetter.addParagraph(
      [
        { text: applyLetterCase(text, style), style, role: 'description', itemIndex },
        ...(isInColumn ? [] : [priceRun]),
      ],
      frame
    );
    if (isInColumn) addPriceColumns(composition, [priceRun], frame, words.at(-1));
  }
}

/** Writes one item and sets it in `frame` as the theme and `plan` prescribe. */
export function composeItem(composition: Composition, plan: SectionPlan, frame: Frame): void {
  const { theme, writer, typesetter, dishes } = composition;
  const { styles, alternatePlacement, descriptionPlacement } = theme;
  const dish = writeDish(composition, plan);
  const itemIndex = dishes.push(dish) - 1;
  const createRuns = (
    isPresent: boolean,
    text: string,
    style: TypeStyle,
    role: TextRun['role'],
    format = '_'
  ): TextRun[] =>
    isPresent && text ? [{ text: format.replace('_', () => text), style, role, itemIndex }] : [];
  const prices = Array.from({ length: plan.sizeCount }, (_, index) =>
    createRuns(
      true,
      index === 0 ? (dish.price ?? '') : writer.writePrice(),
      styles.price,
      index === 0 ? 'price' : 'mark'
    )
  ).flat();
  const getInlinePrices = (placement: Theme['pricePlacement']) =>
    (plan.pricePlacement === placement ? prices : []).map((run, index) => ({
      ...run,
      text: (index > 0 ? '/ ' : placement.startsWith('after') ? theme.pricePrefix : '') + run.text,
      gapEm: index > 0 ? 0 : theme.priceGapEm,
    }));

  const hasPriceColumn = plan.pricePlacement.startsWith('right');
  const columnWidth = getPriceColumnWidth(composition);
  const left = frame.left + (plan.pricePlacement === 'leftOfName' ? columnWidth : 0);
  const right = frame.right - (hasPriceColumn ? plan.sizeCount * columnWidth : 0);
  const sideRuns = [
    ...createRuns(
      alternatePlacement === 'beside',
      dish.alternateName,
      styles.alternate,
      'alternate'
    ),
    ...createRuns(
      descriptionPlacement === 'beside',
      dish.description,
      styles.description,
      'description'
    ),
  ];
  const nameInset =
    (right - left) *
    (sideRuns.length > 0 ? 0.58 : descriptionPlacement === 'inline' ? 0 : 1 - theme.nameWidthShare);
  const nameShift = theme.isCentered ? nameInset / 2 : 0;
  const top = typesetter.cursor.top;
  const nameWords = typesetter.addParagraph(
    [
      ...createRuns(
        true,
        theme.itemPrefix.replace('#', String(itemIndex + 1)),
        styles.name,
        'mark'
      ),
      ...createRuns(true, dish.name, styles.name, 'name').map((run) => ({
        ...run,
        hasManualBreak: measureText(run.text, run.style) > theme.maxNameWidthEm * BASE_FONT_SIZE_PX,
      })),
      ...(plan.listSeparator && !dish.alternateName
        ? writeListedNames(composition, plan, right - left - measureText(dish.name, styles.name))
        : []),
      ...createRuns(true, writeAnnotations(composition), styles.description, 'mark'),
      ...createRuns(
        alternatePlacement === 'inline',
        dish.alternateName,
        styles.alternate,
        'alternate',
        theme.alternateFormat
      ),
      ...(descriptionPlacement === 'inline' && theme.inlineFormat !== '_'
        ? []
        : getInlinePrices('afterName')),
      ...createRuns(
        descriptionPlacement === 'inline',
        dish.description,
        styles.description,
        'description',
        theme.inlineFormat
      ),
      ...(descriptionPlacement === 'inline' && theme.inlineFormat !== '_'
        ? getInlinePrices('afterName')
        : []),
      ...(descriptionPlacement === 'below' && dish.description
        ? []
        : getInlinePrices('afterDescription')),
    ],
    { ...frame, left: left + nameShift, right: right - nameInset + nameShift }
  );
  typesetter.addSideParagraph(
    sideRuns,
    { ...frame, left: right - 0.52 * (right - left), right },
    top
  );

  const bodyFrame = { ...frame, left: left + theme.indentEm * BASE_FONT_SIZE_PX, right };
  const descriptionRuns = createRuns(
    descriptionPlacement === 'below',
    dish.description,
    styles.description,
    'description',
    theme.descriptionFormat
  );
  const bodyWords = [
    createRuns(alternatePlacement === 'below', dish.alternateName, styles.alternate, 'alternate'),
    getInlinePrices('belowName'),
    descriptionRuns.flatMap((run) => [run, ...getInlinePrices('afterDescription')]),
    getInlinePrices('belowDescription'),
  ].flatMap((runs) => typesetter.addParagraph(runs, bodyFrame));

  const firstRowEnd = nameWords.findLast((word) => word.baseline === nameWords[0]?.baseline);
  if (hasPriceColumn)
    addPriceColumns(
      composition,
      prices,
      frame,
      plan.pricePlacement === 'rightOfName' ? firstRowEnd : [...nameWords, ...bodyWords].at(-1)
    );
  if (plan.pricePlacement === 'leftOfName')
    typesetter.addToRow(prices.slice(0, 1), frame, firstRowEnd?.baseline ?? 0);
  if (dish.price) addOptions(composition, { ...bodyFrame, right: frame.right }, hasPriceColumn);
}
