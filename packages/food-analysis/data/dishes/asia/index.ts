import chinese from './chinese.json' with { type: 'json' };
import dimSum from './dim-sum.json' with { type: 'json' };
import japanese from './japanese.json' with { type: 'json' };
import korean from './korean.json' with { type: 'json' };
import southAsian from './south-asian.json' with { type: 'json' };
import southeastAsian from './southeast-asian.json' with { type: 'json' };
import sushi from './sushi.json' with { type: 'json' };
import thai from './thai.json' with { type: 'json' };
import vietnamese from './vietnamese.json' with { type: 'json' };

export const ASIAN_DISH_FILES: unknown[] = [
  chinese,
  dimSum,
  japanese,
  korean,
  southAsian,
  southeastAsian,
  sushi,
  thai,
  vietnamese,
];
