export { extractMenu, loadMenuExtraction, readImageMenu, readPdfMenu } from './extractMenu';
export { detectFileKind } from './fileKind';

export type { MenuLinks } from './html/menuLinks';
export { type HtmlPage, readHtmlPage } from './html/readHtmlPage';
export { createLimitError, createLinkError, isLimitError, MAX_PAGE_COUNT } from './linkLimits';
