import type { ProfileFields, ResolvedProfile } from '@dishvane/core';
import { resolveProfile } from '@dishvane/food-analysis/profile';

/** Resolves `profile` without its tastes, so that only a restriction builds the term index. */
export function resolveExclusions(profile: ProfileFields): ResolvedProfile {
  return resolveProfile({ ...profile, likes: [], dislikes: [] });
}
