import { type Composition, fillColumns, type SectionPlan } from './composition';
import { addItems } from './itemLists';
import { addSectionHeader } from './sectionHeader';
import { varyTheme } from './theme';
import type { Frame } from './typesetter';
import { BASE_FONT_SIZE_PX } from './typeStyles';

const SIDE_HEADING_WIDTH_PX = 10 * BASE_FONT_SIZE_PX;
/** A narrower frame has no room for a side heading or a second list. */
const MIN_DIVISIBLE_WIDTH_PX = 25 * BASE_FONT_SIZE_PX;

function planSection({ random, theme, writer }: Composition): SectionPlan {
  const pricePlacement =
    !theme.isExcerpt && random.getBoolean(0.08)
      ? random.pickWeighted({
          heading: 2,
          afterName: 2,
          none: theme.descriptionShare > 0.8 ? 1 : 0,
        })
      : theme.pricePlacement;
  const hasShortNames = random.getBoolean(
    pricePlacement === 'none'
      ? 0.04
      : pricePlacement === 'heading'
        ? 0.3
        : theme.descriptionShare > 0
          ? 0.12
          : 0.25
  );
  const listSeparator =
    pricePlacement === 'heading' && random.getBoolean(0.25)
      ? random.pickElement(['/', '•', '·', '|'])
      : '';
  return {
    listSeparator,
    hasDescriptions:
      !listSeparator &&
      random.getBoolean(hasShortNames ? 0.3 : pricePlacement === 'none' ? 0.97 : 0.88),
    hasShortNames,
    pricePlacement,
    groupPrice: pricePlacement === 'heading' ? writer.writePhrase('groupPrices') : null,
    sizeCount:
      theme.columnWidthEm > 10 + 5 * theme.sizeCount && random.getBoolean(0.8)
        ? theme.sizeCount
        : 1,
  };
}

function halveFrame(frame: Frame): Frame[] {
  const middle = (frame.left + frame.right) / 2;
  return frame.right - frame.left < MIN_DIVISIBLE_WIDTH_PX
    ? [frame]
    : [
        { ...frame, right: middle - BASE_FONT_SIZE_PX },
        { ...frame, left: middle + BASE_FONT_SIZE_PX },
      ];
}

/** Adds one section whose heading spans `columnFrames` and whose items fill them. */
export function composeSection(menuComposition: Composition, columnFrames: Frame[]): void {
  const {
    random,
    dishes,
    typesetter: { cursor },
  } = menuComposition;
  const theme = varyTheme(menuComposition.theme, random);
  const composition = { ...menuComposition, theme };
  const plan = planSection(composition);
  const [left = 0, right = 0] = [columnFrames[0]?.left, columnFrames.at(-1)?.right];
  const inset =
    theme.hasSideHeadings &&
    right - left > MIN_DIVISIBLE_WIDTH_PX + SIDE_HEADING_WIDTH_PX * (plan.sizeCount - 1)
      ? SIDE_HEADING_WIDTH_PX
      : 0;
  const { top } = cursor;
  const hasHeading = theme.styles.name !== theme.styles.heading;
  if (
    plan.groupPrice !== null ||
    (hasHeading &&
      random.getBoolean(theme.isExcerpt || theme.hasCards ? 0.45 : dishes.length > 0 ? 0.92 : 0.75))
  )
    addSectionHeader(composition, plan, {
      left,
      right: inset ? left + 0.8 * inset : right,
      alignment: theme.isHeadingCentered && !inset ? 'center' : 'left',
    });
  const headerBottom = cursor.top;
  if (inset) cursor.top = top;

  const hasTwoLists =
    theme.descriptionShare === 0 &&
    plan.hasShortNames &&
    plan.sizeCount === 1 &&
    theme.alternatePlacement === 'none';
  const frames = columnFrames
    .map((frame): Frame => ({
      left: frame.left + inset,
      right: frame.right,
      alignment: theme.isCentered ? 'center' : 'left',
    }))
    .flatMap((frame) => (hasTwoLists ? halveFrame(frame) : [frame]));
  const maxItemCount = !hasHeading
    ? 2
    : theme.hasCards
      ? 4
      : theme.isExcerpt || hasTwoLists
        ? 5
        : theme.descriptionShare > 0
          ? 6
          : 10;
  const itemCount = random.getInteger(
    theme.isExcerpt || random.getBoolean(0.3) ? 1 : 2,
    maxItemCount
  );
  fillColumns(composition, frames, (frame) => addItems(composition, plan, frame, itemCount));
  cursor.top = Math.max(cursor.top, headerBottom);
}
