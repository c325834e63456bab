import { calculateMedian, findMinimum } from '../collections';
import type { Box, TextLine, TextPage } from '../textPage';
import { type AlignedGlyph, createGlyphRuns, getGap, type GlyphRun } from './glyphRuns';
import type { Color, Glyph } from './glyphs';
import { createRotationMatrix, type Matrix, multiplyMatrices, transformBox } from './matrix';
import type { FilledPath, PageContent } from './pageContent';

/** The longer side of a photo as the app uploads it, which is what layout analysis is trained on. */
const PAGE_SIDE_PX = 1600;
/** The extent of an OCR box around its baseline and its ink. */
const ASCENT_EM = 0.88;
const DESCENT_EM = 0.3;
const PADDING_EM = 0.15;
const MIN_WORD_GAP_EM = 0.13;
const MIN_SUPERSCRIPT_RISE_EM = 0.15;
const MIN_LETTER_SPACED_GAP_COUNT = 3;
const MAX_BACKGROUND_COMPLEXITY = 60;
const PAPER_COLOR: Color = [255, 255, 255];
/** Characters of icon fonts, and of fonts whose encoding the PDF does not state. */
export const UNMAPPED_CHARACTER_PATTERN = /[^\P{Cc}\s]|[\p{Co}\ufffd]/gu;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

interface Word {
  glyphs: GlyphRun;
  followsSpace: boolean;
  isRaised: boolean;
}

/** Returns the usual gap between the letters of `run`, in points. */
function measureLetterSpacing(run: GlyphRun, fontSize: number, hasSpacedLetters: boolean): number {
  const gaps = run.flatMap((glyph, index) => {
    const previous = run[index - 1];
    return previous &&
      glyph.fontSize === fontSize &&
      (hasSpacedLetters || !glyph.followsSpace) &&
      /\p{L}/u.test(glyph.text)
      ? getGap(previous, glyph)
      : [];
  });
  return gaps.length < MIN_LETTER_SPACED_GAP_COUNT ? 0 : calculateMedian(gaps);
}

function splitIntoWords(run: GlyphRun, body: Glyph): Word[] {
  // "S O U P S" is typed with a space after each letter. Codes such as "A C G L" are in order.
  const letters = run.map(({ text }) => text);
  const hasSpacedLetters =
    /^\D{4,}$/.test(letters.join('')) &&
    run.slice(1).every((glyph) => glyph.followsSpace) &&
    letters.join() !== letters.toSorted().join();
  const fontSizes = new Set(run.map(({ fontSize }) => fontSize));
  const letterSpacings = new Map(
    [...fontSizes].map((size) => [size, measureLetterSpacing(run, size, hasSpacedLetters)])
  );
  const words: Word[] = [];
  let previous: AlignedGlyph | undefined;
  for (const glyph of run) {
    const extraGap = previous
      ? getGap(previous, glyph) - (letterSpacings.get(glyph.fontSize) ?? 0)
      : 0;
    const followsSpace =
      extraGap > MIN_WORD_GAP_EM * glyph.fontSize ||
      (glyph.followsSpace && !hasSpacedLetters && extraGap > 0.02 * glyph.fontSize);
    const isRaised =
      glyph.fontSize < 0.9 * body.fontSize &&
      body.y - glyph.y > MIN_SUPERSCRIPT_RISE_EM * body.fontSize;
    const word = words.at(-1);
    if (word && !followsSpace && isRaised === word.isRaised) word.glyphs.push(glyph);
    else words.push({ glyphs: [glyph], followsSpace, isRaised });
    previous = glyph;
  }
  return words;
}

/** Raised digits become superscripts. Raised letters are allergen codes, and get brackets. */
function getWordText({ glyphs, isRaised }: Word): string {
  const text = glyphs
    .map((glyph) => glyph.text)
    .join('')
    .replace(UNMAPPED_CHARACTER_PATTERN, '')
    // Ligatures, and the radicals that CJK fonts share with ideographs.
    .replace(/[\ufb00-\ufb06\u2e80-\u2fdf]/g, (character) => character.normalize('NFKC'));
  if (!isRaised) return text;
  if (/^[\d,.)]+$/.test(text))
    return text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return /^(?:\w{1,2}(?:[,.)/]|$))+$/.test(text) && !/^(?:st|nd|rd|th|er|TM)$/.test(text)
    ? `(${text.replace(/[,.)]$/, '')})`
    : text;
}

function findBackgroundColor(box: Box, backgrounds: readonly FilledPath[]): Color {
  const centerY = (box.top + box.bottom) / 2;
  const tolerance = (box.bottom - box.top) / 4;
  const background = backgrounds.findLast(
    ({ box: { left, top, right, bottom } }) =>
      left < box.left + tolerance &&
      right > box.right - tolerance &&
      top < centerY - tolerance &&
      bottom > centerY + tolerance
  );
  return background?.color ?? PAPER_COLOR;
}

function createTextLine(
  run: GlyphRun,
  pageMatrix: Matrix,
  backgrounds: readonly FilledPath[]
): TextLine {
  const body = findMinimum(run, ({ fontSize }) => -fontSize) ?? run[0];
  const rotation = createRotationMatrix(body.angle);
  const matrix = multiplyMatrices(pageMatrix, rotation);
  const scale = Math.hypot(matrix[0], matrix[1]);
  const getStyle = (glyphs: GlyphRun) => {
    const { fontSize, strokeRatio, inkColor, slant } =
      glyphs[Math.floor(glyphs.length / 2)] ?? body;
    return { fontSize: fontSize * scale, strokeRatio, inkColor, slant };
  };
  const getBox = (glyphs: GlyphRun, paddingEm: number): Box => {
    const last = glyphs.at(-1) ?? body;
    return {
      left: glyphs[0].x - paddingEm * body.fontSize,
      right: last.x + last.length + paddingEm * body.fontSize,
      top: body.y - ASCENT_EM * body.fontSize,
      bottom: body.y + DESCENT_EM * body.fontSize,
    };
  };
  const words = splitIntoWords(run, body).map((word) => ({ ...word, text: getWordText(word) }));
  const isVertical = Math.abs(matrix[1]) > Math.abs(matrix[0]);
  return {
    ...getStyle(run),
    text: words
      .map(({ followsSpace, text }) => (followsSpace ? ' ' : '') + text)
      .join('')
      .trim(),
    box: transformBox(matrix, getBox(run, PADDING_EM)),
    confidence: 1,
    backgroundColor: findBackgroundColor(transformBox(rotation, getBox(run, 0)), backgrounds),
    isVertical,
    words: isVertical
      ? undefined
      : words.map(({ glyphs, text }) => {
          const { left, right } = transformBox(matrix, getBox(glyphs, 0));
          return { ...getStyle(glyphs), text, left, right };
        }),
  };
}

/** Returns the transform from points to the pixels of a page on which most text is upright. */
export function createPageMatrix({ width, height, glyphs }: PageContent): Matrix {
  const turnCounts = [0, 0, 0, 0];
  for (const { angle, text } of glyphs) {
    // Ideographs stand upright in vertical writing.
    const turns = text >= '\u2e80' ? 0 : (Math.round(angle / (Math.PI / 2)) + 4) % 4;
    turnCounts[turns] = (turnCounts[turns] ?? 0) + 1;
  }
  const scale = PAGE_SIDE_PX / Math.max(width, height);
  const rotation = createRotationMatrix(
    (-turnCounts.indexOf(Math.max(...turnCounts)) * Math.PI) / 2
  );
  const { left, top } = transformBox(rotation, { left: 0, top: 0, right: width, bottom: height });
  return multiplyMatrices([scale, 0, 0, scale, -left * scale, -top * scale], rotation);
}

/** Converts the text of `content` into the lines that OCR would return for a perfect photo. */
export function createTextPage(content: PageContent): TextPage {
  const pageMatrix = createPageMatrix(content);
  const { right, bottom } = transformBox(pageMatrix, {
    left: 0,
    top: 0,
    right: content.width,
    bottom: content.height,
  });
  const backgrounds = content.paths.filter(
    ({ complexity }) => complexity <= MAX_BACKGROUND_COMPLEXITY
  );
  const lines = createGlyphRuns(content.glyphs).map((run) =>
    createTextLine(run, pageMatrix, backgrounds)
  );
  return { width: right, height: bottom, lines: lines.filter(({ text }) => text !== '') };
}
