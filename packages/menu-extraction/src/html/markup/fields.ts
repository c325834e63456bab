import { calculateMean, calculateSum } from '../../collections';
import { countLetters } from '../../text/characters';
import { isExplicitPrice, type PriceToken } from '../../text/prices';
import { splitLine } from '../../text/splitLine';
import { groupBy } from '../groupBy';
import { COHESION_PER_LEVEL, Spacing, type TextRun } from './textRuns';
import { describeWording, type Wording } from './wording';

const MAX_PRICED_LINE_LENGTH = 500;
const MIN_MENU_PRICE_COUNT = 5;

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
    !/^\P{L}|[\p{N}円元]/u.test(run.text)
  )
    return [{ ...run, printedText: run.text, prices: [], isPricePerUnit: false }];
  return splitLine(run.text).map(({ text, start, end, prices, isPricePerUnit }, index) => ({
    ...run,
    text,
    printedText: run.text.slice(start, end).trim(),
    prices: prices.filter(({ value }) => value > 0),
    isPricePerUnit,
    cohesion:
      index === 0 ? run.cohesion : run.context.depth * COHESION_PER_LEVEL + Spacing.sameLine,
  }));
}

/** Returns the fields whose plain integers are item numbers, counts or parts of names. */
function findFalsePrices(drafts: readonly FieldDraft[]): FieldDraft[] {
  const explicitCount = calculateSum(drafts, ({ prices }) => prices.some(isExplicitPrice));
  const groups = groupBy(drafts, (draft) =>
    [draft.context.path, draft.context.format, startsLine(draft), draft.text === ''].join()
  );
  return [...groups.values()].flatMap((group) => {
    const integers = group.filter(
      ({ prices, context }) =>
        prices.length > 0 && !prices.some(isExplicitPrice) && context.hint !== 'price'
    );
    const values = integers.map(({ prices }) => prices[0]?.value ?? 0);
    const stepCount = values.filter((value, index) => value - 1 === values[index - 1]).length;
    const isSequence = stepCount >= 2 && stepCount >= 0.6 * values.length;
    const isException =
      calculateMean(group, ({ prices }) => prices.length > 0) < 0.2 ||
      (integers.length < explicitCount / 4 &&
        integers.length === calculateSum(group, ({ prices }) => prices.length > 0));
    return (isSequence && (explicitCount > 0 || values[0] === 1)) || isException ? integers : [];
  });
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
    const isLabel = wording.isSizeLabel && draft.context.hint !== 'name';
    const hasWords = !(
      draft.isIcon ||
      isTag ||
      isLabel ||
      wording.isAnnotation ||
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
  return {
    fields,
    boilerplate: [...boilerplate].map((draft) => ({ ...draft, text: draft.printedText })),
  };
}
