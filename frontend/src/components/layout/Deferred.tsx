import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and updates `children` in a background render, so that they do not delay the frame. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
