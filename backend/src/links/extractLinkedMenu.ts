import { type ExtractedMenu, ScanError } from '@dishvane/core';
import {
  createLimitError,
  createLinkError,
  detectFileKind,
  type HtmlPage,
  isLimitError,
  MAX_PAGE_COUNT,
  type MenuLinks,
  readHtmlPage,
  readImageMenu,
  readPdfMenu,
} from '@dishvane/menu-extraction';

import { type Download, Downloader } from './downloader';
import { mergeMenus } from './mergeMenus';
import { type LinkNetwork, PUBLIC_NETWORK } from './network';

/** A page with fewer items than this, and a link to a menu, shows only featured dishes. */
const MIN_FULL_MENU_ITEM_COUNT = { menuPage: 7, homePage: 30 };

export interface LinkOptions {
  signal?: AbortSignal;
  /** Default: the system's resolver, and public addresses only. */
  network?: LinkNetwork;
}

/** Reads a link and the files that it refers to, each of them once. */
class MenuCrawler {
  private readonly downloader: Downloader;
  private readonly visitedUrls = new Set<string>();

  constructor(downloader: Downloader) {
    this.downloader = downloader;
  }

  /** `depth` is the number of links that were followed to reach `urls`. */
  async readUrls(urls: readonly string[], depth: number): Promise<ExtractedMenu | null> {
    const newUrls = urls.filter((url) => !this.visitedUrls.has(url));
    if (newUrls.length === 0) return null;
    for (const url of newUrls) this.visitedUrls.add(url);
    // The pages that lead to the menu are not part of it.
    if (this.visitedUrls.size - depth > MAX_PAGE_COUNT)
      throw createLimitError('This menu', MAX_PAGE_COUNT, 'pages');
    const menus: (ExtractedMenu | null)[] = [];
    const images: Buffer[] = [];
    for (const download of await this.downloader.downloadAll(newUrls)) {
      const kind = detectFileKind(download.file);
      if (kind === 'html') menus.push(await this.readPage(download, depth));
      else if (kind === 'pdf') menus.push(await readPdfMenu(download.file));
      else if (kind === 'image') images.push(download.file);
      else if (depth === 0) throw createLinkError('This link is not a web page, a PDF or a photo.');
    }
    if (images.length > 0) menus.push(await readImageMenu(images));
    return mergeMenus(menus);
  }

  private async readPage(
    { file, charset, url }: Download,
    depth: number
  ): Promise<ExtractedMenu | null> {
    const page = readHtmlPage(file, charset);
    if (depth > 1) return page.menu;
    const links = page.findLinks(url);
    if (page.menu && links.nextPageUrl)
      return mergeMenus([page.menu, await this.readUrls([links.nextPageUrl], depth)]);
    const menu = page.menu
      ? await this.findFullerMenu(page.menu, links, depth)
      : await this.findMenu(page, links, depth);
    return menu && { ...menu, restaurantName: page.restaurantName ?? menu.restaurantName };
  }

  /** A menu page's PDFs, data and pictures are its content, so they are read after a link too. */
  private async findMenu(
    page: HtmlPage,
    links: MenuLinks,
    depth: number
  ): Promise<ExtractedMenu | null> {
    const readData = async () => {
      const downloads = await this.downloader.downloadAll(links.dataUrls.slice(0, MAX_PAGE_COUNT));
      return page.readDataMenu(downloads.map(({ file }) => file));
    };
    return (
      (await this.readUrls(depth === 0 && !links.isMenuPage ? links.linkUrls : [], 1)) ??
      (await this.readUrls(links.documentUrls, depth + 1)) ??
      (await readData()) ??
      (await this.readUrls(depth === 0 ? links.linkUrls : [], 1)) ??
      (await this.readUrls(links.imageUrls, depth + 1))
    );
  }

  /** Returns the linked menu when `menu` is only a selection from it. */
  private async findFullerMenu(
    menu: ExtractedMenu,
    links: MenuLinks,
    depth: number
  ): Promise<ExtractedMenu> {
    const isHomePage = depth === 0 && !links.isMenuPage;
    const mayBeComplete =
      menu.items.length >= MIN_FULL_MENU_ITEM_COUNT[isHomePage ? 'homePage' : 'menuPage'];
    if (isHomePage ? !links.hasMenuLink : mayBeComplete) return menu;
    const linkedMenu = await this.readUrls(
      isHomePage ? links.linkUrls : links.documentUrls,
      depth + 1
    ).catch((error: unknown) => {
      if (mayBeComplete && error instanceof ScanError && !isLimitError(error)) return null;
      throw error;
    });
    if (!linkedMenu && isHomePage && !mayBeComplete)
      throw createLinkError(
        "This page shows only some dishes, and we couldn't read the full menu that it links to."
      );
    return linkedMenu && linkedMenu.items.length >= menu.items.length ? linkedMenu : menu;
  }
}

/**
 * Reads the menu at `url`: a web page, a PDF, a photo, or a home page that links to one of those.
 *
 * @throws ScanError with the code `link_unreadable`, or `signal.reason`.
 */
export async function extractLinkedMenu(
  url: string,
  { signal, network = PUBLIC_NETWORK }: LinkOptions = {}
): Promise<ExtractedMenu> {
  const downloader = new Downloader(network, signal);
  try {
    const menu = await new MenuCrawler(downloader).readUrls([url], 0);
    if (!menu) throw createLinkError("We couldn't find a menu at this link.");
    return menu;
  } catch (error) {
    if (!(error instanceof ScanError) || error.code !== 'invalid_image') throw error;
    // The first sentence names the cause. The rest is advice for the diner's own photos.
    throw createLinkError(error.message.replace(/(?<=\.) .*/, ''), error);
  } finally {
    await downloader.close();
  }
}
