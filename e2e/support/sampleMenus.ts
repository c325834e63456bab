import { fileURLToPath } from 'node:url';

export function getSampleMenuPath(menuName: string): string {
  return fileURLToPath(new URL(`../../dev/sample-menus/${menuName}.jpg`, import.meta.url));
}
