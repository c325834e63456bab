import { removeControlCharacters } from '@dishvane/core';

/** `JSON.stringify` writes NUL and lone surrogates as these escapes, which jsonb rejects. */
const REJECTED_ESCAPE_PATTERN = /\\u(0000|d[89a-f])/;

/** Serializes `value` for a json or jsonb column, without the characters that PostgreSQL cannot store. */
export function serializeJsonb(value: unknown): string {
  const json = JSON.stringify(value);
  if (!REJECTED_ESCAPE_PATTERN.test(json)) return json;
  return JSON.stringify(value, (_key, member: unknown) =>
    typeof member === 'string' ? removeControlCharacters(member) : member
  );
}
