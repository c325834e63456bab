import { accountSchema, type ProfileFields } from '@dishvane/core';
import { expect } from '@playwright/test';

import type { ApiClient } from '../../dev/server/apiClient';

/** Waits until the server's profile of `diner` has `expectedFields`. */
export async function expectServerProfile(
  diner: ApiClient,
  expectedFields: Partial<ProfileFields>
) {
  await expect
    .poll(async () => accountSchema.parse((await diner.request('GET', '/me')).body).profile)
    .toMatchObject(expectedFields);
}
