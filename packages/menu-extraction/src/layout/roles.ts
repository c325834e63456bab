/**
 * What a segment is for. `name` starts an item, `continuation` is a further line of that name,
 * `alternate` is the name in a second language, and `title` is the restaurant's name.
 */
export const ROLES = [
  'other',
  'name',
  'continuation',
  'alternate',
  'description',
  'heading',
  'title',
] as const;
export type Role = (typeof ROLES)[number];

/** The roles of an item's segments other than its first. */
export const MEMBER_ROLES: readonly Role[] = ['continuation', 'alternate', 'description'];

/** What follows a position inside a name line. `item` is the name of a further item. */
export const BOUNDARY_KINDS = ['none', 'description', 'alternate', 'item'] as const;
export type BoundaryKind = (typeof BOUNDARY_KINDS)[number];

/** For each segment index, the probability of each of `ROLES`. */
export type RoleProbabilities = readonly (readonly number[])[];

export function getRoleProbability(
  probabilities: RoleProbabilities,
  segment: { index: number } | undefined,
  role: Role
): number {
  return (segment && probabilities[segment.index]?.[ROLES.indexOf(role)]) ?? 0;
}
