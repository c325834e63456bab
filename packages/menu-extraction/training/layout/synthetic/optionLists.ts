import { addGap, type Composition, createRun, fillColumns } from './composition';
import { addPriceColumns } from './priceColumns';
import type { Frame } from './typesetter';
import { BASE_FONT_SIZE_PX, type TypeStyle } from './typeStyles';

const MIN_COLUMN_WIDTH_PX = 8.5 * BASE_FONT_SIZE_PX;

/** Adds a line with a `price` that is no item, such as a topping. */
export function addPricedNote(
  composition: Composition,
  text: string,
  price: string,
  style: TypeStyle,
  frame: Frame
): void {
  const { theme, typesetter } = composition;
  const [label, priceRun] = [createRun(text, style, 'other'), createRun(price, style, 'mark')];
  const isInColumn = !theme.isCentered && !theme.pricePlacement.startsWith('after');
  const words = typesetter.addParagraph(isInColumn ? [label] : [label, priceRun], frame);
  if (isInColumn) addPriceColumns(composition, [priceRun], frame, words.at(-1));
}

/** Adds a list of toppings, sauces or flavours, which look like items but are none. */
export function addOptionList(composition: Composition, frame: Frame): void {
  const { random, theme, writer, typesetter } = composition;
  const { heading, name, description } = theme.styles;
  const isPriced = theme.pricePlacement === 'none' || random.getBoolean(0.25);
  const style = random.pickElement([
    name,
    { ...name, isBold: false },
    description,
    { ...description, letterCase: name.letterCase },
  ]);
  const headingStyle =
    style === name ? heading : random.pickElement([heading, { ...name, isBold: true }]);
  const title = writer.writePhrase(
    isPriced || random.getBoolean(0.3) ? 'addOnHeadings' : 'choiceHeadings'
  );
  typesetter.addParagraph([createRun(title, headingStyle, 'heading')], frame);
  const width = frame.right - frame.left;
  const columnCount = isPriced
    ? 1
    : random.getInteger(1, Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH_PX)));
  const frames = Array.from({ length: columnCount }, (_, index) => ({
    ...frame,
    left: frame.left + (index * width) / columnCount,
    right: frame.left + ((index + 1) * width) / columnCount - (isPriced ? 0 : BASE_FONT_SIZE_PX),
  }));
  const rowCount = random.getInteger(2, 6);
  const bullet = random.pickElement(['', '', '', '•']);
  fillColumns(composition, frames, (columnFrame) => {
    for (let row = 0; row < rowCount; row += 1) {
      const text =
        writer.writeIngredient() + (random.getBoolean(0.2) ? ` ${writer.writeIngredient()}` : '');
      if (isPriced)
        addPricedNote(
          composition,
          text,
          writer.writePrice(random.getInteger(1, 3)),
          style,
          columnFrame
        );
      else
        typesetter.addParagraph(
          [createRun(bullet, style, 'mark'), createRun(text, style, 'other')],
          columnFrame
        );
    }
  });
  addGap(composition, theme.sectionGapEm);
}
