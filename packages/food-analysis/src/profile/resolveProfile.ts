import {
  SOFT_DISLIKE_PREFIX,
  type ProfileFields,
  type ResolvedProfile,
  type ResolvedTerm,
} from '@dishvane/core';

import { removeDuplicates } from '../collections';
import { readTerm } from './readTerm';

function resolveTerm(text: string): ResolvedTerm {
  const { terms, literals, exemptFoodIds } = readTerm(text);
  return {
    text,
    foodIds: removeDuplicates(terms.flatMap(({ foodIds }) => foodIds ?? [])),
    exemptFoodIds,
    allergens: removeDuplicates(terms.flatMap(({ allergens }) => allergens ?? [])),
    methods: removeDuplicates(terms.flatMap(({ methods }) => methods ?? [])),
    literals: removeDuplicates(literals),
  };
}

/** Resolves the free text of `profile`. The term index is built by the first term that needs it. */
export function resolveProfile(profile: ProfileFields): ResolvedProfile {
  return {
    ...profile,
    restrictionTerms: profile.restrictions.map(resolveTerm),
    likeTerms: profile.likes.map(resolveTerm),
    dislikeTerms: profile.dislikes
      .filter((text) => !text.startsWith(SOFT_DISLIKE_PREFIX))
      .map(resolveTerm),
  };
}
