import { foldText } from '@dishvane/core';

import { calculateMean, calculateSum } from '../../collections';
import { countLetters } from '../../text/characters';
import { startsWithCue } from '../../text/cues';
import { isExplicitPrice, type PriceToken } from '../../text/prices';
import { splitLine } from '../../text/splitLine';
import { groupBy } from '../groupBy';
import { COHESION_PER_LEVEL, Spacing, type TextRun } from './textRuns';
import { describeWording, type Wording } from './wording';

const MAX_PRICED_LINE_LENGTH = 500;
const MIN_MENU_PRICE_COUNT = 5;
const RATING_PATTERN = /^(?:[34][.,]\d|5[.,]0)$/;
/** "The burger ($14) was dry." */
const PROSE_PRICE_PATTERN = /\(\p{Sc}[\d.,]+\),? (?!with|served)\p{Ll}.*[.!]$/u;
/** The fees, coupons and former prices of ordering platforms. */
const OTHER_AMOUNT_PATTERN =
  /^\P{L}*(?:(?:delivery|service) fee|min(?:imum|\.)? order|(?<=[\d%] )off\b|liefer(?:kosten|gebühr)|mindestbestell|frais de livraison|taxa de entrega|gastos de envío|pedido mínimo|original price)|\b(?:purchases?|orders?) (?:of|over) \p{Sc}/iu;

/** The unit of classification: a run's words, the prices after them, or both. */
export interface Field extends TextRun {
  index: number;
  /** With the item number and the prices, which `text` lacks. */
  printedText: string;
  prices: PriceToken[];
  isPricePerUnit: boolean;
  wording: Wording;
  /** False for a price, a mark, an icon or a button's label. */
  hasWords: boolean;
}

type FieldDraft = Omit<Field, 'index' | 'wording' | 'hasWords'>;

export function startsLine({ cohesion }: TextRun): boolean {
  return cohesion % COHESION_PER_LEVEL !== Spacing.sameLine;
}

/** Returns the weakest cohesion between the fields at `startIndex` and `endIndex`. */
export function getCohesion(
  fields: readonly Field[],
  startIndex: number,
  endIndex: number
): number {
  let cohesion = Infinity;
  for (let index = startIndex + 1; index <= endIndex; index += 1)
    cohesion = Math.min(cohesion, fields[index]?.cohesion ?? 0);
  return cohesion;
}

function splitRun(run: TextRun): FieldDraft[] {
  if (
    run.isIcon ||
    run.text.length > MAX_PRICED_LINE_LENGTH ||
    PROSE_PRICE_PATTERN.test(run.text) ||
    OTHER_AMOUNT_PATTERN.test(run.text) ||
    !/^\P{L}|[\p{N}円元]/u.test(run.text)
  )
    return [{ ...run, printedText: run.text, prices: [], isPricePerUnit: false }];
  // "Add chicken $6, shrimp $8 or salmon $10"
  const continuesAddOn = (text: string) =>
    /^\p{Ll}/u.test(text) && startsWithCue(foldText(run.text), 'addOn');
  return splitLine(run.text).map(({ text, start, end, prices, isPricePerUnit }, index) => ({
    ...run,
    text,
    printedText: run.text.slice(start, end).trim(),
    prices: prices
      .filter(({ value }) => value > 0)
      .map((price) =>
        index > 0 && continuesAddOn(text) ? { ...price, isSurcharge: true } : price
      ),
    isPricePerUnit,
    cohesion:
      index === 0 ? run.cohesion : run.context.depth * COHESION_PER_LEVEL + Spacing.sameLine,
  }));
}

function hasPriceNotation({ prices }: FieldDraft): boolean {
  return prices.some(({ hasCurrency, text }) => hasCurrency || /[.,](?:\d\d|-)/.test(text));
}

function groupByMarkup(drafts: readonly FieldDraft[]): FieldDraft[][] {
  return [
    ...groupBy(drafts, (draft) =>
      [draft.context.path, draft.context.format, startsLine(draft), draft.text === ''].join()
    ).values(),
  ];
}

/** Returns the fields whose plain numbers are item numbers, ratings, counts or parts of names. */
function findFalsePrices(drafts: readonly FieldDraft[]): FieldDraft[] {
  const numberCount = calculateSum(drafts, ({ prices }) => prices.length > 0);
  const certainCount = calculateSum(drafts, hasPriceNotation);
  const currencyCount = calculateSum(drafts, ({ prices }) =>
    prices.some(({ hasCurrency }) => hasCurrency)
  );
  return groupByMarkup(drafts).flatMap((group) => {
    const numbers = group.filter(
      (draft) =>
        draft.prices.length > 0 && !hasPriceNotation(draft) && draft.context.hint !== 'price'
    );
    const values = numbers.map(({ prices }) => prices[0]?.value ?? 0);
    const stepCount = values.filter((value, index) => value - 1 === values[index - 1]).length;
    const isSequence =
      stepCount >= Math.max(2, 0.6 * values.length) && (certainCount > 0 || values[0] === 1);
    const isRating =
      numbers.length <= numberCount / 2 &&
      numbers.every(({ printedText }) => RATING_PATTERN.test(printedText));
    const isOtherNotation =
      certainCount > 0.4 * numberCount &&
      !group.some(hasPriceNotation) &&
      (numbers.length <= certainCount / 4 || numbers.length <= currencyCount);
    const isRare = calculateMean(group, ({ prices }) => prices.length > 0) < 0.2;
    return numbers.filter(
      ({ printedText }) =>
        isSequence ||
        isRating ||
        isOtherNotation ||
        isRare ||
        /[★⭐] ?\d|\b(?:199|20[0-2])[1-9]$/.test(printedText)
    );
  });
}

/** In flat markup whose lists start with a price, binds each price to the text after it. */
function bindLeadingPrices(fields: readonly Field[]): void {
  const prices = fields.filter(
    (field) => field.prices.length > 0 && !field.hasWords && startsLine(field)
  );
  const getGain = ({ index, cohesion }: Field) => (fields[index + 1]?.cohesion ?? 0) - cohesion;
  for (const group of groupBy(prices, ({ context }) => context.path.join()).values()) {
    const isLeading =
      group.some((price) => getGain(price) >= COHESION_PER_LEVEL) &&
      group.every((price) => getGain(price) >= 0);
    for (const price of isLeading ? group.filter((other) => getGain(other) === 0) : [])
      price.cohesion -= price.cohesion % COHESION_PER_LEVEL;
  }
}

/** Returns the runs in navigation, footers and dialogs, unless the menu itself is in one. */
function findBoilerplate(drafts: readonly FieldDraft[]): Set<FieldDraft> {
  const countPrices = (group: readonly FieldDraft[]) =>
    calculateSum(group, ({ prices }) => prices.some(isExplicitPrice));
  const priceCount = countPrices(drafts);
  const regions = [...groupBy(drafts, ({ context }) => context.boilerplate)];
  return new Set(
    regions.flatMap(([element, group]) => {
      const isContent =
        !element ||
        element.tagName === 'body' ||
        countPrices(group) >= Math.max(MIN_MENU_PRICE_COUNT, priceCount / 20) ||
        (element.tagName === 'div' && group.length > 0.7 * drafts.length);
      return isContent ? [] : group;
    })
  );
}

/** Splits `runs` at their prices, and separates the page's content from its boilerplate. */
export function createFields(runs: readonly TextRun[]): {
  fields: Field[];
  boilerplate: TextRun[];
} {
  const drafts = runs.flatMap(splitRun);
  const boilerplate = findBoilerplate(drafts);
  for (const draft of findFalsePrices(drafts.filter((other) => !boilerplate.has(other)))) {
    draft.prices = [];
    draft.text = countLetters(draft.printedText) > 0 ? draft.printedText : '';
  }
  const wordings = new Map<string, Wording>();
  const fields: Field[] = [];
  let cohesion = Infinity;
  for (const draft of drafts) {
    cohesion = Math.min(cohesion, draft.cohesion);
    if (boilerplate.has(draft)) continue;
    const isTag =
      draft.context.hint === 'tag' && !draft.prices.some(({ hasCurrency }) => hasCurrency);
    const text = isTag ? draft.printedText : draft.text;
    const wording = wordings.get(text) ?? describeWording(text);
    wordings.set(text, wording);
    // A pizza may be called "Vegetariana" or "Grande".
    const isLabel =
      (wording.isSizeLabel || wording.isDietLabel) &&
      draft.context.hint !== 'name' &&
      !(wording.isDietLabel && (draft.context.rank > 1 || draft.prices.length > 0));
    const hasWords = !(
      draft.isIcon ||
      isTag ||
      isLabel ||
      wording.letterCount < 2 ||
      wording.isInterfaceText
    );
    fields.push({
      ...draft,
      text,
      prices: isTag ? [] : draft.prices,
      index: fields.length,
      cohesion,
      wording,
      hasWords,
    });
    cohesion = Infinity;
  }
  bindLeadingPrices(fields);
  return {
    fields,
    boilerplate: [...boilerplate].map((draft) => ({ ...draft, text: draft.printedText })),
  };
}
