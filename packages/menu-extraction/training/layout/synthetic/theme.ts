import type { LanguageCode } from '@dishvane/core';

import type { Random } from '../random';
import { createTypeStyles, type TypeStyle } from './typeStyles';

export type Theme = ReturnType<typeof createTheme>;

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

/** Draws the design decisions that one menu applies to all of its items. */
export function createTheme(random: Random) {
  const language = random.pickWeighted(LANGUAGE_WEIGHTS);
  const isExcerpt = random.getBoolean(0.3);
  const isCompactScript = ['zh', 'ja', 'ko', 'th', 'vi'].includes(language);
  const hasCards = !isExcerpt && random.getBoolean(0.12);
  const isCentered = random.getBoolean(hasCards ? 0.6 : 0.2);
  const columnCount = random.pickElement(
    isExcerpt ? [1, 1, 1, 1, 2] : hasCards ? [2, 3, 3, 4] : [1, 1, 1, 2, 2, 2, 3]
  );
  const drawShare = (probability: number, min: number, max: number) =>
    random.getBoolean(probability) ? random.getNumber(min, max) : 0;
  const descriptionPlacement = random.pickWeighted({
    below: hasCards ? 200 : 38,
    inline: 13,
    beside: columnCount === 1 && !isCentered ? 4 : 0,
  });
  const alternatePlacement = random.pickWeighted({
    none: language === 'en' ? 200 : 36,
    below: 7,
    inline: 4,
    beside: isCentered || hasCards ? 0 : 2,
    mirrored: isCentered || hasCards || columnCount > 2 ? 0 : 3,
  });
  return {
    language,
    /** A few lines, as in a close-up of one part of a menu. */
    isExcerpt,
    /** Captions of pictures or tiles, each far from the next and in a size of its own. */
    hasCards,
    hasSideHeadings: columnCount === 1 && !isCentered && random.getBoolean(0.1),
    styles: createTypeStyles(
      random,
      random.getBoolean(isExcerpt ? 0.55 : isCentered ? 0.15 : 0.08)
    ),
    isCentered,
    isHeadingCentered: isCentered || random.getBoolean(0.35),
    columnCount,
    columnWidthEm: hasCards
      ? random.getNumber(9, 15)
      : random.getNumber(15, columnCount === 1 ? 42 : 28) +
        (alternatePlacement === 'mirrored' ? 14 : 0),
    gutterEm: random.getNumber(1, 4),
    headingsSpanColumns: random.getBoolean(0.35),
    lineHeight: random.getNumber(1.1, isExcerpt ? 1.9 : 1.5),
    itemGapEm:
      hasCards || random.getBoolean(0.05)
        ? random.getNumber(2, 8)
        : drawShare(isExcerpt ? 0.55 : 0.85, 0.1, 1.3),
    sectionGapEm: drawShare(0.85, 0.4, 2.2),
    headingGapEm: drawShare(0.7, 0, 1),
    indentEm: isCentered ? 0 : drawShare(0.2, 0.5, 2),
    nameWidthShare: random.getBoolean(0.18) ? random.getNumber(0.4, 0.7) : 1,
    maxNameWidthEm: random.getBoolean(isCentered ? 0.33 : 0.09)
      ? random.getNumber(hasCards ? 7 : 9, 16)
      : Infinity,
    hasBriefNames: random.getBoolean(0.3),
    /** Items without a description name their sides and sauces too, as on a bistro's board. */
    hasLongNames: !isCompactScript && random.getBoolean(0.3),
    hyphenationShare: drawShare(0.15, 0.3, 0.9),
    pricePlacement: random.pickWeighted({
      rightOfName: isCentered || hasCards ? 0 : 50,
      rightOfLastLine: isCentered || hasCards ? 0 : 11,
      rightOfMiddle: isCentered || hasCards ? 0 : 6,
      leftOfName: isCentered || hasCards ? 0 : 4,
      aboveName: hasCards ? 8 : 1,
      afterName: isExcerpt ? 40 : 18,
      afterDescription: 10,
      belowName: hasCards ? 45 : isCentered ? 8 : 3,
      belowDescription: hasCards ? 20 : isCentered ? 9 : 5,
      heading: isExcerpt ? 9 : 4,
      none: isCentered && !hasCards ? 22 : 6,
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
    /** A column between names and prices holds a region or a producer. */
    hasOriginColumn:
      columnCount === 1 &&
      !isCentered &&
      descriptionPlacement === 'below' &&
      alternatePlacement === 'none' &&
      random.getBoolean(0.1),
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
    /** Headings and descriptions are translated too. */
    isFullyTranslated: alternatePlacement !== 'none' && random.getBoolean(0.5),
    alternateFormat: random.pickElement(
      isCompactScript ? ['_', '_', '/ _', '(_)'] : ['/ _', '/ _', '- _', '(_)']
    ),
    itemPrefix: random.getBoolean(0.25)
      ? random.pickElement(['#.', '#.', '#.', '#)', '#', '#', 'A#.', '•', '•', '-'])
      : '',
    itemPrefixGapEm: drawShare(0.4, 0.3, 2),
    markKind: random.pickWeighted({
      none: 14,
      diet: 4,
      letters: language === 'de' ? 12 : 1,
      numbers: language === 'de' ? 6 : 1,
    }),
    markFormat: random.pickElement(['(_)', '(_)', '_', '[_]']),
    quantityShare: drawShare(0.25, 0.1, 0.8),
    hasQuantityColumn: random.getBoolean(0.4),
    addOnShare: drawShare(0.25, 0.05, 0.35),
    variantShare: drawShare(0.16, 0.1, 0.7),
    /** The share of descriptions that are set as one ingredient per line. */
    ingredientListShare: drawShare(hasCards ? 0.25 : 0.04, 0.5, 1.5),
    /** Descriptions list the dishes of a meal. */
    hasSetMeals: false,
    /** Descriptions have two or three ingredients, as on a tasting menu. */
    hasBriefDescriptions: random.getBoolean(isCentered ? 0.2 : 0.08),
    optionListShare: hasCards ? 0 : drawShare(language === 'en' ? 0.3 : 0.12, 0.1, 0.5),
    sectionNoteShare: drawShare(0.35, 0.2, 0.8),
  };
}

/** Returns `theme` with the type of its items enlarged by `scale`. */
export function scaleTheme(theme: Theme, scale: number): Theme {
  const { styles } = theme;
  const scaleStyle = (style: TypeStyle) => ({ ...style, fontSize: scale * style.fontSize });
  return {
    ...theme,
    styles: {
      ...styles,
      name: scaleStyle(styles.name),
      alternate: scaleStyle(styles.alternate),
      description: scaleStyle(styles.description),
      price: scaleStyle(styles.price),
    },
  };
}

/** Returns the theme of one section, which now and then differs from that of its menu. */
export function varyTheme(theme: Theme, random: Random): Theme {
  if (theme.isExcerpt || theme.hasCards) return theme;
  const { styles } = theme;
  const variation = random.pickWeighted({
    none: 15,
    scaled: 2,
    compact: 2,
    redesigned: 2,
    featured: 1,
    setMeals: 1,
  });
  const isPriced = theme.pricePlacement !== 'none' && theme.pricePlacement !== 'heading';
  // A dish in the type of a heading has its sizes or fillings below it.
  if (variation === 'featured')
    return isPriced
      ? {
          ...theme,
          styles: { ...styles, name: styles.heading },
          hasBriefNames: true,
          variantShare: 1,
        }
      : theme;
  if (variation === 'setMeals') {
    const description = { ...styles.description, letterCase: styles.name.letterCase };
    return isPriced
      ? {
          ...theme,
          styles: { ...styles, description },
          descriptionPlacement: 'below',
          descriptionShare: 1,
          ingredientListShare: 1,
          hasSetMeals: true,
          itemGapEm: 0.6 + theme.itemGapEm,
        }
      : theme;
  }
  if (variation === 'scaled') {
    return {
      ...scaleTheme(theme, random.getNumber(0.75, 1.45)),
      nameWidthShare: random.getNumber(0.5, 1),
      itemGapEm: theme.itemGapEm * random.getNumber(0.3, 1.5),
    };
  }
  if (variation === 'compact' && isPriced) {
    // Sides and drinks are often listed in the type of the descriptions.
    const name = {
      ...styles.description,
      letterCase: random.pickElement([styles.name, styles.description]).letterCase,
    };
    return {
      ...theme,
      styles: { ...styles, name, price: name },
      descriptionShare: 0,
      variantShare: 0,
      itemGapEm: 0,
    };
  }
  if (
    variation === 'none' ||
    theme.alternatePlacement !== 'none' ||
    theme.descriptionPlacement === 'beside'
  )
    return theme;
  const { isCentered, pricePlacement, descriptionShare, itemPrefix, hasLeaders } =
    createTheme(random);
  if (pricePlacement === 'none') return theme;
  return {
    ...theme,
    isCentered,
    pricePlacement,
    descriptionShare,
    itemPrefix,
    hasLeaders,
    indentEm: 0,
  };
}
