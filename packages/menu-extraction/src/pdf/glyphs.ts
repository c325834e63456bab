import type { TextLine } from '../textPage';
import { getFontStyle, type PdfFont } from './fontStyle';
import { type Matrix, multiplyMatrices, transformPoint, translateMatrix } from './matrix';

const GLYPH_UNITS_PER_EM = 1000;
const FILL_AND_STROKE_MODE = 2;
const INVISIBLE_MODE = 3;
/** The distance from the centre of an ideograph to its baseline. */
const CENTER_TO_BASELINE_EM = 0.35;

export type Color = TextLine['inkColor'];

/** One character on the page, in points from the top left. */
export interface Glyph extends Pick<
  TextLine,
  'text' | 'fontSize' | 'strokeRatio' | 'slant' | 'inkColor'
> {
  /** The start of the glyph on its baseline. */
  x: number;
  y: number;
  /** The writing direction in radians, and the glyph's extent in that direction. */
  angle: number;
  length: number;
  isInvisible: boolean;
}

/** The graphics and text state parameters of ISO 32000-1, sections 8.4 and 9.3. */
export interface GraphicsState {
  transform: Matrix;
  textMatrix: Matrix;
  lineMatrix: Matrix;
  fillColor: Color;
  font: PdfFont;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
  rise: number;
  renderingMode: number;
}

/** An element of a text-showing operand: a character, or a displacement in thousandths of an em. */
export type TextOperand = number | { unicode: string; width: number; isSpace: boolean };

/** Returns the glyphs that `operands` paint, and advances `state.textMatrix` past them. */
export function placeGlyphs(operands: readonly TextOperand[], state: GraphicsState): Glyph[] {
  const { font, fontSize, horizontalScale, renderingMode } = state;
  const matrix = multiplyMatrices(state.transform, state.textMatrix);
  const [a, b, c, d] = matrix;
  const determinant = Math.abs(a * d - b * c);
  const widthScale = Math.hypot(a, b);
  const heightScale = determinant / widthScale;
  const unitWidth = fontSize * (font.fontMatrix?.[0] ?? 1 / GLYPH_UNITS_PER_EM);
  const { strokeRatio, slant } = getFontStyle(font, renderingMode === FILL_AND_STROKE_MODE);
  const direction = Math.sign(fontSize);
  const angle = font.vertical ? Math.atan2(-d, -c) : Math.atan2(direction * b, direction * a);
  const glyphs: Glyph[] = [];
  let offset = 0;
  for (const operand of operands) {
    if (typeof operand === 'number') {
      offset += ((font.vertical ? operand : -operand) * fontSize) / GLYPH_UNITS_PER_EM;
      continue;
    }
    const advance = font.vertical ? fontSize : operand.width * unitWidth;
    const { x, y } = font.vertical
      ? transformPoint(matrix, -CENTER_TO_BASELINE_EM * fontSize, -offset)
      : transformPoint(matrix, offset * horizontalScale, state.rise);
    glyphs.push({
      text: operand.unicode,
      x,
      y,
      angle,
      length: Math.abs(advance * (font.vertical ? heightScale : horizontalScale * widthScale)),
      fontSize: Math.abs(fontSize) * heightScale,
      strokeRatio,
      slant: slant + (a * c + b * d) / determinant,
      inkColor: state.fillColor,
      isInvisible: renderingMode === INVISIBLE_MODE,
    });
    const spacing = state.characterSpacing + (operand.isSpace ? state.wordSpacing : 0);
    offset += advance + (font.vertical ? -spacing : spacing);
  }
  state.textMatrix = font.vertical
    ? translateMatrix(state.textMatrix, 0, -offset)
    : translateMatrix(state.textMatrix, offset * horizontalScale, 0);
  return glyphs;
}
