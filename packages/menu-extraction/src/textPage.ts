/** An axis-aligned rectangle in pixels of the upright, deskewed page; y grows downwards. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface TextStyle {
  /** Estimated em size in pixels. */
  fontSize: number;
  /** Stroke width divided by `fontSize`: about 0.08 for regular type and 0.14 for bold. */
  strokeRatio: number;
  /** Red, green and blue from 0 to 255. */
  inkColor: [number, number, number];
  backgroundColor: [number, number, number];
  /** Horizontal shear of the strokes: 0 for upright type and about 0.2 for italics. */
  slant: number;
}

export interface TextWord extends Omit<TextStyle, 'backgroundColor'>, Pick<Box, 'left' | 'right'> {
  text: string;
  /** From 0 to 1. Absent for a PDF text layer. */
  confidence?: number;
}

/** A run of text on one baseline with no column-sized gap inside. */
export interface TextLine extends TextStyle {
  /** Empty when text was detected in `box` but could not be recognized. */
  text: string;
  box: Box;
  /** From 0 to 1; 1 for a PDF text layer. */
  confidence: number;
  /** True when the text runs from top to bottom. */
  isVertical: boolean;
  /** The words of `text`, if their styles were measured separately. Absent for vertical text. */
  words?: TextWord[];
  /**
   * The corners of `box` in the photo after its EXIF orientation is applied, clockwise from the top
   * left. Absent for a PDF text layer.
   */
  sourceCorners?: { x: number; y: number }[];
}

/** The input of layout analysis, from OCR or from a PDF text layer. */
export interface TextPage {
  width: number;
  height: number;
  lines: TextLine[];
}
