import dairyAndEggs from './dairy-and-eggs.json';
import drinks from './drinks.json';
import fatsAndSweets from './fats-and-sweets.json';
import fruit from './fruit.json';
import grains from './grains.json';
import herbsAndSpices from './herbs-and-spices.json';
import legumesNutsAndSeeds from './legumes-nuts-and-seeds.json';
import meat from './meat.json';
import seafood from './seafood.json';
import vegetables from './vegetables.json';

export const INGREDIENT_FILES: unknown[] = [
  dairyAndEggs,
  drinks,
  fatsAndSweets,
  fruit,
  grains,
  herbsAndSpices,
  legumesNutsAndSeeds,
  meat,
  seafood,
  vegetables,
];
