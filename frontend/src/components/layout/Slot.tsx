import { createContext, use, type ReactNode } from 'react';

/** Passes content to a `Slot` past a memoized wrapper, so that the wrapper keeps its gestures. */
export const SlotContext = createContext<ReactNode>(null);

export function Slot() {
  return use(SlotContext);
}
