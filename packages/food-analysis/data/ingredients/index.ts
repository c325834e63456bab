import dairyAndEggs from './dairy-and-eggs.json' with { type: 'json' };
import drinks from './drinks.json' with { type: 'json' };
import fatsAndSweets from './fats-and-sweets.json' with { type: 'json' };
import fruit from './fruit.json' with { type: 'json' };
import grains from './grains.json' with { type: 'json' };
import herbsAndSpices from './herbs-and-spices.json' with { type: 'json' };
import legumesNutsAndSeeds from './legumes-nuts-and-seeds.json' with { type: 'json' };
import meat from './meat.json' with { type: 'json' };
import seafood from './seafood.json' with { type: 'json' };
import vegetables from './vegetables.json' with { type: 'json' };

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
