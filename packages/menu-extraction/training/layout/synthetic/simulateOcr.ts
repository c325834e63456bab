import { calculateSum } from '../../../src/collections';
import type { TextLine, TextPage } from '../../../src/textPage';
import type { Random } from '../random';
import { createClutter } from './clutter';
import type { SyntheticMenu } from './composeMenu';
import type { PlacedWord } from './typesetter';
import { BASE_FONT_SIZE_PX } from './typeStyles';

/** A recognized line and the misread words that it was made from. */
export interface SimulatedLine {
  line: TextLine;
  words: PlacedWord[];
}

function createDistortion(random: Random, { theme }: SyntheticMenu) {
  const severity = random.getBoolean(theme.isExcerpt ? 0.6 : 0.3) ? 0 : random.getNumber(0, 1);
  const isHandwritten = severity > 0.88;
  return {
    severity,
    /** Multiplies the errors of position and size. */
    irregularity: isHandwritten ? 2.2 : 1,
    priceShiftEm: random.getBoolean(0.3) ? random.getNoise(0.45 * severity) : 0,
    /** The change of brightness and of measured stroke width from the top of the page to its bottom. */
    lightingChange: random.getNoise(0.3 * severity),
    /** A PDF text layer has exact positions and styles. */
    isExact: severity === 0 && random.getBoolean(0.3),
    misreadShare: isHandwritten ? 0.45 : 0.12 * severity ** 2,
    backgroundNoise: theme.hasCards ? 25 : 2 + 14 * severity ** 2,
    /** The difference in brightness between the page and a bar behind each heading. */
    bannerContrast: random.getBoolean(0.2) ? random.getNumber(30, 150) : 0,
    lostPriceShare: severity * (isHandwritten || random.getBoolean(0.25) ? 0.35 : 0.05),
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
  const { severity, irregularity } = distortion;
  const [left = 0, right = 0, baseline = 0] = [
    words[0]?.left,
    words.at(-1)?.right,
    words[0]?.baseline,
  ];
  const shiftX = distortion.shear * baseline + getNoise(1.5 * irregularity ** 2);
  const lighting = distortion.lightingChange * (baseline / menu.height - 0.5);
  const isPrice = words.every(
    ({ role, text }) => role === 'price' || (role === 'mark' && /\d[.,]\d\d/.test(text))
  );
  const shiftY =
    ((distortion.skew + (distortion.skewChange * baseline) / menu.height) * (left + right)) / 2 +
    (isPrice ? distortion.priceShiftEm * BASE_FONT_SIZE_PX : 0) +
    getNoise(2 * (irregularity - 1));
  const sizeError = 1 + getNoise(irregularity * (0.035 + 0.04 * severity));
  const strokeError = 1 + lighting / 2 + getNoise(0.04 + 0.07 * severity);
  const inkError = 150 * lighting + getNoise(5 + 8 * severity);
  const distortColor = (
    [red, green, blue]: TextLine['inkColor'],
    error: number
  ): TextLine['inkColor'] => [
    red + error + getNoise(1 + 4 * severity),
    green + error,
    blue + error + getNoise(1 + 4 * severity),
  ];
  // OCR takes the tail of a comma or a dollar sign for part of the letter height.
  const getSizeFactor = (text: string) =>
    sizeError * (!distortion.isExact && /^[^gjpqy()]*[,$][^gjpqy()]*$/.test(text) ? 1.2 : 1);
  const measuredWords = words.map(({ text, style, ...word }) => ({
    text,
    left: word.left + shiftX + getNoise(1.5),
    right: word.right + shiftX + getNoise(1.5),
    fontSize: style.fontSize * getSizeFactor(text) * (1 + getNoise(0.06)),
    strokeRatio:
      (distortion.regularStroke *
        (style.isBold ? distortion.boldFactor : 1) *
        strokeError *
        (1 + getNoise(0.06))) /
      getSizeFactor(text),
    inkColor: distortColor(style.color, inkError + getNoise(7)),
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
    confidence: 1 - Math.abs(getNoise(irregularity * (0.012 + 0.06 * severity ** 2))),
    fontSize: getMean((word) => word.fontSize),
    strokeRatio: getMean((word) => word.strokeRatio),
    inkColor: [
      getMean((word) => word.inkColor[0]),
      getMean((word) => word.inkColor[1]),
      getMean((word) => word.inkColor[2]),
    ],
    backgroundColor: distortColor(
      menu.theme.styles.backgroundColor,
      getNoise(distortion.backgroundNoise) +
        (words[0]?.role === 'heading' ? distortion.bannerContrast : 0)
    ),
    slant: getMean((word) => word.slant),
    isVertical: false,
    words: measuredWords,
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
        ? distortion.lostPriceShare
        : text.startsWith('....') && !distortion.isExact
          ? 0.95
          : role === 'description'
            ? 0.015 * distortion.severity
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
  const clutter = createClutter(textLines, menu, random, distortion.severity);
  return {
    page: { width: menu.width, height: menu.height, lines: [...textLines, ...clutter] },
    lines,
  };
}
