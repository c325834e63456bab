import type { ExtractedMenu } from '@dishvane/core';

import { createLimitError } from '../linkLimits';
import { finalizeMenu } from '../menu/finalizeMenu';
import { combineItems } from './combineItems';
import { readDataItems } from './data/dataItems';
import { type DataNode, listDataNodes } from './data/dataNodes';
import { collectEmbeddedValues, readDataFile } from './data/embeddedValues';
import { parseHtml } from './htmlDocument';
import { readMarkup } from './markup/readMarkup';
import { findMenuLinks, type MenuLinks } from './menuLinks';
import { readPageIdentity } from './pageIdentity';
import { isMenuPage } from './pageKind';

const MAX_ITEM_COUNT = 5000;

export interface HtmlPage {
  /** Null when the page itself lists no menu. */
  menu: ExtractedMenu | null;
  restaurantName: string | null;
  findLinks(pageUrl: string): MenuLinks;
  /** Returns the menu that the page builds from the files at `MenuLinks.dataUrls`. */
  readDataMenu(dataFiles: readonly Buffer[]): ExtractedMenu | null;
}

/**
 * Reads a web page without running its scripts. `charset` is that of its Content-Type header.
 *
 * @throws ScanError with the code `link_unreadable` when the page exceeds a limit.
 */
export function readHtmlPage(file: Buffer, charset?: string): HtmlPage {
  const document = parseHtml(file, charset);
  const nodes = listDataNodes(collectEmbeddedValues(document));
  const identity = readPageIdentity(document, nodes);
  const { fields, notes, items: markupItems } = readMarkup(document);
  const pageText = [
    ...fields.map(({ printedText }) => printedText),
    ...notes.map(({ text }) => text),
  ].join(' ');
  const { restaurantName } = identity;
  const createMenu = (dataNodes: readonly DataNode[]) => {
    const items = combineItems(markupItems, readDataItems(dataNodes, identity.language));
    if (items.length > MAX_ITEM_COUNT) throw createLimitError('This page', MAX_ITEM_COUNT, 'items');
    return isMenuPage(items, fields, pageText, identity)
      ? finalizeMenu({ restaurantName, items, notes, hardToReadPages: [] })
      : null;
  };
  return {
    menu: createMenu(nodes),
    restaurantName,
    findLinks: (pageUrl) => findMenuLinks(document, nodes, identity.title, pageUrl),
    readDataMenu: (dataFiles) => createMenu(listDataNodes(dataFiles.flatMap(readDataFile))),
  };
}
