import { type ExtractedMenu, foldText } from '@dishvane/core';

/** Joins the parts of a restaurant's menu. Translations of the first part are left out. */
export function mergeMenus(parts: readonly (ExtractedMenu | null)[]): ExtractedMenu | null {
  const [firstMenu, ...otherMenus] = parts.filter((part) => part !== null);
  if (!firstMenu || otherMenus.length === 0) return firstMenu ?? null;
  const listPrices = ({ items }: ExtractedMenu) =>
    items.map(({ price }) => price?.replace(/\D/g, '')).join();
  const menus = [
    firstMenu,
    ...otherMenus.filter(
      (menu) => menu.language === firstMenu.language || listPrices(menu) !== listPrices(firstMenu)
    ),
  ];
  const itemsByText = new Map(
    menus
      .flatMap(({ items }) => items)
      .map((item) => [
        foldText([item.section, item.name, item.description, item.price].join('|')),
        item,
      ])
  );
  return {
    ...firstMenu,
    items: [...itemsByText.values()],
    notices: [...new Set(menus.flatMap(({ notices }) => notices))],
    hardToReadPages: [...new Set(menus.flatMap(({ hardToReadPages }) => hardToReadPages))],
  };
}
