import type { AllergenId, FindingLevel } from './allergen';
import type { LanguageCode } from './language';

/** An allergen code beside a dish: `stated` with a legend, `possible` without one. */
export interface PrintedAllergen {
  allergen: AllergenId;
  level: FindingLevel;
  /** The codes as printed, such as "(A,C,G)". */
  menuText: string;
}

/** One dish or drink as the menu prints it. */
export interface MenuItem {
  /** As printed, without item number, allergen codes, diet marks and price. */
  name: string;
  /** The second name on a bilingual menu. */
  alternateName?: string | null;
  description?: string;
  /** The heading above the item. */
  section?: string | null;
  /** The first price, as printed. */
  price?: string | null;
  /** A weight, volume, count or calorie figure that was removed from `name`, such as "300 g". */
  quantityText?: string | null;
  printedAllergens?: PrintedAllergen[];
  /** Diet marks: the legend's words where it has them ("vegan"), otherwise the mark ("GF"). */
  dietMarks?: string[];
  /** Statements of ingredients whose scope includes this item, such as "all served with naan". */
  sharedStatements?: string[];
  /** True when a line that belongs to this item could not be read. */
  hasUnreadText?: boolean;
}

export interface ExtractedMenu {
  restaurantName: string | null;
  language: LanguageCode;
  /** In reading order. */
  items: MenuItem[];
  /** General allergen warnings, shown once for the menu. */
  notices: string[];
  /** One-based numbers of the pages that were partly or wholly unreadable. */
  hardToReadPages: number[];
}
