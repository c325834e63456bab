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

/** Returns `probabilities` on the condition that none of `segments` has `role`. */
export function excludeRole(
  probabilities: RoleProbabilities,
  segments: readonly { index: number }[],
  role: Role
): RoleProbabilities {
  const rows = probabilities.slice();
  for (const segment of segments) {
    const remainder = 1 - getRoleProbability(probabilities, segment, role);
    rows[segment.index] = ROLES.map((other) =>
      other === role ? 0 : getRoleProbability(probabilities, segment, other) / remainder
    );
  }
  return rows;
}
