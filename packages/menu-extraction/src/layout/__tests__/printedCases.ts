/** Short menus with the name and the price value of each expected item. */
export const PRINTED_CASES = [
  {
    kind: 'a hyphenated line break',
    rows: ['Reisnudeln mit Erd-', 'nusssoße 11,50'],
    expectedItems: [{ name: 'Reisnudeln mit Erdnusssoße', price: '11,50' }],
  },
  {
    kind: 'a real hyphen at a line end',
    rows: ['Noodles, stir-', 'fried with egg 9'],
    expectedItems: [{ name: 'Noodles, stir-fried with egg', price: '9' }],
  },
  {
    kind: 'leader dots',
    rows: ['Lentil soup..........6.50'],
    expectedItems: [{ name: 'Lentil soup', price: '6.50' }],
  },
  {
    kind: 'decimal separators',
    rows: ['Wiener Schnitzel 12,50 €', 'Gulasch € 12.5', 'Bratwurst 12,-'],
    expectedItems: [
      { name: 'Wiener Schnitzel', price: '12,50 €' },
      { name: 'Gulasch', price: '€ 12.5' },
      { name: 'Bratwurst', price: '12,-' },
    ],
  },
  {
    kind: 'thousands of roubles',
    rows: ['Борщ со сметаной 450 ₽', 'Стейк из лосося 1.200 ₽'],
    expectedItems: [
      { name: 'Борщ со сметаной', price: '450 ₽' },
      { name: 'Стейк из лосося', price: '1.200 ₽' },
    ],
  },
  {
    kind: 'thousands of dong',
    rows: ['Phở bò 45.000đ', 'Bún chả 45k'],
    expectedItems: [
      { name: 'Phở bò', price: '45.000đ' },
      { name: 'Bún chả', price: '45k' },
    ],
  },
  {
    kind: 'yen',
    rows: ['天ぷらうどん ¥1,280', '醤油ラーメン 850円'],
    expectedItems: [
      { name: '天ぷらうどん', price: '¥1,280' },
      { name: '醤油ラーメン', price: '850円' },
    ],
  },
  {
    kind: 'superscript cents',
    rows: ['Cheeseburger 9⁹⁵', 'Caesar salad 12⁵⁰'],
    expectedItems: [
      { name: 'Cheeseburger', price: '9.95' },
      { name: 'Caesar salad', price: '12.50' },
    ],
  },
  {
    kind: 'one price for a group',
    rows: ['Tacos, 4.00 each', 'Carnitas', 'Shrimp', 'Mushroom'],
    expectedItems: ['Carnitas', 'Shrimp', 'Mushroom'].map((name) => ({
      name,
      price: '4.00',
      section: 'Tacos',
    })),
  },
  {
    kind: 'size columns',
    rows: ['\tSmall\tLarge', 'Margherita\t8.00\t11.00'],
    expectedItems: [{ name: 'Margherita', price: '8.00' }],
  },
  {
    kind: 'allergen codes with a legend',
    rows: ['Käsespätzle (A,C,G) 12,90'],
    footerRows: ['A = Gluten, C = Eier, G = Milch'],
    expectedItems: [
      {
        name: 'Käsespätzle',
        price: '12,90',
        description: '',
        printedAllergens: ['gluten', 'eggs', 'milk'].map((allergen) => ({
          allergen,
          level: 'stated',
        })),
      },
    ],
  },
  {
    kind: 'codes without a legend',
    rows: ['Tagessuppe 1,3,7'],
    expectedItems: [
      {
        name: 'Tagessuppe',
        price: null,
        printedAllergens: ['gluten', 'eggs', 'milk'].map((allergen) => ({
          allergen,
          level: 'possible',
        })),
      },
    ],
  },
  {
    kind: 'tight columns',
    rows: [
      '* Grilled salmon 18.50\tChicken satay 9.50',
      '> with lemon butter and peas\twith peanut sauce',
      '* Beef lasagne 14.00\tGreek salad 8.00',
      '> with ricotta and fresh basil\twith feta and olives',
    ],
    tabStopsEm: [11.2],
    expectedItems: [
      { name: 'Grilled salmon', price: '18.50', description: 'with lemon butter and peas' },
      { name: 'Beef lasagne', price: '14.00', description: 'with ricotta and fresh basil' },
      { name: 'Chicken satay', price: '9.50', description: 'with peanut sauce' },
      { name: 'Greek salad', price: '8.00', description: 'with feta and olives' },
    ],
  },
  {
    kind: 'an item number',
    rows: ['27. Pad see ew 13'],
    expectedItems: [{ name: 'Pad see ew', price: '13' }],
  },
  {
    kind: 'a weight, a count and a volume',
    rows: ['Ribeye 300 g 28', '6 wings 7.50', 'Cola 0,33 l 3,20'],
    expectedItems: [
      { name: 'Ribeye', price: '28', quantityText: '300 g' },
      { name: '6 wings', price: '7.50' },
      { name: 'Cola', price: '3,20', quantityText: '0,33 l' },
    ],
  },
  {
    kind: 'a date, hours and a phone number',
    rows: ['Lunch 12.03.', 'Tomato soup 5.50', 'Fish and chips 12.00'],
    footerRows: ['Open 11.30-14.00', 'Tel. 555 0100'],
    expectedItems: [
      { name: 'Tomato soup', price: '5.50', description: '' },
      { name: 'Fish and chips', price: '12.00', description: '' },
    ],
  },
  {
    kind: 'a footer notice',
    rows: ['Tomato soup 5.50', 'Green salad 6.00'],
    footerRows: ['Our kitchen handles nuts and sesame'],
    expectedItems: ['Tomato soup', 'Green salad'].map((name) => ({
      name,
      description: '',
      sharedStatements: [],
    })),
    expectedNotices: ['Our kitchen handles nuts and sesame'],
  },
];
