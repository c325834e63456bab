import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ALLERGEN_IDS, DEFAULT_PROFILE, mergeProfile, updateSoftDislikes } from '../../index';

describe('mergeProfile', () => {
  const storedProfile = {
    ...DEFAULT_PROFILE,
    likes: ['Jalapeño', 'rice'],
    dislikes: ['olives', 'soft:cream'],
  };

  it('replaces lists without a base, but keeps soft dislikes', () => {
    expect(
      mergeProfile(storedProfile, { likes: [], dislikes: ['dill'], dietStyle: 'keto' })
    ).toEqual({
      ...DEFAULT_PROFILE,
      dietStyle: 'keto',
      dislikes: ['dill', 'soft:cream'],
    });
  });

  it('removes a soft dislike that the base has', () => {
    expect(mergeProfile(storedProfile, { dislikes: ['olives'] }, storedProfile).dislikes).toEqual([
      'olives',
    ]);
  });

  it('treats entries that differ in case or accents as one', () => {
    expect(mergeProfile(storedProfile, { likes: ['JALAPENO'] }, { likes: [] })).toEqual(
      storedProfile
    );
    expect(mergeProfile(storedProfile, { likes: [] }, { likes: ['jalapeno'] }).likes).toEqual([
      'rice',
    ]);
  });

  it('changes exactly the entries that differ from the base, and is idempotent', () => {
    const listArbitrary = fc.shuffledSubarray([...ALLERGEN_IDS]);
    const property = fc.property(
      listArbitrary,
      listArbitrary,
      listArbitrary,
      (stored, given, base) => {
        const applyMerge = (profile) =>
          mergeProfile(profile, { allergens: given }, { allergens: base });
        const mergedProfile = applyMerge({ ...DEFAULT_PROFILE, allergens: stored });
        const expectedAllergens = ALLERGEN_IDS.filter((id) =>
          (given.includes(id) === base.includes(id) ? stored : given).includes(id)
        );
        expect(mergedProfile.allergens.toSorted()).toEqual(expectedAllergens.toSorted());
        expect(applyMerge(mergedProfile)).toEqual(mergedProfile);
      }
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('updateSoftDislikes', () => {
  const carbonaraDown = { value: 'down', mainIngredientIds: ['pasta', 'egg', 'bacon', 'cheese'] };
  const omeletteDown = { value: 'down', mainIngredientIds: ['egg'] };

  it('adds up to three main ingredients, once each', () => {
    expect(
      updateSoftDislikes(['dill', 'soft:egg'], { nextVote: carbonaraDown, otherVotes: [] })
    ).toEqual(['dill', 'soft:egg', 'soft:pasta', 'soft:bacon']);
  });

  it.each([undefined, { ...carbonaraDown, value: 'up' }])(
    'keeps only the entries that another thumbs-down supports',
    (nextVote) => {
      const change = { previousVote: carbonaraDown, nextVote, otherVotes: [omeletteDown] };
      expect(updateSoftDislikes(['dill', 'soft:pasta', 'soft:egg', 'soft:bacon'], change)).toEqual([
        'dill',
        'soft:egg',
      ]);
    }
  );

  it('does not restore an entry that the diner removed when another dish is rated', () => {
    expect(updateSoftDislikes([], { nextVote: omeletteDown, otherVotes: [carbonaraDown] })).toEqual(
      ['soft:egg']
    );
  });
});
