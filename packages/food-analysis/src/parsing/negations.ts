import { getFood, hasRole } from '../knowledge/foods';
import { createNegatedExclusion, MARK_PATTERN } from './exclusions';
import { hasConnector, hasOperator, isFoodOrAllergen, type Phrase } from './phrases';
import { assignFood, hasTerm, isCaseParticle, type Word } from './words';

const MAX_LIST_LENGTH = 8;
/** Forms that a food can be served without. The names of `base` include "shell". */
const REMOVABLE_PART_IDS = ['skin', 'on_the_bone', 'base', 'head', 'tail'];
const ABSTRACT_FOOD_IDS = ['dairy', 'wheat', 'gluten_grain'];
const FOOD_IDS_BY_DENIED_DIET = { vegetarian: 'animal_ingredient', vegan: 'animal_product' };

function isListItem(phrase: Phrase | undefined): phrase is Phrase {
  return (
    phrase?.connectors.every((connector) => ['and', 'or', 'slash', 'comma'].includes(connector)) ??
    false
  );
}

function negateWord(word: Word, phrase: Phrase): void {
  phrase.exclusions.push(createNegatedExclusion(word));
  word.food = undefined;
  word.foods = [];
  word.allergenWord = undefined;
}

/** In Japanese and Korean, an interpunct means "and": "卵・乳不使用". */
function followsInterpunct({ words, fieldText, start }: Phrase): boolean {
  return words[0]?.kind === 'character' && /[・·]/.test(fieldText.charAt(start - 1));
}

/** Negates the list that ends in the "free" of `phrase`: "gluten, egg and dairy free". */
function negatePrecedingList(phrases: Phrase[], phrase: Phrase, phraseIndex: number): void {
  const listedWords: Word[] = [];
  for (let offset = 1; offset <= MAX_LIST_LENGTH; offset++) {
    const words = phrases[phraseIndex - offset]?.words ?? [];
    const word = words.at(-1);
    if (!isListItem(phrases[phraseIndex - offset + 1]) || !word?.allergenWord) break;
    listedWords.push(word);
    if (words.length > 1) break;
  }
  // "Egg and gluten-free toast" has egg. The list reaches back only to a word that no menu serves
  // ("gluten"), or to one with a suspended hyphen ("egg- and gluten-free").
  const certainIndex = listedWords.findLastIndex(
    ({ food, end }) => !food || ABSTRACT_FOOD_IDS.includes(food.id) || phrase.fieldText[end] === '-'
  );
  const isWholeSentence =
    !phrase.words.some((word) => word.food) &&
    (hasConnector(phrase, 'and', 'slash') || followsInterpunct(phrase)) &&
    hasConnector(
      phrases[phraseIndex - listedWords.length],
      ...(phrase.field === 'name' ? [] : ['sentence' as const]),
      'bracket'
    );
  for (const word of isWholeSentence ? listedWords : listedWords.slice(0, certainIndex + 1))
    negateWord(word, phrase);
}

function applyPostfixNegation(phrases: Phrase[], phrase: Phrase, phraseIndex: number): void {
  const [firstWord, secondWord] = phrase.words;
  const startsWithFree =
    (firstWord?.claim && !firstWord.claim.diet && !MARK_PATTERN.test(firstWord.key)) ||
    (isFoodOrAllergen(firstWord) && secondWord?.operator === 'without_postfix');
  const words = phrase.words.filter((word) => !isCaseParticle(word));
  words.forEach((word, wordIndex) => {
    const negatedWord = words[wordIndex - 1];
    if (word.operator === 'without_postfix' && isFoodOrAllergen(negatedWord))
      negateWord(negatedWord, phrase);
  });
  if (startsWithFree) negatePrecedingList(phrases, phrase, phraseIndex);
}

/** Returns the phrases after `phraseIndex` that continue its list: "no nuts, dairy or egg". */
function findListedPhrases(phrases: Phrase[], phraseIndex: number): Phrase[] {
  const listedPhrases: Phrase[] = [];
  for (const phrase of phrases.slice(phraseIndex + 1, phraseIndex + MAX_LIST_LENGTH)) {
    const contentWords = phrase.words.filter((word) => !word.operator);
    if (!isListItem(phrase) || contentWords.length !== 1 || !isFoodOrAllergen(contentWords[0]))
      break;
    listedPhrases.push(phrase);
    if (hasConnector(phrase, 'and', 'or')) return listedPhrases;
  }
  return listedPhrases.every((phrase) => hasConnector(phrase, 'slash')) ? listedPhrases : [];
}

function applyPrefixNegation(phrases: Phrase[], phrase: Phrase, phraseIndex: number): void {
  // "No. 1 chicken", "no ordinary burger" and "no skin salmon" negate no food.
  const firstWord = phrase.words.find(
    (word) => !word.operator && (!word.modifier || hasTerm([word], ...REMOVABLE_PART_IDS))
  );
  if (!isFoodOrAllergen(firstWord)) return;
  // "No fried onions" has no onions, but "no-fry chicken" has chicken.
  if (phrase.words.some(({ modifier, start }) => modifier && start < firstWord.start)) {
    phrase.status = 'uncertain';
    return;
  }
  const previous = phrases[phraseIndex - 1];
  const isAttribute = phrase.connectors.length === 1 && firstWord.allergenWord !== undefined;
  const scope = previous && isAttribute && previous.status !== 'negated' ? previous : phrase;
  const listedPhrases = findListedPhrases(phrases, phraseIndex);
  const items = [phrase, ...listedPhrases];
  // "With no croutons and egg" may or may not have egg. So may "pan sin gluten, huevo y sésamo".
  const isAmbiguousList =
    hasConnector(listedPhrases.at(-1), 'and') &&
    (items.some(({ words }) => words.some(({ food, allergenWord }) => food && !allergenWord)) ||
      (phrase.field !== 'name' &&
        listedPhrases.length > 1 &&
        scope !== phrase &&
        scope.words.some(isFoodOrAllergen)));
  for (const item of items) {
    const foodWords = item.words.filter(isFoodOrAllergen);
    const isAmbiguous = item !== phrase && isAmbiguousList;
    item.status = isAmbiguous ? 'uncertain' : 'negated';
    if (isAmbiguous) continue;
    // "No peanut dressing" excludes the dressing, not the peanuts elsewhere in the dish.
    const sauceWord = foodWords.find(({ food }) => food && hasRole(food, 'sauce', 'fat'));
    for (const word of sauceWord ? [sauceWord] : foodWords) negateWord(word, scope);
  }
}

/** Returns the phrases that deny a claim: "not gluten free", "not suitable for vegans". */
function findDeniedPhrases(phrases: Phrase[]): Set<Phrase> {
  let isDenied = false;
  return new Set(
    phrases.filter((phrase) => {
      isDenied =
        hasOperator(phrase, 'not') ||
        (isDenied &&
          hasConnector(phrase, 'or', 'slash', 'without') &&
          phrase.connectors.length === 1);
      return isDenied || phrase.status === 'trace';
    })
  );
}

/** A dish that is "not vegetarian" has an animal food, even where its recipe has none. */
function resolveDeniedDiets({ words, field }: Phrase): void {
  if (field === 'section') return;
  for (const word of words) {
    if (word.claim?.diet && !word.food && !word.claim.needsFood)
      assignFood(word, getFood(FOOD_IDS_BY_DENIED_DIET[word.claim.diet]));
  }
}

/** Returns whether `phrase` follows "with or without". */
function isOptional(phrase: Phrase): boolean {
  return (
    hasConnector(phrase, 'with') &&
    hasConnector(phrase, 'or', 'slash') &&
    (hasConnector(phrase, 'without') || phrase.exclusions.length > 0)
  );
}

/** Turns the negated foods of `phrases` into exclusions, and drops the claims that are denied. */
export function applyNegations(phrases: Phrase[]): void {
  const deniedPhrases = findDeniedPhrases(phrases);
  phrases.forEach((phrase, phraseIndex) => {
    if (deniedPhrases.has(phrase)) {
      phrase.exclusions = [];
      const foodWords = phrase.words.filter(isFoodOrAllergen);
      const warnsOfAllergens = foodWords.length > 0 && foodWords.every((word) => word.allergenWord);
      if (warnsOfAllergens && (phraseIndex > 0 || phrase.field !== 'name')) phrase.status = 'trace';
      resolveDeniedDiets(phrase);
    } else if (isOptional(phrase)) {
      phrase.exclusions = [];
      phrase.status = 'uncertain';
    } else if (hasConnector(phrase, 'without', 'instead_of')) {
      phrase.exclusions = [];
      applyPrefixNegation(phrases, phrase, phraseIndex);
    } else {
      applyPostfixNegation(phrases, phrase, phraseIndex);
    }
  });
}
