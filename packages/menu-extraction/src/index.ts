export { extractMenu, loadMenuExtraction, type MenuSource } from './extractMenu';
