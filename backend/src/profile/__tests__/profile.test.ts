import { DEFAULT_PROFILE } from '@dishvane/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { createErrorResponse, PHOTO, useTestServer } from '../../__tests__/support/testServer';

const server = useTestServer();
let client;

const patchProfile = (changes) => client.request('PATCH', '/profile', changes);
const getAccount = async () => (await client.request('GET', '/me')).body;

beforeEach(async () => {
  client = await server.signIn();
});

describe('PATCH /profile', () => {
  it('changes only the given fields', async () => {
    await patchProfile({ allergens: ['peanuts'], calorieTarget: 1800 });
    const { body: profile } = await patchProfile({ dietStyle: 'vegan', calorieTarget: null });
    expect(profile).toMatchObject({
      ...DEFAULT_PROFILE,
      allergens: ['peanuts'],
      dietStyle: 'vegan',
    });
    expect((await getAccount()).profile).toEqual(profile);
  });

  it('completes onboarding with the first answer to the allergy question', async () => {
    await patchProfile({ dietStyle: 'keto' });
    expect((await getAccount()).user.isOnboarded).toBe(false);
    await patchProfile({ allergens: [] });
    expect((await getAccount()).user.isOnboarded).toBe(true);
  });

  it.each([
    [{ calorieTarget: 799 }, /calorieTarget/],
    [{ calorieTarget: 5001 }, /calorieTarget/],
    [{ allergens: ['peanut'] }, /allergens.*peanuts/],
    [{ allergies: ['peanuts'] }, /allergies/],
    [{ goal: 'maintain', likes: [' '] }, /likes/],
  ])('refuses %j and changes nothing', async (changes, expectedMessage) => {
    expect(await patchProfile(changes)).toMatchObject(
      createErrorResponse(400, 'invalid_request', expect.stringMatching(expectedMessage))
    );
    expect((await getAccount()).profile).toMatchObject(DEFAULT_PROFILE);
  });

  it('accepts a whole profile back and ignores its userId', async () => {
    const otherClient = await server.signIn();
    const { profile } = await getAccount();
    const response = await patchProfile({
      ...profile,
      userId: otherClient.user.id,
      goal: 'maintain',
    });
    expect(response.body).toMatchObject({ userId: client.user.id, goal: 'maintain' });
    expect((await otherClient.request('GET', '/me')).body.profile.goal).toBe('general_health');
  });

  it('keeps every allergy that parallel edits of one base add', async () => {
    const allergens = ['eggs', 'fish', 'milk', 'soy'];
    await Promise.all(
      allergens.map((id) => patchProfile({ allergens: [id], baseProfile: DEFAULT_PROFILE }))
    );
    expect((await getAccount()).profile.allergens.toSorted()).toEqual(allergens);
  });

  it('stores markup and quotes as text, without NUL', async () => {
    const { body } = await patchProfile({ restrictions: [`<b>"po\0rk"</b>'; --`] });
    expect(body.restrictions).toEqual([`<b>"pork"</b>'; --`]);
  });

  it('stores premium options for everyone and applies them only while premium', async () => {
    await patchProfile({ strictness: 'flexible' });
    expect((await client.runScan([PHOTO])).scoredProfile.strictness).toBe('strict');
    await client.buyPremium(new Date('2031-01-01'));
    expect((await client.runScan([PHOTO])).scoredProfile.strictness).toBe('flexible');
  });
});
