import { describe, expect, it } from 'vitest';

import { readItems, readMenu, renderRows } from './readPage';

const ROWS = [
  'Pad Thai | $13.50 | Rice noodles, egg, peanuts',
  'Green Curry | $14.00 | Coconut milk, bamboo shoots',
  'Tom Yum | $9.00 | Prawns, lemongrass',
];
const renderCard = (name, price, description = '', extra = '') =>
  `<div class="c"><h3>${name}</h3><p>${description}</p><span>${price}</span>${extra}</div>`;
const CARDS = renderRows(ROWS, renderCard);

describe('prices', () => {
  it.each([
    ['<span>$</span><span>12</span><span>.95</span>', '$12.95'],
    ['<sup>$</sup>12<sup>95</sup>', '$12.95'],
    ['<del>$15.00</del> <ins>$12.95</ins>', '$12.95'],
    ['<bdi>12,95&nbsp;<span class="symbol">&euro;</span></bdi>', '12,95 €'],
    ['Small $8.00 / Large $11.00', '$8.00'],
    ['Price: Rs. 250', 'Rs. 250'],
    ['1,280円（税込1,408円）', '1,280円'],
    ['Market price', null],
  ])('reads %s', (markup, expectedPrice) => {
    expect(readMenu(CARDS + renderCard('Lobster Roll', markup)).items.slice(3)).toMatchObject([
      { name: 'Lobster Roll', price: expectedPrice },
    ]);
  });

  it.each([
    '<h2>Tacos, 4.00 each</h2><ul><li>Carnitas</li><li>Shrimp</li><li>Mushroom</li></ul>',
    '<p><b>Tacos</b></p><p>4.00</p><p class="a">Carnitas</p><p class="a">Shrimp</p><p class="a">Mushroom</p>',
    '<h2>Tacos</h2><p>4.00 each</p><h4>Carnitas</h4><h4>Shrimp</h4><h4>Mushroom</h4>',
  ])('gives a group its price in %s', (markup) => {
    expect(
      readItems(`<section><h2>Mains</h2>${CARDS}</section><section>${markup}</section>`, [
        'section',
        'name',
        'price',
      ]).slice(3)
    ).toEqual(['Tacos | Carnitas | 4.00', 'Tacos | Shrimp | 4.00', 'Tacos | Mushroom | 4.00']);
  });

  it('tells prices from numbers in names, quantities and calories', () => {
    const rows = [
      'Chicken 65 | 9.50 | 480',
      'Ribeye 300 g | 28.00 | 910',
      '6 wings | 7.50 | 620',
      'Cola 0,33 l | 3.20 | 139',
    ];
    const table = renderRows(rows, (name, price, kcal) => `<tr><td>${name}<td>${kcal}<td>${price}`);
    expect(readItems(`<table>${table}</table>`)).toEqual([
      'Chicken 65 | 9.50',
      'Ribeye | 28.00',
      '6 wings | 7.50',
      'Cola | 3.20',
    ]);
  });

  it('reads several items on one line and in one row', () => {
    expect(
      readItems(
        '<h2>Sides</h2><p>Fries $4 | Coleslaw $3 | Onion rings $5</p><table><tr><td>Espresso<td>$2<td>Latte<td>$4<tr><td>Tea<td>$2<td>Cola<td>$3</table>'
      )
    ).toEqual([
      'Fries | $4',
      'Coleslaw | $3',
      'Onion rings | $5',
      'Espresso | $2',
      'Latte | $4',
      'Tea | $2',
      'Cola | $3',
    ]);
  });

  it('reads lines that start with their price', () => {
    expect(
      readItems('<p>$9.50 Cheeseburger<br>$7.00 Hot Dog<br>$4.25 Fries<br>$5.00 Milkshake</p>')
    ).toEqual(['Cheeseburger | $9.50', 'Hot Dog | $7.00', 'Fries | $4.25', 'Milkshake | $5.00']);
  });

  it('pairs a column of names with a column of prices', () => {
    const table = '<table><tr><td>Pad Thai<br>Green Curry<br>Tom Yum<td>$13<br>$14<br>$9</table>';
    expect(readItems(table)).toEqual(['Pad Thai | $13', 'Green Curry | $14', 'Tom Yum | $9']);
  });

  it.each([
    (name, price, text) => `<div data-price="${price}"><h3>${name}</h3><p>${text}</p></div>`,
    (name, price, text) =>
      renderCard(
        name,
        `<select><option>Size<option>Small - ${price}<option>Large - $20</select>`,
        text
      ),
    (name, price, text) => renderCard(name, `<button>Add to cart - ${price}</button>`, text),
    (name, price, text) => `<p><strong>${name}</strong> (${price}): ${text}</p>`,
    (name, price, text) => `<p>${name} - ${price} - ${text}</p>`,
  ])('finds a price in an attribute, a control or the middle of a line (%#)', (renderRow) => {
    expect(readItems(renderRows(ROWS, renderRow))).toEqual(ROWS);
  });

  it('keeps a vintage in the name of a wine', () => {
    const wines = [
      'Chablis 2021 | 48',
      'Rioja Reserva 2018 | 39',
      'Barolo 2016 | 85',
      'Prosecco | 30',
    ];
    expect(
      readItems(
        `<h2>Wine</h2><table>${renderRows(wines, (name, price) => `<tr><td>${name}<td>${price}`)}</table>`
      )
    ).toEqual(wines);
  });
});

describe('item boundaries', () => {
  it('keeps variants and add-ons with their dish', () => {
    const variants = '<ul><li>Chicken <b>$12.00</b></li><li>Shrimp <b>$15.00</b></li></ul>';
    const items = readMenu(
      CARDS +
        renderCard('Fried Rice', '', 'Egg, onion', variants) +
        renderCard('Papaya Salad', '$8.00', 'Lime, chilli', '<p>Add crab $4.00</p>')
    ).items;
    expect(items.slice(3)).toMatchObject([
      { name: 'Fried Rice', price: '$12.00', description: expect.stringContaining('Shrimp') },
      { name: 'Papaya Salad', price: '$8.00', description: 'Lime, chilli, Add crab $4.00' },
    ]);
  });

  it('keeps the options in a description with their dish', () => {
    const options = [
      'or with prawns <b>– 18</b></p>',
      '</p><ul><li>Tofu <em>– fried</em><li>Chicken <em>– grilled</em><li>Beef <em>– braised</em></ul>',
      '</p>',
    ];
    const page = renderRows(
      ROWS,
      (name, _, text) =>
        `<p class="x">${name.toUpperCase()}</p><p class="y">${text.toLowerCase()} <b>– 14</b> ${options.shift()}`
    );
    expect(readMenu(page).items).toMatchObject([
      { name: 'PAD THAI', price: '14', description: expect.stringContaining('prawns') },
      { name: 'GREEN CURRY', price: '14', description: expect.stringContaining('Tofu') },
      { name: 'TOM YUM', price: '14' },
    ]);
  });

  it('reads one item where every dish has the same variants', () => {
    const cards = renderRows(
      ROWS,
      (name, price) =>
        `<div><h3>${name}</h3><div><span>Tofu</span><span>${price}</span></div><div><span>Beef</span><span>$19.00</span></div></div>`
    );
    expect(readItems(cards, ['name', 'price'])).toEqual([
      'Pad Thai | $13.50',
      'Green Curry | $14.00',
      'Tom Yum | $9.00',
    ]);
  });

  it('reads lists of different shapes on one page', () => {
    const page = `<section><h2>Mains</h2>${CARDS}</section>
      <section><h2>Sides</h2><ul><li>Sticky Rice</li><li>Prawn Crackers</li><li>Spring Rolls</li></ul></section>
      <section><h2>Drinks</h2><div class="c"><h3>Beer</h3><p>Singha $6</p><p>Chang $6</p></div><div class="c"><h3>Soft Drinks</h3><p>Thai Iced Tea $4</p><p>Cola $3</p></div></section>
      <section><h2>Extra toppings</h2><p>Tofu $2</p><p>Cashews $2</p></section>`;
    expect(readItems(page, ['name']).slice(3)).toEqual([
      'Sticky Rice',
      'Prawn Crackers',
      'Spring Rolls',
      'Singha',
      'Chang',
      'Thai Iced Tea',
      'Cola',
    ]);
  });

  it('reads the courses of a set menu without its price', () => {
    const page = `<h2>Menu du jour 24,00 €</h2><h3>Entrées</h3><p>Soupe à l'oignon<br>ou<br>Terrine de campagne</p><h3>Plats</h3><p>Bœuf bourguignon<br>ou<br>Filet de bar, beurre blanc</p><h3>Desserts</h3><p>Tarte Tatin</p>`;
    expect(readItems(page)).toEqual([
      "Soupe à l'oignon",
      'Terrine de campagne',
      'Bœuf bourguignon',
      'Filet de bar, beurre blanc',
      'Tarte Tatin',
    ]);
  });

  it('reads long names that have no description', () => {
    const rows = [
      'Rinderroulade mit Rotkohl, Klößen und Bratensoße | 18,90 €',
      'Currywurst | 8,50 €',
      'Zanderfilet auf Blattspinat, dazu Salzkartoffeln | 21,00 €',
      'Großer Salat mit Ei, Schinken und Käse | 12,50 €',
    ];
    expect(
      readItems(
        `<p><b>Aus der Küche</b></p>${renderRows(rows, (name, price) => `<p>${name} <b>${price}</b></p>`)}`
      )
    ).toEqual(rows);
  });

  it.each([
    (name, price, text) =>
      `<article class="post tag-thai diet-any"><h3>${name}</h3><p>${text}</p><b>${price}</b></article>`,
    (name, price, text) =>
      `<div><div class="name-price"><span>${name}</span><span>${price}</span></div><div>${text}</div></div>`,
    (name, price, text) =>
      `<div><div class="description"><h4>${name}</h4><p>${text}</p></div><div>${price}</div></div>`,
    (name, price, text) =>
      `<li><span class="key">A${name.length}</span>${name}<small>${price}</small><div>${text}</div></li>`,
    (name, price, text) =>
      `<div class="card ${name}"><button><span>${name}</span><br><span style="font-size:12px">${text}</span></button>${price}</div>`,
    (name, price, text) =>
      `<div><h4>${{ P: 'Monday', G: 'Tuesday', T: 'Friday' }[name[0]]}</h4><p class="a">${name}</p><p>${text}</p><p>${price}</p></div>`,
  ])('is not misled by classes and labels around the name (%#)', (renderRow) => {
    expect(
      readItems(renderRows(ROWS, renderRow), ['name', 'price', 'description', 'printedAllergens'])
    ).toEqual(ROWS);
  });

  it.each([
    (name, price, text) => `<div><h4>${name}</h4><h4>${text}</h4><h4>${price}</h4></div>`,
    (name, price, text) =>
      `<div><div class="front"><h3>${name}</h3></div>${renderCard(name, price, text)}</div>`,
  ])('keeps a dish whose name could head a section (%#)', (renderRow) => {
    const rows = [
      ...ROWS,
      'Salad | $7.00 | Lettuce, onion, sesame',
      'Fish Tacos | $12.00 | Cod, cabbage, lime',
    ];
    expect(readItems(renderRows(rows, renderRow))).toEqual(rows);
  });

  it('reads lower-case names', () => {
    const rows = [
      'burrata | 14 | heirloom tomato, basil',
      'steak tartare | 18 | egg yolk, capers',
      'cacio e pepe | 21 | pecorino',
    ];
    expect(
      readItems(
        `<h2>small plates</h2>${renderRows(rows, (name, price, text) => `<p>${name} ${price}<br><em>${text}</em></p>`)}`
      )
    ).toEqual(rows);
  });

  it('joins a name that markup splits', () => {
    const page =
      CARDS +
      renderCard('Massaman<br>Beef Curry', '$15.00') +
      renderCard('Crispy <em>Duck</em> <span class="badge">New</span>', '$19.00') +
      renderCard('🔥 <span>L</span>arb', '$11.00');
    expect(readItems(page, ['name']).slice(3)).toEqual([
      'Massaman Beef Curry',
      'Crispy Duck',
      'Larb',
    ]);
  });

  it('tells bold headings from bold names', () => {
    const page = `<p><b>SOUPS</b></p><p><b>Minestrone</b> 6.00</p><p><b>Clam Chowder</b> 7.00<br>with <b>bacon</b> and cream</p><p><b>CHICKEN</b></p><p><b>Chicken Marsala</b> 17.00</p><p><b>Chicken Piccata</b> 17.50</p>`;
    expect(readItems(page, ['section', 'name', 'description'])).toEqual([
      'SOUPS | Minestrone',
      'SOUPS | Clam Chowder | with bacon and cream',
      'CHICKEN | Chicken Marsala',
      'CHICKEN | Chicken Piccata',
    ]);
  });

  it('ignores a category label and an order dialog in each card', () => {
    const cards = renderRows(
      ROWS,
      (name, price, text) =>
        `<div><div class="eyebrow">Thai classics</div><div class="t">${name}</div><div class="d">${text}</div><div>${price}</div><div class="modal"><h3>${name}</h3><p>Special instructions</p></div></div>`
    );
    expect(readItems(cards)).toEqual(ROWS);
  });

  it('reads preformatted text', () => {
    expect(
      readItems(
        '<pre>SOUPS\nLentil soup..........6.50\n  with cumin and lemon\nTomato soup..........5.50\n\nFish stew...........12.00</pre>'
      )
    ).toEqual([
      'Lentil soup | 6.50 | with cumin and lemon',
      'Tomato soup | 5.50',
      'Fish stew | 12.00',
    ]);
  });

  it.each([
    (name, english, price) => `<li>${name} ${english} <span>${price}</span></li>`,
    (name, english, price) => `<div><h4>${name}</h4><h5>${english}</h5><b>${price}</b></div>`,
    (name, english, price) => `<div><div>${name}<br>${english}</div><div>${price}</div></div>`,
  ])('reads one item from two languages (%#)', (renderRow) => {
    const rows = [
      '宫保鸡丁 | Kung Pao Chicken | ¥38',
      '麻婆豆腐 | Mapo Tofu | ¥28',
      '扬州炒饭 | Yangzhou Fried Rice | ¥26',
    ];
    expect(readItems(renderRows(rows, renderRow), ['name', 'alternateName', 'price'])).toEqual(
      rows
    );
  });

  it('reads one language of a page that has a language switch', () => {
    const rows = [
      'Tomatensuppe | Tomato soup | 6,50 €',
      'Schweinebraten | Roast pork | 16,50 €',
      'Apfelstrudel | Apple strudel | 7,00 €',
    ];
    const page = renderRows(
      rows,
      (german, english, price) =>
        `<div><h3><span lang="de">${german}</span><span lang="en" hidden>${english}</span></h3><p>${price}</p></div>`
    );
    expect(readItems(page, ['name', 'alternateName', 'price'])).toEqual(rows);
  });

  it('keeps namesakes in different sections and merges a featured copy', () => {
    const list = '<ul><li>Chicken $9</li><li>Steak $11</li><li>Shrimp $12</li></ul>';
    const page = `<h2>Most loved</h2>${renderCard('Tom Yum', '$9.00')}<h2>Mains</h2>${CARDS}<h2>Tacos</h2>${list}<h2>Burritos</h2>${list}`;
    expect(readItems(page, ['name']).sort()).toEqual([
      'Chicken',
      'Chicken',
      'Green Curry',
      'Pad Thai',
      'Shrimp',
      'Shrimp',
      'Steak',
      'Steak',
      'Tom Yum',
    ]);
  });
});

describe('allergens and diets', () => {
  it.each([
    ['<img src="a.png" alt="Contains sesame">', /sesame/],
    ['<img src="a.png" alt="Milk"><img src="b.png" alt="Tree nuts">', /Milk, Tree nuts/],
    ['<i class="icon" title="Sellerie"></i>', /Sellerie/],
    ['<svg><title>Mustard</title></svg>', /Mustard/],
    ['<img src="/alergenos/huevo.png">', /huevo/],
    ['<span class="allergen allergen-soy"></span>', /soy/],
    ['<abbr title="Lupin">L</abbr>', /Lupin/],
    ['<p class="allergens">Allergens: fish, celery</p>', /fish, celery/],
  ])('gives %s to its own dish only', (icon, expectedPattern) => {
    const { items } = readMenu(renderCard('House Bowl', '$12.00', 'Greens', icon) + CARDS);
    expect(items.map(({ description }) => expectedPattern.test(description))).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });

  it('takes no allergen from the caption of a photo or a decoration', () => {
    expect(
      readItems(
        renderCard(
          'House Bowl',
          '$12.00',
          'Greens',
          '<img alt="Fish and chips"><i class="fa fa-fish"></i>'
        ) + CARDS
      )[0]
    ).toBe('House Bowl | $12.00 | Greens');
  });

  it('gives a leading icon to the dish that it precedes', () => {
    const page =
      '<p>Beef Stew $14<br><img alt="Vegan"> Falafel Wrap $9<br>Chicken Pie $12 <span class="tag">GF</span></p><p><img alt="Vegan"> suitable for vegans</p>';
    expect(readItems(page, ['name', 'dietMarks'])).toEqual([
      'Beef Stew',
      'Falafel Wrap | Vegan',
      'Chicken Pie | GF',
    ]);
  });

  it('ignores a diet badge that the page hides', () => {
    const badges =
      '<span class="tag w-condition-invisible">Vegan</span><img alt="Gluten free" style="display: none"><span hidden>Nut free</span>';
    expect(
      readMenu(renderCard('Beef Burger', '$12.00', 'Cheddar', badges) + CARDS).items[0]
    ).toMatchObject({ description: 'Cheddar', dietMarks: [] });
  });

  it.each([
    '<p>A = Gluten, C = Eier, G = Milch</p>',
    '<table><tr><td>A<td>Gluten<tr><td>C<td>Eier<tr><td>G<td>Milch</table>',
    '<dl><dt>A<dd>Gluten<dt>C<dd>Eier<dt>G<dd>Milch</dl>',
    '<footer><ul><li><b>A</b> Gluten<li><b>C</b> Eier<li><b>G</b> Milch</ul></footer>',
  ])('resolves raised codes with the legend %s', (legend) => {
    const { items } = readMenu(
      `<p>Käsespätzle<sup>A,C,G</sup> 12,90</p><p>Gulasch<sup>A</sup> 14,50</p><p>Pommes 4,00</p>${legend}`
    );
    expect(
      items.map(({ name, description, printedAllergens }) => [
        name + description,
        ...printedAllergens.map(({ allergen, level }) => `${allergen} ${level}`),
      ])
    ).toEqual([
      ['Käsespätzle', 'gluten stated', 'eggs stated', 'milk stated'],
      ['Gulasch', 'gluten stated'],
      ['Pommes'],
    ]);
  });

  it('does not read item numbers and order counters as codes', () => {
    const cards = ROWS.map(
      (row, index) =>
        `<div><span>${index + 1}</span>${renderRows([row], renderCard)}<button>-</button><span>1</span><button>+</button></div>`
    );
    expect(readItems(cards.join(''), ['name', 'printedAllergens', 'quantityText'])).toEqual([
      'Pad Thai',
      'Green Curry',
      'Tom Yum',
    ]);
  });

  it('shows a notice once and applies a statement to its section', () => {
    const { items, notices } =
      readMenu(`<h2>Curries</h2><p>All curries are served with naan.</p><p>Chicken Korma £9.50</p><p>Lamb Bhuna £10.50</p>
      <h2>Drinks</h2><p>Mango Lassi £3.50</p><p>Our kitchen handles nuts and sesame.</p>`);
    expect(notices).toEqual(['Our kitchen handles nuts and sesame.']);
    expect(
      items.map(({ description, sharedStatements }) => description + sharedStatements)
    ).toEqual(['All curries are served with naan.', 'All curries are served with naan.', '']);
  });

  it('does not extend a diet heading beyond its element', () => {
    const page = `<section><h2>Vegan dishes</h2>${renderCard('Falafel', '$8.00')}${renderCard('Dal', '$9.00')}</section><section><img src="title.png">${CARDS}</section>`;
    expect(readItems(page, ['section'])).toEqual(['Vegan dishes', 'Vegan dishes', '', '', '']);
  });
});
