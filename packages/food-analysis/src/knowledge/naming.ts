import type { LanguageCode } from '@dishvane/core';

import { isCompounding } from '../matching/compounds';
import { createKey, hasUnspacedScript } from '../matching/tokenize';
import { memoizeByKey } from '../memoize';
import { getFood, type Food } from './foods';

const MIN_EMBEDDED_NAME_LENGTH = 4;
const SUFFIX_PATTERN = /^(?:e?s|l[iu]|burgers?|cakes?|steak|shake)?$/;
/** Groups too broad to identify a food: "meatball" does not name beef. */
const BROAD_FOOD_IDS = [
  'meat',
  'minced_meat',
  'vegetable',
  'fruit',
  'nut',
  'tree_nut',
  'beef_steak',
];

const getNameKeys = memoizeByKey((food: Food) =>
  memoizeByKey((language: LanguageCode) =>
    [food.id, ...food.ancestorIds]
      .filter((id) => !BROAD_FOOD_IDS.includes(id))
      .flatMap((id) => getFood(id)?.names[language] ?? [])
      .map(createKey)
  )
);
const getNameKey = memoizeByKey(createKey);

/** Returns whether `name` contains a name of `food` or of an ancestor: "peanut sauce" names peanuts. */
export function isNamedIn(food: Food, name: string, language: LanguageCode): boolean {
  const nameKey = getNameKey(name);
  return getNameKeys(food)(language).some((key) => {
    if (!nameKey.includes(key)) return false;
    if (
      hasUnspacedScript(key) ||
      (isCompounding(language) && key.length >= MIN_EMBEDDED_NAME_LENGTH)
    )
      return true;
    // "Cheeseburger" names cheese, but "butternut" does not name butter.
    return (
      nameKey
        .split(/[ ,.-]/)
        .some((word) => word.startsWith(key) && SUFFIX_PATTERN.test(word.slice(key.length))) ||
      key.includes(' ')
    );
  });
}
