import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { START_TIME, useTestServer } from '../../__tests__/support/testServer';

const server = useTestServer();
let client;

function postEdit(edit, id = randomUUID()) {
  return client.fetchBody('POST', '/sync/edits', { id, createdAt: START_TIME, edit });
}

function createVote(dishId, dishName = 'Satay') {
  return { kind: 'set_feedback', dishId, dishName, value: 'up', mainIngredientIds: [] };
}

function queryOwnRows(statement) {
  return server.query(statement, [client.user.id]);
}

beforeEach(async () => {
  client = await server.signIn();
});

describe("an account's sync data", () => {
  it('loses only its oldest edit ids and deletion markers', async () => {
    const [keptId, oldDeletedId, newDeletedId, newEditId] = Array.from({ length: 4 }, () =>
      randomUUID()
    );
    await postEdit({
      kind: 'update_profile',
      changes: { allergens: ['milk'] },
      baseProfile: { allergens: [] },
      observedUpdatedAt: START_TIME,
      observedEditIds: [],
    });
    await postEdit(createVote(keptId));
    await postEdit(createVote(oldDeletedId));
    await postEdit({ kind: 'clear_feedback', dishId: oldDeletedId });
    await queryOwnRows('insert into applied_edits values ($1, gen_random_uuid(), 10098)');
    await queryOwnRows('update users set revision = revision + 100000 where id = $1');

    await postEdit(createVote(newDeletedId), newEditId);
    await postEdit({ kind: 'clear_feedback', dishId: newDeletedId });
    await postEdit(createVote(newDeletedId), newEditId);

    expect(await queryOwnRows('select from applied_edits where user_id = $1')).toHaveLength(3);
    expect(await queryOwnRows('select from exclusion_additions where user_id = $1')).toEqual([]);
    const { account, feedback } = await client.fetchBody('GET', '/sync/changes');
    expect(account.profile.allergens).toEqual(['milk']);
    expect(feedback).toEqual({ [keptId]: expect.anything(), [newDeletedId]: null });
  });

  it('keeps 500 characters of the dish name in a vote', async () => {
    const dishId = randomUUID();
    await postEdit(createVote(dishId, 'a'.repeat(200_000)));
    const { feedback } = await client.fetchBody('GET', '/sync/changes');
    expect(feedback[dishId].dishName).toHaveLength(500);
  });
});
