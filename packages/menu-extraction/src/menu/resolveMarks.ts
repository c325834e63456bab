import { type AllergenId, foldText, type LanguageCode, type PrintedAllergen } from '@dishvane/core';

import { isDietMark, type MarkGroup } from '../text/annotations';
import { hasCue } from '../text/cues';
import { findDietClaim } from '../text/dietClaim';
import type { Legend } from '../text/legend';

/** The order of Annex II of EU Regulation 1169/2011, which menus number from 1 or letter from A. */
const ANNEX_ORDER: AllergenId[] = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'tree_nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
];
/** The German and the Austrian lettering, which differ from I onwards. */
const LETTER_SEQUENCES = ['ABCDEFGHIJKLMN', 'ABCDEFGHLMNOPR'];
const ENGLISH_INITIALS: Record<string, AllergenId[]> = {
  C: ['celery', 'crustaceans'],
  D: ['milk'],
  E: ['eggs'],
  F: ['fish'],
  G: ['gluten'],
  M: ['milk'],
  N: ['tree_nuts', 'peanuts'],
  P: ['peanuts'],
  S: ['soy', 'sesame', 'crustaceans'],
  SE: ['sesame'],
  SF: ['crustaceans', 'molluscs'],
  TN: ['tree_nuts'],
  W: ['gluten'],
};

export interface MarkContext {
  legend: Legend;
  language: LanguageCode;
  /** True when some item has a list of numbers, so that a lone "(6)" is a code and not a count. */
  hasNumberCodes: boolean;
}

interface ResolvedMarks {
  printedAllergens: PrintedAllergen[];
  dietMarks: string[];
  /** Bracketed numbers that are piece counts. */
  quantities: string[];
}

function getConventionalAllergens(code: string, { legend, language }: MarkContext): AllergenId[] {
  if (/^\d/.test(code)) {
    // Where letters stand for allergens, numbers stand for additives.
    const hasLetterLegend = [...legend.values()].some(
      (entry) => /^[A-Z]$/.test(entry.code) && entry.allergens.length > 0
    );
    const number = Number.parseInt(code, 10);
    return hasLetterLegend || number < 1 ? [] : ANNEX_ORDER.slice(number - 1, number);
  }
  const letter = code.replace(/\d$/, '');
  const annexAllergens = ANNEX_ORDER.filter((_, index) =>
    LETTER_SEQUENCES.some((letters) => letters[index] === letter)
  );
  return [...annexAllergens, ...((language === 'en' && ENGLISH_INITIALS[letter]) || [])];
}

/** A legend with one code for "nuts" may count peanuts among them. */
function mayIncludePeanuts(meaning: string, legend: Legend): boolean {
  const hasPeanutCode = [...legend.values()].some(({ allergens }) => allergens.includes('peanuts'));
  return !hasPeanutCode && !/tree/i.test(meaning);
}

/** Returns the weakest reading of the diet mark `code`, which is a part of `printedText`. */
function readDietMark(code: string, printedText: string, meaning = code): string {
  const foldedMeaning = foldText(meaning);
  const claim =
    hasCue(foldedMeaning, 'vegetarian') && hasCue(foldedMeaning, 'vegan') ? 'vegetarian' : meaning;
  // "GF*" usually refers to a footnote such as "can be made gluten-free".
  const isOffer =
    [`*${code}`, `${code}*`, `${code}/O`].some((mark) => printedText.includes(mark)) ||
    hasCue(foldedMeaning, 'offer') ||
    /\+ ?\p{Sc}?\d/u.test(meaning);
  return isOffer ? `${findDietClaim(claim) ?? code} on request` : claim;
}

/** Interprets the codes of one item: by the legend where it has them, otherwise by convention. */
export function resolveMarks(groups: readonly MarkGroup[], context: MarkContext): ResolvedMarks {
  const allergens = new Map<AllergenId, PrintedAllergen>();
  const dietMarks = new Set<string>();
  const quantities: string[] = [];
  for (const { codes, printedText } of groups) {
    const addAllergens = (ids: AllergenId[], level: PrintedAllergen['level']) => {
      for (const allergen of ids) {
        if (allergens.get(allergen)?.level !== 'stated')
          allergens.set(allergen, { allergen, level, menuText: printedText });
      }
    };
    for (const printedCode of codes) {
      const code = printedCode.toUpperCase();
      // "A1" and "1a" are subtypes of "A" and "1".
      const entry =
        context.legend.get(code) ??
        context.legend.get(code.replace(/(?<=^[A-Z])\d$|(?<=\d)[A-F]$/, ''));
      const isAlone = codes.length === 1 && /[a-z\d]/i.test(printedText);
      if (entry ? entry.isDiet : isDietMark(code))
        dietMarks.add(readDietMark(printedCode, printedText, entry?.meaning));
      else if (entry) {
        addAllergens(entry.allergens, 'stated');
        if (
          entry.allergens.includes('tree_nuts') &&
          mayIncludePeanuts(entry.meaning, context.legend)
        )
          addAllergens(['peanuts'], 'possible');
      } else if (isAlone && /^\d+$/.test(code) && !context.hasNumberCodes)
        quantities.push(`${code} pcs`);
      else if (!isAlone || !/^[SML]$/.test(code) || context.language === 'de') {
        addAllergens(getConventionalAllergens(code, context), 'possible');
      }
    }
  }
  return { printedAllergens: [...allergens.values()], dietMarks: [...dietMarks], quantities };
}
