import type { Composition } from './composition';
import { addPriceColumns } from './priceColumns';
import { applyLetterCase, type Frame, type TextRun } from './typesetter';

const VOLUMES = [
  ['0,3 l', '0,5 l'],
  ['8 oz', '12 oz', '16 oz'],
  ['6 pcs', '12 pcs'],
  ['175ml', '250ml'],
];

/** A priced line under an item that is no item itself. */
export interface ItemOption {
  text: string;
  price: string;
  /** True when the name has no price, so that this one is the item's first. */
  isItemPrice?: boolean;
}

/** Writes the sizes, fillings and add-ons of an item whose first price is `itemPrice`. */
export function writeOptions(
  { random, theme, writer, fillings }: Composition,
  itemPrice: string
): ItemOption[] {
  const { name, description } = theme.styles;
  const isNameDistinct =
    description.fontSize < 0.92 * name.fontSize || name.isBold !== description.isBold;
  const options: ItemOption[] = [];
  if (random.getBoolean(theme.variantShare)) {
    const texts = {
      sizes: writer.listPhrases('sizes').slice(random.getInteger(0, 1)),
      volumes: random.pickElement(VOLUMES),
      fillings: fillings.slice(0, random.getInteger(2, fillings.length)),
    }[random.pickWeighted({ sizes: 2, volumes: 1, fillings: isNameDistinct ? 4 : 0 })];
    options.push(...texts.map((text) => ({ text, price: writer.writePrice() })));
    if (random.getBoolean(0.7))
      options[0] = { text: texts[0]!, price: itemPrice, isItemPrice: true };
  }
  if (random.getBoolean(theme.addOnShare)) {
    const price = random.pickElement(['', '+']) + writer.writePrice(random.getInteger(1, 4));
    options.push({ text: writer.writePhrase('addOns'), price });
  }
  return options;
}

/** Sets `options` below the last item. */
export function addOptions(
  composition: Composition,
  options: ItemOption[],
  frame: Frame,
  hasPriceColumn: boolean
): void {
  const { random, theme, typesetter, dishes } = composition;
  const { name, description, price: priceStyle } = theme.styles;
  const style = { ...description, letterCase: random.pickElement([name, description]).letterCase };
  const bullet = random.pickElement(['', '', '', '- ', '• ']);
  const itemIndex = dishes.length - 1;
  const isInColumn = hasPriceColumn && random.getBoolean(0.65);
  const rows = options.map(({ text, price, isItemPrice }): [TextRun, TextRun] => [
    { text: bullet + applyLetterCase(text, style), style, role: 'description', itemIndex },
    {
      text: price,
      style: isInColumn ? priceStyle : style,
      role: isItemPrice ? 'price' : 'mark',
      itemIndex,
    },
  ]);
  if (isInColumn) {
    for (const [label, price] of rows)
      addPriceColumns(composition, [price], frame, typesetter.addParagraph([label], frame).at(-1));
  } else
    for (const runs of random.getBoolean(0.3) ? [rows.flat()] : rows)
      typesetter.addParagraph(runs, frame);
}
