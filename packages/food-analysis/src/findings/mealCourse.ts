import type { Course } from '@dishvane/core';

import type { ComposedDish } from '../composition/composeDish';
import { hasBase } from '../knowledge/contents';
import { hasTerm, type Word } from '../parsing/words';

/** Matches the key of a heading's word for the parts that a diner adds to a dish. */
const OPTION_WORD_PATTERN =
  /^(?:proteins?|proteinas?|fillings?|toppers?|enhancements?|upgrades?|supp?lement(?:s|i|os|en)?|trimmings)$/;

function isOptionHeading(words: readonly Word[]): boolean {
  const lastWord = words.findLast(({ kind }) => kind === 'word' || kind === 'character');
  return (
    !hasTerm(words, 'mains') &&
    (['add_on', 'choice'].includes(words[0]?.operator ?? '') ||
      (words.length === 1 && lastWord?.operator === 'offer_postfix') ||
      OPTION_WORD_PATTERN.test(lastWord?.key ?? ''))
  );
}

/** A taqueria lists the fillings of its tacos and burritos under "Meats". */
function isFillingHeading({ menu, parsed: { sectionWords } }: ComposedDish): boolean {
  return menu.cuisine === 'mexican' && sectionWords.words.some(({ key }) => /^meats?$/.test(key));
}

function isOption(dish: ComposedDish): boolean {
  const { head, isDescribed, parsed } = dish;
  const isWholeDish = head?.isInTitle && head.food.kind === 'dish' && hasBase(head.food);
  return (
    !isDescribed &&
    !isWholeDish &&
    (isOptionHeading(parsed.sectionWords.words) || isFillingHeading(dish))
  );
}

function isChildPortion({ parsed: { nameWords, sectionWords } }: ComposedDish): boolean {
  return (
    hasTerm(sectionWords.words, 'kids') ||
    hasTerm(nameWords.words, 'kids') ||
    hasTerm(nameWords.words.slice(0, 1), 'mini')
  );
}

/** Returns the course of `dish` in an adult's meal: an add-on or a child's portion is no main. */
export function getMealCourse(dish: ComposedDish): Course {
  if (dish.course !== 'main') return dish.course;
  if (isOption(dish)) return 'side';
  return isChildPortion(dish) || dish.menu.priceOutlier === 'low' ? 'starter' : 'main';
}
