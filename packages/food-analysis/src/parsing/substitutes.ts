import { getTypicalDietRank } from '../knowledge/contents';
import { getFood, hasRole, isKindOf, isRecipe, type Food } from '../knowledge/foods';
import { isNamedIn } from '../knowledge/naming';
import { findSubstituteRecord } from '../lexicon/substitutes';
import type { Sense } from '../matching/termIndex';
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
/** On a dish that is marked vegan, these imitate the food after them: "chickpea tuna". */
const IMITATION_BASE_IDS =
  'legume nut mushroom jackfruit heart_of_palm banana_blossom carrot cauliflower watermelon zucchini eggplant beetroot coconut rice_paper'.split(
    ' '
  );
/** Plants that flavour a cheese or yogurt as often as they replace its milk: "yaourt coco". */
const DAIRY_FLAVOUR_IDS = ['almond', 'macadamia', 'mixed_nut', 'coconut'];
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

/** Returns whether `noun` is made from `base`, rather than served or seasoned with it. */
function isMadeFrom(noun: Food, sense: Sense<unknown>, base: Food, isVeganDish: boolean): boolean {
  if (isVeganDish && isKindOf(base, ...IMITATION_BASE_IDS)) return true;
  const isCut = isKindOf(noun, 'beef_steak', 'steak', 'chicken_wing', 'pork_rib');
  const isBase =
    findSubstituteRecord((noun.id === 'meat' && getFood('minced_meat')) || noun)?.baseIds.includes(
      base.id
    ) ||
    (isCut && isKindOf(base, ...PLANT_CUT_BASE_IDS));
  // Outside English, a nut butter is often butter with nuts: "Forelle mit Mandelbutter".
  const mayBeSeasoned =
    (noun.id === 'butter' && isKindOf(base, 'tree_nut') && sense.language !== 'en') ||
    (base.id === 'soy' && isCut && sense.language === 'en') ||
    ANIMAL_IDS.flatMap((id) => getFood(id) ?? []).some((animal) =>
      isNamedIn(animal, sense.name, sense.language)
    );
  return isBase && (!mayBeSeasoned || isKindOf(base, ...MEAT_REPLACER_IDS));
}

/** Resolves `noun` after `attribute`: "cashew cheese", "tuna steak", "cheddar cheese". */
function resolveNounPair(attribute: Word, noun: Word, isVeganDish: boolean): void {
  const sense = noun.senses[0];
  if (!attribute.food || !noun.food || !sense) return;
  // In unspaced scripts, adjacent foods are a list: 玉米排骨 is corn with ribs.
  if (noun.kind === 'word' && isMadeFrom(noun.food, sense, attribute.food, isVeganDish)) {
    noun.isSubstitute = getTypicalDietRank(noun.food) > 0;
    noun.mayBeLiteral =
      isKindOf(attribute.food, ...DAIRY_FLAVOUR_IDS) && isKindOf(noun.food, 'cheese', 'yogurt');
  } else if (attribute.food.ancestorIds.includes(noun.food.id) || isBareCut(noun, attribute.food)) {
    noun.food = undefined;
    noun.allergenWord = undefined;
  }
}

/** Returns whether quotation marks show that a plant imitates `noun`: watermelon "tuna". */
function isQuotedImitation(attribute: Word, noun: Word, { fieldText, language }: Phrase): boolean {
  const base = attribute.food;
  return (
    language === 'en' &&
    base !== undefined &&
    isKindOf(base, ...IMITATION_BASE_IDS, ...PLANT_CUT_BASE_IDS) &&
    noun.food !== undefined &&
    getTypicalDietRank(noun.food) > 0 &&
    / ["“‘']$/.test(fieldText.slice(attribute.end, noun.start))
  );
}

function isPlantPhrase(phrase: Phrase): boolean {
  const foods = phrase.words.flatMap((word) => word.food ?? []);
  return (
    foods.length > 0 &&
    foods.every((food) => getTypicalDietRank(food) === 0 && !hasRole(food, 'seasoning'))
  );
}

/** Marks the animal foods that the menu says are made from a plant, and drops redundant nouns. */
export function applySubstitutes(phrases: Phrase[], isVeganDish: boolean): void {
  phrases.forEach((phrase, phraseIndex) => {
    const nouns = phrase.words.filter(
      ({ senses }) => !TRANSPARENT_TERM_IDS.includes(senses[0]?.value.id ?? '')
    );

    nouns.forEach((word, wordIndex) => {
      const [next, afterNext] = [nouns[wordIndex + 1], nouns[wordIndex + 2]];
      if (!next) return;
      if (isQuotedImitation(word, next, phrase)) next.isSubstitute = true;
      else if (next.operator !== 'made_from_postfix') {
        const connector = phrase.words[phrase.words.indexOf(word) + 1];
        const isReversed =
          isHeadInitial(phrase.language) ||
          (connector?.operator === 'of' && connector.kind === 'word') ||
          // A Russian genitive has no preposition: "рёбра ягнёнка".
          (phrase.language === 'ru' && next.food !== undefined && isBareCut(word, next.food));
        resolveNounPair(isReversed ? next : word, isReversed ? word : next, isVeganDish);
      } else if (word.food && getTypicalDietRank(word.food) === 0) markSubstitute(afterNext);
    });
    const isSource =
      hasConnector(phrase, 'made_from') ||
      (hasConnector(phrase, 'bracket') &&
        phrase.connectors.length === 1 &&
        phrase.status === 'stated' &&
        phrase.fieldText[phrase.end] === ')' &&
        phrase.words.every(({ food }) => food && MEAT_REPLACER_IDS.includes(food.id))) ||
      (hasOperator(phrase, 'made_from_postfix') && phrase.words.at(-1)?.operator !== undefined);
    if (isSource && isPlantPhrase(phrase)) {
      markSubstitute(phrases[phraseIndex - 1]?.words.findLast((word) => word.food));
    }
  });
}
