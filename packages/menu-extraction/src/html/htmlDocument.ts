import { decodeBuffer } from 'encoding-sniffer';
import { defaultTreeAdapter, type DefaultTreeAdapterTypes, parse, parseFragment } from 'parse5';

import { createLimitError } from '../linkLimits';

/** Chromium flattens elements below this depth, so no working page is deeper. */
const MAX_NESTING_DEPTH = 512;
const MAX_ELEMENT_COUNT = 200_000;
const NON_TEXT_TAGS = new Set(['script', 'style', 'svg']);

export type Element = DefaultTreeAdapterTypes.Element;
export type Node = DefaultTreeAdapterTypes.Node;

export interface HtmlDocument {
  root: DefaultTreeAdapterTypes.Document;
  /** In source order. */
  elements: Element[];
}

/** Returns a tree adapter that collects `elements` and stops the parser at a limit. */
function createTreeAdapter(elements: Element[] = []): typeof defaultTreeAdapter {
  let depth = 0;
  return {
    ...defaultTreeAdapter,
    createElement(...parameters) {
      const element = defaultTreeAdapter.createElement(...parameters);
      if (elements.push(element) > MAX_ELEMENT_COUNT)
        throw createLimitError('This page', MAX_ELEMENT_COUNT, 'elements');
      return element;
    },
    onItemPush() {
      depth += 1;
      if (depth > MAX_NESTING_DEPTH)
        throw createLimitError('This page', MAX_NESTING_DEPTH, 'levels of nesting');
    },
    onItemPop() {
      depth -= 1;
    },
  };
}

/** Builds the tree that a browser with scripts turned off would. `charset` is from Content-Type. */
export function parseHtml(file: Buffer, charset?: string): HtmlDocument {
  const html = decodeBuffer(file, {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  const elements: Element[] = [];
  return {
    root: parse(html, { scriptingEnabled: false, treeAdapter: createTreeAdapter(elements) }),
    elements,
  };
}

export function findElements({ elements }: HtmlDocument, ...tagNames: string[]): Element[] {
  return elements.filter(({ tagName }) => tagNames.includes(tagName));
}

/** Returns the first non-empty value of the attributes `names`, or an empty string. */
export function getAttribute({ attrs }: Element, ...names: string[]): string {
  for (const name of names) {
    const value = attrs.find((attribute) => attribute.name === name)?.value.trim();
    if (value) return value;
  }
  return '';
}

export function getMetaContent(document: HtmlDocument, name: string): string {
  const meta = findElements(document, 'meta').find(
    (element) => getAttribute(element, 'property', 'name', 'http-equiv').toLowerCase() === name
  );
  return meta ? getAttribute(meta, 'content') : '';
}

/** Collapses white space, and removes soft hyphens and other invisible characters. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\p{Cf}\ufe0f]/gu, '')
    .replace(/\s+/g, ' ')
    .normalize('NFC');
}

export function getRawText(node: Node, separator = ''): string {
  if ('value' in node) return node.value;
  if (!('childNodes' in node)) return '';
  return node.childNodes
    .filter(({ nodeName }) => !NON_TEXT_TAGS.has(nodeName))
    .map((child) => getRawText(child, separator))
    .join(separator);
}

export function getText(node: Node): string {
  return normalizeText(getRawText(node, ' ')).trim();
}

/** Returns the text of a string from a page's data, which may hold tags and entities. */
export function convertHtmlToText(html: string): string {
  return /[<&]/.test(html)
    ? getText(parseFragment(html, { treeAdapter: createTreeAdapter() }))
    : normalizeText(html).trim();
}
