import { foldText } from '@dishvane/core';

import { getRestaurantLabel } from '@/components/scan/scanLabels';

interface RestaurantSection<Item> {
  key: string;
  title: string;
  data: Item[];
}

/** Groups `items` by restaurant, ignoring case and accents. Groups and items are newest first. */
export function groupByRestaurant<Item extends { restaurantName: string | null }>(
  items: Item[],
  getTimestamp: (item: Item) => string
): RestaurantSection<Item>[] {
  const sortedItems = [...items].sort(
    (left, right) => Date.parse(getTimestamp(right)) - Date.parse(getTimestamp(left))
  );
  const sections = new Map<string, RestaurantSection<Item>>();
  for (const item of sortedItems) {
    const title = getRestaurantLabel(item.restaurantName);
    const key = foldText(title);
    const section = sections.get(key) ?? { key, title, data: [] };
    section.data.push(item);
    sections.set(key, section);
  }
  return [...sections.values()];
}
