import { readFile } from 'node:fs/promises';

import { DEFAULT_PROFILE, profileSchema, type ProfileFields } from '@dishvane/core';
import { z } from 'zod';

/** An invalid argument or file. The command prints `message` and exits with status 2. */
export class UsageError extends Error {}

const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? undefined);

const dishRowSchema = z.object({
  id: z.union([z.string(), z.number()]),
  name: z.string(),
  description: optionalTextSchema,
  section: optionalTextSchema,
  language: optionalTextSchema,
});
type DishRow = z.infer<typeof dishRowSchema>;

/** Strict, because a misspelled `allergens` key would otherwise drop the allergies silently. */
const profileFileSchema = profileSchema.partial().strict();

export function readInputFile(filePath: string): Promise<Buffer> {
  return readFile(filePath).catch((error: Error) => {
    throw new UsageError(`Cannot read ${filePath}: ${error.message}`, { cause: error });
  });
}

async function readTextFile(filePath: string): Promise<string> {
  const bytes = await readInputFile(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new UsageError(`${filePath} is not UTF-8. Save it as UTF-8.`, { cause: error });
  }
}

function parseJson<Value>(text: string, schema: z.ZodType<Value>, location: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const detail =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : `Expected one complete JSON object. ${String(error)}`;
    throw new UsageError(`${location}: ${detail}`, { cause: error });
  }
}

export async function readProfileFile(filePath: string): Promise<ProfileFields> {
  return {
    ...DEFAULT_PROFILE,
    ...parseJson(await readTextFile(filePath), profileFileSchema, filePath),
  };
}

export async function readDishRows(filePath: string): Promise<DishRow[]> {
  const lines = (await readTextFile(filePath)).split(/\r\n?|\n/);
  return lines.flatMap((line, index) =>
    line.trim() === '' ? [] : parseJson(line, dishRowSchema, `${filePath}, line ${index + 1}`)
  );
}
