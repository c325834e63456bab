import { expect, it } from 'vitest';

import { sortRegions } from '../readingOrder';

/** A region's id is its column's letter and its top. A heading's id starts with "#". */
function sortIds(ids) {
  const regions = ids.split(' ').map((id) => {
    const isHeading = id.startsWith('#');
    const [left, top] = [id.includes('L') ? 0 : 500, Number(id.replace(/\D/g, ''))];
    const [width, height] = isHeading ? [100, 16] : [400, 30];
    return { id, isHeading, box: { left, top, right: left + width, bottom: top + height } };
  });
  return sortRegions(regions.reverse(), 6)
    .map(({ id }) => id)
    .join(' ');
}

it.each([
  ['of the second column', '#L0 L50 L100 L150 L200 #R0 R50 #R132 R200'],
  ["that is level with another column's usual gap", '#L0 L50 #L132 L200 #R0 R50 R100 R150 R200'],
])('keeps a heading %s in its column', (_case, ids) => {
  expect(sortIds(ids)).toBe(ids);
});

it('lets a heading span the columns that leave room for it', () => {
  const ids = '#L0 L50 L100 R50 R100 #L160 L200 L250 R200 R250';
  expect(sortIds(ids)).toBe(ids);
});
