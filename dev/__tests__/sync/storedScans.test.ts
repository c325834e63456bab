import { describe, expect, it } from 'vitest';

import { getCurrentScan, getCurrentSnapshot } from '@/services/offline/currentScores';

import { SimulatedPhone, startPhone } from './simulatedPhone';
import { startFaultProxy, useSyncServer } from './syncServer';

const { createAccount } = useSyncServer();

async function openScan(phone, scanId) {
  const storedScan = await phone.readScan(scanId);
  return getCurrentScan(
    storedScan,
    phone.sync.replicaState.data.scans[scanId],
    phone.account.profile,
    []
  );
}

async function restartOffline(phone) {
  phone.setOnline(false);
  await phone.launch();
}

describe('stored scans', () => {
  it('reach a new phone in pages, and open offline without being read at start-up', async () => {
    const { client, scans } = await createAccount(9);
    const requestedPaths = new Set();
    const proxy = await startFaultProxy(client.url, (path) => void requestedPaths.add(path));
    const phone = await startPhone({ ...client, url: proxy.url });
    expect([...requestedPaths]).toEqual(
      expect.arrayContaining([0, 4, 8].map((cursor) => `/sync/changes?cursor=${cursor}`))
    );

    await restartOffline(phone);
    expect(phone.scans.summaries.map(({ id }) => id)).toEqual(scans.map(({ id }) => id).reverse());
    expect(phone.readKeys.filter((key) => key.includes('scanBodies'))).toEqual([]);
    for (const scan of scans) expect(await openScan(phone, scan.id)).toEqual(scan);
  });

  it('are read once by overlapping requests', async () => {
    const { client, scans } = await createAccount(1);
    const phone = await startPhone(client);
    await restartOffline(phone);

    await Promise.all([1, 2].map(() => phone.scans.prefetchScan(scans[0].id)));

    expect(phone.readKeys.filter((key) => key.includes('scanBodies'))).toHaveLength(1);
  });

  it('keep their identity when a sync delivers the fields in another order', async () => {
    const { client } = await createAccount();
    const phone = await startPhone(client);
    const { id } = await client.runScan('https://menu.example/');
    const polledScan = await client.fetchBody('GET', `/scans/${id}`);

    phone.scans.saveScan(polledScan);
    await phone.synchronize();

    expect(await phone.readScan(id)).toBe(polledScan);
  });

  it('count a saved scan once, and keep an allergy that only the scan has delivered', async () => {
    const { client } = await createAccount();
    const phone = await startPhone(client);
    phone.setOnline(false);
    await client.request('PATCH', '/profile', { allergens: ['peanuts'] });
    const scan = await client.runScan('https://menu.example/');
    phone.scans.saveScan(scan);
    phone.scans.saveScan(scan);
    expect(await openScan(phone, scan.id)).toEqual(scan);
    expect(phone.account.remainingScanCount).toBe(2);

    await expect.poll(() => phone.findKeys('scanBodies')).toHaveLength(1);
    await restartOffline(phone);
    expect(await openScan(phone, scan.id)).toEqual(scan);
    await phone.synchronize();
    expect(phone.account.remainingScanCount).toBe(2);
  });

  it('never show a best pick or score from before a new restriction', async () => {
    const {
      client,
      scans: [scan],
    } = await createAccount(1);
    const phone = await startPhone(client);
    const previousPickName = phone.scans.summaries[0].bestPickName;
    const dish = scan.dishes.find(({ name }) => name === previousPickName);
    const shownPickNames = [];
    phone.stores.scans.subscribe(({ summaries }) =>
      shownPickNames.push(summaries[0]?.bestPickName)
    );

    phone.account.updateProfile({ restrictions: [dish.name] });
    expect(phone.scans.summaries[0].bestPickName).toBeUndefined();
    await phone.scans.refreshBestPick(scan.id);
    await phone.synchronize();
    expect(shownPickNames).not.toContain(previousPickName);
    expect(shownPickNames.at(-1)).toEqual(expect.any(String));

    const excludedDish = { id: dish.id, score: 0, verdict: 'avoid' };
    expect((await openScan(phone, scan.id)).dishes).toContainEqual(
      expect.objectContaining(excludedDish)
    );
    expect(getCurrentSnapshot({ ...scan, dish }, phone.account.profile).dish).toMatchObject(
      excludedDish
    );
  });

  it('never show a best pick that earlier rules selected', async () => {
    const {
      client,
      scans: [scan],
    } = await createAccount(1);
    const phone = await startPhone(client);
    const expectedPickName = phone.scans.summaries[0].bestPickName;
    const { allergens, restrictions } = phone.account.profile;
    const scoringKey = JSON.stringify([allergens, restrictions, null]);
    const [key] = phone.findKeys('/scans/');
    const entry = JSON.parse(phone.rows.get(key));
    phone.rows.set(key, JSON.stringify({ ...entry, bestPick: { dishName: 'Fries', scoringKey } }));

    await phone.launch();
    expect(phone.scans.summaries[0].bestPickName).toBeUndefined();
    await phone.scans.refreshBestPick(scan.id);
    expect(phone.scans.summaries[0].bestPickName).toBe(expectedPickName);
  });

  it('keep their scores after a diet change until updated, then match the server', async () => {
    const {
      client,
      scans: [scan],
    } = await createAccount(1);
    const phone = await startPhone(client);
    phone.setOnline(false);
    phone.account.updateProfile({ dietStyle: 'vegan' });
    expect(await openScan(phone, scan.id)).toEqual(scan);

    phone.scans.updateScores(scan.id);
    const rescoredScan = await openScan(phone, scan.id);
    expect(rescoredScan.dishes.find(({ name }) => name === 'Cheeseburger').verdict).toBe('avoid');
    await phone.synchronize();
    expect(await client.waitForScan(scan.id)).toEqual(rescoredScan);
    expect(phone.account.remainingScanCount).toBe(2);
  });
});

describe('storage faults', () => {
  it.each(['scans', 'scanBodies', 'favorites', 'checkpoint'])(
    'lose only the corrupt row of %s, until the next sync',
    async (table) => {
      const { client, scans } = await createAccount(2);
      await client.request('PUT', `/favorites/${scans[0].dishes[0].id}`);
      const phone = await startPhone(client);
      await phone.kill();
      const [corruptKey] = phone.findKeys(`/${table}/`);
      phone.rows.set(corruptKey, phone.rows.get(corruptKey).slice(0, 20));

      await restartOffline(phone);
      await phone.readScan(scans[0].id);
      expect(await phone.readScan(scans[1].id)).toEqual(scans[1]);
      expect(phone.messageTexts).toEqual([expect.stringContaining('damaged')]);

      await phone.synchronize();
      await phone.readScan(scans[0].id);
      await restartOffline(phone);
      expect(await phone.readScan(scans[0].id)).toEqual(scans[0]);
      expect(Object.keys(phone.saved.favorites)).toHaveLength(1);
      expect(phone.messageTexts).toEqual([]);
    }
  );

  it('lose only the corrupt edit of a queue', async () => {
    const { client } = await createAccount();
    const phone = await startPhone(client);
    phone.setOnline(false);
    phone.account.updateProfile({ dietStyle: 'keto' });
    phone.account.updateProfile({ allergens: ['eggs'] });
    await phone.kill();
    phone.rows.set(phone.findKeys('/edits/')[0], '{"edit":null}');

    await (await phone.launch()).synchronize();
    expect(phone.account.profile).toMatchObject({ dietStyle: 'balanced', allergens: ['eggs'] });
    expect(phone.messageTexts).toEqual([expect.stringContaining("couldn't be sent")]);
  });

  it('show no scan while the stored allergies are unreadable', async () => {
    const { client } = await createAccount(1);
    const phone = await startPhone(client);
    await phone.kill();
    phone.rows.set(phone.findKeys('/account/')[0], '');
    const proxy = await startFaultProxy(client.url, () => 'lost_request');
    const disconnectedPhone = Object.assign(new SimulatedPhone(proxy.url, client.token), {
      rows: phone.rows,
    });
    expect((await disconnectedPhone.launch()).scans.summaries).toEqual([]);
    expect((await phone.launch()).scans.summaries).toHaveLength(1);
  });

  it('keep edits and skip no scan when the disk is too full for scans', async () => {
    const { client, scans } = await createAccount(1);
    const phone = await startPhone(client);
    phone.isRowRefused = (key) => key.includes('scanBodies');
    const newScan = await client.runScan('https://menu.example/');
    await phone.synchronize();
    expect(await phone.readScan(newScan.id)).toEqual(newScan);
    expect(phone.messageTexts).toEqual([expect.stringContaining('Free up some space')]);

    phone.setOnline(false);
    phone.account.updateProfile({ allergens: ['soy'] });
    await restartOffline(phone);
    expect(await phone.readScan(scans[0].id)).toEqual(scans[0]);
    expect(phone.account.profile.allergens).toEqual(['soy']);

    phone.isRowRefused = () => false;
    await phone.synchronize();
    await restartOffline(phone);
    expect(await phone.readScan(newScan.id)).toEqual(newScan);
  });

  it.each([0, 1, 2, 3, 4, 5])(
    'lose no edit if power fails after %i writes of a sync',
    async (writeCount) => {
      const { client, scans } = await createAccount(2);
      const phone = await startPhone(client);
      phone.setOnline(false);
      phone.scans.deleteScan(scans[1].id);
      phone.scans.renameScan(scans[0].id, 'Renamed');
      await restartOffline(phone);
      phone.remainingWriteCount = writeCount;
      await phone.synchronize();

      await restartOffline(phone);
      expect(phone.scans.summaries).toMatchObject([{ restaurantName: 'Renamed' }]);
      await phone.synchronize();
      expect(await phone.readScan(scans[0].id)).toEqual({ ...scans[0], restaurantName: 'Renamed' });
      expect(phone.findKeys(scans[1].id)).toEqual([]);
    }
  );
});
