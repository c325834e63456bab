import { createAnalyzedDish, DEFAULT_PROFILE, scoreDish } from '@dishvane/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { analyzeDish } from '..';
import { describeTerm, getFoodName, resolveProfile, TASTE_SUGGESTIONS } from '../profile';

function scoreName(name, restriction) {
  const dish = createAnalyzedDish({ name }, analyzeDish({ name }, 'en'));
  return scoreDish(dish, resolveProfile({ ...DEFAULT_PROFILE, restrictions: [restriction] })).score;
}

describe('restrictions', () => {
  it.each([
    ['No pork!', 'Chorizo', 'Roast chicken'],
    ["I don't eat beef or lamb", 'Lamb chops', 'Pork chop'],
    ['I don’t eat beef', 'Ribeye', 'Pork chop'],
    ['allergic to kiwi', 'Kiwi sorbet', 'Lemon sorbet'],
    ['Schweinefleisch', 'Bacon', 'Salmon'],
    ['Erdnussallergie', 'Chicken satay', 'Walnuts'],
    ['豚肉', 'Ham', 'Salmon'],
    ['nuts', 'Peanuts', 'Coconut rice'],
    ['dairy', 'Margherita', 'Oat milk latte'],
    ['lactose intolerant', 'Latte', 'Espresso'],
    ['coeliac', 'Couscous', 'Quinoa'],
    ['halal', 'Coq au vin', 'Lamb chops'],
    ['kosher', 'Mussels', 'Salmon'],
    ['pescatarian', 'Roast chicken', 'Salmon'],
    ['shelfish', 'Scallops', 'Cod'],
    ['red meat', 'Veal', 'Turkey'],
    ['poultry', 'Duck breast', 'Fried egg'],
    ['alcohol', 'Mojito', 'Lemonade'],
    ['nightshades', 'Grilled aubergine', 'Sweet potato'],
    ['mushroms', 'Porcini risotto', 'Rice'],
    ['brocolli', 'Broccoli', 'Rice'],
    ['no meat, but fish is fine', 'Steak', 'Salmon'],
    ['no meat except chicken', 'Steak', 'Roast chicken'],
    ['kein Fleisch außer Geflügel', 'Chicken with bacon', 'Duck breast'],
    ['no nuts except almonds', 'Almonds', 'Rice'],
    ['no fruit except cooked apples', 'Apple', 'Rice'],
    ['salsa tahina', 'Hummus', 'Salsa'],
    ['anything but pork', 'Bacon', 'Salmon'],
    ['raw onion', 'Red onion', 'Sashimi'],
    ['tiramisu', 'Tiramisù', 'Rice'],
  ])('"%s" excludes %s but not %s', (restriction, excludedName, allowedName) => {
    expect(scoreName(excludedName, restriction)).toBe(0);
    expect(scoreName(allowedName, restriction)).toBeGreaterThan(0);
  });

  it('never drops a text without a trace', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 80 }), (text) => {
        fc.pre(text.trim() !== '');
        const { understoodNames, literals } = describeTerm(text);
        expect(understoodNames.length + literals.length).toBeGreaterThan(0);
      }),
      { seed: 1 }
    );
  });
});

describe('the profile form', () => {
  it('says what a text covers and what it did not understand', () => {
    expect(describeTerm('no pork or blue dye')).toEqual({
      understoodNames: ['pork'],
      coveredNames: ['bacon', 'ham', 'chorizo', 'sausage'],
      exemptNames: [],
      literals: ['blue dye'],
    });
  });

  it('names an exempt food and does not list it as covered', () => {
    const { coveredNames, exemptNames } = describeTerm('no meat except chicken');
    expect(exemptNames).toEqual(['chicken']);
    expect(coveredNames).toEqual(['beef', 'pork', 'lamb', 'duck']);
  });

  it.each(TASTE_SUGGESTIONS)('resolves the suggestion %s', (text) => {
    expect(describeTerm(text).literals).toEqual([]);
  });

  it('leaves soft dislikes out of the terms', () => {
    const { dislikeTerms } = resolveProfile({
      ...DEFAULT_PROFILE,
      dislikes: ['soft:cream', 'olives'],
    });
    expect(dislikeTerms).toMatchObject([{ text: 'olives', foodIds: ['olive'] }]);
  });

  it('names a food in a language, or else in English', () => {
    expect(getFoodName('egg', 'de').toLowerCase()).toBe('ei');
    expect(getFoodName('egg', 'xx')).toBe('egg');
    expect(getFoodName('retired_food')).toBe('retired food');
  });
});
