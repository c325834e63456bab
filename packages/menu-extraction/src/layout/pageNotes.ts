import type { DraftNote, NoteScope } from '../menu/menuDraft';
import { joinLines } from '../text/joinLines';
import type { PageLayout } from './analyzePage';
import type { Section } from './assignSections';
import { getGapEm, getStyleDistance } from './features/relations';
import { sortByReadingOrder } from './itemBlocks';
import type { Segment } from './segments';

const MAX_LINE_GAP_EM = 1.1;
const MAX_CODE_GAP_EM = 4;
const MAX_STYLE_DISTANCE = 16;

/** The section of each segment that is a heading or a part of an item. */
type SectionMap = ReadonlyMap<Segment, Section>;

function findMenuSegment(segment: Segment, direction: 'above' | 'below', sections: SectionMap) {
  let next = segment[direction];
  while (next && !sections.has(next)) next = next[direction];
  return next;
}

/** A note in the header or footer addresses the whole menu; any other, the section above it. */
function findNoteScope(
  segment: Segment,
  { roles, blocks }: PageLayout,
  sections: SectionMap
): NoteScope {
  const above = findMenuSegment(segment, 'above', sections);
  if (!above) return { section: null };
  // A centred line need not overlap the items below it.
  const isIntroduction =
    roles[above.index] === 'heading' && blocks.some(({ box }) => box.top > segment.box.top);
  const isInSection = isIntroduction || findMenuSegment(segment, 'below', sections);
  return { section: isInSection ? (sections.get(above)?.text ?? null) : null, isIntroduction };
}

/** Returns the segment that `segment` continues: a legend's code to its left, or the line above. */
function findPredecessor(segment: Segment): Segment | undefined {
  const { left, above, line, box, profile } = segment;
  const followsCode =
    left &&
    left.end - left.start <= 3 &&
    box.left - left.box.right < MAX_CODE_GAP_EM * line.fontSize;
  if (followsCode || left?.line === line) return left;
  if (
    !above ||
    getGapEm(segment, above) > MAX_LINE_GAP_EM ||
    getStyleDistance(segment, above) > MAX_STYLE_DISTANCE
  )
    return undefined;
  const isSentenceStart = /^\p{Lu}\p{Ll}/u.test(segment.text) && profile.titleCaseShare < 1;
  return isSentenceStart &&
    !above.profile.endsWithComma &&
    !above.profile.endsWithConnector &&
    (profile.hasUniversal ||
      profile.hasWarning ||
      profile.hasBusiness ||
      profile.hasHours ||
      profile.hasContact)
    ? undefined
    : above;
}

/** Joins the segments that are outside `sections` into paragraphs. */
export function collectNotes(layout: PageLayout, sections: SectionMap): DraftNote[] {
  const { segments, prices } = layout;
  const assignedPrices = new Set(prices.values());
  const noteSegments = segments.filter(
    (segment) => !sections.has(segment) && !assignedPrices.has(segment)
  );
  const paragraphs = new Map<Segment | undefined, { lines: string[]; scope: NoteScope }>();
  for (const segment of sortByReadingOrder(noteSegments)) {
    const paragraph = paragraphs.get(findPredecessor(segment)) ?? {
      lines: [],
      scope: findNoteScope(segment, layout, sections),
    };
    paragraph.lines.push(segment.line.text.slice(segment.start, segment.end));
    paragraphs.set(segment, paragraph);
  }
  return [...new Set(paragraphs.values())].map(({ lines, scope }) => ({
    text: joinLines(lines),
    ...scope,
  }));
}
