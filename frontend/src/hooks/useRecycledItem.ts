import { useDeferredValue } from 'react';

/** Keys rows by index, so that a search or filter updates the mounted rows and replaces none. */
export function getRecycledRowKey(_item: unknown, index: number): string {
  return String(index);
}

/** Returns the item that a recycled row shows. Unless `isVisible`, it changes after the frame. */
export function useRecycledItem<Item>(item: Item, isVisible: boolean): Item {
  const deferredItem = useDeferredValue(item);
  return isVisible ? item : deferredItem;
}
