import type { CookingMethod, Course, CuisineId, MenuItem } from '@dishvane/core';

import { hasRole, isKindOf, isRecipe } from '../knowledge/foods';
import type { Exclusion } from '../parsing/exclusions';
import { parseItem, type ParsedItem } from '../parsing/parseItem';
import { hasConnector, type Phrase } from '../parsing/phrases';
import { parseQuantity, type Quantity } from '../parsing/quantity';
import { applyClaims, listDishExclusions } from './applyClaims';
import { applyModifiers } from './applyModifiers';
import { applySize } from './applySize';
import { getServedCourse, getUsualCourse } from './course';
import { listLeaves, type Leaf } from './leaves';
import { listMentions, selectSectionPhrases, type Mention } from './mentions';
import type { Part } from './parts';
import { createPrintedPart, mergePrintedParts } from './printedParts';
import { findUnknownWords, isRecognizedDish } from './recognition';
import { hasBase, selectHead } from './selectHead';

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
}

/** Drops repeated foods, repetitions of the head, and headings that the name overrides. */
function selectFurtherMentions(mentions: readonly Mention[], head: Mention | undefined): Mention[] {
  const hasOwnProtein = mentions.some(
    ({ role, phrase }) => role === 'protein' && phrase.field !== 'section'
  );
  const seenKeys = new Set<string>();
  return mentions.filter((mention) => {
    const { food, phrase, word } = mention;
    const isQualified = phrase.exclusions.length > 0 || word.isSubstitute === true;
    const key = `${food.id} ${phrase.status} ${isQualified}`;
    const repeatsHead = head && phrase.status === 'stated' && isKindOf(head.food, food.id);
    if (mention === head || repeatsHead || seenKeys.has(key)) return false;
    seenKeys.add(key);
    if (phrase.field !== 'section') return true;
    const isSpecific = !['meat', 'red_meat', 'mixed_seafood', 'egg'].includes(food.id);
    return hasRole(food, 'protein') && !isRecipe(food) && isSpecific && !hasOwnProtein;
  });
}

function assembleParts(head: Mention | undefined, mentions: readonly Mention[]): Part[] {
  let printedParts = selectFurtherMentions(mentions, head).map((mention) =>
    createPrintedPart(mention)
  );
  if (!head) return printedParts;
  const headPart = createPrintedPart(
    head,
    isRecipe(head.food)
      ? head.food.portionG
      : head.role === head.food.role
        ? head.food.mainPortionG
        : undefined
  );

  // A second dish in the title is a filling: in "tofu katsu wrap", tofu replaces the katsu's pork.
  const fillings = printedParts.filter(
    ({ food, mention }) => food.kind === 'dish' && mention?.isInTitle
  );
  for (const filling of fillings) {
    if (hasBase(head.food) && filling.mention?.phrase === head.phrase) {
      filling.parts = filling.parts.filter(
        (part) => !(part.isReplaceable && hasRole(part.food, 'bread', 'starch'))
      );
    }
    const attributes = printedParts.filter(
      ({ food, mention }) => food.kind !== 'dish' && mention?.phrase === filling.mention?.phrase
    );
    const additions = mergePrintedParts(filling, attributes);
    printedParts = printedParts.filter(
      (part) => !attributes.includes(part) || additions.includes(part)
    );
  }
  return [headPart, ...mergePrintedParts(headPart, printedParts)];
}

/** Moves the attributes of each side dish into its recipe: "with vegetable dumplings". */
function mergeSideDishes(parts: readonly Part[]): Part[] {
  const mergedParts = new Set<Part>();
  for (const side of parts.slice(1)) {
    if (side.food.kind !== 'dish' || side.mention?.isInTitle) continue;
    const attributes = parts.filter(
      (part, partIndex) =>
        partIndex > 0 &&
        part.food.kind !== 'dish' &&
        part.mention?.phrase === side.mention?.phrase &&
        !mergedParts.has(part)
    );
    for (const part of attributes) if (part.mention) part.mention.isInTitle = true;
    const additions = mergePrintedParts(side, attributes);
    for (const part of attributes) {
      if (part.mention) part.mention.isInTitle = false;
      if (!additions.includes(part)) mergedParts.add(part);
    }
  }
  return parts.filter((part) => !mergedParts.has(part));
}

/** Returns the modifiers that describe the whole dish, those of the name first. */
function listDishModifiers(phrases: readonly Phrase[]) {
  return phrases
    .filter((phrase) => ['name', 'section'].includes(phrase.field) && !hasConnector(phrase, 'with'))
    .flatMap(({ words }) => words.flatMap((word) => word.modifier ?? []));
}

function findCuisine(parts: readonly Part[], phrases: readonly Phrase[]): CuisineId | null {
  const cuisines = parts.map(({ food, mention }, partIndex) =>
    isRecipe(food) && (partIndex === 0 || mention?.isInTitle) ? food.cuisine : undefined
  );
  const printedCuisine = listDishModifiers(phrases).find(({ cuisine }) => cuisine)?.cuisine;
  return cuisines[0] ?? printedCuisine ?? cuisines.find(Boolean) ?? null;
}

export function composeDish(item: MenuItem, language: string | undefined): ComposedDish {
  const parsed = parseItem(item, language);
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

  const printedParts = mergeSideDishes(assembleParts(head, mentions));
  const { additions, methods } = applyModifiers(printedParts, statedPhrases);
  const exclusions = listDishExclusions(claimPhrases, head);
  const parts = applyClaims([...printedParts, ...additions], claimPhrases, exclusions);

  const usualCourse = getUsualCourse(head ? parts : []);
  const course = getServedCourse(usualCourse, head && parts[0], parsed.phrases);
  const quantity = parseQuantity(item);
  applySize(parts, listDishModifiers(statedPhrases), quantity, {
    usual: usualCourse,
    served: course,
  });

  return {
    item,
    parsed,
    head,
    parts,
    leaves: listLeaves(parts),
    exclusions,
    methods,
    course,
    cuisine: findCuisine(parts, statedPhrases),
    quantity,
    unknownWords: findUnknownWords(parsed, head),
    isRecognized: isRecognizedDish(parsed, head),
  };
}
