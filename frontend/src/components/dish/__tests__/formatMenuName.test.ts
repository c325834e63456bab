import { formatMenuName } from '../formatMenuName';

test.each([
  ['FISH AND CHIPS', 'Fish and Chips'],
  ['THE BBQ RIBS (6 pcs)', 'The BBQ Ribs (6 pcs)'],
  ['12. LA REINE', '12. La Reine'],
  ["CHEF'S A5 WAGYU 200g", "Chef's A5 Wagyu 200g"],
  ['LUBINA A LA PLANCHA', 'Lubina a la Plancha'],
  ['CRÈME BRÛLÉE', 'Crème Brûlée'],
  ['KLÖßE MIT SOßE', 'Klöße mit Soße'],
  ['İÇLİ KÖFTE', 'İçli Köfte'],
  ['SCHNITZEL (A, C, G)', 'Schnitzel (A, C, G)'],
  ['SET MENU A', 'Set Menu A'],
  ['ΓΥΡΟΣ', 'Γυρος'],
  ['БОРЩ', 'Борщ'],
])('%s is shown as %s', (name, expectedName) => {
  expect(formatMenuName(name)).toBe(expectedName);
});

test.each(['Pollo alla griglia', 'BLT', 'BBQ wings', 'pad thai', '麻婆豆腐', 'ต้มยำกุ้ง', ''])(
  '"%s" is unchanged',
  (name) => {
    expect(formatMenuName(name)).toBe(name);
  }
);
