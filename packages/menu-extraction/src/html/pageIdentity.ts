import { foldText } from '@dishvane/core';

import { hasCue } from '../text/cues';
import { type DataNode, getSchemaType } from './data/dataNodes';
import {
  convertHtmlToText,
  findElements,
  getAttribute,
  getMetaContent,
  getText,
  type HtmlDocument,
} from './htmlDocument';

export const RESTAURANT_TYPE_PATTERN =
  /Restaurant|FoodEstablishment|CafeOrCoffeeShop|BarOrPub|Bakery|IceCreamShop/;
const MAX_TITLE_LENGTH = 300;
const GENERIC_TITLE_PATTERN =
  /^(?:our|the|la|unsere|notre|nuestra|food|full|dinner|lunch|home|index|welcome|start(?:seite)?|accueil|inicio|document|untitled|\W)*$/;

/** What a page says about itself. */
export interface PageIdentity {
  title: string;
  /** ISO 639-1 code, or an empty string. */
  language: string;
  /** The schema.org types in JSON-LD and microdata, separated by spaces. */
  schemaTypes: string;
  restaurantName: string | null;
}

/** Returns the part of "Dinner menu | Casa Lola" that is not about the page. */
function findNameInTitle(title: string): string | undefined {
  const parts = title.split(/ [-–—·•»:/]+ |[|｜]|: /).map((part) => part.trim());
  const isName = (part: string) =>
    !hasCue(foldText(part), 'menu') &&
    (/[^\0-\u024f]/.test(part) || !GENERIC_TITLE_PATTERN.test(foldText(part)));
  return parts.find(isName) ?? parts.map((part) => part.replace(/^menu | menu$/i, '')).find(isName);
}

export function readPageIdentity(document: HtmlDocument, nodes: readonly DataNode[]): PageIdentity {
  const [titleElement] = findElements(document, 'title');
  const [htmlElement] = findElements(document, 'html');
  const title = titleElement ? getText(titleElement).slice(0, MAX_TITLE_LENGTH) : '';
  const schemaName = nodes.find((node) => RESTAURANT_TYPE_PATTERN.test(getSchemaType(node)))?.object
    .name;
  const types = [
    ...nodes.map(getSchemaType),
    ...document.elements.map((element) => getAttribute(element, 'itemtype')),
  ];
  return {
    title,
    language: htmlElement ? getAttribute(htmlElement, 'lang').slice(0, 2).toLowerCase() : '',
    schemaTypes: [...new Set(types)].join(' '),
    restaurantName:
      typeof schemaName === 'string'
        ? convertHtmlToText(schemaName.slice(0, MAX_TITLE_LENGTH))
        : (findNameInTitle(getMetaContent(document, 'og:site_name').slice(0, MAX_TITLE_LENGTH)) ??
          findNameInTitle(title) ??
          null),
  };
}
