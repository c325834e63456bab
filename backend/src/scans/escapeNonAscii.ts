/**
 * Returns `json` with every non-ASCII character as a `\u` escape. One such character, like a curly
 * quote, makes JavaScript engines decode and hold the whole text at two bytes a character.
 */
export function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
}
