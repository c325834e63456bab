import { isExplicitPrice } from '../text/prices';
import { getCenterX, getOverlapX } from './geometry';
import type { Role } from './roles';
import { getOwnPrice, getWordNeighbor, type Segment } from './segments';

/** Returns whether a price between `name` and `description` may end a column of items. */
function hasPriceBetween(name: Segment, description: Segment): boolean {
  const price = getOwnPrice(name);
  // In "Soup 4 | with cream | 28", the 4 is an allergen code.
  const isCode = price === name && !name.prices.some(isExplicitPrice) && getOwnPrice(description);
  return price !== undefined && !isCode;
}

/** Returns the name that `segment` follows on its row, if any. */
export function findRowName(segment: Segment, roles: readonly Role[]): Segment | undefined {
  const left = getWordNeighbor(segment, 'left');
  return left && roles[left.index] === 'name' && getWordNeighbor(left, 'right') === segment
    ? left
    : undefined;
}

/**
 * Returns the name to the left of `description` if it overrides `linkedName`, the name of the item
 * that the classifier chose: when there is none, or when that link skips the nearer name.
 */
export function findSideName(
  description: Segment,
  linkedName: Segment | undefined,
  roles: readonly Role[]
): Segment | undefined {
  const name = findRowName(description, roles);
  if (!name) return undefined;
  if (!linkedName) return hasPriceBetween(name, description) ? undefined : name;
  const skipsName =
    linkedName.index < name.index &&
    getOverlapX(linkedName.box, name.box) > 0 &&
    getCenterX(linkedName.box) < description.box.left;
  return skipsName ? name : undefined;
}
