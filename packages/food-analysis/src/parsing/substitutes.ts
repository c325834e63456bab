import { getTypicalDietRank } from '../knowledge/contents';
import { getFood, hasRole, isKindOf, isRecipe, type Food } from '../knowledge/foods';
import { isNamedIn } from '../knowledge/naming';
import { findSubstituteRecord } from '../lexicon/substitutes';
import { hasConnector, hasOperator, type Phrase } from './phrases';
import { isHeadInitial, type Word } from './words';

/** Cuts whose names often omit the animal, so that another food can supply it: "lamb ribs". */
const CUT_IDS = (
  'beef_steak beef_patty ground_beef short_rib brisket beef_cheek beef_shank beef_tongue pork_rib ' +
  'pork_chop pork_loin pork_tenderloin pork_belly pork_shoulder pork_knuckle pork_cheek lamb_chop ' +
  'lamb_leg lamb_shoulder chicken_breast chicken_thigh chicken_leg chicken_wing'
).split(' ');
const ANIMAL_IDS = ['beef', 'pork', 'lamb', 'chicken'];
/** Unlike soy ("soy chicken"), these never season the meat that follows them. */
const MEAT_REPLACER_IDS = ['jackfruit', 'seitan', 'meat_substitute', 'pea_protein', 'soy_protein'];
const PLANT_CUT_BASE_IDS = ['cauliflower', 'celeriac', 'jackfruit', 'corn', 'cabbage', 'eggplant'];

/** Words that do not separate two nouns: "jackfruit pulled pork". */
const TRANSPARENT_TERM_IDS = ['of', 'article', 'shredded', 'minced', 'whipped'];

function isBareCut({ food, senses }: Word, other: Food): boolean {
  const sense = senses[0];
  if (!food || !sense || isRecipe(other) || isKindOf(other, 'egg', 'cured_pork', 'sausage')) {
    return false;
  }
  if (['meat', 'minced_meat'].includes(food.id))
    return isKindOf(other, 'meat', 'seafood', 'coconut');
  const animal = getFood(ANIMAL_IDS.find((id) => isKindOf(food, id)) ?? '');
  return (
    animal !== undefined &&
    isKindOf(food, ...CUT_IDS) &&
    isKindOf(other, 'meat', 'fish') &&
    !isKindOf(other, animal.id, 'offal', ...CUT_IDS) &&
    !food.ancestorIds.includes(other.id) &&
    !isNamedIn(animal, sense.name, sense.language)
  );
}

function markSubstitute(word: Word | undefined): void {
  if (!word?.food || !(findSubstituteRecord(word.food) ?? hasRole(word.food, 'protein'))) return;
  word.isSubstitute = true;
}

/** Resolves `noun` after `attribute`: "cashew cheese", "tuna steak", "cheddar cheese". */
function resolveNounPair(attribute: Word, noun: Word): void {
  if (!attribute.food || !noun.food) return;
  const sense = noun.senses[0];
  const namesAnimal = ANIMAL_IDS.flatMap((id) => getFood(id) ?? []).some(
    (animal) => sense && isNamedIn(animal, sense.name, sense.language)
  );
  const isPlantCut =
    ['beef_steak', 'steak', 'chicken_wing', 'pork_rib'].includes(noun.food.id) &&
    isKindOf(attribute.food, ...PLANT_CUT_BASE_IDS);
  const replacedFood = (noun.food.id === 'meat' && getFood('minced_meat')) || noun.food;
  const isBase = findSubstituteRecord(replacedFood)?.baseIds.includes(attribute.food.id);
  // In unspaced scripts, adjacent foods are a list: 玉米排骨 is corn with ribs.
  if (
    (isBase || isPlantCut) &&
    (!namesAnimal || isKindOf(attribute.food, ...MEAT_REPLACER_IDS)) &&
    noun.kind === 'word'
  )
    markSubstitute(noun);
  else if (attribute.food.ancestorIds.includes(noun.food.id) || isBareCut(noun, attribute.food)) {
    noun.food = undefined;
    noun.allergenWord = undefined;
  }
}

function isPlantPhrase(phrase: Phrase): boolean {
  const foods = phrase.words.flatMap((word) => word.food ?? []);
  return (
    foods.length > 0 &&
    foods.every((food) => getTypicalDietRank(food) === 0 && !hasRole(food, 'seasoning'))
  );
}

/** Marks the animal foods that the menu says are made from a plant, and drops redundant nouns. */
export function applySubstitutes(phrases: Phrase[]): void {
  phrases.forEach((phrase, phraseIndex) => {
    const nouns = phrase.words.filter(
      ({ senses }) => !TRANSPARENT_TERM_IDS.includes(senses[0]?.value.id ?? '')
    );

    nouns.forEach((word, wordIndex) => {
      const [next, afterNext] = [nouns[wordIndex + 1], nouns[wordIndex + 2]];
      if (!next) return;
      if (next.operator !== 'made_from_postfix') {
        const connector = phrase.words[phrase.words.indexOf(word) + 1];
        const isReversed =
          isHeadInitial(phrase.language) ||
          (connector?.operator === 'of' && connector.kind === 'word');
        resolveNounPair(isReversed ? next : word, isReversed ? word : next);
      } else if (word.food && getTypicalDietRank(word.food) === 0) markSubstitute(afterNext);
    });
    const isSource =
      hasConnector(phrase, 'made_from') ||
      (hasOperator(phrase, 'made_from_postfix') && phrase.words.at(-1)?.operator !== undefined);
    if (isSource && isPlantPhrase(phrase)) {
      markSubstitute(phrases[phraseIndex - 1]?.words.findLast((word) => word.food));
    }
  });
}
