import { getGapEm } from '../../src/layout/features/relations';
import { getAlignmentOffset } from '../../src/layout/geometry';
import { ROLES } from '../../src/layout/roles';
import { getRowPrice, type Segment } from '../../src/layout/segments';
import { createNameKey } from '../../src/text/characters';
import { getEditSimilarity } from '../../src/text/similarity';
import type { MenuLabels } from './dataset';
import type { SegmentLabel, TrainingPage } from './trainingPage';

const MIN_ALIGNED_SHARE = 0.85;

function isTitle({ text }: Segment, restaurantName: string): boolean {
  const [key, titleKey] = [createNameKey(text), createNameKey(restaurantName)];
  return getEditSimilarity(key, titleKey) >= 0.7 || (key.length >= 4 && titleKey.includes(key));
}

function isNote({ profile }: Segment): boolean {
  return (
    profile.hasContact ||
    profile.hasWarning ||
    profile.hasClockTime ||
    (profile.hasBusiness && profile.food.foodCoverage < 0.3)
  );
}

function followsItemLine(segment: Segment, labels: TrainingPage['labels']): boolean {
  const { above, below, style, line } = segment;
  if (!above || typeof labels.get(above)?.itemIndex !== 'number') return false;
  const gapEm = getGapEm(segment, segment.priceAbove ?? above);
  return (
    gapEm < Math.min(1.2, getGapEm(segment, below) + 0.5) &&
    Math.min(
      style.logAdvance - above.style.logAdvance,
      style.logFontSize - above.style.logFontSize
    ) < 0.12 &&
    style.logStrokeWidth < above.style.logStrokeWidth + 0.25 &&
    getAlignmentOffset(line.box, above.line.box) < 3 * line.fontSize
  );
}

function standsOutAboveName(
  { below, style, profile }: Segment,
  labels: TrainingPage['labels']
): boolean {
  if (
    !below ||
    labels.get(below)?.roles[0] !== 'name' ||
    profile.letterCount > 30 ||
    profile.hasMenuWord
  )
    return false;
  return (
    profile.commaCount === 0 &&
    Math.min(
      style.logFontSize - below.style.logFontSize + 0.1,
      style.logAdvance - below.style.logAdvance
    ) > (profile.food.headingTermCount > 0 ? -0.05 : 0.2)
  );
}

/**
 * Labels the segments that are not names. The data has no labels for them, so only clear cases
 * get one role; the rest get every role that is still possible.
 */
export function inferOtherLabels({ segments, labels }: TrainingPage, menuLabels: MenuLabels): void {
  const nameCount = [...labels.values()].filter(({ roles }) => roles[0] === 'name').length;
  const missedShare = 1 - nameCount / menuLabels.dishes.length;
  const unlabelledSegments = segments.filter((segment) => !labels.has(segment));
  const headings = unlabelledSegments.filter(
    (segment) =>
      segment.line.confidence > 0.8 && standsOutAboveName(segment, labels) && !getRowPrice(segment)
  );

  const inferLabel = (segment: Segment): SegmentLabel => {
    const { above, line, profile } = segment;
    if (menuLabels.restaurantName && isTitle(segment, menuLabels.restaurantName))
      return { roles: ['title'], itemIndex: null };
    if (isNote(segment)) return { roles: ['other'], itemIndex: null };
    if (missedShare > 1 - MIN_ALIGNED_SHARE || (missedShare > 0 && line.confidence < 0.8))
      return { roles: ROLES };
    const isAfterItem = followsItemLine(segment, labels);
    if (headings.includes(segment))
      return isAfterItem
        ? { roles: ['heading', 'description'] }
        : { roles: ['heading'], itemIndex: null };
    if (above && isAfterItem && line.confidence > 0.7)
      return { roles: ['description'], itemIndex: labels.get(above)?.itemIndex };
    if (getGapEm(segment, above) < 2.5) return { roles: ['other', 'heading', 'description'] };
    return { roles: profile.letterCount > 40 ? ['other'] : ['other', 'heading'], itemIndex: null };
  };
  for (const segment of unlabelledSegments) labels.set(segment, inferLabel(segment));
}
