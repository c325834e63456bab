import { hasCue } from '../../text/cues';
import { type Element, getAttribute, getText, type HtmlDocument } from '../htmlDocument';
import type { ElementContext } from './elementContext';
import type { Field } from './fields';
import { compareProminence } from './phrases';

const MAX_TAB_LABEL_LENGTH = 40;
const TARGET_ATTRIBUTES = [
  'aria-controls',
  'data-bs-target',
  'data-target',
  'data-tab',
  'data-w-tab',
  'data-filter',
  'data-category',
  'href',
];

interface TabPanel {
  element: Element;
  label: string;
}

/** Returns the labels of tabs and filter buttons, by the id, class or key that they show. */
function collectTabLabels({ elements }: HtmlDocument): Map<string, string> {
  const labels = new Map<string, string>();
  for (const element of elements.filter(({ tagName }) => /^(?:a|button|li)$/.test(tagName))) {
    const target = getAttribute(element, ...TARGET_ATTRIBUTES);
    const label = /^[#.]?[\w-]+$/.test(target) ? getText(element) : '';
    if (label && label.length <= MAX_TAB_LABEL_LENGTH)
      labels.set(target.replace('#', ''), label.replace(/^[^\p{L}\p{N}]+/u, ''));
  }
  return labels;
}

/** Follows the headings and tab panels of a page in reading order. */
export class SectionTracker {
  private readonly tabLabels: Map<string, string>;
  /** From the outermost heading to the innermost. */
  private headings: Field[] = [];
  /** The price that the innermost heading, or a line below it, sets for its items. */
  groupPrice: string | null = null;

  constructor(document: HtmlDocument) {
    this.tabLabels = collectTabLabels(document);
  }

  enterSection(heading: Field): void {
    this.headings = [
      ...this.headings.filter((outer) => compareProminence(outer, heading) > 0),
      heading,
    ];
    this.groupPrice = null;
  }

  /** Takes the price of `field`, which stands between a heading and its first item. */
  addIntroduction({ prices: [price], wording }: Field): void {
    const heading = this.headings.at(-1);
    // The price of a set menu is not that of each course.
    if (
      price &&
      heading &&
      !price.isSurcharge &&
      !wording.isAddOn &&
      !wording.isBusinessText &&
      !hasCue(heading.wording.foldedText, 'menu')
    )
      this.groupPrice ??= price.text;
  }

  getSection(field: Field): string | null {
    const panel = this.findPanel(field.context);
    const [heading, outerHeading] = this.headings
      .filter(({ context }) => this.findPanel(context)?.element === panel?.element)
      .reverse();
    if (!heading) return panel?.label ?? null;
    // "Classic" says nothing without the "Pizzas" above it.
    const needsContext =
      !heading.wording.isHeadingTerm &&
      heading.wording.food.dishTermCount === 0 &&
      outerHeading?.wording.isHeadingTerm &&
      outerHeading.wording.hasFood;
    return needsContext ? `${outerHeading.text}: ${heading.text}` : heading.text;
  }

  private findPanel({ element, parent }: ElementContext): TabPanel | undefined {
    if (!element || !parent) return undefined;
    const category = getAttribute(element, 'data-category');
    const keys = [
      getAttribute(element, 'id'),
      getAttribute(element, 'data-w-tab', 'data-tab'),
      category,
      ...getAttribute(element, 'class')
        .split(' ')
        .map((name) => `.${name}`),
    ];
    const label = keys.map((key) => this.tabLabels.get(key)).find(Boolean);
    return label ? { element, label } : this.findPanel(parent);
  }
}
