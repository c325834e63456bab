import { getCenterX, getCenterY, getUnionBox, getWidth } from '../../src/layout/geometry';
import { linkNeighbors } from '../../src/layout/neighbors';
import { isPriceOnly, type Segment } from '../../src/layout/segments';
import type { SpanStyle } from '../../src/layout/spanStyle';
import { createTextProfile, type TextProfile } from '../../src/text/textProfile';
import type { Box } from '../../src/textPage';
import type { Random } from './random';
import type { TrainingPage } from './trainingPage';

const UNKNOWN_WORDS: TextProfile['food'] = {
  foodCoverage: 0,
  knownCoverage: 0,
  dishTermCount: 0,
  ingredientTermCount: 0,
  headingTermCount: 0,
  connectorTermCount: 0,
  languageVotes: {},
};

/** Returns the segments that a close-up of `page` shows, without those that OCR might miss. */
function selectSegments({ segments, labels }: TrainingPage, random: Random): Segment[] {
  const length = segments.length * (random.getBoolean(0.4) ? random.getNumber(0.35, 0.9) : 1);
  const start = random.getNumber(0, segments.length - length);
  const lostPriceShare = random.pickElement([0, 0, 0, 0, 0.05, 0.1, 0.2, 0.4, 1]);
  const lostLineShare = random.pickElement([0, 0, 0.03, 0.1]);
  const isName = (segment: Segment) => labels.get(segment)?.roles[0] === 'name';
  const shownSegments = segments
    .slice(start, start + length)
    .filter(
      (segment) =>
        isName(segment) || !random.getBoolean(isPriceOnly(segment) ? lostPriceShare : lostLineShare)
    );
  const shownItems = new Set(
    shownSegments.filter(isName).map((name) => labels.get(name)?.itemIndex)
  );
  return shownSegments.filter((segment) => {
    const itemIndex = labels.get(segment)?.itemIndex;
    return typeof itemIndex !== 'number' || shownItems.has(itemIndex);
  });
}

function createProfileChanger(random: Random): (segment: Segment) => TextProfile {
  const caseChange = random.pickWeighted({ none: 4, upper: 1, title: 2 });
  const unknownShare = random.pickElement([0, 0, 0.15, 0.4]);
  return ({ text, profile }) => {
    const changedText = {
      none: text,
      upper: text.toUpperCase(),
      title: text.replace(/(?<=\p{Lu})\p{Lu}{2,}/gu, (letters) => letters.toLowerCase()),
    }[caseChange];
    return {
      ...(changedText === text ? profile : createTextProfile(changedText)),
      food: random.getBoolean(unknownShare) ? UNKNOWN_WORDS : profile.food,
    };
  };
}

/** Returns `page` as if it were set and photographed differently, so that no single cue is relied on. */
export function augmentPage(page: TrainingPage, random: Random): TrainingPage {
  if (page.segments.length === 0) return page;
  const changeProfile = createProfileChanger(random);
  const [shear, stretch] = [random.getNoise(0.02), random.getNumber(-0.08, 0.3)];
  const noiseLevel = random.getNumber(0.02, 0.1);
  const pageWidth = getWidth(getUnionBox(page.segments.map(({ box }) => box)));
  const skewPx = random.getNoise(0.3 * random.pickElement(page.segments).line.fontSize);
  const distortSegment = (segment: Segment): Segment => {
    const { box, line } = segment;
    const shiftX = shear * box.top;
    const shiftY =
      stretch * getCenterY(box) +
      (skewPx * getCenterX(line.box)) / pageWidth +
      random.getNoise(0.04 * line.fontSize);
    const shiftBox = ({ left, top, right, bottom }: Box): Box => ({
      left: left + shiftX,
      top: top + shiftY,
      right: right + shiftX,
      bottom: bottom + shiftY,
    });
    const [sizeError, strokeError, advanceError] = [
      random.getNoise(noiseLevel),
      random.getNoise(noiseLevel),
      random.getNoise(noiseLevel / 2),
    ];
    const distortStyle = (style: SpanStyle): SpanStyle => ({
      ...style,
      box: shiftBox(style.box),
      logFontSize: style.logFontSize + sizeError,
      logAdvance: style.logAdvance + advanceError,
      logStrokeWidth: style.logStrokeWidth + strokeError,
    });
    return {
      ...segment,
      line: { ...line, box: shiftBox(line.box) },
      box: shiftBox(box),
      style: distortStyle(segment.style),
      leadingStyle: distortStyle(segment.leadingStyle),
      profile: changeProfile(segment),
    };
  };

  const copies = new Map(
    selectSegments(page, random).map((segment) => [segment, distortSegment(segment)])
  );
  const segments = [...copies.values()];
  segments.forEach((segment, index) => (segment.index = index));
  linkNeighbors(segments);
  return {
    segments,
    labels: new Map(
      [...page.labels].flatMap(([segment, label]) =>
        copies.has(segment) ? [[copies.get(segment)!, label]] : []
      )
    ),
    prices: new Map(
      [...page.prices].map(([itemIndex, price]) => [
        itemIndex,
        (price && copies.get(price)) ?? null,
      ])
    ),
  };
}
