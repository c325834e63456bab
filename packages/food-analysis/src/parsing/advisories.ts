import type { Phrase } from './phrases';

/** The foods of the US consumer advisory: "raw or undercooked meats, poultry, seafood, …". */
const ADVISORY_FOOD_PATTERN = /^(?:meats?|poultry|seafoods?|shellfish|eggs)$/;
const MIN_ADVISORY_FOOD_COUNT = 3;

function hasKey(phrase: Phrase | undefined, key: string): boolean {
  return phrase?.words.some((word) => word.key === key) ?? false;
}

function isAdvisoryPhrase(phrase: Phrase | undefined): boolean {
  const foodWords = phrase?.words.filter(({ food }) => food) ?? [];
  return foodWords.length > 0 && foodWords.every(({ key }) => ADVISORY_FOOD_PATTERN.test(key));
}

/** Returns `phrases` without the food list of a raw-food advisory, which may be a fragment. */
export function removeAdvisory(phrases: Phrase[]): Phrase[] {
  let startIndex = phrases.findIndex((phrase) => hasKey(phrase, 'poultry'));
  if (startIndex < 0 || !isAdvisoryPhrase(phrases[startIndex])) return phrases;
  let endIndex = startIndex + 1;
  while (!hasKey(phrases[startIndex], 'undercooked') && isAdvisoryPhrase(phrases[startIndex - 1]))
    startIndex--;
  while (!hasKey(phrases[endIndex - 1], 'may') && isAdvisoryPhrase(phrases[endIndex])) endIndex++;
  const listedPhrases = phrases.slice(startIndex, endIndex);
  const isAdvisory =
    listedPhrases.length >= MIN_ADVISORY_FOOD_COUNT &&
    (hasKey(listedPhrases[0], 'undercooked') || hasKey(listedPhrases.at(-1), 'may'));
  return isAdvisory ? phrases.filter((phrase) => !listedPhrases.includes(phrase)) : phrases;
}
