import { describe, expect, it } from 'vitest';

import { readItems, readMenu, renderRows } from './readPage';

const ROWS = [
  'Pad Thai | $13.50 | Rice noodles, egg, peanuts',
  'Green Curry | $14.00 | Coconut milk, bamboo shoots',
  'Tom Yum | $9.00 | Prawns, lemongrass',
  'Chicken Satay | $8.50 | With peanut sauce',
  'Spring Rolls | $6.50 | Cabbage, glass noodles',
  'Fried Rice | $11.00 | Egg, spring onions',
  'Papaya Salad | $9.50 | Lime, dried shrimp',
  'Mango Sticky Rice | $7.00 | Coconut cream, sesame',
];
const renderCard = (name, price, description = '', extra = '') =>
  `<div class="c"><h3>${name}</h3><p>${description}</p><span>${price}</span>${extra}</div>`;
const MENU = `<main><section><h2>Mains</h2>${renderRows(ROWS, renderCard)}</section></main>`;

describe('text around the dishes', () => {
  const renderAside = (title, rows, renderRow) =>
    `<div><h2>${title}</h2>${renderRows(rows, renderRow)}</div>`;

  it.each([
    renderAside(
      'More to explore',
      ['Pizza Palace', 'Taco Loco', 'Burger Barn'],
      (name) => `<div><h4>${name}</h4><i>$1.99 Delivery Fee</i></div>`
    ),
    renderAside(
      'Why us',
      ['Fresh Bread', 'Great Coffee', 'Natural Wine'],
      (name) => `<div><h4>${name}</h4><p>From three streets away.</p></div>`
    ),
    renderAside(
      'Coupons',
      ['Egg Roll | $25', 'Soda | $35'],
      (name, amount) => `<div><b>Free ${name} with purchase of ${amount}</b></div>`
    ),
    renderAside('Formules', ['Entrée + Plat | $24.00', 'Plat + Dessert | $22.00'], renderCard),
    renderAside(
      'Filter the menu',
      'Celery Eggs Fish Milk Mustard Peanuts Sesame Soya'.split(' '),
      (name) => `<div><b>${name}</b></div>`
    ),
  ])('is no dish: %s', (aside) => {
    expect(readItems(aside + MENU)).toEqual(ROWS);
  });

  it.each(['Out of stock', '12 reviews', '#1 most liked', 'Original price was: $19.00.'])(
    'is no description: %s',
    (status) => {
      const renderRow = (...cells) => renderCard(...cells, `<div>${status}</div>`);
      expect(readItems(renderRows(ROWS, renderRow))).toEqual(ROWS);
    }
  );

  it.each(['Add chicken $6, shrimp $8 or salmon $10', 'Served with rice. Small portions $9'])(
    'does not make a dish of the heading above it: %s',
    (note) => {
      const renderSection = (title, rows, text = '') =>
        `<h2>${title}</h2><div><em>${text}</em></div><div>${renderRows(rows, (name, price, description) => `<b>${name}</b> ${price}<br>${description}<br><br>`)}</div>`;
      const page =
        renderSection('to begin', ROWS.slice(0, 4)) + renderSection('Greens', ROWS.slice(4), note);
      expect(readItems(page, ['section', 'name', 'price', 'description'])).toEqual(
        ROWS.map((row, index) => `${index < 4 ? 'to begin' : 'Greens'} | ${row}`)
      );
    }
  );
});

describe('a dish', () => {
  it('keeps its description in a table whose empty cells hold a paragraph', () => {
    let itemNumber = 0;
    const renderRow = (...cells) =>
      `<tr>${cells.map((cell) => `<td><p>${cell}&nbsp;</p>`).join('')}`;
    const table = renderRows(
      ROWS,
      (name, price, description) =>
        renderRow(++itemNumber, `<b>${name}</b>`, '') + renderRow('', description, price)
    );
    expect(readItems(`<table>${table}</table>`)).toEqual(ROWS);
  });

  it('has its variant rows in its description and the first price', () => {
    const renderRow = (name, price, description) =>
      `<tr><td><b>${name}</b><br>${description}<td>${price}`;
    const variants = '<tr><td>Chicken<td>$18.00<tr><td>Steak<td>$21.00<tr><td>Shrimp<td>$22.00';
    const table =
      renderRow('Fajitas Rancheras', '', 'Onions') + variants + renderRows(ROWS, renderRow);
    expect(readItems(`<table>${table}</table>`)).toEqual([
      'Fajitas Rancheras | $18.00 | Onions, Chicken, Steak, Shrimp',
      ...ROWS,
    ]);
  });

  it.each(['<h3 class="s">With prawns</h3>', '<div class="subsection-title">Large prawns</div>'])(
    'keeps the food of its subsection: %s',
    (heading) => {
      const cards = renderRows(ROWS, renderCard).replaceAll('h3>', 'h4>');
      const { items } = readMenu(`<h2 class="section-title">Mains</h2>${heading}${cards}`);
      expect(items[0].section).toContain('prawns');
    }
  );

  it('keeps its name after a badge', () => {
    const renderRow = (name, price, description) =>
      `<li><div>${name.includes('Rice') ? '<span class="b">Signature</span>' : ''}<span class="x">${name}</span></div><div class="y">${description.replace(',', '')}</div><div>${price}</div>`;
    expect(readItems(`<ul>${renderRows(ROWS, renderRow)}</ul>`, ['name'])).toEqual(
      ROWS.map((row) => row.split(' | ')[0])
    );
  });

  it('has raised numbers as codes, not as a price', () => {
    const { items } = readMenu(
      renderRows(ROWS, (name, ...cells) => renderCard(`${name}<sup>1,3,A</sup>`, ...cells))
    );
    expect(items[0]).toMatchObject({ name: 'Pad Thai', price: '$13.50' });
  });
});

describe('serialized state', () => {
  const items = ROWS.map((row, id) => {
    const [name, price, description] = row.split(' | ');
    return { id, name, price, description };
  });
  const sections = [{ name: 'Mains', items }];
  const renderJson = (value, attributes = '') =>
    `<script type="application/json" ${attributes}>${JSON.stringify(value)}</script>`;
  const mapChildren = (value, convert) =>
    Array.isArray(value)
      ? value.map(convert)
      : typeof value === 'object'
        ? Object.fromEntries(Object.entries(value).map(([key, child]) => [key, convert(child)]))
        : value;
  const encodeAstroValue = (value) => [
    Number(Array.isArray(value)),
    mapChildren(value, encodeAstroValue),
  ];

  function encodeNuxtPayload(root) {
    const payload = [['Reactive', 1]];
    const addValue = (value) => {
      const index = payload.push(null) - 1;
      payload[index] = mapChildren(value, addValue);
      return index;
    };
    addValue(root);
    return payload;
  }

  const createApolloCache = (itemFields = {}) => ({
    ...Object.fromEntries(
      items.map((item) => [`Dish:${item.id}`, { __typename: 'Dish', ...item, ...itemFields }])
    ),
    'Group:1': {
      __typename: 'Group',
      name: 'Mains',
      items: items.map(({ id }) => ({ __ref: `Dish:${id}` })),
    },
    'Allergen:1': { __typename: 'Allergen', name: 'Mustard' },
  });

  it.each(
    Object.entries({
      'Nuxt 3': renderJson(encodeNuxtPayload({ sections }), 'id="__NUXT_DATA__"'),
      'Nuxt 2': `<script>window.__NUXT__=(function(a){return ${JSON.stringify({ sections }).replace('"$9.00"', 'a')}}("$9.00"))</script>`,
      Astro: `<astro-island props='${JSON.stringify(mapChildren({ sections }, encodeAstroValue))}'></astro-island>`,
      Apollo: renderJson({ props: { apolloState: createApolloCache() } }),
      'URL-encoded JSON': `<script type="application/json">${encodeURIComponent(JSON.stringify(sections))}</script>`,
      'items beside their options': renderJson({
        categories: [{ id: 'c', name: 'Mains' }],
        items: [
          ...items.map((item) => ({ ...item, categoryId: 'c' })),
          { id: 'k', name: 'Ketchup', price: '$0.50' },
        ],
        modifierOptions: [{ id: 'k' }],
      }),
    })
  )('is read from %s', (_, page) => {
    expect(readItems(page, ['section', 'name', 'price', 'description'])).toEqual(
      ROWS.map((row) => `Mains | ${row}`)
    );
  });

  it('gives a shared allergen to every dish that refers to it', () => {
    const cache = createApolloCache({
      allergens: [{ __ref: 'Allergen:1' }],
      group: { __ref: 'Group:1' },
    });
    expect(readItems(renderJson(cache))).toEqual(ROWS.map((row) => `${row}, Mustard`));
  });

  it.each([[[['Ref', 0]]], [[Array(2000).fill(0)]]])(
    'is ignored when it refers only to itself',
    (payload) => {
      expect(readItems(MENU + renderJson(payload, 'id="__NUXT_DATA__"'))).toEqual(ROWS);
    }
  );
});
