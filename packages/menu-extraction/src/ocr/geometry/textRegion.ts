import type { Box } from '../../textPage';

export interface Point {
  x: number;
  y: number;
}

/** A rotated rectangle around one line of text, in pixels of the decoded image. */
export interface TextRegion {
  center: Point;
  /** Extent along the reading direction. */
  length: number;
  /** Extent across the reading direction. */
  thickness: number;
  /** The reading direction in radians, clockwise from the x axis. */
  angle: number;
}

export const QUARTER_TURN = Math.PI / 2;

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Converts offsets from the center of `region`, along and across it, to image coordinates. */
export function getRegionPoint(region: TextRegion, along: number, across: number): Point {
  const offset = rotatePoint({ x: along, y: across }, region.angle);
  return { x: region.center.x + offset.x, y: region.center.y + offset.y };
}

/** Returns the same rectangle with its reading direction rotated clockwise by `turnCount` × 90°. */
export function turnRegion(region: TextRegion, turnCount: number): TextRegion {
  const angle = region.angle + turnCount * QUARTER_TURN;
  return turnCount % 2 === 0
    ? { ...region, angle }
    : { ...region, angle, length: region.thickness, thickness: region.length };
}

/** Returns the same rectangle with the reading direction that is nearest to `angle`. */
export function alignRegion(region: TextRegion, angle: number): TextRegion {
  return turnRegion(region, Math.round((angle - region.angle) / QUARTER_TURN));
}

/** Returns the angle in [-period / 2, period / 2] that equals `angle` modulo `period`. */
export function wrapAngle(angle: number, period: number): number {
  return angle - period * Math.round(angle / period);
}

export function getAspectRatio(region: TextRegion): number {
  return region.length / region.thickness;
}

/** Returns the corners clockwise, from the top left of the text. */
export function getCorners(region: TextRegion): Point[] {
  const [along, across] = [region.length / 2, region.thickness / 2];
  return [
    getRegionPoint(region, -along, -across),
    getRegionPoint(region, along, -across),
    getRegionPoint(region, along, across),
    getRegionPoint(region, -along, across),
  ];
}

export function getBounds(points: readonly Point[]): Box {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

/** Returns the part of `region` between two offsets from its center along its direction. */
export function sliceRegion(region: TextRegion, start: number, end: number): TextRegion {
  return { ...region, center: getRegionPoint(region, (start + end) / 2, 0), length: end - start };
}

/** Returns true if `region` is nearer to parallel than to perpendicular to `angle`. */
export function isParallel(region: TextRegion, angle: number): boolean {
  return Math.abs(wrapAngle(region.angle - angle, Math.PI)) < QUARTER_TURN / 2;
}

/** Returns the box of `region` on a page whose x axis has the direction `pageAngle`. */
export function getPageBox(region: TextRegion, pageAngle: number): Box {
  const center = rotatePoint(region.center, -pageAngle);
  return getBounds(getCorners({ ...alignRegion(region, pageAngle), center, angle: 0 }));
}

/** The inverse of `getPageBox`. */
export function createPageRegion({ left, top, right, bottom }: Box, pageAngle: number): TextRegion {
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, pageAngle);
  return { center, length: right - left, thickness: bottom - top, angle: pageAngle };
}
