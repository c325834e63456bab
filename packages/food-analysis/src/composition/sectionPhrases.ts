import { getFood, hasRole, isKindOf, isRecipe } from '../knowledge/foods';
import { hasConnector, type Phrase } from '../parsing/phrases';
import type { Word } from '../parsing/words';

/** Returns the phrases of the heading that follow its "with": "Steaks with fries and salad". */
export function listSectionSidePhrases(phrases: readonly Phrase[]): Phrase[] {
  let isSide = false;
  return phrases.filter((phrase) => {
    isSide =
      phrase.field === 'section' &&
      (hasConnector(phrase, 'with') || (isSide && hasConnector(phrase, 'and', 'plus')));
    return isSide;
  });
}

function isBreadWord({ food }: Word): boolean {
  const parts = food && isRecipe(food) ? [...food.typical.keys()].map(getFood) : [];
  return [food, ...parts].some((part) => part && hasRole(part, 'bread'));
}

/** Returns one dish of a list whose legible dishes are all served in bread: "Panini / Wraps". */
function findCommonBreadPhrase(listedPhrases: readonly Phrase[]): Phrase | undefined {
  const legiblePhrases = listedPhrases.filter(({ words }) =>
    words.some(
      ({ senses, isApproximate }) =>
        senses.length > 0 && !isApproximate && senses[0]?.value.id !== 'roll'
    )
  );
  if (!legiblePhrases.every(({ words }) => words.some(isBreadWord))) return undefined;
  // A burger would add its beef, and a pizza its cheese.
  const isPlain = ({ words }: Phrase) =>
    !words.some(({ food }) => food && isKindOf(food, 'burger', 'hot_dog', 'pizza'));
  return legiblePhrases.find(isPlain) ?? legiblePhrases[0];
}

/**
 * Returns the phrases of the heading that apply to every item under it. Of a nested heading
 * ("Lunch - Tacos") each level counts; a level that lists several things states only the bread
 * that they share.
 */
export function selectSectionPhrases(phrases: readonly Phrase[]): Phrase[] {
  const sectionPhrases = phrases.filter((phrase) => phrase.field === 'section');
  const continuesList = (phraseIndex: number) => {
    const [previous, phrase] = [sectionPhrases[phraseIndex - 1], sectionPhrases[phraseIndex]];
    if (!previous || !phrase) return false;
    const separator = phrase.fieldText.slice(previous.end, phrase.start);
    return hasConnector(phrase, 'and', 'or', 'slash', 'plus') || /[,、，・·•|]/.test(separator);
  };
  const sidePhrases = listSectionSidePhrases(sectionPhrases);
  const listedPhrases = sectionPhrases.filter((phrase, phraseIndex) =>
    sidePhrases.includes(phrase)
      ? hasConnector(sectionPhrases[phraseIndex + 1], 'or', 'slash')
      : continuesList(phraseIndex) || continuesList(phraseIndex + 1)
  );
  const breadPhrase = findCommonBreadPhrase(listedPhrases);
  return sectionPhrases.flatMap((phrase) => {
    if (phrase === breadPhrase)
      return { ...phrase, exclusions: [], words: phrase.words.filter(isBreadWord) };
    return phrase.status === 'stated' && !listedPhrases.includes(phrase) ? phrase : [];
  });
}
