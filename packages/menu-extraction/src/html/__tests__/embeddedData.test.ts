import { describe, expect, it } from 'vitest';

import { readItems, readMenu, renderRows } from './readPage';

const KEYS = ['section', 'name', 'price', 'description'];
const DISHES = [
  { name: 'Margherita', description: 'Tomato, mozzarella', price: 9.5 },
  { name: 'Diavola', description: 'Spicy salami', price: 11.5 },
  { name: 'Genovese', description: 'Pesto, pine nuts', price: 12.25 },
];
const EXPECTED_ROWS = DISHES.map(
  ({ name, description, price }) => `Pizzas | ${name} | ${price.toFixed(2)} | ${description}`
);
const SECTIONS = [{ title: 'Pizzas', items: DISHES }];

const renderJson = (value, type = 'application/json') =>
  `<script type="${type}">${JSON.stringify(value)}</script>`;
const renderSchemaMenu = (dishes) =>
  renderJson(
    {
      '@graph': [
        {
          '@type': 'Restaurant',
          name: 'Da Rosa &amp; Figli',
          hasMenu: {
            '@type': 'Menu',
            hasMenuSection: {
              '@type': 'MenuSection',
              name: 'Pizzas',
              hasMenuItem: dishes.map(({ price, ...dish }) => ({
                '@type': 'MenuItem',
                ...dish,
                offers: { '@type': 'Offer', price, priceCurrency: 'EUR' },
              })),
            },
          },
        },
      ],
    },
    'application/ld+json'
  );

function renderNextChunks(value) {
  const rows = `1:I[12,[],""]\n2:${JSON.stringify(['$', 'div', null, value])}\n`;
  return [rows.slice(0, 90), rows.slice(90)]
    .map((chunk) => `<script>self.__next_f.push([1,${JSON.stringify(chunk)}])</script>`)
    .join('');
}

describe('data in the page', () => {
  it.each(
    Object.entries({
      'JSON-LD': renderSchemaMenu(DISHES),
      __NEXT_DATA__: renderJson({
        props: {
          pageProps: { navigation: [{ title: 'Home', description: 'Start' }], sections: SECTIONS },
        },
      }),
      'a Next.js stream': renderNextChunks({ sections: SECTIONS }),
      'Wix data with references': renderJson({
        appsWarmupData: {
          sections: [{ id: 's', name: 'Pizzas', itemIds: ['0', '1', '2'] }],
          items: DISHES.map(({ name, description, price }, index) => ({
            id: String(index),
            name: { en_US: name },
            description: { en_US: description },
            priceInfo: { price: price.toFixed(2) },
          })),
        },
      }),
      'prices in cents': renderJson(
        DISHES.map(({ price, ...dish }) => ({
          ...dish,
          category: { name: 'Pizzas' },
          priceCents: price * 100,
          modifiers: [{ name: 'Olives', priceCents: 100 }],
        }))
      ),
      'cents beside a currency': renderJson({
        currency: 'USD',
        pizzas: DISHES.map((dish) => ({ ...dish, price: dish.price * 100 })),
      }),
      'an attribute': `<div data-page="${JSON.stringify({ SECTIONS }).replaceAll('"', '&quot;')}"></div>`,
      'JSON.parse': `<script>window.state = JSON.parse(${JSON.stringify(JSON.stringify(SECTIONS))})</script>`,
      'an object literal': `<script>addEventListener('load', () => { const menu = { pizzas: [ // Updated weekly
      ${DISHES.map(({ name, description, price }) => `{ name: '${name}', desc: \`${description}\`, image: load(), prices: { small: ${price}, large: 20 }, },`).join('')} ] }; })</script>`,
      'rows in a literal': `<script>const MENU = [{ category: 'Pizzas', items: ${JSON.stringify(DISHES.map(Object.values))} }]</script>`,
    })
  )('reads %s', (_, page) => {
    expect(readItems(`<div id="root"></div>${page}`, KEYS)).toEqual(EXPECTED_ROWS);
  });

  it('runs no script', () => {
    const page = `<script>globalThis.hasRun = true; const menu = [{ name: (globalThis.hasRun = 'Pizza'), get price() { globalThis.hasRun = true } }]</script>`;
    expect(readMenu(page)).toBeNull();
    expect(globalThis.hasRun).toBeUndefined();
  });

  it('reads the markup when a script is malformed', () => {
    const markup = renderRows(EXPECTED_ROWS, (_, name, price) => `<p>Pizza ${name} ${price}</p>`);
    expect(
      readItems(
        `<script type="application/ld+json">{"price":</script><script>{ price: ) </script>${markup}`
      )
    ).toHaveLength(3);
  });

  it('reads the restaurant, diets and allergens', () => {
    const menu = readMenu(
      renderSchemaMenu([
        {
          ...DISHES[0],
          suitableForDiet: 'https://schema.org/GlutenFreeDiet',
          allergens: ['celery'],
        },
      ])
    );
    expect(menu).toMatchObject({
      restaurantName: 'Da Rosa & Figli',
      items: [{ dietMarks: ['gluten free'], description: 'Tomato, mozzarella, celery' }],
    });
  });

  it('prefers whichever of markup and data has the whole menu', () => {
    const renderMarkup = (rows) =>
      `<h2>Pizzas</h2>${renderRows(rows, (_, name, price) => `<p>${name} ${price}</p>`)}`;
    expect(
      readItems(renderSchemaMenu(DISHES) + renderMarkup(EXPECTED_ROWS.slice(0, 1)), KEYS)
    ).toEqual(EXPECTED_ROWS);
    expect(
      readItems(renderSchemaMenu(DISHES.slice(2)) + renderMarkup(EXPECTED_ROWS), KEYS)
    ).toEqual(['Pizzas | Margherita | 9.50', 'Pizzas | Diavola | 11.50', EXPECTED_ROWS[2]]);
  });
});
