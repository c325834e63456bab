import american from './american.json';
import { ASIAN_DISH_FILES } from './asia';
import generic from './generic.json';
import italian from './italian.json';
import pasta from './pasta.json';
import pizza from './pizza.json';
import salads from './salads.json';
import sides from './sides.json';
import spanish from './spanish.json';

export const DISH_FILES = [
  american,
  generic,
  italian,
  pasta,
  pizza,
  salads,
  sides,
  spanish,
  ...ASIAN_DISH_FILES,
];
