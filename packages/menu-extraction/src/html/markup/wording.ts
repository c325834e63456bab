import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { extractAnnotations } from '../../text/annotations';
import { countLetters, countMatches, getUpperCaseShare } from '../../text/characters';
import { ALTERNATIVE_PATTERN, hasCue, hasOnlyCues, startsWithCue } from '../../text/cues';
import { isDietLabel } from './icons';

const MAX_NAME_LENGTH = 200;
const MAX_UNDIVIDED_NAME_LENGTH = 90;
/** The first pattern that matches marks the end of a name that shares its line with a description. */
const NAME_END_PATTERNS = [
  /(?<=^\P{Ll}*\p{Lu}{3}[)*]?)[ ,.:–—-]+(?=\p{L}\p{Ll}+[ ,]+\p{L})/u,
  /(?<=^[^(]{2,})(?: [-–—|•·~]+ |[:：](?!\d)|[–—](?!\d)|\.{3,}| ?(?=[(（][^)）]*\p{L}{3}[^)）]*[,、，]))/u,
];
const CLAUSE_END_PATTERN = /(?<=\p{L}{3})[,.] | (?=\(|served )/u;
/** Foods that head a section more often than they name a dish. */
const FOOD_CATEGORY_PATTERN =
  /\b(?:pizz(?:as?|en?)|pastas?|pates|burgers?|sandwich(?:es|s)?|tacos|burritos|wraps|sushi|noodles|curries|steaks|salad(?:e?s|as)?|salate|ensaladas|insalate|soupe?s?|suppen|zuppe|sopas|seafood|chicken|beef|pork|lamb|fisc?h|poissons|viandes|carnes|pescados|bee?rs?|biere?s?|cervezas|wines?|weine?|vino?s|cocktails|coffees?|teas?|smoothies)\b/g;
const FUNCTION_WORD_PATTERN = /\b(?:our|the|and|nos|les|und|unsere|nuestr[ao]s|nostr[ei])\b/g;
/** Other things that restaurants price. */
const SERVICE_PATTERN =
  /\b(?:part(?:y|ies)|weddings?|events?|gift ?cards?|vouchers?|gutschein\w*|corkage|deposit|pfand|fees?|(?:t-)?shirts?|minimum|mindestbestellwert)\b/gi;
/** A guest's review. */
const QUOTATION_PATTERN = /^["“«].{20,}[.!] ?["”»]$/;
const INTERFACE_TEXT_PATTERN =
  /^(?:(?:add to|market price|view|see|read|learn|show|load|order|buy|shop|book|select|back to|click|download|sort by|filter)\b.{0,22}|add|no\.?|nr\.?|dish|items?|name|description|image|qty|quantity|gericht|beschreibung|new|neu|nuevo|nouveau|popular|best ?seller|sold out|sale|spicy|(?:sub)?total|cart|home|details|ajouter.*|commander|(?:jetzt )?bestellen|in den warenkorb|anadir.*|agregar|pedir|adicionar|aggiungi|в корзину|заказать)[ !:>→+]*$/;
/** What shops and ordering platforms say about an item's stock, price and popularity. */
const ITEM_STATUS_PATTERN =
  /^\P{L}*(?:(?:this )?product (?:is out of|is not available|has multiple) [a-z .]+|(?:out of|low|in) stock|(?:sale|unit|original|current) price(?: was| is)?|price range|through|rated|out of|reviews?|photos?|most liked|produktinfo|ausverkauft|epuise|agotado|esgotado|esaurito)\P{L}*$/u;

function splitAtFirstMatch(
  text: string,
  patterns: readonly RegExp[]
): [name: string, description: string] {
  const head = text.slice(0, MAX_NAME_LENGTH);
  for (const pattern of patterns) {
    const match = pattern.exec(head);
    if (match && countLetters(head.slice(0, match.index)) >= 3)
      return [text.slice(0, match.index), text.slice(match.index + match[0].length).trim()];
  }
  return [text, ''];
}

/** Splits "Margherita - tomato, basil" into the name and the description. */
export function splitNameLine(text: string): [name: string, description: string] {
  const isLong = text.length > MAX_UNDIVIDED_NAME_LENGTH;
  return splitAtFirstMatch(
    text,
    isLong ? [...NAME_END_PATTERNS, CLAUSE_END_PATTERN] : NAME_END_PATTERNS
  );
}

/** Tells "Starters" and "Soups & Salads" from "Fish Tacos". */
function namesCourse(name: string, headingTermCount: number): boolean {
  const foldedName = foldText(name);
  const categoryCount = Math.min(
    countMatches(foldedName, FOOD_CATEGORY_PATTERN),
    1 + countMatches(foldedName, /[&/]| (?:and|und|et|y|e) /g)
  );
  const maxWordCount = categoryCount + (headingTermCount > 0 ? headingTermCount + 1 : 0);
  return (
    maxWordCount > 0 &&
    countMatches(foldedName.replace(FUNCTION_WORD_PATTERN, ''), /\p{L}{3,}|\p{Lo}+/gu) <=
      maxWordCount
  );
}

export type Wording = ReturnType<typeof describeWording>;

/** Describes what `text` says, without regard to its markup. */
export function describeWording(text: string) {
  const words = extractAnnotations(text.slice(0, MAX_NAME_LENGTH)).text;
  const [name] = splitAtFirstMatch(words, NAME_END_PATTERNS);
  const foldedText = foldText(words);
  const letterCount = countLetters(name);
  const foodWords = name.replace(SERVICE_PATTERN, '');
  const food = getFoodTextFeatures(QUOTATION_PATTERN.test(text) ? '' : foodWords);
  const hasFood = food.dishTermCount + food.ingredientTermCount > 0;
  const isSentence = /\p{L}{3}[.!?][”"»]?$|[\p{Ll}\d]{4}[.!?] \p{Lu}|[。！？]/u.test(name);
  const isBusinessText =
    (foodWords !== name && !hasFood) ||
    (food.foodCoverage < 0.5 &&
      (/@|©|\d:\d\d|\d{5}/.test(foldedText) ||
        (['hours', 'phone', 'business', 'warning'] as const).some((cue) =>
          hasCue(foldText(name), cue)
        )));
  const isAddOn =
    /^\+|^(?:or )?make it | (?:add|extra)$|大盛り?$|追加$/.test(text) ||
    (startsWithCue(foldedText, 'addOn') &&
      !/^extra \S+ \S+|^add to (?:cart|order|ba)/.test(foldedText));
  const penalty =
    Math.min(3, Math.max(0, letterCount - 30) / 25) +
    0.5 *
      Math.min(
        3,
        countMatches(name, /[,，、;]/g) + Math.max(0, countMatches(words, / [-|•·/] /g) - 1)
      ) +
    0.7 * Number(/^\p{Ll}/u.test(name)) +
    Number(isSentence) +
    Number(/^[(（*※]/.test(name)) +
    // "Du chef" and "Alla Norma" are names.
    (/^(?:[adf]|o[fn])/.test(foldedText) && !foldedText.startsWith('avec') ? 0.4 : 1) *
      Number(startsWithCue(foldedText, 'connector') || startsWithCue(foldedText, 'choice')) +
    Number(isBusinessText);
  return {
    foldedText,
    food,
    letterCount,
    isAddOn,
    isBusinessText,
    isSentence,
    /** 1 for text that reads like a name, and below 0 for text that reads like a description. */
    nameScore: 1 - penalty,
    isUpperCase: getUpperCaseShare(name) > 0.9,
    hasFood,
    isSizeLabel: hasOnlyCues(foldedText, 'size') || hasOnlyCues(foldedText, 'perUnit'),
    isDietLabel: isDietLabel(words),
    // "Order of fries" and "Select oysters" are dishes.
    isInterfaceText:
      ITEM_STATUS_PATTERN.test(foldedText) ||
      (!hasFood &&
        (INTERFACE_TEXT_PATTERN.test(foldedText) ||
          (isBusinessText && hasOnlyCues(foldedText, 'hours')))) ||
      (text !== 'O' && ALTERNATIVE_PATTERN.test(text)),
    /** A course or a plural such as "Starters" and "Our pizzas". */
    isHeadingTerm: penalty < 0.8 && namesCourse(name, food.headingTermCount),
  };
}
