import { calculateSum } from '../../collections';
import {
  alignRegion,
  getAspectRatio,
  getRegionPoint,
  rotatePoint,
  type TextRegion,
  wrapAngle,
} from '../geometry/textRegion';

const MAX_THICKNESS_RATIO = 1.35;
/** The largest offset across the line, as a share of its thickness. */
const MAX_OFFSET = 0.2;

/** Returns the mean direction of the longer sides, modulo 180°. */
function calculateTextAngle(regions: readonly TextRegion[]): number {
  const sumComponent = (getComponent: (angle: number) => number): number =>
    calculateSum(
      regions,
      (region) => (getAspectRatio(region) - 1) * getComponent(2 * region.angle)
    );
  return Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / 2;
}

/** Returns `line` extended over `fragment`, if they overlap on one baseline. It absorbs specks. */
function extendLine(line: TextRegion, fragment: TextRegion): TextRegion | undefined {
  const offset = rotatePoint(
    { x: fragment.center.x - line.center.x, y: fragment.center.y - line.center.y },
    -line.angle
  );
  const thickness = Math.max(line.thickness, fragment.thickness);
  const isInside = Math.abs(offset.x) < line.length / 2 && Math.abs(offset.y) < line.thickness / 2;
  if (isInside && fragment.length === fragment.thickness) return line;
  const drift = (Math.abs(wrapAngle(fragment.angle - line.angle, Math.PI)) * fragment.length) / 2;
  if (
    Math.abs(offset.x) > (line.length + fragment.length) / 2 ||
    Math.abs(offset.y) + drift > MAX_OFFSET * line.thickness ||
    thickness > MAX_THICKNESS_RATIO * Math.min(line.thickness, fragment.thickness)
  ) {
    return undefined;
  }
  const start = Math.min(-line.length / 2, offset.x - fragment.length / 2);
  const end = Math.max(line.length / 2, offset.x + fragment.length / 2);
  const center = getRegionPoint(
    line,
    (start + end) / 2,
    (offset.y * fragment.length) / (line.length + fragment.length)
  );
  return { center, length: end - start, thickness, angle: line.angle };
}

/** Joins the overlapping fragments of a line, whose crops would both contain the glyph between them. */
export function mergeRegions(regions: readonly TextRegion[]): TextRegion[] {
  const textAngle = calculateTextAngle(regions);
  const lines: TextRegion[] = [];
  for (const region of regions.toSorted((first, second) => second.length - first.length)) {
    const fragment = alignRegion(region, textAngle);
    const isMerged = lines.some((line, index) => {
      const extendedLine = extendLine(line, fragment);
      if (extendedLine) lines[index] = extendedLine;
      return extendedLine;
    });
    if (!isMerged) lines.push(fragment);
  }
  return lines;
}
