import { randomUUID } from 'node:crypto';

import { createFeedbackEdit, DEFAULT_PROFILE } from '@dishvane/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { PHOTO, START_TIME, useTestServer } from '../../__tests__/support/testServer';

const EDGE_VALUES = [
  'a\0b',
  '\ud800',
  '\\u0000',
  `"'<b>{}`,
  '',
  'a'.repeat(5000),
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999999Z',
  2 ** 53 - 1,
  -1,
  null,
];

const server = useTestServer();

/** Returns a valid request for each kind of edit and each other route with a JSON body. */
function createRequests(scan) {
  const {
    id: scanId,
    dishes: [dish],
    ...scanFields
  } = scan;
  const time = START_TIME.toISOString();
  const snapshot = { ...scanFields, dish };
  const profile = {
    ...DEFAULT_PROFILE,
    restrictions: ['kiwi'],
    likes: ['rice'],
    dislikes: ['okra'],
  };
  const order = {
    orderId: dish.id,
    fields: { dishName: 'Satay', restaurantName: 'Café', note: 'Mild' },
  };
  const edits = [
    {
      kind: 'update_profile',
      changes: profile,
      baseProfile: {},
      observedUpdatedAt: time,
      observedEditIds: [scanId],
    },
    { kind: 'rename_scan', scanId, restaurantName: 'Café' },
    { kind: 'rescore_scan', scanId, scoredProfile: profile },
    { kind: 'add_favorite', dishId: dish.id, snapshot },
    { kind: 'remove_favorite', dishId: dish.id },
    { kind: 'add_order', ...order, snapshot },
    { kind: 'update_order', orderId: order.orderId, changes: order.fields },
    createFeedbackEdit(dish, 'down'),
  ];
  return [
    ...edits.map((edit) => ['POST', '/sync/edits', { createdAt: time, edit }]),
    ['PATCH', '/profile', profile],
    ['PATCH', `/scans/${scanId}`, { restaurantName: 'Café' }],
    ['POST', '/scans', { source: 'link', url: 'https://example.com/menu' }],
    ['POST', '/auth/code/verify', { email: 'ana@example.com', code: '123456' }],
    ['POST', '/billing/verify', { platform: 'ios', receipt: '{}' }],
  ];
}

/** Returns a copy of `body` in which `value` replaces the scalar at `scalarIndex`, modulo their count. */
function replaceScalar(body, scalarIndex, value) {
  const copy = structuredClone(body);
  const listScalars = (parent) =>
    Object.entries(parent).flatMap(([key, member]) =>
      member && typeof member === 'object' ? listScalars(member) : [{ parent, key }]
    );
  const scalars = listScalars(copy);
  const { parent, key } = scalars[scalarIndex % scalars.length];
  parent[key] = value;
  return copy;
}

it('answers a JSON request with any one value replaced without a server error', async () => {
  const client = await server.signIn();
  await client.buyPremium(new Date('2031-01-01'));
  const requests = createRequests(await client.runScan([PHOTO]));

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...requests),
      fc.nat(),
      fc.oneof(
        { arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 4 },
        fc.jsonValue({ maxDepth: 2 })
      ),
      async ([method, path, validBody], scalarIndex, value) => {
        const body = replaceScalar(validBody, scalarIndex, value);
        if ('edit' in body) body.id = randomUUID();
        const { status } = await client.request(method, path, body);
        expect(status).toBeLessThan(500);
        // Whatever was accepted must also be served again.
        if (status < 300) await client.fetchBody('GET', '/sync/changes');
      }
    ),
    { seed: 1, numRuns: 600 }
  );
  expect((await client.runScan([PHOTO])).status).toBe('done');
});
