import type { TextLine } from '../textPage';

/** The fields that we read of the fonts in `PDFPageProxy.commonObjs`. */
export interface PdfFont {
  name?: string;
  bold?: boolean;
  italic?: boolean;
  vertical?: boolean;
  isType3Font?: boolean;
  fontMatrix?: number[];
}

const REGULAR_STROKE_RATIO = 0.085;
const ITALIC_SLANT = 0.2;
/** The first pattern that matches the font's name gives its stroke ratio. */
const WEIGHT_PATTERNS: [RegExp, number][] = [
  [/light|thin|hairline|[-,]Lt|W[12]\b/i, 0.06],
  [/black|heavy|(?:extra|ultra)[- ]?b|impact|[-,](?:Blk|Hv)|W[89]\b/i, 0.18],
  [/semi[- ]?b|demi/i, 0.125],
  [/bold|[-,]Bd|W[67]\b|BX\d/i, 0.145],
  [/medium|[-,]Md|W5\b/i, 0.105],
];

/** `isOutlined` is the filled and stroked text with which word processors imitate bold. */
export function getFontStyle(
  { name = '', bold, italic }: PdfFont,
  isOutlined: boolean
): Pick<TextLine, 'strokeRatio' | 'slant'> {
  const styleName = name.replace(/^[A-Z]{6}\+/, '') + (bold || isOutlined ? ' bold' : '');
  return {
    strokeRatio:
      WEIGHT_PATTERNS.find(([pattern]) => pattern.test(styleName))?.[1] ?? REGULAR_STROKE_RATIO,
    slant: italic || /[Ii]tal|[Oo]bli|Kursiv|It$/.test(styleName) ? ITALIC_SLANT : 0,
  };
}
