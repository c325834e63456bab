import { isAlternativeFood } from '../lexicon/substitutes';
import { hasConnector, hasOperator, isBareClaim, isFoodOrAllergen, type Phrase } from './phrases';

/** Wording that offers a variant or an addition: "vegan cheese on request", "add bacon +2". */
export interface Offer {
  phrases: Phrase[];
}

const MAX_OFFER_PHRASE_COUNT = 8;
/** A marker more words than this into a phrase belongs to a sentence, not to the foods. */
const MAX_MARKER_DISTANCE = 5;
const PRICE_PATTERN =
  /[$€£¥₽₺฿]|\d[.,]\d\d$|\d\s*(?:[pckđ円元원]|tl|руб|บาท|(?:[pc]\s*)?(?:extra|more))$/i;
const EXTRA_PATTERN = /^(?:e(?:x|ks)tra\b|thêm|έξτρα|加)|\bextra[^\p{L}]*$/iu;

function isEmptyPhrase(phrase: Phrase): boolean {
  return !phrase.words.some(isFoodOrAllergen) && phrase.exclusions.length === 0;
}

function isSurcharge(phrase: Phrase): boolean {
  const firstWord = phrase.words.find((word) => word.kind !== 'punctuation');
  return hasConnector(phrase, 'plus') && firstWord?.kind === 'number' && isEmptyPhrase(phrase);
}

/** Returns whether `phrase` has a price of its own: "gluten-free base £2". */
function isPriced({ field, fieldText, start, end }: Phrase): boolean {
  return field !== 'name' && PRICE_PATTERN.test(fieldText.slice(start, end));
}

function endsWithNumber({ field, words }: Phrase): boolean {
  return field === 'description' && words.at(-1)?.kind === 'number';
}

function isPricedExtra(phrase: Phrase): boolean {
  const { fieldText, start, end } = phrase;
  if (hasConnector(phrase, 'plus') && hasConnector(phrase, 'sentence', 'bracket'))
    return isPriced(phrase) || endsWithNumber(phrase);
  return isPriced(phrase) && EXTRA_PATTERN.test(fieldText.slice(start, end).normalize());
}

/** Returns whether `phrase` is a clause such as "with chicken 4". */
function endsWithBarePrice(phrase: Phrase): boolean {
  return (
    endsWithNumber(phrase) &&
    hasConnector(phrase, 'with') &&
    hasConnector(phrase, 'sentence', 'comma') &&
    phrase.words.length === 2
  );
}

/** Returns whether `phrase` names a free-from version of something: "vegan", "oat milk". */
function isVariant({ exclusions, words }: Phrase): boolean {
  return exclusions.length > 0 || words.some(({ food }) => food && isAlternativeFood(food));
}

/** Returns whether `phrase` prices a food beside a free-from version: "prawns 14 vegan 10". */
function isPriceList({ words }: Phrase): boolean {
  const claimIndex = words.findIndex(({ claim }) => claim);
  return (
    claimIndex >= 0 &&
    words.some(
      ({ food }, foodIndex) =>
        food &&
        words
          .slice(Math.min(foodIndex, claimIndex), Math.max(foodIndex, claimIndex))
          .some(({ kind }) => kind === 'number')
    )
  );
}

/** Returns whether `phrase` may be a plant milk without its noun: "oat, soy or almond milk". */
function isMilkBase({ words }: Phrase): boolean {
  return ['oat', 'soy', 'soya'].includes(words[0]?.key ?? '');
}

/** Returns the phrases from the one at `startIndex` to the end of its sentence or bracket. */
function takeRestOfSentence(phrases: Phrase[], startIndex: number): Phrase[] {
  const endIndex = phrases.findIndex(
    (phrase, phraseIndex) =>
      phraseIndex > startIndex &&
      (hasConnector(phrase, 'sentence', 'but', 'except', 'contains') ||
        (hasConnector(phrase, 'comma') && hasConnector(phrase, 'with')) ||
        (hasConnector(phrases[startIndex], 'bracket') &&
          phrase.fieldText.slice(phrases[phraseIndex - 1]?.end, phrase.start).includes(')')))
  );
  return phrases.slice(startIndex, endIndex < 0 ? undefined : endIndex);
}

/** Returns the phrases that a trailing "on request" or surcharge at `endIndex` refers to. */
function takeOfferedPhrases(phrases: Phrase[], endIndex: number): Phrase[] {
  const offeredPhrases = phrases.slice(endIndex, endIndex + 1);
  const earlierPhrases = phrases.slice(Math.max(0, endIndex - MAX_OFFER_PHRASE_COUNT), endIndex);
  for (const phrase of earlierPhrases.reverse()) {
    if (hasConnector(offeredPhrases[0], 'sentence')) break;
    const isListed = hasConnector(offeredPhrases[0], 'and', 'or', 'slash');
    const isOffered =
      offeredPhrases.every(isEmptyPhrase) ||
      isBareClaim(phrase) ||
      (isListed && isVariant(phrase)) ||
      ((hasConnector(offeredPhrases[0], 'or', 'slash') || isMilkBase(phrase)) &&
        offeredPhrases.some(isVariant) &&
        phrase.field !== 'name' &&
        phrase.words.length === 1);
    if (!isOffered) break;
    offeredPhrases.unshift(phrase);
  }
  return offeredPhrases;
}

function findOfferedPhrases(phrases: Phrase[], phrase: Phrase, phraseIndex: number): Phrase[] {
  if (phrase.words.some((word) => word.claim?.isOffer)) {
    return phrase.exclusions.every(({ isMark }) => isMark)
      ? [phrase]
      : takeOfferedPhrases(phrases, phraseIndex);
  }
  const previous = hasConnector(phrase, 'sentence', 'comma') ? undefined : phrases[phraseIndex - 1];
  const isConditional =
    hasOperator(phrase, 'also') ||
    (previous && isEmptyPhrase(previous) && hasOperator(previous, 'also'));
  // "Gluten-free base 2".
  const isPricedPart =
    endsWithNumber(phrase) && phrase.words.some(({ food, modifier }) => food ?? modifier?.role);
  if (isVariant(phrase) && (isConditional || isPriced(phrase) || isPricedPart))
    return takeOfferedPhrases(phrases, phraseIndex);
  // One such price may be that of the dish.
  const isPricedVariant = endsWithBarePrice(phrase) && phrases.filter(endsWithBarePrice).length > 1;
  if (isPricedExtra(phrase) || isPricedVariant) return [phrase];
  if (hasConnector(phrase, 'add_on', 'offer')) return takeRestOfSentence(phrases, phraseIndex);
  if (isSurcharge(phrase)) return takeOfferedPhrases(phrases, phraseIndex);
  const markerIndex = phrase.words.findIndex(({ operator }) => operator === 'offer_postfix');
  const isDistant = markerIndex > MAX_MARKER_DISTANCE && !isVariant(phrase);
  if (markerIndex < 0 || isDistant) return [];
  // "Auf Wunsch mit Speck" and "on request: vegan" put the marker first.
  const next = phrases[phraseIndex + 1];
  const isLeading =
    isEmptyPhrase(phrase) &&
    next &&
    !hasConnector(next, 'sentence') &&
    !hasConnector(phrase, 'bracket', 'continuation');
  return isLeading
    ? takeRestOfSentence(phrases, phraseIndex)
    : takeOfferedPhrases(phrases, phraseIndex);
}

/**
 * Marks the phrases that are offers. Their claims exclude nothing. Their foods are not in the dish
 * where the offer is an addition or a variant, and are uncertain after a mere "optional".
 */
export function applyOffers(phrases: Phrase[]): Offer[] {
  const offers: Offer[] = [];
  phrases.forEach((phrase, phraseIndex) => {
    if (offers.at(-1)?.phrases.includes(phrase)) return;
    const offeredPhrases = findOfferedPhrases(phrases, phrase, phraseIndex);
    if (offeredPhrases.length === 0) return;
    const isAddition = isSurcharge(phrase) || isPriced(phrase) || hasConnector(phrase, 'add_on');
    for (const item of offeredPhrases) {
      const isDishName = item === phrases[0] && item.field === 'name';
      if (isDishName || item.words.some((word) => word.claim?.isOffer)) continue;
      item.status = (isAddition || isVariant(item)) && !isPriceList(item) ? 'offered' : 'uncertain';
    }
    offers.push({ phrases: offeredPhrases });
  });
  return offers;
}

/** Returns whether `sentence` only warns of allergens: "a facility that uses soy", "nut allergy". */
function isWarning(sentence: readonly Phrase[]): boolean {
  const [first] = sentence;
  const foodPhrases = sentence.filter(({ words }) => words.some(isFoodOrAllergen));
  const [listStart] = foodPhrases;
  if (!first || !listStart || first.field === 'name') return false;
  // "Allergy advice: milk" and "made in our factory with egg" name ingredients.
  const isDeclaration =
    listStart !== first &&
    (hasConnector(listStart, 'with', 'made_from') ||
      isFoodOrAllergen(listStart.words[0]) ||
      /[:：–—-]/.test(first.fieldText.slice(first.end, listStart.start)));
  return (
    !isDeclaration &&
    foodPhrases.every(({ words }) => words.every(({ food, allergenWord }) => !food || allergenWord))
  );
}

/** Marks the phrases in the scope of "may contain". */
export function applyTraces(phrases: Phrase[]): void {
  phrases.forEach((phrase, phraseIndex) => {
    let tracePhrases: Phrase[] = [];
    const opensTrace =
      hasConnector(phrase, 'trace') ||
      (hasOperator(phrase, 'warning') && isWarning(takeRestOfSentence(phrases, phraseIndex)));
    if (opensTrace && phrase.status !== 'trace') {
      tracePhrases = takeRestOfSentence(phrases, phraseIndex);
    } else if (hasOperator(phrase, 'trace_postfix')) {
      const clause = phrases.slice(
        Math.max(0, phraseIndex - MAX_OFFER_PHRASE_COUNT),
        phraseIndex + 1
      );
      const startIndex = clause.findLastIndex((item) => hasConnector(item, 'sentence', 'bracket'));
      tracePhrases = clause.slice(Math.max(0, startIndex));
    }
    for (const item of tracePhrases) item.status = 'trace';
  });
}
