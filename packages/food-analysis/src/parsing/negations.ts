import { hasRole } from '../knowledge/foods';
import { createNegatedExclusion } from './exclusions';
import { hasConnector, hasOperator, isFoodOrAllergen, type Phrase } from './phrases';
import type { Word } from './words';

const MAX_LIST_LENGTH = 8;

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

/** Negates the word before "free", and the list before it in "gluten, egg and dairy free". */
function applyPostfixNegation(phrases: Phrase[], phrase: Phrase, phraseIndex: number): void {
  phrase.words.forEach((word, wordIndex) => {
    const negatedWord = phrase.words[wordIndex - 1];
    if (word.operator !== 'without_postfix' || !isFoodOrAllergen(negatedWord)) return;
    negateWord(negatedWord, phrase);
    if (wordIndex > 1) return;
    const modifiesFood = phrase.words.some((other) => other.food);
    for (let offset = 1; offset <= MAX_LIST_LENGTH; offset++) {
      const previous = phrases[phraseIndex - offset];
      const listedWord = previous?.words.at(-1);
      if (!isListItem(phrases[phraseIndex - offset + 1]) || !listedWord?.allergenWord) return;
      // "Egg and gluten-free toast" has egg; "egg- and gluten-free toast" has none.
      const isCertain =
        !listedWord.food ||
        ['dairy', 'wheat'].includes(listedWord.food.id) ||
        phrase.fieldText[listedWord.end] === '-';
      const isBareList =
        !modifiesFood && previous?.words.length === 1 && hasConnector(phrase, 'and', 'slash');
      const listStart = phrases
        .slice(Math.max(0, phraseIndex - MAX_LIST_LENGTH), phraseIndex - offset + 1)
        .findLast(
          (item) => !isListItem(item) || !item.words[0]?.allergenWord || !item.words[0].food
        );
      const isAllergenList = listStart?.words.length === 1 && listStart.words[0]?.allergenWord;
      if (!isCertain && !(isBareList && isAllergenList)) return;
      negateWord(listedWord, phrase);
    }
  });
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
  // "No. 1 chicken" and "no ordinary burger" negate nothing.
  const firstWord = phrase.words.find((word) => !word.operator && !word.modifier);
  if (!isFoodOrAllergen(firstWord)) return;
  const previous = phrases[phraseIndex - 1];
  const isAttribute = phrase.connectors.length === 1 && firstWord.allergenWord !== undefined;
  const scope = previous && isAttribute && previous.status !== 'negated' ? previous : phrase;
  const listedPhrases = findListedPhrases(phrases, phraseIndex);
  for (const item of [phrase, ...listedPhrases]) {
    const foodWords = item.words.filter(isFoodOrAllergen);
    // "With no croutons and parmesan" may or may not have parmesan.
    const isAmbiguous =
      item !== phrase &&
      hasConnector(listedPhrases.at(-1), 'and') &&
      foodWords.some((word) => !word.allergenWord);
    item.status = isAmbiguous ? 'uncertain' : 'negated';
    if (isAmbiguous) continue;
    // "No peanut dressing" excludes the dressing, not the peanuts elsewhere in the dish.
    const sauceWord = foodWords.find(({ food }) => food && hasRole(food, 'sauce', 'fat'));
    for (const word of sauceWord ? [sauceWord] : foodWords) negateWord(word, scope);
  }
}

/** Turns the negated foods of `phrases` into exclusions, and drops the claims after "not". */
export function applyNegations(phrases: Phrase[]): void {
  phrases.forEach((phrase, phraseIndex) => {
    applyPostfixNegation(phrases, phrase, phraseIndex);
    if (hasConnector(phrase, 'without', 'instead_of')) {
      phrase.exclusions = [];
      applyPrefixNegation(phrases, phrase, phraseIndex);
    }
  });
  let isDenied = false;
  for (const phrase of phrases) {
    isDenied = hasOperator(phrase, 'not') || (isDenied && hasConnector(phrase, 'or', 'slash'));
    if (isDenied) phrase.exclusions = [];
  }
}
