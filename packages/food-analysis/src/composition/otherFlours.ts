import { isKindOf } from '../knowledge/foods';
import { hasConnector, type Phrase } from '../parsing/phrases';
import { isHeadInitial, type Word } from '../parsing/words';
import type { Mention } from './mentions';
import { flattenParts, markPossible, type Part } from './parts';

const FLOUR_IDS = ['rice_flour', 'chickpea_flour', 'almond_flour', 'buckwheat_flour', 'corn_flour'];
/** Plants that name a pasta without the word "flour". */
const PASTA_PLANT_IDS = ['lentil', 'chickpea', 'corn', 'rice', 'brown_rice', 'quinoa'];

/** Returns the word that may say what the food of `mention` is made of. */
function findSourceWord({ word, phrase }: Mention, phrases: readonly Phrase[]): Word | undefined {
  const next = phrases[phrases.indexOf(phrase) + 1];
  if (word === phrase.words.at(-1) && hasConnector(next, 'made_from')) return next?.words[0];
  const step = isHeadInitial(phrase.language) ? 1 : -1;
  const wordIndex = phrase.words.indexOf(word);
  const neighbour = phrase.words[wordIndex + step];
  if (neighbour?.operator === 'of') return phrase.words[wordIndex + 2 * step];
  // Without "di", "pasta ceci" is pasta with chickpeas.
  return step < 0 ? neighbour : undefined;
}

/** Makes the wheat of "almond flour cake" or "lentil pasta" possible: the flour may be a blend. */
export function applyOtherFlours(parts: readonly Part[], phrases: readonly Phrase[]): void {
  for (const part of flattenParts(parts)) {
    const sourceId = (part.mention && findSourceWord(part.mention, phrases)?.food?.id) ?? '';
    const isOtherPasta = isKindOf(part.food, 'pasta') && PASTA_PLANT_IDS.includes(sourceId);
    if (!isOtherPasta && !FLOUR_IDS.includes(sourceId)) continue;
    if (isKindOf(part.food, 'bread', 'pasta', 'noodle')) part.uncertainAllergens.push('gluten');
    flattenParts(part.parts)
      .filter(({ food, source }) => food.id === 'wheat_flour' && source === 'recipe')
      .forEach(markPossible);
  }
}
