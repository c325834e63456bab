import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import {
  createMenuPdf,
  DISHES,
  expectUnreadable,
  readNames,
  readWebsite,
  redirectTo,
  renderDishes,
  serveWebsite,
} from './linkTesting';

const LUNCH_DISHES = ['Club Sandwich', 'Caesar Salad', 'Tomato Soup'];
const FEATURED_DISHES = renderDishes(DISHES.slice(0, 3));
const renderHome = (body) =>
  `<title>Siam Garden</title><body><nav><a href="/about">About</a><a href="/wine">Wine menu</a><a href="/privacy.pdf">Privacy</a></nav>${body}`;
const photo = await readFile(
  new URL('../../../../dev/sample-menus/thai-kitchen.jpg', import.meta.url)
);

describe('a home page', () => {
  it.each([
    ['<a href="/p/2">Our menu</a>', '/p/2', renderDishes()],
    ['<a href="/speisekarte.html"><img src="a.svg"></a>', '/speisekarte.html', renderDishes()],
    ['<a href="/お品書き">見る</a>', '/お品書き', renderDishes()],
    ['<base href="/site/"><a href="c.html#top">La carta</a>', '/site/c.html', renderDishes()],
    ['<meta http-equiv="refresh" content="0; URL=/start">', '/start', renderDishes()],
    [
      '<script type="application/ld+json">{"@type":"Restaurant","hasMenu":"/m"}</script>',
      '/m',
      renderDishes(),
    ],
    ['<a href="/files/a1.pdf">Download</a>', '/files/a1.pdf', createMenuPdf()],
    ['<object data="/files/a1.pdf"></object>', '/files/a1.pdf', createMenuPdf()],
    ['<iframe src="/viewer.html?file=/a1.pdf"></iframe>', '/a1.pdf', createMenuPdf()],
    [`${FEATURED_DISHES}<a href="/menu">See the full menu</a>`, '/menu', renderDishes()],
  ])('leads to its menu through %s', async (markup, menuPath, menu) => {
    const website = await serveWebsite({ '/': renderHome(markup), [menuPath]: menu });
    expect(await readNames(website.url)).toEqual(DISHES);
    expect(website.requestedPaths).toEqual(['/', menuPath]);
  });

  it('resolves a link against the address after redirects', async () => {
    expect(
      await readWebsite({
        '/': redirectTo('/en/'),
        '/en/': renderHome('<a href="menu">Menu</a>'),
        '/en/menu': renderDishes(),
      })
    ).toEqual(DISHES);
  });

  it('leads to the PDF of its menu page', async () => {
    const routes = {
      '/': renderHome('<a href="/menu">Menu</a>'),
      '/menu': renderHome('<a href="/a.pdf">Open</a>'),
      '/a.pdf': createMenuPdf(),
    };
    expect(await readWebsite(routes)).toEqual(DISHES);
  });

  it('leads to the pictures of its menu page', async () => {
    const website = await serveWebsite({
      '/': renderHome('<a href="/menu">Menu</a>'),
      '/menu': renderHome(
        '<img src="/logo.png"><img src="/s.jpg" srcset="/s.jpg 300w, /l.jpg 1200w">'
      ),
      '/l.jpg': photo,
    });
    expect(await readNames(website.url)).toContainEqual(expect.stringMatching(/satay/i));
    expect(website.requestedPaths).toEqual(['/', '/menu', '/l.jpg']);
  });

  it.each([
    [
      '<script src="/js/menu-data.js"></script>',
      '/js/menu-data.js',
      (json) => `const menu = ${json}; root.innerHTML = '<div class="a">';`,
    ],
    ['<script>fetch("data/menu.json").then(render)</script>', '/data/menu.json', (json) => json],
  ])('leads to the data that its menu page loads with %s', async (markup, path, renderFile) => {
    const json = JSON.stringify({ mains: DISHES.map((name) => ({ name, price: 12.5 })) });
    expect(
      await readWebsite({
        '/': renderHome('<a href="/menu">Menu</a>'),
        '/menu': renderHome(markup),
        [path]: renderFile(json),
      })
    ).toEqual(DISHES);
  });

  it('is not followed beyond one link', async () => {
    const website = await serveWebsite({
      '/': '<a href="/menu">Menu</a>',
      '/menu': '<a href="/food">Food menu</a>',
      '/food': renderDishes(),
    });
    await expectUnreadable(readNames(website.url), "couldn't find a menu");
    expect(website.requestedPaths).toEqual(['/', '/menu']);
  });

  it('is the menu when it links to no other', async () => {
    const links =
      '<a href="#menu">Menu</a><a href="/story">Our food</a><a href="/brunch">Brunch</a>';
    expect(
      await readWebsite({
        '/': renderHome(links + renderDishes()),
        '/story': '<p>We love cooking.',
      })
    ).toEqual(DISHES);
  });
});

describe('the whole menu or none of it', () => {
  it('joins menus of equal standing', async () => {
    const routes = {
      '/': renderHome('<a href="/a.pdf">Lunch menu</a><a href="/b">Dinner</a>'),
      '/a.pdf': createMenuPdf(LUNCH_DISHES),
      '/b': renderDishes(),
    };
    expect(await readWebsite(routes)).toEqual([...LUNCH_DISHES, ...DISHES]);
    await expectUnreadable(readWebsite({ ...routes, '/b': undefined }), 'error 404');
  });

  it('reads every page of a paginated menu, up to 12', async () => {
    const renderPage = (number) =>
      `${renderDishes(LUNCH_DISHES)}<a rel="next" href="/menu?page=${number + 1}">›</a>`;
    const routes = Object.fromEntries(
      Array.from({ length: 12 }, (_, index) => [`/menu?page=${index + 1}`, renderPage(index + 1)])
    );
    const { url } = await serveWebsite({ ...routes, '/menu?page=13': renderDishes() });
    expect(await readNames(`${url}/menu?page=2`)).toEqual([...LUNCH_DISHES, ...DISHES]);
    await expectUnreadable(readNames(`${url}/menu?page=1`), 'more than 12 pages');
  });

  it.each([
    ['error 404', undefined],
    ['only some dishes', '<div id="root"></div>'],
  ])('does not pass off featured dishes as the menu (%s)', async (expectedReason, menuPage) => {
    await expectUnreadable(
      readWebsite({
        '/': renderHome(`${FEATURED_DISHES}<a href="/menu">Menu</a>`),
        '/menu': menuPage,
      }),
      expectedReason
    );
  });
});
