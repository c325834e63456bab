import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Box } from '../textPage';
import type { PdfFont } from './fontStyle';
import {
  type Color,
  type Glyph,
  type GraphicsState,
  placeGlyphs,
  type TextOperand,
} from './glyphs';
import {
  IDENTITY_MATRIX,
  type Matrix,
  multiplyMatrices,
  transformBox,
  translateMatrix,
} from './matrix';
import { OPS } from './pdfjs';

const UNIT_SQUARE: Box = { left: 0, top: 0, right: 1, bottom: 1 };
const FILL_OPERATORS = new Set([OPS.fill, OPS.eoFill, OPS.fillStroke, OPS.eoFillStroke]);

export interface FilledPath {
  box: Box;
  color: Color;
  /** The length of the path's data: 13 for a rectangle and about 100 for a letter. */
  complexity: number;
}

/** What a page paints, in points from its top left. */
export interface PageContent {
  width: number;
  height: number;
  glyphs: Glyph[];
  paths: FilledPath[];
  imageBoxes: Box[];
}

const INITIAL_STATE: Omit<GraphicsState, 'transform'> = {
  textMatrix: IDENTITY_MATRIX,
  lineMatrix: IDENTITY_MATRIX,
  fillColor: [0, 0, 0],
  font: {},
  fontSize: 0,
  characterSpacing: 0,
  wordSpacing: 0,
  horizontalScale: 1,
  leading: 0,
  rise: 0,
  renderingMode: 0,
};

function parseColor(hexColor: string): Color {
  const value = Number.parseInt(hexColor.slice(1), 16);
  return [(value >> 16) & 255, (value >> 8) & 255, value & 255];
}

/** Returns, by operator, the functions that record the operands of that operator in `content`. */
function createHandlers(
  page: PDFPageProxy,
  content: PageContent
): Record<number, (...operands: never[]) => unknown> {
  const pageTransform = page.getViewport({ scale: 1 }).transform as Matrix;
  const savedStates: GraphicsState[] = [];
  let state: GraphicsState = { ...INITIAL_STATE, transform: pageTransform };
  // PDF.js omits an image that it does not decode, which leaves a transform that nothing uses.
  let hasUnusedTransform = false;

  const saveState = () => savedStates.push({ ...state });
  const restoreState = () => {
    if (hasUnusedTransform) content.imageBoxes.push(transformBox(state.transform, UNIT_SQUARE));
    hasUnusedTransform = false;
    state = savedStates.pop() ?? state;
  };
  const applyTransform = (matrix: Matrix) =>
    (state.transform = multiplyMatrices(state.transform, matrix));
  const setTextMatrix = (matrix: Matrix) => (state.textMatrix = state.lineMatrix = matrix);
  const moveText = (x: number, y: number) => setTextMatrix(translateMatrix(state.lineMatrix, x, y));
  const setFont = (fontId: string, fontSize: number) => {
    state.font = page.commonObjs.has(fontId) ? (page.commonObjs.get(fontId) as PdfFont) : {};
    state.fontSize = fontSize;
  };

  return {
    [OPS.save]: saveState,
    [OPS.restore]: restoreState,
    [OPS.transform]: (...matrix: Matrix) => {
      applyTransform(matrix);
      hasUnusedTransform = true;
    },
    [OPS.paintFormXObjectBegin]: (matrix: Matrix | null) => {
      saveState();
      applyTransform(matrix ?? IDENTITY_MATRIX);
    },
    [OPS.paintFormXObjectEnd]: restoreState,
    [OPS.beginAnnotation]: (_id, _rectangle, transform: Matrix, matrix: Matrix) => {
      state = { ...INITIAL_STATE, transform: multiplyMatrices(pageTransform, transform) };
      applyTransform(matrix);
    },
    [OPS.setFillRGBColor]: (color: string) => (state.fillColor = parseColor(color)),
    [OPS.constructPath]: (
      operator: number,
      [data]: (Float32Array | null)[],
      bounds: Float32Array | null
    ) => {
      hasUnusedTransform = false;
      if (!data || !bounds || !FILL_OPERATORS.has(operator)) return;
      const [left = 0, top = 0, right = 0, bottom = 0] = bounds;
      const box = transformBox(state.transform, { left, top, right, bottom });
      content.paths.push({ box, color: state.fillColor, complexity: data.length });
    },
    [OPS.beginText]: () => setTextMatrix(IDENTITY_MATRIX),
    [OPS.setTextMatrix]: setTextMatrix,
    [OPS.moveText]: moveText,
    [OPS.setLeadingMoveText]: (x: number, y: number) => {
      state.leading = -y;
      moveText(x, y);
    },
    [OPS.nextLine]: () => moveText(0, -state.leading),
    [OPS.setLeading]: (leading: number) => (state.leading = leading),
    [OPS.setFont]: setFont,
    [OPS.setCharSpacing]: (spacing: number) => (state.characterSpacing = spacing),
    [OPS.setWordSpacing]: (spacing: number) => (state.wordSpacing = spacing),
    [OPS.setHScale]: (percentage: number) => (state.horizontalScale = percentage / 100),
    [OPS.setTextRise]: (rise: number) => (state.rise = rise),
    [OPS.setTextRenderingMode]: (mode: number) => (state.renderingMode = mode),
    [OPS.showText]: (operands: TextOperand[]) => {
      hasUnusedTransform = false;
      for (const glyph of placeGlyphs(operands, state)) content.glyphs.push(glyph);
    },
  };
}

/**
 * Interprets the operators of `page`. Unlike `getTextContent`, this yields colours, font weights
 * and the position of each character, which tells letter spacing from word spacing.
 */
export async function readPageContent(page: PDFPageProxy): Promise<PageContent> {
  const { width, height } = page.getViewport({ scale: 1 });
  const content: PageContent = { width, height, glyphs: [], paths: [], imageBoxes: [] };
  const { fnArray, argsArray } = await page.getOperatorList();
  const handlers = createHandlers(page, content);
  // PDF.js leaves operands untyped; each handler declares those of its operator.
  fnArray.forEach((operator, index) =>
    handlers[operator]?.(...((argsArray[index] ?? []) as never[]))
  );
  const isOnPage = ({ x, y, fontSize }: Glyph) =>
    fontSize > 0 && x > -fontSize && x < width && y > 0 && y < height + fontSize;
  return { ...content, glyphs: content.glyphs.filter(isOnPage) };
}
