import type { ExtractedMenu } from '@dishvane/core';

import { finalizeMenu } from '../menu/finalizeMenu';
import { isMenu, isOtherDocument } from '../menu/menuDetection';
import { mergePageItems } from '../menu/mergePageItems';
import { mergeSizes } from '../menu/mergeSizes';
import type { TextPage } from '../textPage';
import { analyzePage } from './analyzePage';
import layoutWeights from './layout.weights.json' with { type: 'json' };
import type { LayoutModel } from './layoutModel';
import { isHardToRead } from './legibility';
import { createPageDraft } from './pageDraft';
import { createSegments, getRowPrice } from './segments';

export function parsePage(page: TextPage, model: LayoutModel = layoutWeights) {
  const layout = analyzePage(createSegments(page), model);
  const draft = createPageDraft(layout);
  const rows = layout.segments.map((segment) => ({
    text: segment.text,
    price: getRowPrice(segment)?.prices[0]?.text,
  }));
  return {
    ...draft,
    items: isOtherDocument(rows, draft.items) ? [] : draft.items,
    isHardToRead: isHardToRead(layout),
  };
}

export type ParsedPage = ReturnType<typeof parsePage>;

/** Returns the menu that `drafts` make up, or null when they are none. */
export function combinePages(drafts: readonly ParsedPage[]): ExtractedMenu | null {
  const items = mergePageItems(drafts.map((draft) => draft.items));
  if (!isMenu(items)) return null;
  const menu = finalizeMenu({
    restaurantName: drafts.find((draft) => draft.title)?.title ?? null,
    items,
    notes: drafts.flatMap((draft) => draft.notes),
    hardToReadPages: drafts.flatMap((draft, index) => (draft.isHardToRead ? [index + 1] : [])),
  });
  return { ...menu, items: mergeSizes(menu.items) };
}

/** Returns the menu that `pages` show, or null when they show none. */
export function parseTextPages(
  pages: readonly TextPage[],
  model?: LayoutModel
): ExtractedMenu | null {
  return combinePages(pages.map((page) => parsePage(page, model)));
}
