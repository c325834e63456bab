import { calculateSum } from '../../../src/collections';
import type { TextLine, TextPage } from '../../../src/textPage';
import type { Random } from '../random';
import type { SyntheticMenu } from './composeMenu';
import type { PlacedWord } from './typesetter';

/** A recognized line and the misread words that it was made from. */
export interface SimulatedLine {
  line: TextLine;
  words: PlacedWord[];
}

const ORNAMENT_TEXTS = ['', '', 'O', 'ee', 'S8', 'Xo', '0', 'IIl', 'CAo', '8', 'wm', '00Qe'];

function createDistortion(random: Random, { theme }: SyntheticMenu) {
  const severity = random.getBoolean(theme.isExcerpt ? 0.6 : 0.3) ? 0 : random.getNumber(0, 1);
  return {
    severity,
    /** A PDF text layer has exact positions and styles. */
    isExact: severity === 0 && random.getBoolean(0.3),
    misreadShare: 0.12 * severity ** 2,
    lostSpaceShare: random.getBoolean(0.2) ? 0.4 * severity : 0,
    splitGapEm: random.getNumber(0.8, Math.min(2.2, theme.gutterEm)),
    skew: random.getNoise(0.012 * severity),
    skewChange: random.getNoise(0.015 * severity),
    shear: random.getNoise(0.03 * severity),
    regularStroke: random.getNumber(0.06, 0.11),
    boldFactor: random.getNumber(1.2, 1.8),
  };
}
type Distortion = ReturnType<typeof createDistortion>;

function misreadWord(word: PlacedWord, random: Random, { misreadShare }: Distortion): PlacedWord {
  if (word.role === 'price' || !random.getBoolean(misreadShare)) return word;
  const index = random.getInteger(0, word.text.length - 1);
  return {
    ...word,
    text:
      word.text.slice(0, index) + random.pickElement([...word.text]) + word.text.slice(index + 1),
  };
}

function groupWords(words: PlacedWord[], { splitGapEm }: Distortion): PlacedWord[][] {
  const groups: PlacedWord[][] = [];
  for (const word of words.toSorted(
    (first, second) => first.baseline - second.baseline || first.left - second.left
  )) {
    const previous = groups.at(-1)?.at(-1);
    if (
      previous?.baseline === word.baseline &&
      word.left - previous.right < splitGapEm * word.style.fontSize
    )
      groups.at(-1)?.push(word);
    else groups.push([word]);
  }
  return groups;
}

function createLine(
  words: PlacedWord[],
  menu: SyntheticMenu,
  random: Random,
  distortion: Distortion
): TextLine {
  const getNoise = (deviation: number) => (distortion.isExact ? 0 : random.getNoise(deviation));
  const [left = 0, right = 0, baseline = 0] = [
    words[0]?.left,
    words.at(-1)?.right,
    words[0]?.baseline,
  ];
  const shiftX = distortion.shear * baseline + getNoise(1.5);
  const shiftY =
    ((distortion.skew + (distortion.skewChange * baseline) / menu.height) * (left + right)) / 2;
  const sizeError = 1 + getNoise(0.04 + 0.06 * distortion.severity);
  const strokeError = 1 + getNoise(0.05 + 0.07 * distortion.severity);
  const inkError = getNoise(6 + 12 * distortion.severity);
  const measuredWords = words.map(({ text, style, ...word }) => ({
    text,
    left: word.left + shiftX + getNoise(1.5),
    right: word.right + shiftX + getNoise(1.5),
    fontSize: style.fontSize * sizeError * (1 + getNoise(0.06)),
    strokeRatio:
      (distortion.regularStroke *
        (style.isBold ? distortion.boldFactor : 1) *
        strokeError *
        (1 + getNoise(0.06))) /
      sizeError,
    inkColor: [
      style.color[0] + inkError,
      style.color[1] + inkError + getNoise(3),
      style.color[2] + inkError,
    ] satisfies TextLine['inkColor'],
    slant: (style.isItalic ? 0.2 : 0) + getNoise(0.03),
  }));
  const getMean = (getValue: (word: (typeof measuredWords)[number]) => number) =>
    calculateSum(measuredWords, (word) => word.text.length * getValue(word)) /
    calculateSum(measuredWords, (word) => word.text.length);
  const em = Math.max(...words.map((word) => word.style.fontSize));
  const hasSpaceBefore = (word: PlacedWord, index: number) =>
    word.left > (words[index - 1]?.right ?? Infinity) + 1 &&
    !random.getBoolean(distortion.lostSpaceShare);
  return {
    text: words.map((word, index) => (hasSpaceBefore(word, index) ? ' ' : '') + word.text).join(''),
    box: {
      left: left + shiftX,
      right: right + shiftX,
      top: baseline + shiftY - em * (0.92 + getNoise(0.05)),
      bottom: baseline + shiftY + em * (0.25 + getNoise(0.06)),
    },
    confidence: 1 - Math.abs(getNoise(0.03 + 0.09 * distortion.severity)),
    fontSize: getMean((word) => word.fontSize),
    strokeRatio: getMean((word) => word.strokeRatio),
    inkColor: [
      getMean((word) => word.inkColor[0]),
      getMean((word) => word.inkColor[1]),
      getMean((word) => word.inkColor[2]),
    ],
    backgroundColor: menu.theme.styles.backgroundColor,
    slant: getMean((word) => word.slant),
    isVertical: false,
    words: measuredWords,
  };
}

/** Returns what OCR reads in a picture or an icon. */
function createOrnament(
  template: TextLine,
  { width, height }: SyntheticMenu,
  random: Random
): TextLine {
  const [left, top, fontSize] = [
    random.getNumber(0, width),
    random.getNumber(0, height),
    random.getNumber(12, 50),
  ];
  const box = {
    left,
    top,
    right: left + fontSize * random.getNumber(1, 3),
    bottom: top + fontSize,
  };
  return {
    ...template,
    text: random.pickElement(ORNAMENT_TEXTS),
    box,
    fontSize,
    confidence: random.getNumber(0.3, 0.8),
    words: undefined,
  };
}

/** Returns the page that OCR might report for `menu`, with errors of geometry, style and spelling. */
export function simulateOcr(
  menu: SyntheticMenu,
  random: Random
): { page: TextPage; lines: SimulatedLine[] } {
  const distortion = createDistortion(random, menu);
  const isMissed = ({ role, text }: PlacedWord) =>
    random.getBoolean(
      role === 'price'
        ? 0.06 * distortion.severity
        : text.startsWith('....') && !distortion.isExact
          ? 0.95
          : 0
    );
  const readWords = menu.words
    .filter((word) => word.text !== '' && !isMissed(word))
    .map((word) => misreadWord(word, random, distortion));
  const lines = groupWords(readWords, distortion).map((words) => ({
    words,
    line: createLine(words, menu, random, distortion),
  }));
  const textLines = lines.map(({ line }) => line);
  const ornaments = textLines
    .filter(() => random.getBoolean(0.08 * distortion.severity))
    .map((line) => createOrnament(line, menu, random))
    .filter(({ box }) =>
      textLines.every(
        (line) =>
          box.right < line.box.left ||
          box.left > line.box.right ||
          box.bottom < line.box.top ||
          box.top > line.box.bottom
      )
    );
  return {
    page: { width: menu.width, height: menu.height, lines: [...textLines, ...ornaments] },
    lines,
  };
}
