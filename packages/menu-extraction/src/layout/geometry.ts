import type { Box } from '../textPage';

export const getWidth = (box: Box): number => box.right - box.left;
export const getHeight = (box: Box): number => box.bottom - box.top;
export const getCenterX = (box: Box): number => (box.left + box.right) / 2;
export const getCenterY = (box: Box): number => (box.top + box.bottom) / 2;

/** Returns the width that two boxes share, or the negated gap between them. */
export function getOverlapX(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Returns the height that two boxes share, or the negated gap between them. */
export function getOverlapY(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

/** Returns the shared height as a fraction of the lower box's height. */
export function getRowOverlap(first: Box, second: Box): number {
  return getOverlapY(first, second) / Math.max(1, Math.min(getHeight(first), getHeight(second)));
}

export function isSameRow(first: Box, second: Box): boolean {
  return getRowOverlap(first, second) > 0.5;
}

/** Returns the smallest offset between the left edges, centres or right edges of two boxes. */
export function getAlignmentOffset(first: Box, second: Box): number {
  return Math.min(
    Math.abs(first.left - second.left),
    Math.abs(getCenterX(first) - getCenterX(second)),
    Math.abs(first.right - second.right)
  );
}

export function getUnionBox(boxes: readonly Box[]): Box {
  return boxes.reduce((union, box) => ({
    left: Math.min(union.left, box.left),
    top: Math.min(union.top, box.top),
    right: Math.max(union.right, box.right),
    bottom: Math.max(union.bottom, box.bottom),
  }));
}
