import type { AllergenId, ExtractedMenu, MenuItem } from '@dishvane/core';
import { findAllergensInText } from '@dishvane/food-analysis';

import { calculateSum } from '../../packages/menu-extraction/src/collections';
import { parseTextPages } from '../../packages/menu-extraction/src/layout/parseTextPages';
import { recognizePage } from '../../packages/menu-extraction/src/ocr';
import { findImpliedAllergens } from '../../packages/menu-extraction/src/text/impliedAllergens';
import { createRandom } from '../../packages/menu-extraction/training/layout/random';
import {
  matchDishes,
  type MenuScore,
  scoreMenu,
} from '../../packages/menu-extraction/training/layout/scoreMenu';
import { composeMenu } from '../../packages/menu-extraction/training/layout/synthetic/composeMenu';
import { renderMenu } from '../../packages/menu-extraction/training/layout/synthetic/renderPage';
import { formatShare, printLanguageReport } from './report';

const MENU_COUNT = 60;
/** Far above the seeds of the training menus. */
const FIRST_SEED = 2_000_000;
const FONT_FAMILIES = ['Liberation Sans', 'Liberation Serif', 'Noto Sans', 'Noto Serif'];

type AllergenFinder = (text: string) => AllergenId[];

function listAllergens(
  { name, alternateName, description }: MenuItem,
  findAllergens: AllergenFinder
) {
  return [
    ...new Set([name, alternateName, description].flatMap((text) => findAllergens(text ?? ''))),
  ];
}

/** Counts the allergens that are printed for the matched dishes, and what became of them. */
export function countAllergens(
  menu: ExtractedMenu | null,
  dishes: readonly MenuItem[],
  findAllergens: AllergenFinder
) {
  const counts = { printed: 0, kept: 0, markedUnread: 0, foreign: 0 };
  for (const [dish, item] of matchDishes(menu?.items ?? [], dishes)) {
    const expectedAllergens = listAllergens(dish, findAllergens);
    const allergens = listAllergens(item, findAllergens);
    const keptCount = allergens.filter((allergen) => expectedAllergens.includes(allergen)).length;
    counts.printed += expectedAllergens.length;
    counts.kept += keptCount;
    counts.foreign += allergens.length - keptCount;
    if (item.hasUnreadText) counts.markedUnread += expectedAllergens.length - keptCount;
  }
  return counts;
}

type AttributionCounts = MenuScore & ReturnType<typeof countAllergens>;

export function measureAttribution(menus: AttributionCounts[]) {
  const getTotal = (key: keyof AttributionCounts) => calculateSum(menus, (counts) => counts[key]);
  return {
    'dish F1': formatShare(getTotal('f1'), menus.length),
    prices: formatShare(getTotal('correctPriceCount'), getTotal('pricedCount')),
    language: formatShare(getTotal('isLanguageCorrect'), menus.length),
    allergens: getTotal('printed'),
    'on own dish': formatShare(getTotal('kept'), getTotal('printed')),
    'marked unread': formatShare(getTotal('markedUnread'), getTotal('printed')),
  };
}

/** Renders menus with known text, reads them, and prints how many allergens stay on their dish. */
export async function evaluateAttribution(): Promise<void> {
  const results = [];
  for (let seed = FIRST_SEED; seed < FIRST_SEED + MENU_COUNT; seed += 1) {
    const random = createRandom(seed);
    const expectedMenu = composeMenu(random, 0);
    const menu = parseTextPages([
      await recognizePage(await renderMenu(expectedMenu, random.pickElement(FONT_FAMILIES))),
    ]);
    const implied = countAllergens(menu, expectedMenu.dishes, findImpliedAllergens);
    results.push({
      language: expectedMenu.language,
      counts: {
        ...scoreMenu(menu, expectedMenu),
        ...countAllergens(menu, expectedMenu.dishes, findAllergensInText),
        implied: implied.printed,
        keptImplied: implied.kept,
      },
    });
  }
  printLanguageReport(
    'generated',
    results,
    ({ language }) => language,
    (selected) => {
      const getTotal = (key: keyof (typeof selected)[number]['counts']) =>
        calculateSum(selected, ({ counts }) => counts[key]);
      return {
        ...measureAttribution(selected.map(({ counts }) => counts)),
        'from other text': getTotal('foreign'),
        'implied, on own dish': formatShare(getTotal('keptImplied'), getTotal('implied')),
      };
    },
    [
      'Allergens are counted on matched dishes. Other text includes add-ons.',
      'Implied allergens include the typical ones of sauces and dishes.',
    ]
  );
}
