import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { startsWithCue } from '../text/cues';
import { mentionsClaim } from '../text/dietClaim';
import { joinLines } from '../text/joinLines';
import type { PageLayout } from './analyzePage';
import { continuesList } from './claimScope';
import { getGapEm, getStyleDistance } from './features/relations';
import { findSectionPrice } from './groupPrices';
import { readHeading } from './headingText';
import type { ItemBlock } from './itemBlocks';
import type { Segment } from './segments';

const MAX_LINE_GAP_EM = 0.7;
const MAX_STYLE_DISTANCE = 9;

/** An item with its name, or a heading. */
interface PageEntry {
  block: ItemBlock | undefined;
  segment: Segment;
}

export interface Section {
  text: string | null;
  heading?: Segment;
  /** True when the heading is partly unread, or may not be the item's. */
  isDoubtful: boolean;
  price: string | null;
}

function isHeadingContinuation(
  heading: Segment,
  previous: Segment | undefined,
  { roles }: PageLayout
): boolean {
  if (!previous || heading.above !== previous || roles[previous.index] !== 'heading') return false;
  return (
    getGapEm(heading, previous) < MAX_LINE_GAP_EM &&
    !previous.profile.hasMenuWord &&
    !heading.isPricePerUnit
  );
}

function continuesPlainList(
  { name, members }: ItemBlock,
  previous: Segment | undefined,
  { roles }: PageLayout
): boolean {
  if (!previous || name.above !== previous || members.some(({ profile }) => profile.wordCount > 1))
    return false;
  return (
    roles[previous.index] === 'heading' || getStyleDistance(name, previous) < MAX_STYLE_DISTANCE
  );
}

/** Returns the section of each segment of `entries`, which are in reading order. */
export function assignSections(
  entries: readonly PageEntry[],
  layout: PageLayout
): Map<Segment, Section> {
  const sections = new Map<Segment, Section>();
  let section: Section = { text: null, isDoubtful: false, price: null };
  let earlierBlocks: ItemBlock[] = [];

  const enterSection = (heading: Segment, index: number): Section => {
    const continued = isHeadingContinuation(heading, entries[index - 1]?.segment, layout)
      ? section
      : undefined;
    const { text, isPartial } = readHeading(heading);
    const endIndex = entries.findIndex(({ block }, other) => other > index && !block);
    const blocks = entries
      .slice(index, endIndex < 0 ? undefined : endIndex)
      .flatMap(({ block }) => block ?? []);
    return {
      text: joinLines([continued?.text ?? '', text]),
      heading,
      isDoubtful: isPartial || continued?.isDoubtful === true,
      price: findSectionPrice(heading, blocks, layout) ?? continued?.price ?? null,
    };
  };

  const continueSection = (block: ItemBlock, index: number): Section => {
    const { text, isDoubtful } = section;
    if (!text) return section;
    // Items under "Add-ons" are dropped, so that section ends where its plain list does.
    if (
      startsWithCue(foldText(text), 'addOnOnly') &&
      !continuesPlainList(block, entries[index - 1]?.segment, layout)
    )
      return { ...section, text: '' };
    // A claim must not reach the dishes below a heading that was missed.
    if (mentionsClaim(text) && !continuesList(block, earlierBlocks)) {
      const namesDish = getFoodTextFeatures(text).dishTermCount > 0;
      return { ...section, text: '', isDoubtful: isDoubtful || namesDish };
    }
    return section;
  };

  /** The line above is in another section, although no heading stands between them. */
  const isContradicted = ({ name: { above } }: ItemBlock): boolean => {
    if (!above || layout.roles[above.index] === 'heading') return false;
    const aboveSection = sections.get(above);
    if (!aboveSection?.text || (section.heading?.box.top ?? Infinity) >= above.box.top)
      return false;
    return aboveSection.isDoubtful || aboveSection.heading !== section.heading;
  };

  for (const [index, { block, segment }] of entries.entries()) {
    section = block ? continueSection(block, index) : enterSection(segment, index);
    earlierBlocks = block ? [...earlierBlocks, block] : [];
    const ownSection = block && isContradicted(block) ? { ...section, isDoubtful: true } : section;
    for (const member of [segment, ...(block?.members ?? [])]) sections.set(member, ownSection);
  }
  return sections;
}
