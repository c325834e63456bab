import type { Box } from '../textPage';

/** An affine transform in PDF order. */
export type Matrix = [a: number, b: number, c: number, d: number, x: number, y: number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

export function transformPoint([a, b, c, d, dx, dy]: Matrix, x: number, y: number) {
  return { x: a * x + c * y + dx, y: b * x + d * y + dy };
}

export function translateMatrix(matrix: Matrix, dx: number, dy: number): Matrix {
  const { x, y } = transformPoint(matrix, dx, dy);
  return [matrix[0], matrix[1], matrix[2], matrix[3], x, y];
}

/** Returns the transform that applies `inner` and then `outer`. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  const [a, b, c, d, x, y] = translateMatrix(outer, inner[4], inner[5]);
  const [e, f, g, h] = inner;
  return [a * e + c * f, b * e + d * f, a * g + c * h, b * g + d * h, x, y];
}

export function createRotationMatrix(angle: number): Matrix {
  return [Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), 0, 0];
}

/** Returns the bounding box of `box` after `matrix`. */
export function transformBox(matrix: Matrix, { left, top, right, bottom }: Box): Box {
  const corners = [left, right].flatMap((x) =>
    [top, bottom].map((y) => transformPoint(matrix, x, y))
  );
  return getBoundingBox(corners);
}

export function getBoundingBox(points: readonly { x: number; y: number }[]): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}
