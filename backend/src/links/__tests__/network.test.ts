// Every URL and DNS answer here is that of a server that the test starts on loopback.
import { describe, expect, it, vi } from 'vitest';

import { LOOPBACK_NETWORK } from './website';
import { isPublicAddress } from '../network';
import {
  DISHES,
  expectUnreadable,
  readNames,
  redirectTo,
  renderDishes,
  serveWebsite,
} from './linkTesting';

describe('isPublicAddress', () => {
  it.each(['93.184.215.14', '172.32.0.1', '2a00:1450::1'])('accepts %s', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });

  it.each(
    `0.0.0.0 10.1.2.3 100.64.0.1 127.8.9.10 169.254.1.1 172.31.255.255 192.0.2.1 192.168.0.1 198.18.0.1 224.0.0.1 255.255.255.255
     :: ::1 ::ffff:10.0.0.1 ::10.0.0.1 64:ff9b::a00:1 2001::1 2001:db8::1 2002:a00:1:: fd00::1 fe80::1%eth0 fec0::1 ff02::1 0x7f.1 menu`.split(
      /\s+/
    )
  )('rejects %s', (address) => {
    expect(isPublicAddress(address)).toBe(false);
  });
});

describe('the address guard', () => {
  it.each(['127.0.0.1', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'])(
    'refuses %s by default',
    async (host) => {
      const website = await serveWebsite({ '/': renderDishes() });
      await expectUnreadable(
        readNames(`http://${host}:${website.port}/`, { network: undefined }),
        'public website'
      );
      expect(website.requestedPaths).toEqual([]);
    }
  );

  it.each(['http', 'https'])(
    'refuses an %s host that resolves to a private address',
    async (scheme) => {
      const website = await serveWebsite({ '/': renderDishes() });
      const network = { ...LOOPBACK_NETWORK, isAllowedAddress: isPublicAddress };
      await expectUnreadable(
        readNames(`${scheme}://localhost:${website.port}/`, { network }),
        'public website'
      );
      expect(website.requestedPaths).toEqual([]);
    }
  );

  it('resolves a host once and checks every address of the answer', async () => {
    const website = await serveWebsite({ '/': renderDishes() });
    const network = {
      resolveHost: vi.fn(async () => ['127.0.0.1', '127.0.0.1']),
      isAllowedAddress: vi.fn(() => true),
    };
    expect(await readNames(`http://localhost:${website.port}/`, { network })).toEqual(DISHES);
    expect(network.resolveHost).toHaveBeenCalledExactlyOnceWith('localhost');

    network.isAllowedAddress.mockReturnValueOnce(true).mockReturnValueOnce(false);
    await expectUnreadable(
      readNames(`http://localhost:${website.port}/`, { network }),
      'public website'
    );
  });

  it.each([
    ['redirect', redirectTo],
    ['link', (url) => `<a href="${url}">Menu</a>`],
    ['frame', (url) => `<body><iframe src="${url}"></iframe>`],
    ['picture', (url) => `<body><img src="${url}">`],
  ])('checks the target of a %s', async (_, createRoute) => {
    const privateWebsite = await serveWebsite({ '/menu': renderDishes() });
    const website = await serveWebsite({ '/': createRoute(`${privateWebsite.url}/menu`) });
    const network = {
      ...LOOPBACK_NETWORK,
      isAllowedAddress: () => website.requestedPaths.length === 0,
    };
    await expectUnreadable(readNames(website.url, { network }), 'public website');
    expect(website.requestedPaths).toEqual(['/']);
    expect(privateWebsite.requestedPaths).toEqual([]);
  });
});
