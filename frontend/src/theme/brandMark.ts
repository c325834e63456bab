/** The vane of the Dishvane mark, as an SVG path in a 100 by 100 view box. */
export const VANE_PATH = 'M69 29 L26 48 L47 51 L50 72 Z';
/** A stroke with round joins rounds the corners of `VANE_PATH`. */
export const VANE_STROKE_WIDTH = 5;
/** Corner radius of the mark's tile, as a fraction of its side. */
export const TILE_RADIUS_RATIO = 0.28;
