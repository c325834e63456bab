import { setTimeout as sleep } from 'node:timers/promises';

import type { AnalysisInput, Analyzer } from '@dishvane/backend';
import {
  NO_MENU_MESSAGE,
  SCAN_TIMEOUT_MS,
  ScanError,
  type ExtractedMenu,
  type MenuItem,
} from '@dishvane/core';
import { analyzeMenu } from '@dishvane/food-analysis';

const CANNED_ITEMS: MenuItem[] = [
  {
    section: 'Starters',
    name: 'Chicken satay',
    description: 'Grilled skewers with cucumber',
    price: '8.50',
  },
  { section: 'Starters', name: 'Tomato soup', description: 'With basil', price: '6.00' },
  { section: 'Mains', name: 'Grilled salmon', description: 'Green beans, lemon', price: '18.00' },
  { section: 'Mains', name: 'Fettuccine Alfredo', description: 'Cream, parmesan', price: '14.00' },
  { section: 'Mains', name: 'Chickpea curry', description: 'Spinach, rice', price: '13.00' },
  { section: 'Mains', name: 'Cheeseburger', description: 'Bacon and fries', price: '15.50' },
  { section: 'Mains', name: "Chef's surprise", price: '21.00' },
  { section: 'Desserts', name: 'Chocolate brownie', description: 'With ice cream', price: '7.00' },
];

const CANNED_MENU: ExtractedMenu = {
  restaurantName: 'The Garden Table',
  language: 'en',
  items: CANNED_ITEMS,
  notices: ['Please tell us about any allergies before you order.'],
  hardToReadPages: [],
};

/** The script of one analysis. Without `error`, it returns the canned menu with `menu` applied. */
export interface FakeAnalysis {
  delayMs?: number;
  error?: Error;
  menu?: Partial<ExtractedMenu>;
}

/** A link that contains one of these keywords plays its script: https://example.com/slow. */
export const LINK_SCRIPTS: Record<string, FakeAnalysis> = {
  slow: { delayMs: 20_000 },
  timeout: { delayMs: 2 * SCAN_TIMEOUT_MS },
  unreadable: { error: new ScanError('link_unreadable', "We couldn't read a menu at this link.") },
  'no-menu': { error: new ScanError('no_menu_detected', NO_MENU_MESSAGE) },
  crash: { error: new Error('Scripted analyzer crash.') },
};

const READING_TIME_FRACTION = 0.75;

function findLinkScript(input: AnalysisInput): FakeAnalysis | undefined {
  if (input.source !== 'link') return undefined;
  return Object.entries(LINK_SCRIPTS).find(([keyword]) => input.url.includes(keyword))?.[1];
}

/**
 * Returns an analyzer that reads neither photos nor links. Each call takes the next entry of
 * `scripts`, which the caller may extend at any time, or else the script that the link names.
 */
export function createFakeAnalyzer({
  delayMs: defaultDelayMs = 0,
  scripts = [],
}: { delayMs?: number; scripts?: FakeAnalysis[] } = {}): Analyzer {
  return async (input, { signal, onStage } = {}) => {
    const script = scripts.shift() ?? findLinkScript(input) ?? {};
    const delayMs = script.delayMs ?? defaultDelayMs;
    await sleep(delayMs * READING_TIME_FRACTION, undefined, { signal });
    if (script.error) throw script.error;
    onStage?.('matching');
    await sleep(delayMs * (1 - READING_TIME_FRACTION), undefined, { signal });
    return analyzeMenu({ ...CANNED_MENU, ...script.menu });
  };
}
