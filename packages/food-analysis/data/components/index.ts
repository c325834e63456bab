import asianSauces from './asian-sauces.json';
import condiments from './condiments.json';
import doughs from './doughs.json';
import dressings from './dressings.json';
import sauces from './sauces.json';
import stocks from './stocks.json';
import sweetSauces from './sweet-sauces.json';

export const COMPONENT_FILES: unknown[] = [
  asianSauces,
  condiments,
  doughs,
  dressings,
  sauces,
  stocks,
  sweetSauces,
];
