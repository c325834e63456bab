import { foldText } from '@dishvane/core';

import type { NoteScope } from '../../menu/menuDraft';
import { hasCue } from '../../text/cues';
import { type Element, getAttribute, getText, type HtmlDocument } from '../htmlDocument';
import { type ElementContext, PAGE_TITLE_RANK } from './elementContext';
import type { Field } from './fields';
import { compareProminence } from './phrases';
import { COHESION_PER_LEVEL } from './textRuns';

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
    // An item may carry the same attribute as its filter button.
    const hasBlocks = element.childNodes.some(({ nodeName }) =>
      /^(?:div|p|ul|ol|h\d)$/.test(nodeName)
    );
    const label =
      /^[#.]?[\w -]+$/.test(target) && !(hasBlocks && element.tagName === 'li')
        ? getText(element)
        : '';
    if (
      label &&
      label.length <= MAX_TAB_LABEL_LENGTH &&
      !/\d[.,]\d|\p{Sc}/u.test(label) &&
      !hasCue(foldText(label), 'menu')
    )
      labels.set(target.replace('#', ''), label.replace(/^[^\p{L}\p{N}]+/u, ''));
  }
  return labels;
}

function listPanelKeys(element: Element): string[] {
  const classSelectors = getAttribute(element, 'class')
    .split(' ')
    .map((name) => `.${name}`);
  return [
    getAttribute(element, 'id'),
    getAttribute(element, 'data-w-tab', 'data-tab', 'data-category'),
    ...classSelectors,
  ];
}

/** Follows the headings and tab panels of a page in reading order. */
export class SectionTracker {
  private readonly tabLabels: Map<string, string>;
  private readonly panels = new Map<Element, TabPanel | undefined>();
  /** From the outermost heading to the innermost. */
  private headings: Field[] = [];
  /** The price that the innermost heading, or a line below it, sets for its items. */
  groupPrice: string | null = null;

  /** The weakest cohesion between that heading and its first item. */
  private scopeCohesion = Infinity;
  private hasItems = false;
  /** True once the element that holds the heading and its first item has ended. */
  private isPastSection = false;

  constructor(document: HtmlDocument) {
    this.tabLabels = collectTabLabels(document);
  }

  enterSection(heading: Field): void {
    this.headings = [
      ...this.headings.filter((outer) => compareProminence(outer, heading) > 0),
      heading,
    ];
    this.groupPrice = null;
    this.scopeCohesion = Infinity;
    this.hasItems = false;
    this.isPastSection = false;
  }

  /** A section may continue in the next column, but its price and diet claim end with its element. */
  passField({ cohesion }: Field, isItem: boolean): void {
    if (!this.hasItems)
      this.scopeCohesion = Math.min(this.scopeCohesion, cohesion - (cohesion % COHESION_PER_LEVEL));
    else if (cohesion < this.scopeCohesion) {
      this.isPastSection = true;
      this.groupPrice = null;
      if (hasCue(this.headings.at(-1)?.wording.foldedText ?? '', 'diet')) this.headings = [];
    }
    this.hasItems ||= isItem;
  }

  /** Takes the price of `field` if it stands in a heading or between it and its first item. */
  readGroupPrice({ prices: [price], wording }: Field): void {
    const heading = this.headings.at(-1);
    if (
      !price ||
      !heading ||
      this.hasItems ||
      price.isSurcharge ||
      wording.isAddOn ||
      wording.isBusinessText
    )
      return;
    // The price of a set menu is not that of each course.
    if (!hasCue(heading.wording.foldedText, 'menu')) this.groupPrice ??= price.text;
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
      outerHeading &&
      outerHeading.wording.food.dishTermCount > 0 &&
      outerHeading.context.rank < PAGE_TITLE_RANK;
    return needsContext ? `${outerHeading.text}: ${heading.text}` : heading.text;
  }

  getNoteScope(field: Field): NoteScope {
    return {
      section: this.isPastSection ? null : this.getSection(field),
      isIntroduction: !this.hasItems,
    };
  }

  private findPanel({ element, parent }: ElementContext): TabPanel | undefined {
    if (!element || !parent || this.tabLabels.size === 0) return undefined;
    if (!this.panels.has(element)) {
      const label = listPanelKeys(element)
        .map((key) => this.tabLabels.get(key))
        .find(Boolean);
      this.panels.set(element, label ? { element, label } : this.findPanel(parent));
    }
    return this.panels.get(element);
  }
}
