import { inflateRawSync } from 'node:zlib';

import { expect, it } from 'vitest';

import storedRows from './fixtures/storage-1.0.json' with { type: 'json' };
import { SimulatedPhone } from './simulatedPhone';

it('opens the storage that release 1.0 wrote, with every record and queued edit', async () => {
  const phone = new SimulatedPhone('', 'token');
  phone.rows = new Map(Object.entries(storedRows));
  const readTable = (table) => phone.findKeys(`/${table}/`).map((key) => storedRows[key]);
  const parseTable = (table) => readTable(table).map((text) => JSON.parse(text));
  phone.setOnline(false);
  await phone.launch();

  expect(phone.messageTexts).toEqual([]);
  expect(phone.account.profile).toMatchObject({
    allergens: ['peanuts', 'fish'],
    restrictions: ['pork'],
  });
  expect(phone.scans.summaries).toMatchObject([{ restaurantName: 'Café 麺屋', dishCount: 8 }]);

  const [{ id: scanId }] = phone.scans.summaries;
  const storedScans = readTable('scanBodies').map((text) =>
    JSON.parse(inflateRawSync(Buffer.from(text, 'base64')))
  );
  expect(await phone.readScan(scanId)).toMatchObject(storedScans.find(({ id }) => id === scanId));

  const { favorites, orders, feedback } = phone.saved;
  const [storedFavorite] = parseTable('favorites');
  expect(favorites[storedFavorite.dishId].dish).toMatchObject(storedFavorite.dish);
  expect(Object.keys(favorites)).toHaveLength(2);
  expect(
    Object.values(orders)
      .map(({ note }) => note)
      .sort()
  ).toEqual(['No butter', 'With lemon']);
  expect(
    Object.values(feedback)
      .map(({ value }) => value)
      .sort()
  ).toEqual(['down', 'up']);

  const storedEdits = parseTable('edits').sort((left, right) => left.sequence - right.sequence);
  expect(new Set(storedEdits.map(({ edit }) => edit.kind)).size).toBe(11);
  expect(phone.sync.replicaState.pendingEdits).toMatchObject(storedEdits);
});
