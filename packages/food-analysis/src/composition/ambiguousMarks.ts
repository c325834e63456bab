import { isKindOf } from '../knowledge/foods';
import { composeDish, type ComposedDish } from './composeDish';

/** Vegan on most menus, but vegetarian on some. */
const AMBIGUOUS_MARK_PATTERN = /^v[ge]$/i;

function hasAmbiguousMark({ item }: ComposedDish): boolean {
  return (item.dietMarks ?? []).some((mark) => AMBIGUOUS_MARK_PATTERN.test(mark));
}

function printsDairyOrEgg({ leaves }: ComposedDish): boolean {
  return leaves.some(
    ({ ingredient, level }) => level === 'stated' && isKindOf(ingredient, 'dairy', 'egg')
  );
}

/** Reads VG as vegetarian on all `dishes` if one of them has that mark and prints dairy or egg. */
export function resolveAmbiguousMarks(dishes: ComposedDish[]): ComposedDish[] {
  if (!dishes.filter(hasAmbiguousMark).some(printsDairyOrEgg)) return dishes;
  return dishes.map((dish) => {
    const { item, parsed } = dish;
    const dietMarks = item.dietMarks?.map((mark) =>
      mark.replace(AMBIGUOUS_MARK_PATTERN, 'vegetarian')
    );
    return hasAmbiguousMark(dish) ? composeDish({ ...item, dietMarks }, parsed.language) : dish;
  });
}
