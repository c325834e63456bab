import { unescape } from 'node:querystring';

import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { findMinimum } from '../collections';
import { MAX_PAGE_COUNT } from '../linkLimits';
import { hasCue } from '../text/cues';
import type { DataNode } from './data/dataNodes';
import {
  type Element,
  findElements,
  getAttribute,
  getMetaContent,
  getRawText,
  getText,
  type HtmlDocument,
} from './htmlDocument';

const MAX_LABEL_LENGTH = 60;
const MAX_URL_LENGTH = 2000;
const MIN_IMAGE_SIDE_PX = 300;
const FOOD_LINK_PATTERN = /\b(?:food|eat|speisen|karte|essen|kaart|gerechten)\b/;
const MEAL_PATTERN =
  /\b(?:breakfast|brunch|lunch|dinner|evening|supper|desserts?|mittag\w*|abend\w*|fruhstuck\w*|midi|soir|almuerzo|cena|pranzo)/;
const SIDE_MENU_PATTERN =
  /\b(?:drinks?|wines?|cocktails?|beers?|bar|kids?|child\w*|catering|party|events?|group|christmas|allerg\w+|nutrition\w*|getranke\w*|wein\w*|vins?|vinos?|vini|boissons|bebidas)\b/;
const UNRELATED_PATTERN =
  /\b(?:privacy|terms|cookie policy|datenschutz|impressum|agb|jobs?|careers?|application|gift|voucher|login|recipes?|blog|toggle|skip)\b/;
const UNRELATED_SITE_PATTERN =
  /\b(?:facebook|instagram|twitter|youtube|vimeo|googletagmanager|pinterest|opentable)\.com\/|\/maps\b/;
const DECORATION_PATTERN =
  /\b(?:logo|icons?|hamburger|toggle|btn|button|arrow|banner|hero|bg|background|thumb\w*|avatar|header|footer)\b/;
const FILE_PATTERN = /\.(?:pdf|jpe?g|png|webp)$/i;

const SCRIPT_DATA_PATTERN = /fetch\(\s*['"`]([^'"`$]{1,200}\.json)/g;

const LinkRank = { unrelated: 0, sideMenu: 1, document: 2, partOfMenu: 3, wholeMenu: 4 } as const;

interface Link {
  url: URL;
  rank: number;
  isDocument?: boolean;
  namesMenu?: boolean;
}

/** Where a page says that its menu is. */
export interface MenuLinks {
  /** True when the page's address or title calls it a menu. */
  isMenuPage: boolean;
  /** The best link, or several equally good ones, such as "Lunch" and "Dinner". */
  linkUrls: string[];
  /** True when `linkUrls` are called a menu, unlike "Our food". */
  hasMenuLink: boolean;
  /** Like `linkUrls`, for PDFs, frames and linked pictures only. */
  documentUrls: string[];
  /** The scripts and JSON files that the page may build its menu from. */
  dataUrls: string[];
  /** The pictures in the page that may show the menu. */
  imageUrls: string[];
  /** The continuation of a paginated list. */
  nextPageUrl?: string;
}

function resolveUrl(reference: string, baseUrl: string): URL | undefined {
  if (!reference || reference.length > MAX_URL_LENGTH || !URL.canParse(reference, baseUrl))
    return undefined;
  const url = new URL(reference, baseUrl);
  url.hash = '';
  return /^https?:$/.test(url.protocol) ? url : undefined;
}

function getPathWords({ pathname, search }: URL): string {
  const path =
    pathname
      .split('/')
      .filter((segment) => segment && !/^index\./.test(segment))
      .at(-1) ?? '';
  return foldText(unescape(path + search).replace(/(?<=[a-z])(?=[A-Z])|[^\p{L}\p{M}]+/gu, ' '));
}

function namesMenu(foldedText: string): boolean {
  return foldedText.includes('menu') || hasCue(foldedText.replace('specials', ''), 'menu');
}

function suggestsMenu(foldedText: string): boolean {
  return (
    namesMenu(foldedText) || FOOD_LINK_PATTERN.test(foldedText) || MEAL_PATTERN.test(foldedText)
  );
}

function rankLink(label: string, url: URL, isDocument: boolean, isMenuPage: boolean): number {
  const words = `${label} ${getPathWords(url)}`;
  if (UNRELATED_PATTERN.test(words) || UNRELATED_SITE_PATTERN.test(url.host + url.pathname))
    return LinkRank.unrelated;
  const { headingTermCount, dishTermCount } = getFoodTextFeatures(
    label
      .split(' ')
      .filter((word) => !namesMenu(word))
      .join(' ')
  );
  const isCourse =
    label.split(' ').length <= 3 &&
    headingTermCount + Number(isMenuPage || namesMenu(label)) * dishTermCount > 0;
  if (SIDE_MENU_PATTERN.test(label || words) && !/\b(?:food|speise)/.test(words))
    return namesMenu(words) || isDocument ? LinkRank.sideMenu : LinkRank.unrelated;
  if (namesMenu(label || words) && !isCourse && !MEAL_PATTERN.test(words))
    return LinkRank.wholeMenu;
  if (isCourse || suggestsMenu(words)) return LinkRank.partOfMenu;
  return isDocument && (/\.pdf/i.test(url.href) || (isMenuPage && !FILE_PATTERN.test(url.pathname)))
    ? LinkRank.document
    : LinkRank.unrelated;
}

/** Prefers the site's own links to those of delivery services, and a page to its PDF copy. */
function selectBestLinks(links: readonly Link[], pageUrl: string): Link[] {
  const { host } = new URL(pageUrl);
  const getScore = ({ url, rank, isDocument }: Link) =>
    rank +
    0.4 * Number(isDocument || url.host === host) +
    0.2 * Number(rank === LinkRank.wholeMenu && !isDocument);
  const best = findMinimum(links, (link) => -getScore(link));
  if (!best || best.rank === LinkRank.unrelated) return [];
  return best.rank === LinkRank.wholeMenu && !best.isDocument
    ? [best]
    : links.filter((link) => getScore(link) === getScore(best));
}

function listUrls(links: readonly Pick<Link, 'url'>[]): string[] {
  return [...new Set(links.map(({ url }) => url.href))];
}

function findDataUrls(document: HtmlDocument, baseUrl: string): string[] {
  const references = findElements(document, 'script').flatMap((script) => [
    getAttribute(script, 'src'),
    ...[...getRawText(script).matchAll(SCRIPT_DATA_PATTERN)].map(([, path = '']) => path),
  ]);
  const urls = references.flatMap((reference) => resolveUrl(reference, baseUrl) ?? []);
  const isData = (words: string) =>
    words.split(' ').length <= 3 && (hasCue(words, 'menu') || /^(?:data|dishes) js/.test(words));
  return listUrls(urls.filter((url) => isData(getPathWords(url))).map((url) => ({ url })));
}

function getLabel(element: Element): string {
  const image = element.childNodes.find((child) => child.nodeName === 'img');
  const label =
    getText(element) ||
    getAttribute(element, 'aria-label', 'title') ||
    (image && 'attrs' in image ? getAttribute(image, 'alt') : '');
  return label.length <= MAX_LABEL_LENGTH ? foldText(label) : '';
}

function findImageUrls(document: HtmlDocument, baseUrl: string, isMenuPage: boolean): string[] {
  const images = findElements(document, 'img').flatMap((image) => {
    const largestSource = getAttribute(image, 'data-srcset', 'srcset')
      .split(/,\s+/)
      .map((candidate) => candidate.split(/\s+/))
      .sort(
        ([, first = '1'], [, second = '1']) => Number.parseFloat(second) - Number.parseFloat(first)
      )[0]?.[0];
    const url = resolveUrl(
      largestSource || getAttribute(image, 'data-src', 'data-lazy-src', 'src'),
      baseUrl
    );
    if (
      !url ||
      /\.(?:svg|gif|ico)$/i.test(url.pathname) ||
      Number(getAttribute(image, 'width') || NaN) < MIN_IMAGE_SIDE_PX
    )
      return [];
    const words = `${foldText(getAttribute(image, 'alt').slice(0, MAX_LABEL_LENGTH))} ${getPathWords(url)}`;
    return DECORATION_PATTERN.test(words)
      ? []
      : {
          url,
          isDocument: true,
          rank: namesMenu(words)
            ? LinkRank.partOfMenu
            : isMenuPage
              ? LinkRank.document
              : LinkRank.unrelated,
        };
  });
  const bestImages = selectBestLinks(images, baseUrl);
  // More unnamed pictures than a menu has pages are a gallery.
  return bestImages[0]?.rank === LinkRank.document && bestImages.length > MAX_PAGE_COUNT
    ? []
    : listUrls(bestImages);
}

/** Finds the links of `document`, which was downloaded from `pageUrl`, that lead to a menu. */
export function findMenuLinks(
  document: HtmlDocument,
  nodes: readonly DataNode[],
  title: string,
  pageUrl: string
): MenuLinks {
  const [base] = findElements(document, 'base');
  const baseUrl = (base && resolveUrl(getAttribute(base, 'href'), pageUrl)?.href) ?? pageUrl;
  const pathWords = getPathWords(new URL(pageUrl));
  const isMenuPage =
    suggestsMenu(pathWords) || (pathWords !== '' && hasCue(foldText(title), 'menu'));
  const references = [
    ...findElements(document, 'a', 'area').map((element) => ({
      reference: getAttribute(element, 'href'),
      label: getLabel(element),
      isEmbedded: false,
    })),
    ...findElements(document, 'iframe', 'frame', 'embed', 'object').map((element) => ({
      reference: getAttribute(element, 'data-src', 'src', 'data'),
      label: foldText(getAttribute(element, 'title').slice(0, MAX_LABEL_LENGTH)),
      isEmbedded: true,
    })),
    ...[
      ...nodes.map(({ object }) => object['@type'] && (object.hasMenu ?? object.menu)),
      /url=['"]?([^'"]+)/i.exec(getMetaContent(document, 'refresh'))?.[1],
    ]
      .filter((reference) => typeof reference === 'string')
      .map((reference) => ({ reference, label: 'menu', isEmbedded: false })),
  ];
  const getPageKey = (href: string) => href.replace(/(?:\/index\.\w+|\/)?(?:#.*)?$/, '');
  const links = references.flatMap(({ reference, label, isEmbedded }) => {
    const url = resolveUrl(reference, baseUrl);
    if (!url || getPageKey(url.href) === getPageKey(pageUrl)) return [];
    const isDocument = isEmbedded || FILE_PATTERN.test(url.pathname);
    return {
      url,
      isDocument,
      namesMenu: namesMenu(`${label} ${getPathWords(url)}`),
      rank: rankLink(label, url, isDocument, isMenuPage),
    };
  });
  const nextLink = findElements(document, 'a', 'link').find(
    (element) =>
      /\bnext\b/.test(getAttribute(element, 'rel', 'class')) &&
      /page\W?\d/i.test(getAttribute(element, 'href'))
  );
  const bestLinks = selectBestLinks(links, pageUrl);
  return {
    isMenuPage,
    linkUrls: listUrls(bestLinks),
    hasMenuLink: bestLinks.some((link) => link.namesMenu && link.rank >= LinkRank.partOfMenu),
    documentUrls: listUrls(
      selectBestLinks(
        links.filter(({ isDocument }) => isDocument),
        pageUrl
      )
    ),
    dataUrls: findDataUrls(document, baseUrl),
    imageUrls: findImageUrls(document, baseUrl, isMenuPage),
    nextPageUrl: nextLink && resolveUrl(getAttribute(nextLink, 'href'), baseUrl)?.href,
  };
}
