import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { extractAnnotations, isDietMark } from '../../text/annotations';
import { countLetters, countMatches, getUpperCaseShare } from '../../text/characters';
import { hasCue, hasOnlyCues, startsWithCue } from '../../text/cues';
import { isDietLabel } from './icons';

const MAX_NAME_LENGTH = 200;
const MAX_UNDIVIDED_NAME_LENGTH = 70;
/** The first pattern that matches marks the end of a name that shares its line with a description. */
const NAME_END_PATTERNS = [
  /(?<=^\P{Ll}*\p{Lu}{3}[)*]?)[ ,.:–—-]+(?=\p{L}\p{Ll}+[ ,]+\p{L})/u,
  /(?<=^[^(]{2,})(?: [-–—|•·~]+ |[:：](?!\d)|[–—](?!\d)|\.{3,}| ?(?=[(（][^)）]*\p{L}{3}[^)）]*[,、，]))/u,
];
const INTERFACE_TEXT_PATTERN =
  /^(?:(?:add to|view|see|read|learn|show|load|order|buy|shop|book|select|back to|click|download|sort by|filter)\b.{0,22}|add|new|neu|nuevo|nouveau|popular|best ?seller|sold out|sale|spicy|(?:sub)?total|cart|home|details|ajouter.*|commander|(?:jetzt )?bestellen|in den warenkorb|anadir.*|agregar|pedir|adicionar|aggiungi|в корзину|заказать)[ !:>→+]*$/;

/** Splits "Margherita - tomato, basil" into the name and the description. */
export function splitNameLine(text: string): [name: string, description: string] {
  const head = text.slice(0, MAX_NAME_LENGTH);
  const patterns =
    text.length > MAX_UNDIVIDED_NAME_LENGTH
      ? [...NAME_END_PATTERNS, /(?<=\p{L}{3})[,.] | (?=\(|served )/u]
      : NAME_END_PATTERNS;
  for (const pattern of patterns) {
    const match = pattern.exec(head);
    if (match && countLetters(head.slice(0, match.index)) >= 3)
      return [text.slice(0, match.index), text.slice(match.index + match[0].length).trim()];
  }
  return [text, ''];
}

export type Wording = ReturnType<typeof describeWording>;

/** Describes what `text` says, without regard to its markup. */
export function describeWording(text: string) {
  const words = extractAnnotations(text.slice(0, MAX_NAME_LENGTH)).text;
  const [name] = splitNameLine(words);
  const foldedText = foldText(words);
  const letterCount = countLetters(name);
  const food = getFoodTextFeatures(name);
  const isSentence = /\p{L}{3}[.!?]$|[。！？]/u.test(name);
  const isBusinessText =
    food.foodCoverage < 0.5 &&
    (/@|©|\d:\d\d|\d{5}/.test(foldedText) ||
      (['hours', 'phone', 'business', 'warning'] as const).some((cue) =>
        hasCue(foldText(name), cue)
      ));
  const isAddOn =
    text.startsWith('+') ||
    (startsWithCue(foldedText, 'addOn') && !/^extra \S+ \S+/.test(foldedText));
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
    hasFood: food.dishTermCount + food.ingredientTermCount > 0,
    isSizeLabel: hasOnlyCues(foldedText, 'size') || hasOnlyCues(foldedText, 'perUnit'),
    /** Only codes, diet marks and quantities. */
    isAnnotation: letterCount < 2 || isDietMark(words) || isDietLabel(words),
    isInterfaceText: INTERFACE_TEXT_PATTERN.test(foldedText),
    /** A course or a plural such as "Starters" and "Our pizzas". */
    isHeadingTerm:
      food.headingTermCount > 0 &&
      penalty < 0.8 &&
      countMatches(name, /\p{L}{3,}/gu) <= food.headingTermCount + 1,
  };
}
