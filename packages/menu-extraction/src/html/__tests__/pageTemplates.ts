// Model-written pages in the shapes that site builders and hand-coded sites produce.

const wrap = (text, open, close = `</${/\w+/.exec(open)[0]}>`) => (text ? open + text + close : '');
const list = (open, renderItem) => (items) => wrap(items.map(renderItem).join('\n'), open);
const flat = (renderItem) => (items) => items.map(renderItem).join('\n');

/** Each renders a section's items: `{name, description, price, number}`. */
export const LIST_TEMPLATES = {
  'cards with telling classes': list(
    '<div class="menu-grid">',
    ({ name, description, price }) =>
      `<div class="menu-item"><div class="item-header"><h4 class="item-name">${name}</h4>${wrap(price, '<span class="item-price">')}</div>${wrap(description, '<p class="item-desc">')}</div>`
  ),
  'cards with badges, ratings and buttons': list(
    '<div class="row">',
    ({ name, description, price, number }) =>
      `<div class="col-4"><div class="card"><img src="dish.jpg" alt="${name}">${number % 3 ? '' : '<span class="corner">Chef’s pick</span>'}<div class="card-body"><h5>${name}</h5><span>★ 4.${number % 9} (1${number})</span>${wrap(description, '<p class="card-text">')}<footer>${wrap(price, '<b>')} <button>Add to cart</button></footer></div></div></div>`
  ),
  Squarespace: list(
    '<div class="menu-items">',
    ({ name, description, price }) =>
      `<div class="menu-item">${wrap(price.replace(/^\$/, '<span class="currency-sign">$</span>'), '<span class="menu-item-price-top">')}<div class="menu-item-title">${name}</div>${wrap(description, '<div class="menu-item-description">')}${wrap(price, '<div class="menu-item-price-bottom">')}</div>`
  ),
  'Wix repeater': list(
    '<div class="Exmq9">',
    ({ name, description, price, number }) =>
      `<div class="T7n0L" role="listitem">${[
        [name, 22],
        [description, 15],
        [price, 17],
      ]
        .map(([text, size]) =>
          wrap(
            text,
            `<div id="comp-k${size}__item${number}" class="HcOXKn wixui-rich-text"><p class="font_8" style="font-size:${size}px"><span style="letter-spacing:0.02em"><span class="color_15">`,
            '</span></span></p></div>'
          )
        )
        .join('')}</div>`
  ),
  'Wix text box': list(
    '<div class="wixui-rich-text">',
    ({ name, description, price }) =>
      `<p class="font_8"><span style="font-weight:bold">${name.slice(0, 3)}</span><span style="font-weight:bold">${name.slice(3)}&nbsp; ${price}</span></p>${wrap(description, '<p class="font_8">')}<p class="font_8"><span class="wixGuard">&#8203;</span></p>`
  ),
  Elementor: list(
    '<ul class="elementor-price-list">',
    ({ name, description, price }) =>
      `<li><a class="elementor-price-list-item" href="#"><div class="elementor-price-list-text"><div class="elementor-price-list-header"><span class="elementor-price-list-title">${name}</span><span class="elementor-price-list-separator"></span>${wrap(price, '<span class="elementor-price-list-price">')}</div>${wrap(description, '<p class="elementor-price-list-description">')}</div></a></li>`
  ),
  'WordPress columns': flat(
    ({ name, description, price }) =>
      `<div class="wp-block-columns"><div class="wp-block-column"><p><strong>${name}</strong>${wrap(description, '<br><em>', '</em>')}</p></div><div class="wp-block-column">${wrap(price, '<p class="has-text-align-right">')}</div></div>`
  ),
  BootstrapMade: list(
    '<div class="row menu-container">',
    ({ name, description, price }) =>
      `<div class="col-lg-6 menu-item"><div class="menu-content"><a href="#">${name}</a>${wrap(price, '<span>')}</div>${wrap(description, '<div class="menu-ingredients">')}</div>`
  ),
  Tailwind: list(
    '<div class="grid gap-8">',
    ({ name, description, price }) =>
      `<div class="flex justify-between"><div><p class="text-lg text-zinc-900">${name}</p>${wrap(description, '<p class="text-sm text-zinc-500">')}</div>${wrap(price, '<p class="text-lg">')}</div>`
  ),
  'divs without classes': list(
    '<div>',
    ({ name, description, price }) =>
      `<div><div>${name}</div>${wrap(description, '<div>')}${wrap(price, '<div>')}</div>`
  ),
  'spans without classes': list(
    '<ul>',
    ({ name, description, price }) =>
      `<li><span>${name}</span>${wrap(description, '<span>')}${wrap(price, '<span>')}</li>`
  ),
  'table with numbers and size columns': (items) =>
    `<table><tr><th>No.</th><th>Dish</th><th>Description</th><th>Small</th><th>Large</th></tr>${items
      .map(
        ({ name, description, price, number }) =>
          `<tr><td>${number}</td><td>${name}</td><td>${description}</td><td>${price}</td><td>${price.replace(/\d+/, (digits) => +digits + 3)}</td></tr>`
      )
      .join('')}</table>`,
  'table with description rows': list(
    '<table>',
    ({ name, description, price }) =>
      `<tr><td><font size=3>${name}<td align=right>${price}${wrap(description, '<tr><td colspan=2><font size=2>', '')}`
  ),
  'definition list': list(
    '<dl>',
    ({ name, description, price }) =>
      `<dt>${name}</dt>${wrap(price, '<dd>')}${wrap(description, '<dd>')}`
  ),
  'headings and paragraphs': flat(
    ({ name, description, price }) =>
      `<h4>${name}</h4>${wrap(description, '<p>')}${wrap(price, '<p>')}`
  ),
  'price in the heading': flat(
    ({ name, description, price }) =>
      `<h4>${name}${price && ` - ${price}`}</h4>${wrap(description, '<p>')}`
  ),
  'price after the description': flat(
    ({ name, description, price }) => `<p><b>${name}</b> ${description} ${price}</p>`
  ),
  'paragraphs with line breaks': flat(
    ({ name, description, price }) =>
      `<p>${[name, description, price].filter(Boolean).join('<br>')}</p>`
  ),
  'one paragraph with line breaks': list(
    '<p>',
    ({ name, description, price }) =>
      `${name} ${price && `..... ${price}`}<br>${wrap(description, '', '<br>')}<br>`
  ),
  'plain paragraphs': flat(
    ({ name, description, price }) => `<p>${name} ${price}</p>${wrap(description, '<p>')}`
  ),
  'one line per item': list(
    '<ul>',
    ({ name, description, price, number }) =>
      `<li>${number}. ${[name, description, price].filter(Boolean).join(' – ')}</li>`
  ),
  'price first': list(
    '<ul>',
    ({ name, description, price }) =>
      `<li>${wrap(price, '<span class="right">')}<strong>${name}</strong>${wrap(description, '<br><small>', '</small>')}</li>`
  ),
  'price first in flat markup': list(
    '<div>',
    ({ name, description, price }) =>
      `${wrap(price, '<div class="fr">')}<div class="a">${name}</div>${wrap(description, '<div class="b">')}`
  ),
  'ingredient lists': list(
    '<div>',
    ({ name, description, price }) =>
      `<article><h4>${name}</h4>${wrap(description.replaceAll(', ', '</li><li>'), '<ul><li>', '</li></ul>')}${wrap(price, '<p>')}</article>`
  ),
  microdata: list(
    '<div>',
    ({ name, description, price }) =>
      `<div itemscope itemtype="https://schema.org/MenuItem"><span itemprop="name">${name}</span> ${wrap(description, '<span itemprop="description">')} ${wrap(price, '<span itemprop="price">')}</div>`
  ),
};

/** Each renders the sections: `{title, body}`. */
export const SECTION_TEMPLATES = {
  sections: flat(({ title, body }) => `<section><h2>${title}</h2>${body}</section>`),
  'sibling headings': flat(({ title, body }) => `<h3>${title}</h3>${body}`),
  'titles in divs': flat(
    ({ title, body }) =>
      `<div class="block"><div class="top"><div class="big">${title}</div></div><div class="rest">${body}</div></div>`
  ),
  accordion: flat(
    ({ title, body }) => `<details><summary>${title}</summary><div>${body}</div></details>`
  ),
  'hidden tabs': (sections) =>
    `<ul class="tabs">${sections.map(({ title }, index) => `<li><a href="#tab${index}">${title}</a></li>`).join('')}</ul>` +
    sections
      .map(
        ({ body }, index) =>
          `<div id="tab${index}" ${index ? 'hidden' : 'class="active"'}>${body}</div>`
      )
      .join(''),
  'phone and desktop copies': (sections) =>
    ['only-phone', 'only-desktop']
      .map((name) => `<div class="${name}">${SECTION_TEMPLATES.sections(sections)}</div>`)
      .join(''),
};

const NAVIGATION = ['Home', 'Menu', 'Pizza night', 'Contact']
  .map((label) => `<li class="menu-item"><a href="#${label}">${label}</a></li>`)
  .join('');
const CONTACT =
  '<h4>Opening hours</h4><p>Mon - Fri 11.30 - 22.00</p><p>Saturday 12.00 - 23.00</p><h4>Find us</h4><p>Mill Lane 12</p><p>Tel. 020 7946 0123</p><p>© 2026 Casa Lola</p>';

export const PAGE_TEMPLATES = {
  bare: (menu) => `<title>Menu</title><body>${menu}`,
  semantic: (
    menu
  ) => `<!doctype html><html><head><meta charset="utf-8"><title>Menu | Casa Lola</title></head><body>
    <header><nav><ul>${NAVIGATION}</ul></nav></header><main><h1>Our menu</h1>${menu}</main><footer>${CONTACT}</footer>
    <div class="cookie-banner"><p>We use cookies.</p><button>Accept cookies</button></div></body></html>`,
  'one-page site of divs': (menu) => `<html><head><title>Casa Lola</title></head><body>
    <div class="top-bar"><ul>${NAVIGATION}</ul></div>
    <div class="hero"><h1>Welcome to Casa Lola</h1><p>Fresh pasta and good wine since 1998. Lunch from $12 on weekdays.</p></div>
    <div class="why">${['Fresh ingredients', 'Fast delivery', 'Friendly team'].map((title, index) => `<div class="box"><span>0${index + 1}</span><h4>${title}</h4><p>We have cared about this from the first day.</p></div>`).join('')}</div>
    <div class="content"><div><h2>Menu</h2></div><div>${menu}</div></div>
    <div class="events">${['Birthday parties', 'Private parties', 'Weddings'].map((title, index) => `<div class="event"><h3>${title}</h3><div class="price">$${index + 1}89</div><p>Celebrate with us in the garden room.</p></div>`).join('')}</div>
    <div class="voices">${['Ann Lee', 'Tom Berg', 'Mia Roth'].map((name) => `<div><p>“The best tiramisu and pizza that I have had in years!”</p><h3>${name}</h3><span>5.0</span></div>`).join('')}</div>
    <div class="bottom">${CONTACT}</div></body></html>`,
};

/** Sections by title, with "name|description" items. */
export const MENUS = {
  en: {
    Starters: [
      'Chicken Satay|Grilled skewers with peanut sauce and cucumber relish.',
      'Garlic Bread|',
      'Crispy Calamari|Lemon, aioli, parsley',
      'Soup of the Day|Served with sourdough',
    ],
    'From the Grill': [
      'The Big Kahuna|Beef patty, pineapple, cheddar, brioche bun',
      'Ribeye Steak|Dry aged for a month and served with fries, watercress and a peppercorn sauce.',
      'Salmon Fillet|Sesame greens',
      'Fish & Chips|Beer battered cod, mushy peas, tartare sauce',
    ],
    Sides: ['Fries|', 'Onion Rings|', 'Coleslaw|'],
    Desserts: ['Sticky Toffee Pudding|With walnuts and vanilla ice cream'],
  },
  de: {
    Vorspeisen: [
      'Tomatensuppe|mit Sahnehaube',
      'Gebackener Camembert|mit Preiselbeeren und Toast',
      'Kleiner gemischter Salat|',
    ],
    Hauptgerichte: [
      'Wiener Schnitzel vom Kalb|mit Bratkartoffeln',
      'Käsespätzle mit Röstzwiebeln|dazu grüner Salat',
      'Jägerschnitzel|mit Bratkartoffeln',
      'Forelle Müllerin|Mandelbutter, Petersilienkartoffeln, Zitrone',
    ],
  },
  fr: {
    Entrées: [
      'Soupe à l’oignon|Croûtons, comté fondu',
      'Salade de chèvre chaud|Miel, noix et lardons',
      'Œufs mayonnaise|',
    ],
    'Nos pizzas': [
      'Reine|Tomate, mozzarella, jambon, champignons',
      'La Montagnarde|Crème, reblochon, lardons',
      'Napolitaine|Tomate, anchois, câpres',
      'Du chef|Tomate, chorizo, œuf',
    ],
  },
  ja: {
    麺類: [
      '醤油ラーメン|鶏ガラのスープに自家製の細麺を合わせました。',
      '味噌ラーメン|バター、コーン、もやし入り',
      'ざるそば|',
    ],
    ご飯もの: ['親子丼|地鶏と卵を使っています。', 'カツカレー|', '海老天丼|海老、なす、かぼちゃ'],
  },
  zh: {
    凉菜: ['拍黄瓜|', '口水鸡|鸡肉、花生、芝麻、辣椒油', '皮蛋豆腐|'],
    热菜: ['宫保鸡丁|鸡丁、花生、干辣椒', '麻婆豆腐|', '鱼香肉丝|猪肉、木耳、胡萝卜'],
  },
};

const PRICE_FORMATS = {
  dollars: (amount) => `$${amount}.50`,
  euros: (amount) => `${amount},90 €`,
  integers: (amount) => String(amount),
  yen: (amount) => `${amount}0円`,
  none: () => '',
};

/** Returns a page and the items that it shows. Every option is a key of the table above it. */
export function renderMenuPage({
  menu = 'en',
  listTemplate,
  sectionTemplate = 'sections',
  pageTemplate = 'semantic',
  priceFormat = 'dollars',
}) {
  const items = [];
  const sections = Object.entries(MENUS[menu]).map(([section, lines]) => {
    const sectionItems = lines.map((line, index) => {
      const [name, description] = line.split('|');
      const number = items.length + index + 1;
      return {
        section,
        name,
        description,
        number,
        price: PRICE_FORMATS[priceFormat](6 + ((number * 7) % 17)),
      };
    });
    items.push(...sectionItems);
    return { title: section, body: LIST_TEMPLATES[listTemplate](sectionItems) };
  });
  return {
    html: PAGE_TEMPLATES[pageTemplate](SECTION_TEMPLATES[sectionTemplate](sections)),
    expectedItems: items.map(({ number, price, ...item }) => ({ ...item, price: price || null })),
  };
}
