import { describe, expect, it } from 'vitest';

import { findAllergensInText, getFoodTextFeatures, isKnownWord } from '..';

describe('getFoodTextFeatures', () => {
  it('counts the terms of a menu line and votes for its language', () => {
    const features = getFoodTextFeatures('Gulaschsuppe mit Brot und Butter');
    expect(features).toMatchObject({ knownCoverage: 1, dishTermCount: 1 });
    expect(features.connectorTermCount).toBeGreaterThan(0);
    expect(features.languageVotes.de).toBe(Math.max(...Object.values(features.languageVotes)));
  });

  it('recognizes a heading', () => {
    expect(getFoodTextFeatures('Entrantes').headingTermCount).toBe(1);
  });

  it.each(['Open Monday to Friday', '555 0100', ''])('finds no food in "%s"', (text) => {
    expect(getFoodTextFeatures(text).foodCoverage).toBe(0);
  });
});

describe('findAllergensInText', () => {
  it.each([
    ['Schalenfrüchte', ['tree_nuts']],
    ['Latte e anidride solforosa', ['milk', 'sulphites']],
    ['えび', ['crustaceans']],
    ['gluten free', []],
    ['sin huevo', []],
  ])('reads "%s"', (text, expectedAllergens) => {
    expect(findAllergensInText(text)).toEqual(expectedAllergens);
  });
});

describe('isKnownWord', () => {
  it('accepts inflections but no misspellings', () => {
    expect(['Grillées', 'TOMATOES', 'served', 'tomatoez', ''].map(isKnownWord)).toEqual([
      true,
      true,
      true,
      false,
      false,
    ]);
  });
});
