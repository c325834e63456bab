import { unescape } from 'node:querystring';

import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { hasCue } from '../text/cues';
import type { DataNode } from './data/dataNodes';
import {
  type Element,
  findElements,
  getAttribute,
  getMetaContent,
  getText,
  type HtmlDocument,
} from './htmlDocument';

const MAX_LABEL_LENGTH = 60;
const MAX_URL_LENGTH = 2000;
const MIN_IMAGE_SIDE_PX = 300;
const FOOD_LINK_PATTERN = /\b(?:food|eat|speisen|karte|essen|kaart|gerechten|menu\w*|\w+menu)\b/;
const MEAL_PATTERN =
  /\b(?:breakfast|brunch|lunch|dinner|evening|supper|desserts?|mittag\w*|abend\w*|fruhstuck\w*|midi|soir|almuerzo|cena|pranzo)/;
const SIDE_MENU_PATTERN =
  /\b(?:drinks?|wines?|cocktails?|beers?|bar|kids?|child\w*|catering|party|events?|group|christmas|allerg\w+|nutrition\w*|getranke\w*|wein\w*|vins?|vinos?|vini|boissons|bebidas)\b/;
const UNRELATED_PATTERN =
  /\b(?:privacy|terms|cookie policy|datenschutz|impressum|agb|jobs?|careers?|application|gift|voucher|login|recipes?|blog|toggle|skip)\b/;
const DECORATION_PATTERN =
  /\b(?:logo|icons?|hamburger|toggle|btn|button|arrow|banner|hero|bg|background|thumb\w*|avatar|header|footer)\b/;
const FILE_PATTERN = /\.(?:pdf|jpe?g|png|webp)$/i;

/** The places where a page says that its menu is. */
export interface MenuLinks {
  /** True when the page's address or title calls it a menu. */
  isMenuPage: boolean;
  /** The best link, or several equally good ones, such as "Lunch" and "Dinner". */
  linkUrls: string[];
  /** Like `linkUrls`, for PDFs, frames and linked pictures only. */
  documentUrls: string[];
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

function mentionsMenu(foldedText: string): boolean {
  return hasCue(foldedText.replace('specials', ''), 'menu') || FOOD_LINK_PATTERN.test(foldedText);
}

/** Returns 0 for an unrelated link, and the most for a link to the whole food menu. */
function rankLink(label: string, url: URL, isDocument: boolean, isMenuPage: boolean): number {
  const words = `${label} ${getPathWords(url)}`;
  if (
    UNRELATED_PATTERN.test(words) ||
    /(?:^|\.)(?:facebook|instagram|twitter|youtube|googletagmanager|pinterest)\.com$/.test(
      url.hostname
    ) ||
    url.pathname.startsWith('/maps')
  )
    return 0;
  const isCourse = label.split(' ').length <= 3 && getFoodTextFeatures(label).headingTermCount > 0;
  if (!mentionsMenu(words) && !MEAL_PATTERN.test(label) && !isCourse)
    return (
      Number(
        isDocument &&
          !/\.(?:jpe?g|png|webp)$/i.test(url.pathname) &&
          (isMenuPage || /\.pdf/i.test(url.href))
      ) * 2
    );
  if (SIDE_MENU_PATTERN.test(label || words) && !/\b(?:food|speise)/.test(words)) return 1;
  if (MEAL_PATTERN.test(words) || !mentionsMenu(label || words)) return 3;
  return 4;
}

function selectBestUrls(links: readonly { url: URL; rank: number }[]): string[] {
  const bestRank = links.reduce((maximum, { rank }) => Math.max(maximum, rank), 1);
  return [...new Set(links.filter(({ rank }) => rank === bestRank).map(({ url }) => url.href))];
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
      : { url, rank: mentionsMenu(words) ? 2 : Number(isMenuPage) };
  });
  return selectBestUrls(images);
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
    mentionsMenu(pathWords) ||
    MEAL_PATTERN.test(pathWords) ||
    (pathWords !== '' && hasCue(foldText(title), 'menu'));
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
    return { url, isDocument, rank: rankLink(label, url, isDocument, isMenuPage) };
  });
  const nextLink = findElements(document, 'a', 'link').find(
    (element) =>
      /\bnext\b/.test(getAttribute(element, 'rel', 'class')) &&
      /page\W?\d/i.test(getAttribute(element, 'href'))
  );
  return {
    isMenuPage,
    linkUrls: selectBestUrls(links),
    documentUrls: selectBestUrls(links.filter(({ isDocument }) => isDocument)),
    imageUrls: findImageUrls(document, baseUrl, isMenuPage),
    nextPageUrl: nextLink && resolveUrl(getAttribute(nextLink, 'href'), baseUrl)?.href,
  };
}
