import type { TextLine } from '../../../src/textPage';
import type { Random } from '../random';

export const BASE_FONT_SIZE_PX = 24;

type Color = TextLine['inkColor'];

export interface TypeStyle {
  fontSize: number;
  isBold: boolean;
  isItalic: boolean;
  color: Color;
  letterCase: 'upper' | 'title' | 'sentence' | 'original';
  /** Below 1 for a condensed typeface and above 1 for a wide one. */
  widthFactor?: number;
}

/** Draws the type of each kind of text. With `isPlain`, they differ at most in letter case. */
export function createTypeStyles(random: Random, isPlain: boolean) {
  const isDark = random.getBoolean(0.2);
  const createGray = (min: number, max: number): Color => {
    const level = random.getInteger(min, max);
    return isDark ? [255 - level, 255 - level, 255 - level] : [level, level, level];
  };
  const inkColor = createGray(10, 60);
  const accentColor = random.pickElement<Color>(
    isDark
      ? [
          [240, 200, 70],
          [240, 140, 60],
          [150, 220, 160],
        ]
      : [
          [170, 30, 30],
          [30, 100, 60],
          [30, 60, 140],
          [140, 90, 30],
        ]
  );
  const widthFactor = random.getBoolean(0.3) ? random.getNumber(0.82, 1.25) : 1;
  const plain: TypeStyle = {
    widthFactor,
    fontSize: BASE_FONT_SIZE_PX,
    isBold: false,
    isItalic: false,
    color: inkColor,
    letterCase: 'sentence',
  };
  const createStyle = (
    scale: [number, number],
    boldShare: number,
    italicShare: number,
    accentShare: number,
    letterCase: TypeStyle['letterCase']
  ): TypeStyle =>
    isPlain
      ? { ...plain, letterCase: random.getBoolean(0.5) ? letterCase : 'sentence' }
      : {
          fontSize: BASE_FONT_SIZE_PX * random.getNumber(...scale),
          isBold: random.getBoolean(boldShare),
          isItalic: random.getBoolean(italicShare),
          color: random.getBoolean(accentShare) ? accentColor : inkColor,
          letterCase,
          widthFactor: random.getBoolean(0.25) ? random.getNumber(0.82, 1.25) : widthFactor,
        };
  const name = createStyle(
    [1, 1],
    0.6,
    0.06,
    0.2,
    random.pickWeighted({ upper: 3, title: 4, sentence: 4, original: 1 })
  );
  const description = createStyle(
    [0.55, 1],
    name.isBold ? 0.12 : 0,
    0.3,
    0.07,
    random.pickWeighted({
      upper: name.letterCase === 'upper' ? 5 : 1,
      title: 2,
      sentence: 6,
      original: 6,
    })
  );
  if (isPlain && random.getBoolean(0.4)) description.letterCase = name.letterCase;
  if (!isPlain && random.getBoolean(0.4)) description.color = createGray(50, 110);
  return {
    backgroundColor: createGray(205, 255),
    name,
    description,
    alternate: random.getBoolean(0.3)
      ? name
      : { ...description, letterCase: random.pickElement([name.letterCase, 'sentence' as const]) },
    price: random.getBoolean(0.6) ? name : createStyle([0.8, 1.15], 0.4, 0.05, 0.3, 'original'),
    heading:
      !name.isBold && random.getBoolean(0.3)
        ? { ...name, isBold: true }
        : createStyle(
            [0.95, random.pickElement([1.25, 1.9, 2.3])],
            0.7,
            0.15,
            0.5,
            random.pickWeighted({ upper: 10, title: 8, original: 1 })
          ),
    title: createStyle([1.4, 3.2], 0.7, 0.2, 0.5, random.pickWeighted({ upper: 4, title: 5 })),
    note: createStyle([0.55, 1], 0.12, 0.3, 0.15, random.pickWeighted({ upper: 1, sentence: 5 })),
  };
}
