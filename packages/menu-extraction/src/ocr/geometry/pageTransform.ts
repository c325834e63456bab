import { calculateSum } from '../../collections';
import { findMaximum } from '../statistics';
import { fitColumnTransform } from './alignColumns';
import { fitRowTransform, type Midline, type PointTransform } from './levelRows';
import {
  getAspectRatio,
  getBounds,
  getCorners,
  getRegionPoint,
  isParallel,
  QUARTER_TURN,
  rotatePoint,
  type TextRegion,
} from './textRegion';

/**
 * Returns the transform from image pixels to an upright page with level rows and straight columns.
 * It is valid within the bounds of `regions`, where it approximates a rotation by `-pageAngle`.
 */
export function fitPageTransform(
  regions: readonly TextRegion[],
  pageAngle: number
): PointTransform {
  const selectParallel = (angle: number): TextRegion[] =>
    regions.filter((region) => isParallel(region, angle));
  const textAngle = findMaximum([pageAngle, pageAngle + QUARTER_TURN], (angle) =>
    calculateSum(selectParallel(angle), getAspectRatio)
  )!;
  const { left, top, right, bottom } = getBounds(
    regions.flatMap(getCorners).map((corner) => rotatePoint(corner, -textAngle))
  );
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const size = Math.max(right - left, bottom - top);
  const normalizePoint: PointTransform = (point) => {
    const { x, y } = rotatePoint(point, -textAngle);
    return { x: (x - center.x) / size, y: (y - center.y) / size };
  };
  const createMidlines = (transform: PointTransform): Midline[] =>
    selectParallel(textAngle).map((region) => ({
      start: transform(getRegionPoint(region, -region.length / 2, 0)),
      end: transform(getRegionPoint(region, region.length / 2, 0)),
      thickness: region.thickness / size,
    }));
  const levelRows = fitRowTransform(createMidlines(normalizePoint));
  const alignColumns = fitColumnTransform(
    createMidlines((point) => levelRows(normalizePoint(point)))
  );
  return (point) => {
    const { x, y } = alignColumns(levelRows(normalizePoint(point)));
    return rotatePoint({ x: center.x + x * size, y: center.y + y * size }, textAngle - pageAngle);
  };
}
