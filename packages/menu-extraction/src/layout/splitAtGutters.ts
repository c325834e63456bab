import type { TextLine } from '../textPage';
import { getCenterY } from './geometry';

const NEARBY_DISTANCE_EM = 9;
const EDGE_TOLERANCE_EM = 0.5;
const MIN_COLUMN_WIDTH_EM = 5;
const MIN_ALIGNED_LINE_COUNT = 2;

/** Returns whether the lines around `line` show a column that ends before `x` and one that starts at it. */
function isColumnEdge(x: number, line: TextLine, nearbyLines: readonly TextLine[]): boolean {
  const tolerance = EDGE_TOLERANCE_EM * line.fontSize;
  if (x - line.box.left < MIN_COLUMN_WIDTH_EM * line.fontSize) return false;
  const startCount = nearbyLines.filter(({ box }) => Math.abs(box.left - x) < tolerance).length;
  if (startCount < MIN_ALIGNED_LINE_COUNT) return false;
  const leftLines = nearbyLines.filter(
    ({ box }) => box.left < x - tolerance && box.right > line.box.left
  );
  const crossingCount = leftLines.filter(({ box }) => box.right > x + tolerance).length;
  return (
    leftLines.length - crossingCount >= MIN_ALIGNED_LINE_COUNT && startCount >= 2 * crossingCount
  );
}

function splitLineAtGutters(line: TextLine, nearbyLines: readonly TextLine[]): TextLine[] {
  const { words = [], text, box } = line;
  const wordIndex = words.findIndex(
    (word, index) => index > 0 && isColumnEdge(word.left, line, nearbyLines)
  );
  const [lastWord, nextWord] = [words[wordIndex - 1], words[wordIndex]];
  if (!lastWord || !nextWord) return [line];
  const leftWords = words.slice(0, wordIndex);
  const offset = leftWords.reduce(
    (end, word) => Math.max(end, text.indexOf(word.text, end)) + word.text.length,
    0
  );
  const rightLine = {
    ...line,
    text: text.slice(offset).trim(),
    words: words.slice(wordIndex),
    box: { ...box, left: nextWord.left },
  };
  return [
    {
      ...line,
      text: text.slice(0, offset).trim(),
      words: leftWords,
      box: { ...box, right: lastWord.right },
    },
    ...splitLineAtGutters(rightLine, nearbyLines),
  ];
}

/** Splits the lines that detection merged across a narrow gutter. */
export function splitAtGutters(lines: readonly TextLine[]): TextLine[] {
  const wordLines = lines.filter(({ text }) => /\p{L}{3}/u.test(text));
  return lines.flatMap((line) => {
    const isNearby = (other: TextLine) =>
      other !== line &&
      Math.abs(getCenterY(other.box) - getCenterY(line.box)) < NEARBY_DISTANCE_EM * line.fontSize;
    return splitLineAtGutters(line, wordLines.filter(isNearby));
  });
}
