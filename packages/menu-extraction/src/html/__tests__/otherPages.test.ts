import { describe, expect, it } from 'vitest';

import { readMenu, renderRows } from './readPage';

const PROSE =
  'We arrived late on a rainy evening and were shown to a table by the window, where we spent a long time talking about the trip, the people we had met along the way and everything that we still hoped to see before going home.';
const renderProducts = (rows, button = 'Add to cart') =>
  renderRows(
    rows,
    (name, price) =>
      `<div class="product"><h3><a href="/p">${name}</a></h3><span class="price">${price}</span><button>${button}</button></div>`
  );
const renderList = (texts) => `<ul>${texts.map((text) => `<li>${text}</li>`).join('')}</ul>`;
const DISH_NAMES = [
  'Pad Thai',
  'Green Curry',
  'Mango Sticky Rice',
  'Tom Yum Soup',
  'Chicken Satay',
];

describe('pages that are not menus', () => {
  it.each(
    Object.entries({
      'Banana bread': `<h1>Banana bread</h1><h2>Ingredients</h2>${renderList(['3 bananas', '2 eggs', '1.5 cups flour', '1 tsp baking soda', 'Butter'])}<h2>Method</h2>${renderList(['Preheat the oven to 180.', 'Whisk the eggs.', 'Bake for 50 minutes.'])}`,
      'Cheap chili - Thrifty Kitchen': `<h2>Ingredients</h2>${renderList(['1 Tbsp olive oil $0.16', '1 onion $0.32', '1 lb ground beef $4.99', '2 cups kidney beans $1.20', '1 tsp cumin $0.10'])}<h2>Instructions</h2><p>Simmer for 30 minutes.</p>`,
      'Thai recipes | Nok’s Kitchen': `<h2>Mains</h2>${DISH_NAMES.map((name) => `<article><h3><a href="/r">${name}</a></h3><p>Ready in 30 minutes</p></article>`).join('')}`,
      'Nok’s Kitchen': `<h2>Latest posts</h2>${DISH_NAMES.map((name) => `<article><h3><a href="/r">${name}</a></h3><p>Posted on 3 May 2025 · 4 comments</p><a href="/r">Read more</a></article>`).join('')}`,
      'A week in Bangkok': DISH_NAMES.map(
        (name) => `<h2>${name}</h2><p>${PROSE}</p><p>Price: $3.50</p>`
      ).join(''),
      'The 5 best dishes in Thailand': DISH_NAMES.map(
        (name) => `<h2>${name}</h2><p>A classic with lime and chilli.</p>`
      ).join(''),
      'Siam Garden Restaurant: worth the wait': `<h1>Worth the wait</h1>${DISH_NAMES.map((name) => `<p>The ${name} ($14) was better than I had expected, and my friend finished it.</p>`).join('')}`,
      'Siam Garden Restaurant - 212 reviews': DISH_NAMES.map(
        (name, index) =>
          `<div><h4>Great ${name}!</h4><span>4.${index}</span><p>I loved the ${name} and we will be back.</p></div>`
      ).join(''),
      'Dairy & eggs | FreshMart': renderProducts([
        'Whole Milk 1 l | $1.49',
        'Cheddar Cheese 200 g | $3.29',
        'Free Range Eggs 12 pack | $4.10',
        'Greek Yogurt 500 g | $2.50',
        'Butter 250 g | $2.99',
      ]),
      'Green Farm': renderProducts([
        'Tomatoes | $2.49',
        'Carrots | $1.29',
        'Bananas | $0.99',
        'Broccoli | $1.99',
        'Red Apples | $2.99',
        'Potatoes | $1.50',
      ]),
      'Tiefkühlpizza online kaufen': `${renderProducts(['Pizza Salami 320 g | 2,99 €', 'Pizza Margherita 300 g | 2,79 €', 'Lasagne 400 g | 3,49 €'], 'In den Warenkorb')}<footer>Versandkosten</footer>`,
      'Shop | Cocoa & Co': `<p>Free shipping over $50</p>${renderProducts(['Dark Chocolate Bar | $8.00', 'Hazelnut Truffles | $18.00', 'Hot Chocolate Mix | $14.00', 'Gift Card | $25.00'])}`,
      Cookware: renderProducts([
        'Pizza Stone | $39.00',
        'Pasta Machine | $79.00',
        'Coffee Grinder | $45.00',
        'Salad Spinner | $19.00',
        'Waffle Iron | $59.00',
      ]),
      'Menu of treatments | Lotus Spa': renderProducts([
        'Swedish Massage | $80',
        'Honey Facial | $65',
        'Manicure | $30',
        'Hot Stone Therapy | $95',
        'Eyebrow Shaping | $18',
      ]),
      'Thai cuisine - Wikipedia': `<p>${PROSE}</p><h2>Soups</h2>${renderList(DISH_NAMES)}<h2>Desserts</h2>${renderList(DISH_NAMES)}`,
      'Your order': `<table>${renderRows(['Pad Thai | $13.00', 'Green Curry | $14.00', 'Tom Yum | $9.00', 'Subtotal | $36.00', 'Tax | $3.00', 'Total | $39.00'], (name, price) => `<tr><td>${name}<td>${price}`)}</table>`,
      'Contact | Siam Garden Restaurant':
        '<h1>Contact</h1><table><tr><td>Lunch<td>11.30 - 14.30<tr><td>Dinner<td>17.00 - 22.00<tr><td>Sunday brunch<td>10.00 - 14.00</table><p>Tel. 555 0100</p>',
      'Just a moment...': '<noscript>Enable JavaScript and cookies to continue</noscript>',
    })
  )('rejects "%s"', (title, body) => {
    expect(readMenu(body, title)).toBeNull();
  });

  it.each([
    'Order online | Siam Garden',
    'Siam Garden: family recipes since 1988',
    'The best place to eat in Leeds | Siam Garden',
  ])('accepts the menu titled "%s"', (title) => {
    const body = `<h2>Mains</h2>${renderProducts(DISH_NAMES.map((name) => `${name} | $12.00`))}<aside><p>Subtotal $0.00</p><p>Total $0.00</p></aside><footer>Sort by</footer>`;
    expect(readMenu(body, title).items.map(({ name }) => name)).toEqual(DISH_NAMES);
  });
});
