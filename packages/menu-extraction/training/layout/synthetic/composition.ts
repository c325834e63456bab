import type { Random } from '../random';
import type { PhraseWriter } from './phraseWriter';
import type { Theme } from './theme';
import { applyLetterCase, type Frame, type TextRun, type Typesetter } from './typesetter';
import { BASE_FONT_SIZE_PX, type TypeStyle } from './typeStyles';

export interface SyntheticDish {
  name: string;
  alternateName: string;
  description: string;
  price: string | null;
  /** The index of the dish beside which a shared `price` is printed. */
  priceOwnerIndex?: number;
}

export interface Composition {
  random: Random;
  theme: Theme;
  writer: PhraseWriter;
  alternateWriter: PhraseWriter;
  typesetter: Typesetter;
  dishes: SyntheticDish[];
  /** The proteins or flavours that this menu offers under several items. */
  fillings: string[];
}

/** What the items of one section have in common. */
export interface SectionPlan {
  hasDescriptions: boolean;
  /** Items are single foods, as under "Sides" or "Tacos". */
  hasShortNames: boolean;
  pricePlacement: Theme['pricePlacement'];
  groupPrice: string | null;
  /** Separates several items on one line; empty when each has its own. */
  listSeparator: string;
  sizeCount: number;
}

/** Returns a run that belongs to no item. */
export function createRun(text: string, style: TypeStyle, role: TextRun['role']): TextRun {
  return {
    text: role === 'mark' ? text : applyLetterCase(text, style),
    style,
    role,
    itemIndex: null,
  };
}

export function addGap({ typesetter }: Composition, gapEm: number): void {
  typesetter.cursor.top += gapEm * BASE_FONT_SIZE_PX;
}

/** Calls `fillColumn` for each of `frames` from the same top, and moves below the longest. */
export function fillColumns(
  { typesetter: { cursor } }: Composition,
  frames: Frame[],
  fillColumn: (frame: Frame) => void
): void {
  const { top } = cursor;
  cursor.top = Math.max(
    ...frames.map((frame) => {
      cursor.top = top;
      fillColumn(frame);
      return cursor.top;
    })
  );
}
