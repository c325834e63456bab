import fc from 'fast-check';
import { expect, it } from 'vitest';

import { startPhone } from './simulatedPhone';
import { FAULTS, startFaultProxy, useSyncServer } from './syncServer';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 15);
const SCAN_COUNT = 2;

const { createAccount } = useSyncServer();

const pickItem = (items, index) => items[index % items.length];
const toggleEntry = (list, entry) =>
  list.includes(entry) ? list.filter((other) => other !== entry) : [...list, entry];

/** Each action receives the phone, records that it shows, and a number that selects values. */
const EDIT_ACTIONS = {
  renameScan: ({ phone, scan, text }) => scan && phone.scans.renameScan(scan.id, text),
  updateScores: ({ phone, scan }) => scan && phone.scans.updateScores(scan.id),
  deleteScan: ({ phone, scan, choice }) => scan && choice < 4 && phone.scans.deleteScan(scan.id),
  toggleFavorite: ({ phone, snapshot }) =>
    snapshot.dish.id in phone.saved.favorites
      ? phone.saved.removeFavorite(snapshot.dish.id)
      : phone.saved.addFavorite(snapshot),
  addOrder: ({ phone, snapshot, text, choice }) =>
    phone.saved.addOrder(
      { dishName: text, restaurantName: '', note: '' },
      pickItem([snapshot, null], choice)
    ),
  editNote: ({ phone, order, text }) => order && phone.saved.updateOrder(order.id, { note: text }),
  removeOrder: ({ phone, order }) => order && phone.saved.removeOrder(order.id),
  setFeedback: ({ phone, snapshot, choice }) =>
    phone.saved.setFeedback(snapshot.dish, pickItem(['up', 'down', null], choice)),
  setCalorieTarget: ({ phone, choice }) =>
    phone.account.updateProfile({ calorieTarget: 1000 + choice }),
  toggleLike: ({ phone, choice }) =>
    phone.account.updateProfile({
      likes: toggleEntry(phone.account.profile.likes, pickItem(['garlic', 'rice'], choice)),
    }),
  toggleAllergen: ({ phone, choice }) =>
    phone.account.updateProfile({
      allergens: toggleEntry(
        phone.account.profile.allergens,
        pickItem(['peanuts', 'milk'], choice)
      ),
    }),
};

const EVENTS = {
  none: () => undefined,
  attemptSync: (phone) => phone.sync.synchronize(),
  goOffline: (phone) => phone.setOnline(false),
  /** A connection that lasts for one attempt, whose response can be lost. */
  connectBriefly: async (phone) => {
    phone.setOnline(false);
    await phone.sync.session.requestRound().catch(() => undefined);
  },
  goOnline: (phone) => phone.setOnline(true),
  restart: (phone) => phone.launch(),
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.constantFrom(...Object.keys(EDIT_ACTIONS)),
  choice: fc.nat(11),
  pressesUndo: fc.boolean(),
  event: fc.constantFrom(...Object.keys(EVENTS)),
});
const faultArbitrary = fc.option(fc.constantFrom(...FAULTS), { nil: undefined, freq: 2 });

/** An independent model of the account: applies each of `edits` exactly once, in order. */
function calculateExpectedState(scans, edits) {
  const state = {
    scans: Object.fromEntries(
      scans.map(({ id, restaurantName }) => [id, { restaurantName, calorieTarget: null }])
    ),
    favoriteIds: new Set(),
    notes: {},
    votes: {},
    calorieTarget: null,
    likes: new Set(),
    allergens: new Set(),
  };
  for (const edit of edits) {
    const scan = state.scans[edit.scanId] ?? {};
    if (edit.kind === 'rename_scan') scan.restaurantName = edit.restaurantName;
    if (edit.kind === 'rescore_scan') scan.calorieTarget = edit.scoredProfile.calorieTarget;
    if (edit.kind === 'delete_scan') delete state.scans[edit.scanId];
    if (edit.kind === 'add_favorite') state.favoriteIds.add(edit.dishId);
    if (edit.kind === 'remove_favorite') state.favoriteIds.delete(edit.dishId);
    if (edit.kind === 'add_order') state.notes[edit.orderId] = '';
    if (edit.kind === 'update_order' && edit.orderId in state.notes)
      state.notes[edit.orderId] = edit.changes.note;
    if (edit.kind === 'remove_order') delete state.notes[edit.orderId];
    if (edit.kind === 'set_feedback') state.votes[edit.dishId] = edit.value;
    if (edit.kind === 'clear_feedback') delete state.votes[edit.dishId];
    if (edit.kind !== 'update_profile') continue;
    state.calorieTarget = edit.changes.calorieTarget ?? state.calorieTarget;
    for (const name of ['likes', 'allergens']) {
      const [givenList, baseList] = [edit.changes[name] ?? [], edit.baseProfile[name] ?? []];
      for (const entry of givenList) if (!baseList.includes(entry)) state[name].add(entry);
      for (const entry of baseList) if (!givenList.includes(entry)) state[name].delete(entry);
    }
  }
  const dislikedDishes = scans
    .flatMap(({ dishes }) => dishes)
    .filter(({ id }) => state.votes[id] === 'down');
  const dislikes = dislikedDishes.flatMap(({ analysis }) =>
    analysis.mainIngredientIds.map((id) => `soft:${id}`)
  );
  // A removal that is concurrent with an addition is ignored, so more allergens can remain.
  return {
    ...state,
    allergens: expect.arrayContaining([...state.allergens]),
    dislikes: new Set(dislikes),
  };
}

async function readPhoneState(phone) {
  const { favorites, orders, feedback } = phone.saved;
  const scans = await Promise.all(phone.scans.summaries.map(({ id }) => phone.readScan(id)));
  return { scans, favorites, orders, feedback, profile: phone.account.profile };
}

function summarizeState({ scans, favorites, orders, feedback, profile }) {
  return {
    scans: Object.fromEntries(
      scans.map(({ id, restaurantName, scoredProfile: { calorieTarget } }) => [
        id,
        { restaurantName, calorieTarget },
      ])
    ),
    favoriteIds: new Set(Object.keys(favorites)),
    notes: Object.fromEntries(Object.values(orders).map(({ id, note }) => [id, note])),
    votes: Object.fromEntries(Object.values(feedback).map(({ dishId, value }) => [dishId, value])),
    calorieTarget: profile.calorieTarget,
    likes: new Set(profile.likes),
    allergens: profile.allergens,
    dislikes: new Set(profile.dislikes),
  };
}

/** Returns the ids of the edits that the step queued and did not undo. */
function performEdit(phone, { action, choice, pressesUndo }, text, firstScan) {
  const previousEditCount = phone.sync.replicaState.pendingEdits.length;
  EDIT_ACTIONS[action]({
    phone,
    choice,
    text,
    scan: pickItem(phone.scans.summaries, choice),
    order: pickItem(Object.values(phone.saved.orders), choice),
    snapshot: { ...firstScan, dish: firstScan.dishes[choice % 2] },
  });
  const newEdits = phone.sync.replicaState.pendingEdits.slice(previousEditCount);
  if (!pressesUndo || newEdits[0]?.status !== 'held') return newEdits.map(({ id }) => id);
  phone.pressUndo();
  return [];
}

async function checkConvergence(steps, faults) {
  const { client, scans } = await createAccount(SCAN_COUNT);
  let remainingFaults = [];
  const proxy = await startFaultProxy(client.url, () => remainingFaults.shift());
  const phones = [
    await startPhone({ ...client, url: proxy.url }),
    await startPhone({ ...client, url: proxy.url }),
  ];
  const issuedEditIds = [[], []];

  remainingFaults = [...faults];
  for (const [stepIndex, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    issuedEditIds[step.phoneIndex].push(...performEdit(phone, step, `Step ${stepIndex}`, scans[0]));
    await EVENTS[step.event](phone);
  }
  remainingFaults = [];
  for (const phone of [...phones, phones[0]]) await phone.synchronize();

  const editsById = new Map(proxy.deliveredEdits.map(({ id, edit }) => [id, edit]));
  expect(editsById.size).toBe(issuedEditIds.flat().length);
  for (const editIds of issuedEditIds) {
    expect([...editsById.keys()].filter((id) => editIds.includes(id))).toEqual(editIds);
  }
  const serverState = await readPhoneState(await startPhone(client));
  expect(summarizeState(serverState)).toEqual(calculateExpectedState(scans, editsById.values()));
  for (const phone of phones) {
    expect(await readPhoneState(phone)).toEqual(serverState);
    phone.setOnline(false);
    expect(await readPhoneState(await phone.launch())).toEqual(serverState);
  }
}

it(
  'converges on two phones with every edit applied once, in the order of its phone',
  { timeout: RUN_COUNT * 30_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
        fc.array(faultArbitrary, { minLength: 200, maxLength: 200 }),
        checkConvergence
      ),
      { seed: 2027, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true }
    );
  }
);
