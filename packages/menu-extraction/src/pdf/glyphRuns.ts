import type { Glyph } from './glyphs';

const MAX_ANGLE_DIFFERENCE = 0.02;
const MAX_GAP_EM = 0.9;
const MAX_OVERLAP_EM = 0.7;
/** Superscripts are raised by less than this, and lines are further apart. */
const MAX_BASELINE_SHIFT_EM = 0.55;
/** A copy of a run within this distance is a shadow or an imitation of bold. */
const MAX_SHADOW_OFFSET_EM = 0.2;
const MAX_FRAGMENT_GAP_EM = 0.45;

/** A glyph in the coordinates of its writing direction, which runs from left to right. */
export interface AlignedGlyph extends Glyph {
  /** True when the PDF has a space character before the glyph. */
  followsSpace: boolean;
}

/** Adjacent glyphs on one baseline. */
export type GlyphRun = [AlignedGlyph, ...AlignedGlyph[]];

export function getGap(previous: Glyph, next: Glyph): number {
  return next.x - previous.x - previous.length;
}

function getLastGlyph(run: GlyphRun): AlignedGlyph {
  return run.at(-1) ?? run[0];
}

function isAdjacent(previous: Glyph, next: Glyph, maxGapEm: number, maxOverlapEm: number): boolean {
  const em = Math.max(previous.fontSize, next.fontSize);
  const gap = getGap(previous, next);
  return (
    Math.abs(previous.angle - next.angle) < MAX_ANGLE_DIFFERENCE &&
    Math.abs(previous.y - next.y) < MAX_BASELINE_SHIFT_EM * em &&
    gap > -maxOverlapEm * em &&
    gap < maxGapEm * em
  );
}

/** Letter spacing widens a word gap on both sides of the space. */
function getMaxGapEm(run: GlyphRun): number {
  const [previous, last] = [run.at(-2), getLastGlyph(run)];
  const letterSpacingEm =
    previous && !last.followsSpace ? getGap(previous, last) / last.fontSize : 0;
  return Math.max(MAX_GAP_EM, MAX_FRAGMENT_GAP_EM + 2 * Math.min(MAX_GAP_EM, letterSpacingEm));
}

/** Splits `glyphs`, which are in painting order, wherever the next one is not adjacent. */
function splitIntoRuns(glyphs: readonly Glyph[]): GlyphRun[] {
  const runs: GlyphRun[] = [];
  let followsSpace = false;
  for (const glyph of glyphs) {
    const isSpace = /^\s+$/.test(glyph.text);
    if (!isSpace) {
      const [cosine, sine] = [Math.cos(glyph.angle), Math.sin(glyph.angle)];
      const [x, y] = [glyph.x * cosine + glyph.y * sine, glyph.y * cosine - glyph.x * sine];
      const alignedGlyph = { ...glyph, x, y, followsSpace };
      const run = runs.at(-1);
      if (run && isAdjacent(getLastGlyph(run), alignedGlyph, getMaxGapEm(run), MAX_OVERLAP_EM))
        run.push(alignedGlyph);
      else runs.push([alignedGlyph]);
    }
    followsSpace = isSpace;
  }
  return runs;
}

/** Keeps the last of several copies of a glyph, which is the one on top. */
function removeShadows(glyphs: readonly Glyph[]): Glyph[] {
  const glyphsByCell = new Map<string, Glyph[]>();
  const isOnTop = (glyph: Glyph) => {
    const { text, x, y, fontSize, length } = glyph;
    const maxOffset = Math.min(MAX_SHADOW_OFFSET_EM * fontSize, length / 2);
    const getCellKey = (cellY: number) => text + Math.floor(cellY / fontSize);
    const cellGlyphs = glyphsByCell.get(getCellKey(y)) ?? [];
    if (
      cellGlyphs.some(
        (other) => Math.abs(other.x - x) < maxOffset && Math.abs(other.y - y) < maxOffset
      )
    )
      return false;
    for (const key of new Set([getCellKey(y - maxOffset), getCellKey(y + maxOffset)])) {
      const neighbors = glyphsByCell.get(key) ?? [];
      neighbors.push(glyph);
      glyphsByCell.set(key, neighbors);
    }
    return true;
  };
  return glyphs.toReversed().filter(isOnTop).reverse();
}

/** Groups `glyphs` into runs, joining the parts of a line that the PDF paints out of order. */
export function createGlyphRuns(glyphs: readonly Glyph[]): GlyphRun[] {
  const runs: GlyphRun[] = [];
  let openRuns: GlyphRun[] = [];
  for (const fragment of splitIntoRuns(removeShadows(glyphs)).sort(
    (first, second) => first[0].x - second[0].x
  )) {
    const [start] = fragment;
    openRuns = openRuns.filter(
      (run) => getGap(getLastGlyph(run), start) < getLastGlyph(run).fontSize
    );
    const precedingRun = openRuns.find((run) => {
      const end = getLastGlyph(run);
      return (
        Math.max(end.fontSize / start.fontSize, start.fontSize / end.fontSize) < 2 &&
        isAdjacent(end, start, MAX_FRAGMENT_GAP_EM, MAX_SHADOW_OFFSET_EM)
      );
    });
    if (precedingRun) precedingRun.push(...fragment);
    else {
      runs.push(fragment);
      openRuns.push(fragment);
    }
  }
  return runs;
}
