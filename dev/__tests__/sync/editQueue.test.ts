import { describe, expect, it } from 'vitest';

import { SimulatedPhone, startPhone } from './simulatedPhone';
import { FAULTS, startFaultProxy, useSyncServer } from './syncServer';

const { getServer, createAccount, signInPhone } = useSyncServer();

const ORDER = { dishName: 'Lentil soup', restaurantName: 'Corner Café', note: '' };
const listNames = (phone) => phone.scans.summaries.map(({ restaurantName }) => restaurantName);

describe('the queue', () => {
  it('shows offline edits at once, keeps them over a restart and sends them in order', async () => {
    const { client, scans } = await createAccount(1);
    const phone = await startPhone(client);
    phone.setOnline(false);
    for (let index = 1; index <= 12; index += 1)
      phone.scans.renameScan(scans[0].id, `Name ${index}`);
    expect(listNames(phone)).toEqual(['Name 12']);

    await phone.launch();
    expect(phone.auth.status).toBe('signedIn');
    expect(phone.sync.unsentEditCount).toBe(12);
    expect(listNames(phone)).toEqual(['Name 12']);

    await phone.synchronize();
    expect((await client.waitForScan(scans[0].id)).restaurantName).toBe('Name 12');
    await expect.poll(() => phone.findKeys('/edits/')).toEqual([]);
  });

  it('reports an edit of a scan that was deleted elsewhere, and sends the edits around it', async () => {
    const { client, scans } = await createAccount(2);
    const phone = await startPhone(client);
    phone.setOnline(false);
    phone.scans.renameScan(scans[0].id, 'First');
    phone.scans.renameScan(scans[1].id, 'Second');
    phone.saved.addOrder(ORDER, null);
    await client.request('DELETE', `/scans/${scans[1].id}`);
    await phone.synchronize();

    expect(phone.messageTexts).toEqual([
      "Couldn't rename a scan to “Second”. It was deleted on another device.",
    ]);
    for (const syncedPhone of [phone, await startPhone(client)]) {
      expect(listNames(syncedPhone)).toEqual(['First']);
      expect(Object.values(syncedPhone.saved.orders)).toMatchObject([ORDER]);
    }
  });

  it.each(FAULTS)(
    'retries on its own after a %s, and receives changes meanwhile',
    async (fault) => {
      const { client } = await createAccount();
      let currentFault = fault;
      const proxy = await startFaultProxy(client.url, (path) =>
        path === '/sync/edits' ? currentFault : undefined
      );
      const phone = await startPhone({ ...client, url: proxy.url });
      await client.request('PATCH', '/profile', { allergens: ['fish'] });
      phone.saved.addOrder(ORDER, null);
      await phone.sync.synchronize();
      expect(phone.sync.unsentEditCount).toBe(1);
      expect(phone.account.profile.allergens).toEqual(['fish']);

      currentFault = undefined;
      await expect.poll(() => phone.sync.unsentEditCount).toBe(0);
      expect(Object.values((await startPhone(client)).saved.orders)).toMatchObject([ORDER]);
    }
  );

  it("renames a scan's favorites with it, on the phone and on the server", async () => {
    const { client, scans } = await createAccount(2);
    const phone = await startPhone(client);
    const listFavoriteNames = () =>
      scans.map(({ dishes }) => phone.saved.favorites[dishes[0].id].restaurantName);
    for (const scan of scans) phone.saved.addFavorite({ ...scan, dish: scan.dishes[0] });
    phone.scans.renameScan(scans[0].id, ' Casa Lola ');
    expect(listFavoriteNames()).toEqual(['Casa Lola', scans[1].restaurantName]);
    await phone.synchronize();
    expect(listFavoriteNames()).toEqual(['Casa Lola', scans[1].restaurantName]);
  });

  it('holds a deletion while Undo is offered', async () => {
    const { client, scans } = await createAccount(1);
    const phone = await startPhone(client);
    phone.scans.deleteScan(scans[0].id);
    await phone.sync.synchronize();
    expect(phone.scans.summaries).toEqual([]);

    phone.pressUndo();
    await phone.synchronize();
    expect(await phone.readScan(scans[0].id)).toEqual(scans[0]);
    expect((await client.request('GET', `/scans/${scans[0].id}`)).status).toBe(200);
  });
});

describe('profile edits from two phones', () => {
  async function startPhones() {
    const { client } = await createAccount();
    return [await startPhone(client), await startPhone(client)];
  }

  it.each([
    ['adds another one', [['milk']], ['peanuts', 'milk']],
    ['sets and unsets the same one', [['peanuts'], []], ['peanuts']],
  ])(
    'keep a new allergy when an offline phone %s',
    async (_name, offlineAnswers, expectedAllergens) => {
      const [offlinePhone, onlinePhone] = await startPhones();
      offlinePhone.setOnline(false);
      for (const allergens of offlineAnswers) offlinePhone.account.updateProfile({ allergens });
      onlinePhone.account.updateProfile({ allergens: ['peanuts'] });
      await onlinePhone.synchronize();
      await offlinePhone.synchronize();
      expect(offlinePhone.account.profile.allergens).toEqual(expectedAllergens);
    }
  );

  it('keep an allergy that arrived while the form was open', async () => {
    const [phone, otherPhone] = await startPhones();
    const openedProfile = phone.account.profile;
    otherPhone.account.updateProfile({ allergens: ['peanuts'] });
    await otherPhone.synchronize();
    await phone.synchronize();
    phone.account.updateProfile({ allergens: ['milk'] }, openedProfile);
    await phone.synchronize();
    expect(phone.account.profile.allergens).toEqual(['peanuts', 'milk']);
  });

  it('remove an allergy or restriction that the phone has received or added itself', async () => {
    const [phone, otherPhone] = await startPhones();
    otherPhone.account.updateProfile({ allergens: ['peanuts'], restrictions: ['Pork'] });
    await otherPhone.synchronize();
    await phone.synchronize();
    phone.setOnline(false);
    phone.account.updateProfile({ allergens: ['peanuts', 'milk'] });
    phone.account.updateProfile({ allergens: [], restrictions: [] });
    await phone.synchronize();
    expect(phone.account.profile).toMatchObject({ allergens: [], restrictions: [] });
  });
});

describe('sessions', () => {
  it('keep the queue of an expired token for the same account only', async () => {
    const { client } = await createAccount(1);
    const phone = await startPhone(client);
    await client.request('DELETE', '/auth/session');
    phone.saved.addOrder(ORDER, null);
    await phone.sync.synchronize();
    expect(phone.auth.status).toBe('signedOut');
    await expect.poll(() => phone.findKeys('')).toEqual([expect.stringContaining('/edits/')]);

    await signInPhone(await phone.launch(), `other-${client.user.email}`);
    await phone.synchronize();
    expect([phone.scans.summaries, phone.saved.orders]).toEqual([[], {}]);
    await phone.auth.signOut();

    await signInPhone(phone, client.user.email);
    await phone.synchronize();
    expect(Object.values(phone.saved.orders)).toMatchObject([ORDER]);
  });

  it.each(['signOut', 'deleteAccount'])('leave nothing on the phone after %s', async (action) => {
    const { client, scans } = await createAccount(1);
    const phone = await startPhone(client);
    phone.saved.addFavorite({ ...scans[0], dish: scans[0].dishes[0] });
    await phone.auth[action]();

    expect([phone.token, phone.account.user, phone.auth.status]).toEqual([null, null, 'signedOut']);
    expect([phone.scans.summaries, phone.saved.likedDishes, phone.messageTexts]).toEqual([
      [],
      [],
      [],
    ]);
    await expect.poll(() => client.request('GET', '/me')).toMatchObject({ status: 401 });
    expect(phone.findKeys('')).toEqual([]);
  });

  it('start on a second try when the connection drops after the code is used', async () => {
    const faults = ['lost_request'];
    const proxy = await startFaultProxy(getServer().url, (path) =>
      path === '/me' ? faults.shift() : undefined
    );
    const phone = await new SimulatedPhone(proxy.url).launch();
    const email = 'second-try@example.com';
    await phone.auth.requestCode(email);
    const code = await getServer().inbox.waitForCode(email);
    await expect(phone.auth.verifyCode(email, code)).rejects.toMatchObject({
      code: 'network_error',
    });
    await phone.auth.verifyCode(email, code);
    expect(phone.account.user).toMatchObject({ email, isOnboarded: false });

    phone.account.updateProfile({ allergens: [] });
    await phone.synchronize();
    expect(phone.account.user.isOnboarded).toBe(true);
  });
});
