import { createLimitError } from '../../linkLimits';
import {
  type Element,
  getAttribute,
  getText,
  type HtmlDocument,
  type Node,
  normalizeText,
} from '../htmlDocument';
import { createElementContext, type ElementContext, ROOT_CONTEXT } from './elementContext';
import { isHiddenDietBadge, readExtraLabel, readIconLabel } from './icons';

const MAX_RUN_COUNT = 50_000;
/** A line break or emphasis in a heading up to this length does not start a description. */
const MAX_SPLIT_TITLE_LENGTH = 36;
/** Hidden elements are read, as they are usually the tabs of a menu. Struck-out prices are not. */
const SKIPPED_TAGS = new Set(
  'head script style template svg math textarea iframe object video audio canvas del s strike rt rp'.split(
    ' '
  )
);
const SKIPPED_CLASS_PATTERN =
  /(?:^| )(?:material-(?:icons|symbols)|(?:old|original|was)-price|price-old|line-through|strike|unit-price caption|w-condition-invisible)/;
const INLINE_TAGS = new Set(
  'a abbr b bdi bdo big cite code data em font i img ins label mark meta nobr picture q ruby small source span strong sub sup td th time tt u wbr'.split(
    ' '
  )
);
const CURRENCY = '(?:[$€£¥￥₩₽₺₫฿₹円元원]|R\\$|CHF|TL|Rs\\.?|kr\\.?)';
const CURRENCY_PATTERN = new RegExp(`^ ?${CURRENCY} ?$`);
const AMOUNT_PATTERN = new RegExp(`^ ?${CURRENCY}? ?\\d{1,4}$`);

/** The separation of two runs inside their common ancestor. */
export const Spacing = { blankLine: 0, lineBreak: 1, sameLine: 2 } as const;
export const COHESION_PER_LEVEL = 3;

/** Text in one style on one line, or the label of an icon. */
export interface TextRun {
  text: string;
  context: ElementContext;
  /** How closely the run is bound to the one before: their common ancestor's depth, then `Spacing`. */
  cohesion: number;
  isIcon: boolean;
}

/** Returns whether `next` is the rest of a phrase, word or price that markup has split. */
function continuesRun(previous: TextRun, next: TextRun): boolean {
  if (previous.isIcon || next.isIcon) return false;
  const commonDepth = Math.floor(next.cohesion / COHESION_PER_LEVEL);
  const isSameBlock = previous.context.depth === commonDepth && next.context.depth === commonDepth;
  const isSameStyle = isSameBlock && previous.context.format === next.context.format;
  const isShortTitle =
    isSameBlock &&
    (next.context.rank > 1 || next.context.hint === 'name') &&
    previous.text.length + next.text.length <= MAX_SPLIT_TITLE_LENGTH &&
    !/[\d,、]/.test(previous.text.slice(-3) + next.text);
  if (next.cohesion % COHESION_PER_LEVEL !== Spacing.sameLine) return isSameStyle && isShortTitle;
  if (isSameStyle || (isShortTitle && /^ ?\p{Lu}\p{Ll}/u.test(next.text))) return true;
  const ending = previous.text.slice(-12);
  return (
    (CURRENCY_PATTERN.test(ending) && /^ ?\d/.test(next.text)) ||
    (CURRENCY_PATTERN.test(next.text) && /^[\d ,.-]+$/.test(ending)) ||
    (AMOUNT_PATTERN.test(ending) && /^[.,]\d\d\b/.test(next.text)) ||
    (/^ ?\p{Lu}$/u.test(ending) && /^\p{Ll}/u.test(next.text))
  );
}

/** Style sheets also raise codes, as in `Käse<span class="x">1,7</span>, Ei`. */
function isSuperscript(element: Element): boolean {
  const [content] = element.childNodes;
  if (element.tagName === 'sup') return true;
  if (
    !/^(?:span|small)$/.test(element.tagName) ||
    element.childNodes.length > 1 ||
    !content ||
    !('value' in content)
  )
    return false;
  const siblings = element.parentNode?.childNodes.slice(0, 40) ?? [];
  const [before = '', after = ''] = [-1, 1].map((offset) => {
    const sibling = siblings[siblings.indexOf(element) + offset];
    return sibling && 'value' in sibling ? sibling.value : '';
  });
  return (
    /^\*?(?:\w\d?,)*\w\d?$/.test(content.value) &&
    (/\b(?:sup|hoch|cents)/.test(getAttribute(element, 'class', 'style')) ||
      (/\p{L}/u.test(before.slice(-1)) && /^,? \p{L}/u.test(after)))
  );
}

/** Returns raised text as cents after an amount, and otherwise as a bracketed list of codes. */
function formatSuperscript(text: string, precedingText: string): string {
  if (/^[.,]?\d\d$/.test(text) && /\d[.,]?$/.test(precedingText.slice(-2)))
    return /^\d\d$/.test(precedingText.slice(-1) + text.charAt(0)) ? `.${text}` : text;
  // Without the space, the codes "1,3" would read as a price.
  return /^(?:\w{1,3}(?:[,./) ]+|$)){1,16}$/.test(text)
    ? ` (${text.replaceAll(')', '').replace(/,(?! )/g, ', ')}) `
    : ` ${text} `;
}

/** Framer renders each card once per breakpoint. */
function isBreakpointCopy(node: Node, siblingTexts: Set<string>): boolean {
  if (!('tagName' in node) || !getAttribute(node, 'class').startsWith('ssr-variant')) return false;
  return siblingTexts.size === siblingTexts.add(getText(node)).size;
}

class RunCollector {
  readonly runs: TextRun[] = [];
  private commonDepth = 0;
  private spacing: number = Spacing.lineBreak;

  visit(node: Node, context: ElementContext): void {
    if ('tagName' in node) this.visitElement(node, context);
    else if (!('value' in node)) return;
    else if (!context.path.some((selector) => /^pre\b/.test(selector)))
      this.addText(node.value, context);
    else {
      node.value.split('\n').forEach((line, index) => {
        if (index > 0) this.addLineBreak();
        this.addText(line, context);
      });
    }
  }

  private visitElement(element: Element, parent: ElementContext): void {
    const { tagName } = element;
    if (tagName === 'br') return this.addLineBreak();
    if (SKIPPED_CLASS_PATTERN.test(getAttribute(element, 'class')) || isHiddenDietBadge(element))
      return;
    const firstRunIndex = this.runs.length;
    const previous = this.runs.at(-1);
    if (
      previous &&
      this.spacing === Spacing.sameLine &&
      isSuperscript(element) &&
      !CURRENCY_PATTERN.test(getText(element))
    ) {
      previous.text += formatSuperscript(getText(element).replace(/^\*(?=\w)/, ''), previous.text);
    } else if (tagName === 'select') {
      const pricedOption = element.childNodes.map(getText).find((text) => /\p{Sc}/u.test(text));
      this.addText(pricedOption ?? '', createElementContext(element, parent));
      this.commonDepth = Math.min(this.commonDepth, parent.depth);
    } else if (!SKIPPED_TAGS.has(tagName)) {
      this.visitContent(element, createElementContext(element, parent));
      this.commonDepth = Math.min(this.commonDepth, parent.depth);
    }
    const addedCount = this.runs.length - firstRunIndex;
    // An abbreviation's tooltip spells it out.
    const canBeIcon =
      addedCount === 0 || (addedCount === 1 && (this.runs.at(-1)?.text.trim().length ?? 0) <= 4);
    const label = canBeIcon ? readIconLabel(element) : undefined;
    if (label) this.addRun(label, parent, true);
  }

  private visitContent(element: Element, context: ElementContext): void {
    const isBlock = !INLINE_TAGS.has(element.tagName);
    const firstRunIndex = this.runs.length;
    const outerSpacing = this.spacing;
    if (isBlock) this.spacing = Math.min(this.spacing, Spacing.lineBreak);
    const siblingTexts = new Set<string>();
    for (const child of element.childNodes)
      if (!isBreakpointCopy(child, siblingTexts)) this.visit(child, context);
    const isEmpty = this.runs.length === firstRunIndex;
    const extraLabel = readExtraLabel(element);
    if (extraLabel) this.addRun(extraLabel, context, true);
    if (
      element.tagName === 'meta' &&
      context.hint === 'price' &&
      getAttribute(element, 'itemprop') === 'price'
    )
      this.addText(getAttribute(element, 'content'), context);
    if (isBlock) this.spacing = Math.min(this.spacing, Spacing.lineBreak);
    // A script would print this price.
    const dataPrice =
      isBlock && !isEmpty && context.href === undefined && getAttribute(element, 'data-price');
    if (dataPrice && !this.runs.slice(firstRunIndex).some(({ text }) => /\d/.test(text))) {
      this.addText(dataPrice, { ...context, hint: 'price' });
      this.spacing = Spacing.lineBreak;
    }
    if (isEmpty && /^(?:p|hr|tr)$/.test(element.tagName)) this.spacing = Spacing.blankLine;
    // The empty paragraph in an empty cell leaves no gap between two rows.
    if (isEmpty && /^t[dh]$/.test(element.tagName)) this.spacing = outerSpacing;
  }

  private addLineBreak(): void {
    this.spacing = Math.max(Spacing.blankLine, this.spacing - 1);
  }

  private addText(rawText: string, context: ElementContext): void {
    const text = normalizeText(rawText);
    const previous = this.runs.at(-1);
    if (/[\p{L}\p{N}\p{Sc}]/u.test(text)) this.addRun(text, context, false);
    else if (previous && this.spacing === Spacing.sameLine) previous.text += text;
  }

  private addRun(text: string, context: ElementContext, isIcon: boolean): void {
    const run = {
      text,
      context,
      isIcon,
      cohesion: this.commonDepth * COHESION_PER_LEVEL + this.spacing,
    };
    const previous = this.runs.at(-1);
    if (previous && continuesRun(previous, run))
      previous.text += this.spacing === Spacing.sameLine ? text : ` ${text}`;
    else if (this.runs.push(run) > MAX_RUN_COUNT)
      throw createLimitError('This page', MAX_RUN_COUNT, 'pieces of text');
    this.commonDepth = context.depth;
    this.spacing = Spacing.sameLine;
  }
}

/** Returns the text of `document` in reading order. */
export function collectTextRuns(document: HtmlDocument): TextRun[] {
  const collector = new RunCollector();
  for (const node of document.root.childNodes) collector.visit(node, ROOT_CONTEXT);
  return collector.runs.map((run) => ({ ...run, text: run.text.replace(/ +/g, ' ').trim() }));
}
