import type { CookingMethod, Course, CuisineId, MenuItem } from '@dishvane/core';

import { isRecipe, type Food } from '../knowledge/foods';
import type { Exclusion } from '../parsing/exclusions';
import { parseItem, type ParsedItem } from '../parsing/parseItem';
import { hasConnector, type Phrase } from '../parsing/phrases';
import { parseQuantity, type Quantity } from '../parsing/quantity';
import { applyClaims, listDishExclusions } from './applyClaims';
import { applyModifiers } from './applyModifiers';
import { applySize } from './applySize';
import { assembleParts } from './assembleParts';
import {
  createLiteralSensePart,
  createPossibleBase,
  CUISINES_BY_LANGUAGE,
  getImpliedCuisine,
  listCompanionParts,
  listCuisineParts,
  listOtherSenseParts,
  listUnmarkedDishParts,
} from './contextParts';
import { listCookingFatParts } from './cookingFat';
import { getServedCourse, getUsualCourse } from './course';
import { listHabitParts } from './habits/listHabitParts';
import { listHeadingParts } from './headingParts';
import { listLeaves, listLostLeaves, type Leaf } from './leaves';
import { listMentions, type Mention } from './mentions';
import { applyOtherFlours } from './otherFlours';
import type { Part } from './parts';
import { findUnknownWords, isRecognizedDish } from './recognition';
import { removeRestatedWeights } from './restatements';
import { selectSectionPhrases } from './sectionPhrases';
import { selectHead } from './selectHead';

/** What the knowledge base says of a menu item, before the statistical models. */
export interface ComposedDish {
  item: MenuItem;
  parsed: ParsedItem;
  head: Mention | undefined;
  /** The part of `head` comes first. */
  parts: Part[];
  leaves: Leaf[];
  /** The claims and negations that cover the whole dish. */
  exclusions: Exclusion[];
  methods: CookingMethod[];
  course: Course;
  cuisine: CuisineId | null;
  quantity: Quantity;
  unknownWords: string[];
  isRecognized: boolean;
  /** True when the description names foods, so that little of the dish is hidden. */
  isDescribed: boolean;
  menu: MenuContext;
}

/** What the other items of a menu say of one item. */
interface MenuContext {
  cuisine?: CuisineId;
  /** The dish that the item may be a filling or topping of. */
  possibleBase?: Food;
  /** True when the heading covers dishes of several kinds, so that it names no base. */
  hasMixedSection?: boolean;
  /** True when most dishes under the heading are printed with fries, rice or bread. */
  hasStarchSides?: boolean;
  /** True when the menu marks its vegan dishes, so that an unmarked one is probably not vegan. */
  needsVeganMark?: boolean;
  /** A low price suggests a small plate, and a high one a dish for the whole table. */
  priceOutlier?: 'low' | 'high';
}

/** Returns the modifiers that describe the whole dish, those of the name first. */
function listDishModifiers(phrases: readonly Phrase[]) {
  return phrases
    .filter((phrase) => ['name', 'section'].includes(phrase.field) && !hasConnector(phrase, 'with'))
    .flatMap(({ words }) => words.flatMap((word) => word.modifier ?? []));
}

function listPrintedMethods(phrases: readonly Phrase[]): CookingMethod[] {
  return phrases
    .filter(({ status }) => status === 'stated' || status === 'alternative')
    .flatMap(({ words }) => words.map(({ modifier }) => modifier?.method))
    .filter((method) => method !== undefined);
}

function findCuisine(parts: readonly Part[], phrases: readonly Phrase[]): CuisineId | undefined {
  const cuisines = parts.map(({ food, mention }, partIndex) =>
    isRecipe(food) && (partIndex === 0 || mention?.isInTitle) ? food.cuisine : undefined
  );
  const printedCuisine = listDishModifiers(phrases).find(({ cuisine }) => cuisine)?.cuisine;
  return cuisines[0] ?? printedCuisine ?? cuisines.find(Boolean);
}

export function composeDish(
  item: MenuItem,
  language: string | undefined,
  menu: MenuContext = {}
): ComposedDish {
  return composeParsedItem(item, parseItem(item, language), menu);
}

/** The scope of a shared statement is a guess, so it adds foods to `item` but removes none. */
export function composeParsedItem(
  item: MenuItem,
  parsed: ParsedItem,
  menu: MenuContext
): ComposedDish {
  const dish = composePhrases(item, parsed, menu);
  if (!item.sharedStatements?.length) return dish;
  const ownDish = composeDish({ ...item, sharedStatements: [] }, parsed.language, menu);
  const leaves = [...dish.leaves, ...listLostLeaves(ownDish.leaves, dish.leaves)];
  return { ...dish, leaves, exclusions: ownDish.exclusions };
}

function composePhrases(item: MenuItem, parsed: ParsedItem, menu: MenuContext): ComposedDish {
  const offeredPhrases = new Set(parsed.offers.flatMap((offer) => offer.phrases));
  const phrases = [
    ...parsed.phrases.filter(({ field }) => field !== 'section'),
    ...selectSectionPhrases(parsed.phrases),
  ];
  const statedPhrases = phrases.filter(({ status }) => status === 'stated');
  const claimPhrases = phrases.filter(
    (phrase) => !offeredPhrases.has(phrase) && phrase.status !== 'trace'
  );
  const mentions = listMentions(phrases);
  const head = selectHead(mentions);

  const printedParts = assembleParts(head, mentions);
  const { additions, methods } = applyModifiers(printedParts, phrases);
  removeRestatedWeights(printedParts);
  applyOtherFlours(printedParts, phrases);
  const exclusions = listDishExclusions(claimPhrases, head);
  const impliedCuisine = getImpliedCuisine(parsed, head);
  const cuisine = findCuisine(printedParts, statedPhrases) ?? impliedCuisine;
  const cuisines = [cuisine, menu.cuisine, CUISINES_BY_LANGUAGE[parsed.language]].filter(
    (id) => id !== undefined
  );
  const contextParts = [
    ...listCuisineParts(impliedCuisine, item.name),
    ...listCompanionParts(head),
    ...listOtherSenseParts(mentions),
    ...mentions.filter(({ word }) => word.mayBeLiteral).map(createLiteralSensePart),
    ...listHeadingParts(parsed, phrases, head),
    ...(menu.possibleBase ? [createPossibleBase(menu.possibleBase, 'sibling', item.name)] : []),
    ...(menu.needsVeganMark ? listUnmarkedDishParts(item.name) : []),
    ...listHabitParts(head, [...printedParts, ...additions], {
      methods,
      printedMethods: listPrintedMethods(phrases),
      cuisines,
      menuCuisine: menu.cuisine,
      language: parsed.language,
    }),
  ];
  const parts = applyClaims(
    [...printedParts, ...additions, ...contextParts],
    claimPhrases,
    exclusions
  );

  const usualCourse = getUsualCourse(head ? parts : []);
  const course = getServedCourse(usualCourse, head && parts[0], parsed.phrases);
  if (head && course === 'main') parts.push(...listCookingFatParts(parts, methods));
  const quantity = parseQuantity(item, parsed.phrases);
  applySize(
    parts,
    listDishModifiers(statedPhrases),
    quantity,
    {
      usual: usualCourse,
      served: course,
    },
    parsed.language
  );

  return {
    item,
    parsed,
    head,
    parts,
    leaves: listLeaves(parts),
    exclusions,
    methods,
    course,
    cuisine: cuisine ?? null,
    quantity,
    unknownWords: findUnknownWords(parsed, head),
    isRecognized: isRecognizedDish(parsed, head),
    isDescribed: mentions.some(({ phrase }) => phrase.field === 'description'),
    menu,
  };
}
