import { z } from 'zod';

import { removeControlCharacters } from '../text/userText';

const MAX_LINK_LENGTH = 500;
/** Bounds the pattern matching on shared text. */
const MAX_SHARED_TEXT_LENGTH = 4000;

/** Ends at white space, quotes, angle brackets and CJK punctuation. */
const HTTP_URL_PATTERN = /\bhttps?:\/\/[^\s<>"“”«»、。，！（）「」【】]*/i;
const HOST_WITH_PATH_PATTERN = /^([\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+(:\d+)?([/?#]\S*)?$/u;
/** A link to a file whose name has unescaped spaces, as a PDF viewer's address bar shows it. */
const FILE_URL_PATTERN = /^https?:\/\/[^\s/]+\/[^\n:]*\.(pdf|jpe?g|png|webp)$/i;
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[' };

/** Removes the punctuation of the surrounding sentence, but no bracket that `link` opens. */
function removeTrailingPunctuation(link: string): string {
  let endIndex = link.length;
  for (; endIndex > 0; endIndex -= 1) {
    const character = link.charAt(endIndex - 1);
    const openingBracket = OPENING_BRACKETS[character];
    if (openingBracket ? link.includes(openingBracket) : !".,;:!?'’".includes(character)) break;
  }
  return link.slice(0, endIndex);
}

/** Returns the first link in `input` with its scheme, or the trimmed `input` if it has none. */
function extractLink(input: string): string {
  const text = removeControlCharacters(input)
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (text.length > MAX_SHARED_TEXT_LENGTH) return text;
  if (FILE_URL_PATTERN.test(text)) return text.replace(/\s/g, '%20');

  const httpUrl = HTTP_URL_PATTERN.exec(text)?.[0];
  if (httpUrl) return removeTrailingPunctuation(httpUrl);
  const hostWithPath = text
    .split(/\s+/)
    .map(removeTrailingPunctuation)
    .find((word) => HOST_WITH_PATH_PATTERN.test(word));
  return hostWithPath ? `https://${hostWithPath}` : text;
}

function isHttpUrl(link: string): boolean {
  try {
    return /^https?:\/\//i.test(link) && new URL(link).hostname !== '';
  } catch {
    return false;
  }
}

/** A menu link as it is typed, pasted or shared. The output is an absolute http(s) URL. */
export const linkUrlSchema = z
  .string('Paste a link to the menu.')
  .overwrite(extractLink)
  .min(1, { error: 'Paste a link to the menu.', abort: true })
  .max(MAX_LINK_LENGTH, {
    error: `Use a link of ${MAX_LINK_LENGTH} characters or fewer.`,
    abort: true,
  })
  .refine(isHttpUrl, 'Enter a web link that starts with http:// or https://.');
