export {
  extractMenu,
  loadMenuExtraction,
  type MenuSource,
  readImageMenu,
  readPdfMenu,
} from './extractMenu';
export { detectFileKind } from './fileKind';

export { readHtmlPage } from './html/readHtmlPage';
export { createLimitError, createLinkError, MAX_PAGE_COUNT } from './linkLimits';
