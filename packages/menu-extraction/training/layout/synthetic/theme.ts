import type { LanguageCode } from '@dishvane/core';

import type { TextLine } from '../../../src/textPage';
import type { Random } from '../random';

type Color = TextLine['inkColor'];

export interface TypeStyle {
  fontSize: number;
  isBold: boolean;
  isItalic: boolean;
  color: Color;
  letterCase: 'upper' | 'title' | 'sentence' | 'original';
}

export type Theme = ReturnType<typeof createTheme>;

export const BASE_FONT_SIZE_PX = 24;
const LANGUAGE_WEIGHTS: Record<LanguageCode, number> = {
  en: 42,
  es: 6,
  fr: 6,
  de: 9,
  it: 5,
  pt: 3,
  nl: 2,
  tr: 3,
  vi: 3,
  ru: 3,
  el: 2,
  th: 2,
  zh: 5,
  ja: 5,
  ko: 4,
};

function createTypeStyles(random: Random, isPlain: boolean) {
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
  const plain: TypeStyle = {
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
        };
  const name = createStyle(
    [1, 1],
    0.65,
    0.06,
    0.2,
    random.pickWeighted({ upper: 3, title: 4, sentence: 4, original: 1 })
  );
  const description = createStyle(
    [0.62, 1],
    0.03,
    0.3,
    0.07,
    random.pickWeighted({
      upper: name.letterCase === 'upper' ? 5 : 1,
      title: 2,
      sentence: 6,
      original: 6,
    })
  );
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
        : createStyle([1, 1.9], 0.75, 0.15, 0.5, random.pickWeighted({ upper: 5, title: 4 })),
    title: createStyle([1.4, 3.2], 0.7, 0.2, 0.5, random.pickWeighted({ upper: 4, title: 5 })),
    note: createStyle([0.55, 1], 0.12, 0.3, 0.15, random.pickWeighted({ upper: 1, sentence: 5 })),
  };
}

/** Draws the design decisions that one menu applies to all of its items. */
export function createTheme(random: Random) {
  const language = random.pickWeighted(LANGUAGE_WEIGHTS);
  const isExcerpt = random.getBoolean(0.4);
  const isCompactScript = ['zh', 'ja', 'ko', 'th', 'vi'].includes(language);
  const isCentered = random.getBoolean(0.2);
  const columnCount = isExcerpt
    ? random.pickElement([1, 1, 1, 1, 2])
    : random.pickElement([1, 1, 2, 2, 2, 3]);
  const drawShare = (probability: number, min: number, max: number) =>
    random.getBoolean(probability) ? random.getNumber(min, max) : 0;
  const descriptionPlacement = random.pickWeighted({
    below: 38,
    inline: 13,
    beside: columnCount === 1 && !isCentered ? 4 : 0,
  });
  const alternatePlacement = random.pickWeighted({
    none: language === 'en' ? 200 : 30,
    below: 7,
    inline: 4,
    beside: isCentered ? 0 : 1,
  });
  return {
    language,
    /** A few lines, as in a close-up of one part of a menu. */
    isExcerpt,
    styles: createTypeStyles(random, random.getBoolean(isExcerpt ? 0.55 : 0.08)),
    isCentered,
    isHeadingCentered: isCentered || random.getBoolean(0.35),
    columnCount,
    columnWidthEm: random.getNumber(15, columnCount === 1 ? 42 : 28),
    gutterEm: random.getNumber(1, 4),
    headingsSpanColumns: random.getBoolean(0.35),
    lineHeight: random.getNumber(1.1, isExcerpt ? 1.9 : 1.5),
    itemGapEm: random.getBoolean(0.07)
      ? random.getNumber(3, 8)
      : drawShare(isExcerpt ? 0.55 : 0.85, 0.1, 1.3),
    sectionGapEm: drawShare(0.85, 0.4, 2.2),
    headingGapEm: drawShare(0.7, 0, 1),
    indentEm: isCentered ? 0 : drawShare(0.2, 0.5, 2),
    nameWidthShare: random.getBoolean(0.18) ? random.getNumber(0.4, 0.7) : 1,
    maxNameWidthEm: random.getBoolean(isCentered ? 0.35 : 0.08)
      ? random.getNumber(9, 15)
      : Infinity,
    hyphenationShare: drawShare(0.15, 0.3, 0.9),
    pricePlacement: random.pickWeighted({
      rightOfName: isCentered ? 0 : 50,
      rightOfLastLine: isCentered ? 0 : 9,
      leftOfName: isCentered ? 0 : 3,
      afterName: isExcerpt ? 40 : 18,
      afterDescription: 10,
      belowName: isCentered ? 8 : 4,
      belowDescription: isCentered ? 9 : 3,
      heading: isExcerpt ? 9 : 3,
      none: 6,
    }),
    pricePrefix: random.pickElement(['', '', '', '', '', '', '- ', '| ', '/ ', '... ']),
    priceGapEm: drawShare(0.35, 0.3, 2),
    hasLeaders:
      descriptionPlacement !== 'beside' &&
      alternatePlacement !== 'beside' &&
      random.getBoolean(0.2),
    sizeCount: random.getBoolean(0.14) ? random.getInteger(2, 3) : 1,
    descriptionShare: drawShare(isCompactScript ? 0.3 : 0.7, 0.3, 1.7),
    descriptionPlacement,
    descriptionFormat: random.pickElement(['_', '_', '_', '_', '_', '_.', '_.', '(_)']),
    inlineFormat: random.pickElement([
      '_',
      '_',
      '_',
      '_',
      '_',
      '(_)',
      '(_)',
      '- _',
      '– _',
      ': _',
      '| _',
    ]),
    alternatePlacement,
    alternateFormat: random.pickElement(
      isCompactScript ? ['_', '_', '/ _', '(_)'] : ['/ _', '/ _', '- _', '(_)']
    ),
    itemPrefix: random.getBoolean(0.25)
      ? random.pickElement(['#.', '#.', '#.', '#)', '#', 'A#.', '•', '-'])
      : '',
    markKind: random.pickWeighted({
      none: 14,
      diet: 4,
      letters: language === 'de' ? 12 : 1,
      numbers: language === 'de' ? 6 : 1,
    }),
    markFormat: random.pickElement(['(_)', '(_)', '_', '[_]']),
    quantityShare: drawShare(0.25, 0.1, 0.8),
    addOnShare: drawShare(0.25, 0.05, 0.35),
    variantShare: drawShare(0.12, 0.1, 0.6),
    sectionNoteShare: drawShare(0.35, 0.2, 0.8),
  };
}

/** Returns the theme of one section, which now and then differs from that of its menu. */
export function varyTheme(theme: Theme, random: Random): Theme {
  if (theme.isExcerpt || random.getBoolean(0.8)) return theme;
  const { styles } = theme;
  const scale = random.getNumber(0.75, 1.2);
  const scaleStyle = (style: TypeStyle) => ({ ...style, fontSize: scale * style.fontSize });
  return {
    ...theme,
    styles: {
      ...styles,
      name: scaleStyle(styles.name),
      description: scaleStyle(styles.description),
      price: scaleStyle(styles.price),
    },
    nameWidthShare: random.getNumber(0.4, 1),
    itemGapEm: theme.itemGapEm * random.getNumber(0.3, 1.5),
  };
}
