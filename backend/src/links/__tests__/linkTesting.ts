import { expect, onTestFinished } from 'vitest';

import { createPdf, drawSection } from '../../../../dev/links/createPdf';
import { LOOPBACK_NETWORK, startWebsite } from './website';
import { extractLinkedMenu } from '../extractLinkedMenu';

export const DISHES = ['Pad Thai', 'Green Curry', 'Tom Yum Soup', 'Chicken Satay', 'Fried Rice'];

export const renderDishes = (names = DISHES) =>
  `<h2>Mains</h2><ul>${names.map((name) => `<li>${name} <b>$12.50</b>`).join('')}</ul>`;
export const createMenuPdf = (names = DISHES) =>
  createPdf([
    {
      content: drawSection(
        'Mains',
        names.map((name) => [name, '$12.50'])
      ),
    },
  ]);
export const redirectTo = (location) => (_, response) =>
  response.writeHead(302, { location }).end();

export async function serveWebsite(routes) {
  const website = await startWebsite(routes);
  onTestFinished(() => website.close());
  return website;
}

export async function readNames(url, options = {}) {
  const { items } = await extractLinkedMenu(url, { network: LOOPBACK_NETWORK, ...options });
  return items.map(({ name }) => name);
}

export async function readWebsite(routes, path = '/') {
  return readNames((await serveWebsite(routes)).url + path);
}

export async function expectUnreadable(result, expectedReason) {
  await expect(result).rejects.toMatchObject({
    code: 'link_unreadable',
    message: expect.stringMatching(new RegExp(`${expectedReason}.* Try a photo or screenshot`)),
  });
}
