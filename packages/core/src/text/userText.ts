import { z } from 'zod';

/** Removes lone surrogates and control characters (except tab and newline): jsonb rejects some. */
export function removeControlCharacters(text: string): string {
  return text.replace(/[^\P{Cc}\t\n]|\p{Cs}/gu, '');
}

/** Schema of text that a user types: normalized, trimmed and at most `maxLength` characters. */
export function createUserTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => removeControlCharacters(text).normalize('NFC').trim())
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}
