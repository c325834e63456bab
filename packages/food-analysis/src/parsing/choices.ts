import { findMaxBy, sumBy } from '../collections';
import { getTypicalDietRank, listTypicalAllergens } from '../knowledge/contents';
import { hasConnector, type Phrase } from './phrases';
import { isHeadInitial } from './words';

/** One step of diet class outweighs any number of allergens. */
const DIET_RANK_WEIGHT = 20;
const MAX_OPTION_COUNT = 8;
/** Between these foods a slash means "or"; elsewhere it separates ingredients. */
const CHOICE_PROTEIN_IDS = 'chicken beef pork lamb duck shrimp fish tofu'.split(' ');

function listFoods(phrase: Phrase) {
  return phrase.words.flatMap((word) => word.food ?? []);
}

function haveCommonRole(left: Phrase, right: Phrase): boolean {
  const roles = listFoods(left).map((food) => food.role);
  return listFoods(right).some((food) => roles.includes(food.role));
}

/** Returns whether the phrase is an alternative to the one before it. A surcharge may follow it. */
function isFurtherOption(phrases: Phrase[], phraseIndex: number): boolean {
  const [previous, phrase] = [phrases[phraseIndex - 1], phrases[phraseIndex]];
  if (
    !previous ||
    !phrase ||
    !['stated', 'offered'].includes(phrase.status) ||
    listFoods(phrase).length === 0
  )
    return false;
  if (hasConnector(phrase, 'or')) return true;
  if (
    !hasConnector(phrase, 'slash', 'comma') ||
    phrase.connectors.length > 1 ||
    !haveCommonRole(previous, phrase)
  )
    return false;
  const listStart = phrases
    .slice(Math.max(0, phraseIndex - MAX_OPTION_COUNT), phraseIndex)
    .findLast((item) => hasConnector(item, 'choice') || !haveCommonRole(item, phrase));
  const isProteinList =
    hasConnector(phrase, 'slash') &&
    [previous, phrase].every((item) =>
      listFoods(item).some((food) => CHOICE_PROTEIN_IDS.includes(food.id))
    );
  return (
    isProteinList ||
    (listStart !== undefined &&
      hasConnector(listStart, 'choice') &&
      haveCommonRole(listStart, phrase))
  );
}

/** Returns the options of the choice that ends with `lastOption`: "chicken, beef or tofu". */
function findOptions(phrases: Phrase[], lastOption: Phrase, lastIndex: number): Phrase[] {
  const options = [lastOption];
  for (let phraseIndex = lastIndex - 1; ; phraseIndex--) {
    const phrase = phrases[phraseIndex];
    if (phrase?.status !== 'stated' || listFoods(phrase).length === 0) return options;
    const isOption =
      hasConnector(options[0], 'or') ||
      (options[0]?.connectors.every((connector) => ['comma', 'slash'].includes(connector)) &&
        haveCommonRole(phrase, lastOption));
    if (!isOption) return options;
    options.unshift(phrase);
  }
}

/**
 * Of each choice, keeps the option that excludes the fewest diners and marks the others as
 * alternatives. A dish that follows the last option belongs to all: "chicken or tofu curry".
 */
export function applyChoices(phrases: Phrase[]): void {
  phrases.forEach((phrase, phraseIndex) => {
    const isLastOption =
      isFurtherOption(phrases, phraseIndex) && !isFurtherOption(phrases, phraseIndex + 1);
    const options = isLastOption ? findOptions(phrases, phrase, phraseIndex) : [];
    if (options.length < 2) return;
    const sharedWords = options
      .filter(({ field }) => field === 'name')
      .flatMap((option) =>
        option.words.filter(
          ({ food, modifier }) =>
            (food?.kind === 'dish' && listFoods(option).length > 1) ||
            (modifier?.typical && option === (isHeadInitial(option.language) ? phrase : options[0]))
        )
      );
    for (const option of options) {
      option.words = option.words.filter((word) => !sharedWords.includes(word));
      option.status = 'alternative';
    }
    const chosenOption = findMaxBy(
      options,
      (option) =>
        -sumBy(
          listFoods(option),
          (food) => DIET_RANK_WEIGHT * getTypicalDietRank(food) + listTypicalAllergens(food).length
        )
    );
    if (!chosenOption) return;
    chosenOption.status = 'stated';
    chosenOption.words = [...chosenOption.words, ...sharedWords].sort(
      (left, right) => left.start - right.start
    );
  });
}
