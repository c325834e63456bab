import { calculateSum } from '../collections';
import { estimateTextWidthEm } from '../text/characters';
import type { Box, TextLine } from '../textPage';
import { getHeight, getWidth } from './geometry';

/** The extent and type style of a range of characters in a line. Sizes are natural logarithms. */
export interface SpanStyle {
  box: Box;
  logFontSize: number;
  /** The em size that the span's width implies; it tells narrow typefaces from wide ones. */
  logAdvance: number;
  logStrokeWidth: number;
  inkColor: TextLine['inkColor'];
  slant: number;
}

export type WordStyle = Pick<TextLine, 'fontSize' | 'strokeRatio' | 'inkColor' | 'slant'>;

/** The part of a word that lies inside a span. */
interface Piece extends Pick<Box, 'left' | 'right'> {
  word: WordStyle;
}

function findPieces(line: TextLine, start: number, end: number): Piece[] {
  const words = line.words?.length ? line.words : undefined;
  // The words of a line hold its characters, but not its spaces.
  const removeSpaces = (text: string) => (words ? text.replace(/\s/g, '') : text);
  let spanStart = removeSpaces(line.text.slice(0, start)).length;
  let spanEnd = removeSpaces(line.text.slice(0, end)).length;
  const pieces: Piece[] = [];
  for (const word of words ?? [{ ...line, ...line.box }]) {
    if (spanEnd <= 0) break;
    const text = removeSpaces(word.text);
    if (spanStart <= 0 && spanEnd >= text.length)
      pieces.push({ word, left: word.left, right: word.right });
    else if (spanStart < text.length) {
      const scale = (word.right - word.left) / (estimateTextWidthEm(text) || 1);
      const left = word.left + scale * estimateTextWidthEm(text.slice(0, Math.max(0, spanStart)));
      pieces.push({
        word,
        left,
        right: word.right - scale * estimateTextWidthEm(text.slice(spanEnd)),
      });
    }
    spanStart -= text.length;
    spanEnd -= text.length;
  }
  return pieces.length > 0 ? pieces : [{ word: line, left: line.box.left, right: line.box.right }];
}

/** Measures the characters of `line` from offset `start` to offset `end`. */
export function measureSpan(line: TextLine, start: number, end: number): SpanStyle {
  const pieces = findPieces(line, start, end);
  const getWeight = ({ left, right }: Piece) => Math.max(1, right - left);
  const totalWeight = calculateSum(pieces, getWeight);
  const inkColor: SpanStyle['inkColor'] = [0, 0, 0];
  let [fontSize, strokeWidth, slant] = [0, 0, 0];
  for (const piece of pieces) {
    const { word } = piece;
    const share = getWeight(piece) / totalWeight;
    fontSize += share * word.fontSize;
    strokeWidth += share * word.strokeRatio * word.fontSize;
    slant += share * word.slant;
    for (const channel of [0, 1, 2] as const) inkColor[channel] += share * word.inkColor[channel];
  }
  const { top, bottom } = line.box;
  const box = { left: pieces[0]!.left, top, right: pieces.at(-1)!.right, bottom };
  const widthEm = estimateTextWidthEm(line.text.slice(start, end));
  const advance =
    widthEm > 0 ? (line.isVertical ? getHeight(box) : getWidth(box)) / widthEm : line.fontSize;
  return {
    box,
    logFontSize: Math.log(Math.max(1, fontSize)),
    logAdvance: Math.log(Math.max(1, advance)),
    logStrokeWidth: Math.log(Math.max(0.1, strokeWidth)),
    inkColor,
    slant,
  };
}
