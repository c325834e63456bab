import type { z } from 'zod';

import type { KeyValueStorage } from '../dependencies';
import { parseStoredJson } from './parseStoredJson';

const DEVICE_KEY_PREFIX = 'dishvane/device/v1/';

/** A stored value that belongs to the phone and not to an account. */
export function createDeviceValue<Value>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<Value>
) {
  const key = DEVICE_KEY_PREFIX + name;
  return {
    /** Resolves to undefined if the value is absent, unreadable or corrupt. */
    async readValue(): Promise<Value | undefined> {
      const [entry] = await storage.multiGet([key]).catch(() => []);
      return parseStoredJson(entry?.[1] ?? '', schema);
    },
    writeValue: (value: Value) => storage.multiSet([[key, JSON.stringify(value)]]),
    removeValue: () => storage.multiRemove([key]),
  };
}
