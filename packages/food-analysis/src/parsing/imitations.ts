import { containsFood, getTypicalDietRank } from '../knowledge/contents';
import { isKindOf, type Food } from '../knowledge/foods';
import type { Phrase } from './phrases';
import { hasTerm, type Word } from './words';

interface Imitation {
  baseIds: string[];
  imitatedIds: string[];
  /** True where the pair before another food is a list: "mushroom bacon burger". */
  isCommonPair?: boolean;
}

const IMITATIONS: Imitation[] = [
  {
    baseIds: ['zucchini', 'eggplant', 'mushroom', 'carrot', 'rice_paper', 'beetroot'],
    imitatedIds: ['bacon'],
    isCommonPair: true,
  },
  {
    baseIds: ['lentil', 'bean', 'chickpea', 'mushroom', 'cauliflower', 'beetroot'],
    imitatedIds: ['sausage', 'chorizo', 'pepperoni', 'pastrami'],
    isCommonPair: true,
  },
  { baseIds: ['tree_nut', 'sunflower_seed'], imitatedIds: ['chorizo'] },
  { baseIds: ['chickpea', 'jackfruit', 'watermelon', 'sunflower_seed'], imitatedIds: ['tuna'] },
  {
    baseIds: ['heart_of_palm', 'banana_blossom', 'jackfruit', 'lions_mane'],
    imitatedIds: ['seafood'],
  },
  { baseIds: ['king_oyster_mushroom', 'oyster_mushroom'], imitatedIds: ['scallop', 'squid'] },
  {
    baseIds: ['mushroom', 'cauliflower', 'celeriac'],
    imitatedIds: ['carnitas', 'carne_asada', 'barbacoa', 'birria', 'shawarma', 'gyros'],
  },
  { baseIds: ['carrot'], imitatedIds: ['hot_dog', 'salmon'] },
  { baseIds: ['pea', 'sunflower_seed'], imitatedIds: ['minced_meat'] },
  { baseIds: ['eggplant'], imitatedIds: ['eel'] },
  { baseIds: ['flaxseed', 'chia_seed', 'aquafaba'], imitatedIds: ['egg', 'pavlova', 'mousse'] },
  { baseIds: ['chickpea', 'chickpea_flour', 'mung_bean'], imitatedIds: ['omelette', 'frittata'] },
  { baseIds: ['vinegar', 'fruit', 'seaweed', 'olive', 'lentil'], imitatedIds: ['caviar'] },
  { baseIds: ['sunflower_seed', 'cashew', 'walnut'], imitatedIds: ['pate'] },
  { baseIds: ['cashew', 'tofu'], imitatedIds: ['aioli', 'ranch_dressing', 'alfredo_sauce'] },
];

function findImitation(base: Food, food: Food): Imitation | undefined {
  return IMITATIONS.find(
    ({ baseIds, imitatedIds }) =>
      isKindOf(base, ...baseIds) &&
      (isKindOf(food, ...imitatedIds) ||
        (containsFood(food, 'seafood') &&
          food.kind === 'dish' &&
          food.methods.some((method) => method === 'deep_fried' || method === 'pan_fried') &&
          imitatedIds.some((foodId) => containsFood(food, foodId))))
  );
}

export function markProbableImitation(word: Word | undefined): void {
  if (word) Object.assign(word, { isSubstitute: true, mayBeLiteral: true });
}

/**
 * Marks the animal foods that the plant before them probably imitates: "zucchini bacon". The words
 * can also be a list that lacks its comma, so the animal food stays possible.
 */
export function markProbableImitations({ words, language }: Phrase): void {
  if (!['en', 'de', 'nl'].includes(language)) return;
  const baseIndex = words.findIndex(({ food }) => food);
  const [base, noun] = [words[baseIndex]?.food, words[baseIndex + 1]];
  // "Chicken-style soy pieces" puts the plant last.
  const plant = noun && hasTerm([noun], 'style') ? words[baseIndex + 2]?.food : undefined;
  if (
    base &&
    plant &&
    isKindOf(base, 'meat', 'seafood', 'cheese') &&
    getTypicalDietRank(plant) === 0
  )
    markProbableImitation(words[baseIndex]);
  if (!base || !noun?.food || noun.isSubstitute) return;
  const imitation = findImitation(base, noun.food);
  if (!imitation || (imitation.isCommonPair && words.slice(baseIndex + 2).some(({ food }) => food)))
    return;
  markProbableImitation(noun);
}
