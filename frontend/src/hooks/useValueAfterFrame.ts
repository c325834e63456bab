import { startTransition, useEffect, useState } from 'react';

/**
 * Like `useDeferredValue`, whose background render starts at once and can delay a frame that no
 * input has requested. This one starts after that frame.
 */
export function useValueAfterFrame<Value>(value: Value, initialValue: Value = value): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const requestId = requestAnimationFrame(() => startTransition(() => setDelayedValue(value)));
    return () => cancelAnimationFrame(requestId);
  }, [value]);
  return delayedValue;
}
