import asianSauces from './asian-sauces.json' with { type: 'json' };
import condiments from './condiments.json' with { type: 'json' };
import doughs from './doughs.json' with { type: 'json' };
import dressings from './dressings.json' with { type: 'json' };
import sauces from './sauces.json' with { type: 'json' };
import stocks from './stocks.json' with { type: 'json' };
import sweetSauces from './sweet-sauces.json' with { type: 'json' };

export const COMPONENT_FILES: unknown[] = [
  asianSauces,
  condiments,
  doughs,
  dressings,
  sauces,
  stocks,
  sweetSauces,
];
