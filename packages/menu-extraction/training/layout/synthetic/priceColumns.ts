import type { Composition } from './composition';
import { type Frame, measureText, type PlacedWord, type TextRun } from './typesetter';
import { BASE_FONT_SIZE_PX } from './typeStyles';

export function getPriceColumnWidth({ writer, theme }: Composition): number {
  return measureText(writer.writePrice(28), theme.styles.price) + 1.6 * BASE_FONT_SIZE_PX;
}

/** Sets `prices` in columns at the right of `frame`, on the row that ends with `lastWord`. */
export function addPriceColumns(
  composition: Composition,
  prices: TextRun[],
  frame: Frame,
  lastWord?: PlacedWord
): void {
  if (!lastWord) return;
  const { typesetter, theme } = composition;
  const columnWidth = getPriceColumnWidth(composition);
  const [firstPrice] = prices.flatMap((price, index) =>
    typesetter.addToRow(
      [price],
      {
        ...frame,
        right: frame.right - (prices.length - 1 - index) * columnWidth,
        alignment: 'right',
      },
      lastWord.baseline
    )
  );
  const dotCount =
    Math.floor(((firstPrice?.left ?? 0) - lastWord.right) / measureText('.', lastWord.style)) - 2;
  if (!theme.hasLeaders || dotCount < 3) return;
  const leaderFrame: Frame = {
    left: lastWord.right,
    right: firstPrice?.left ?? 0,
    alignment: 'center',
  };
  typesetter.addToRow(
    [{ ...lastWord, text: '.'.repeat(dotCount), role: 'mark' }],
    leaderFrame,
    lastWord.baseline
  );
}
