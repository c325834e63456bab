import type { DietClaim } from '../text/dietClaim';

/** One item as a source presents it. Its text may still hold numbers, codes, marks and quantities. */
export interface DraftItem {
  name: string;
  alternateName?: string;
  description?: string;
  /** Codes, marks and quantities that stand apart from the name and the description. */
  annotations?: string[];
  section?: string | null;
  /** What the title of the item's page says of all its dishes. */
  dietClaim?: DietClaim;
  price?: string | null;
  hasUnreadText?: boolean;
}

export interface NoteScope {
  /** The heading that the note stands under, or null when it addresses the whole menu. */
  section: string | null;
  /** True between a heading and its first item. */
  isIntroduction?: boolean;
}

/** A paragraph that belongs to no item: a notice, a legend, a serving statement or an address. */
export interface DraftNote extends NoteScope {
  text: string;
}

/** The output of a source's structure analysis and the input of `finalizeMenu`. */
export interface MenuDraft {
  restaurantName: string | null;
  /** In reading order. */
  items: DraftItem[];
  notes: DraftNote[];
  hardToReadPages: number[];
}
