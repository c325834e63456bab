import {
  mergeProfile,
  profileFieldsSchema,
  type Profile,
  type ProfileFields,
  type ProfileUpdate,
} from '@dishvane/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';

import { getAccount, markUserOnboarded } from '../account/account.repository';
import type { DatabaseTransaction } from '../database/schema';
import { ApiError } from '../http/apiError';
import { saveProfile } from './profile.repository';

/** Replaces the profile with the result of `getNextFields`. Call it within `withUserLock`. */
export async function changeProfile(
  transaction: DatabaseTransaction,
  userId: string,
  getNextFields: (fields: ProfileFields) => ProfileFields,
  now: Date
): Promise<Profile> {
  const { profile: storedProfile } = await getAccount(transaction, userId, now);
  const { data: fields } = profileFieldsSchema.safeParse(getNextFields(storedProfile));
  if (!fields) {
    throw new ApiError('invalid_request', {
      message: 'One of the lists in your profile is full. Remove an entry first.',
    });
  }
  // `updatedAt` orders the versions of a profile, so it increases even if the clocks disagree.
  const updatedAt = max([now, addMilliseconds(storedProfile.updatedAt, 1)]).toISOString();
  const profile = { ...fields, userId, updatedAt };
  await saveProfile(transaction, profile);
  return profile;
}

export async function updateProfile(
  transaction: DatabaseTransaction,
  userId: string,
  { baseProfile, ...changes }: ProfileUpdate,
  now: Date
): Promise<Profile> {
  const profile = await changeProfile(
    transaction,
    userId,
    (fields) => mergeProfile(fields, changes, baseProfile),
    now
  );
  if (changes.allergens) await markUserOnboarded(transaction, userId);
  return profile;
}
