import type { z } from 'zod';

/** Returns undefined if `text` is not JSON that matches `schema`. */
export function parseStoredJson<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
