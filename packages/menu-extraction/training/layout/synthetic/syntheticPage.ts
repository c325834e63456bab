import { findBoundaryOffsets } from '../../../src/layout/features/boundaryFeatures';
import type { Boundary } from '../../../src/layout/nameBoundaries';
import { createSegments, type Segment } from '../../../src/layout/segments';
import { createRandom } from '../random';
import type { SegmentLabel, TrainingPage } from '../trainingPage';
import { composeMenu } from './composeMenu';
import { type SimulatedLine, simulateOcr } from './simulateOcr';
import type { PlacedWord } from './typesetter';

/** Returns a function that gives the composed words within a range of offsets in `segment`'s line. */
function createWordFinder({ line }: Segment, lines: SimulatedLine[]) {
  const characterWords = lines
    .filter(
      ({ line: { box } }) =>
        box.left >= line.box.left &&
        box.right <= line.box.right &&
        box.top >= line.box.top &&
        box.bottom <= line.box.bottom
    )
    .sort((first, second) => first.line.box.left - second.line.box.left)
    .flatMap(({ words }) =>
      words.flatMap((word) => Array.from(word.text.replaceAll(' ', ''), () => word))
    );
  const countCharacters = (offset: number) => line.text.slice(0, offset).replaceAll(' ', '').length;
  return (start: number, end: number): PlacedWord[] =>
    characterWords.slice(countCharacters(start), countCharacters(end));
}

function labelSegment(
  { text, textStart }: Segment,
  findWords: ReturnType<typeof createWordFinder>
): SegmentLabel {
  const [word] = findWords(textStart, textStart + text.length).flatMap(({ role, itemIndex }) =>
    role === 'price' || role === 'mark' ? [] : [{ role, itemIndex }]
  );
  if (!word) return { roles: ['other', 'description'] };
  const label = { roles: [word.role], itemIndex: word.itemIndex };
  if (word.role !== 'name' && word.role !== 'continuation') return label;
  const boundaries: Boundary[] = [];
  let { itemIndex } = word;
  for (const offset of findBoundaryOffsets(text)) {
    const [next] = findWords(textStart + offset, textStart + offset + 1);
    if (next?.role === 'description' || next?.role === 'alternate')
      return { ...label, boundaries: [{ offset, kind: next.role }] };
    if (next?.role !== 'name' || next.itemIndex === itemIndex) continue;
    boundaries.push({ offset, kind: 'item' });
    ({ itemIndex } = next);
  }
  return { ...label, boundaries };
}

/** Returns a generated menu page whose labels are all known. */
export function createSyntheticPage(seed: number): TrainingPage {
  const random = createRandom(seed);
  const menu = composeMenu(random, random.getNumber(0, 0.7) ** 2);
  const { page, lines } = simulateOcr(menu, random);
  const segments = createSegments(page);
  const labels: TrainingPage['labels'] = new Map();
  const prices: TrainingPage['prices'] = new Map(
    menu.dishes.map((_, itemIndex) => [itemIndex, null])
  );
  for (const segment of segments) {
    const findWords = createWordFinder(segment, lines);
    labels.set(
      segment,
      segment.line.words ? labelSegment(segment, findWords) : { roles: ['other'], itemIndex: null }
    );
    const priceWord = segment.prices
      .flatMap(({ start, end }) => findWords(start, end))
      .find(({ role }) => role === 'price');
    if (typeof priceWord?.itemIndex === 'number') prices.set(priceWord.itemIndex, segment);
  }
  menu.dishes.forEach(({ priceOwnerIndex }, itemIndex) => {
    if (priceOwnerIndex !== undefined) prices.set(itemIndex, prices.get(priceOwnerIndex) ?? null);
  });
  return { segments, labels, prices };
}
