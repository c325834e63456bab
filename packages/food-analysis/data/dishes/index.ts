import african from './african.json';
import american from './american.json';
import { ASIAN_DISH_FILES } from './asia';
import brazilian from './brazilian.json';
import breakfast from './breakfast.json';
import british from './british.json';
import cakes from './cakes.json';
import caribbean from './caribbean.json';
import desserts from './desserts.json';
import drinks from './drinks.json';
import dutchAndBelgian from './dutch-and-belgian.json';
import easternEuropean from './eastern-european.json';
import fastFood from './fast-food.json';
import french from './french.json';
import garnishes from './garnishes.json';
import generic from './generic.json';
import german from './german.json';
import greek from './greek.json';
import italian from './italian.json';
import latinAmerican from './latin-american.json';
import mexican from './mexican.json';
import middleEastern from './middle-eastern.json';
import nordic from './nordic.json';
import pasta from './pasta.json';
import pizza from './pizza.json';
import portuguese from './portuguese.json';
import salads from './salads.json';
import sides from './sides.json';
import spanish from './spanish.json';
import turkish from './turkish.json';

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
