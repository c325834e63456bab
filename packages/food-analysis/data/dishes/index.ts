import african from './african.json' with { type: 'json' };
import american from './american.json' with { type: 'json' };
import { ASIAN_DISH_FILES } from './asia';
import brazilian from './brazilian.json' with { type: 'json' };
import breakfast from './breakfast.json' with { type: 'json' };
import british from './british.json' with { type: 'json' };
import cakes from './cakes.json' with { type: 'json' };
import caribbean from './caribbean.json' with { type: 'json' };
import desserts from './desserts.json' with { type: 'json' };
import drinks from './drinks.json' with { type: 'json' };
import dutchAndBelgian from './dutch-and-belgian.json' with { type: 'json' };
import easternEuropean from './eastern-european.json' with { type: 'json' };
import fastFood from './fast-food.json' with { type: 'json' };
import french from './french.json' with { type: 'json' };
import garnishes from './garnishes.json' with { type: 'json' };
import generic from './generic.json' with { type: 'json' };
import german from './german.json' with { type: 'json' };
import greek from './greek.json' with { type: 'json' };
import italian from './italian.json' with { type: 'json' };
import latinAmerican from './latin-american.json' with { type: 'json' };
import mexican from './mexican.json' with { type: 'json' };
import middleEastern from './middle-eastern.json' with { type: 'json' };
import nordic from './nordic.json' with { type: 'json' };
import pasta from './pasta.json' with { type: 'json' };
import pizza from './pizza.json' with { type: 'json' };
import portuguese from './portuguese.json' with { type: 'json' };
import salads from './salads.json' with { type: 'json' };
import sides from './sides.json' with { type: 'json' };
import spanish from './spanish.json' with { type: 'json' };
import turkish from './turkish.json' with { type: 'json' };

export const DISH_FILES = [
  african,
  american,
  brazilian,
  breakfast,
  british,
  cakes,
  caribbean,
  desserts,
  drinks,
  dutchAndBelgian,
  easternEuropean,
  fastFood,
  french,
  garnishes,
  generic,
  german,
  greek,
  italian,
  latinAmerican,
  mexican,
  middleEastern,
  nordic,
  pasta,
  pizza,
  portuguese,
  salads,
  sides,
  spanish,
  turkish,
  ...ASIAN_DISH_FILES,
];
