import {
  DEFAULT_PROFILE,
  getEffectiveProfile,
  getRemainingScanCount,
  getTier,
  profileFieldsSchema,
  type ProfileFields,
  type Tier,
  type User,
} from '@dishvane/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { reuseIfEqual, type AccountData } from '../services/offline/accountData';
import type { StoreContext } from './storeContext';
import type { SyncStore } from './syncStore';

const PROFILE_FIELD_NAMES = profileFieldsSchema.keyof().options;

interface AccountFields {
  user: User | null;
  profile: ProfileFields;
  /** `profile` as scoring uses it: the premium options apply only while `tier` is premium. */
  effectiveProfile: ProfileFields;
  tier: Tier;
  /** Null for a premium user, who has no limit. */
  remainingScanCount: number | null;
}

interface AccountState extends AccountFields {
  /** Fetches user, profile and usage. Rejects with an `ApiError`. */
  refreshAccount: () => Promise<void>;
  /**
   * Queues the differences between `changes` and `baseProfile`, which is the profile that the form
   * was opened with and defaults to the current one.
   */
  updateProfile: (changes: Partial<ProfileFields>, baseProfile?: ProfileFields) => void;
}

export type AccountStore = StoreApi<AccountState>;

const SIGNED_OUT_FIELDS: AccountFields = {
  user: null,
  profile: DEFAULT_PROFILE,
  effectiveProfile: DEFAULT_PROFILE,
  tier: 'free',
  remainingScanCount: 0,
};

function deriveFields(
  { user, profile, usage }: AccountData,
  previous: AccountFields,
  now: Date
): AccountFields {
  const tier = getTier(user.premiumUntil, now);
  return {
    user,
    profile,
    effectiveProfile: reuseIfEqual(previous.effectiveProfile, getEffectiveProfile(profile, tier)),
    tier,
    remainingScanCount: tier === 'premium' ? null : getRemainingScanCount(usage, now),
  };
}

function pickFields(
  profile: Partial<ProfileFields>,
  names: (keyof ProfileFields)[]
): Partial<ProfileFields> {
  return Object.fromEntries(names.map((name) => [name, profile[name]]));
}

export function createAccountStore({ clock }: StoreContext, sync: SyncStore): AccountStore {
  const store = createStore<AccountState>()((_set, get) => ({
    ...SIGNED_OUT_FIELDS,

    async refreshAccount() {
      const { session } = sync.getState();
      if (await session?.requestRound()) void session?.synchronize();
    },

    updateProfile(changes, baseProfile = get().profile) {
      const { replicaState, enqueueEdit } = sync.getState();
      if (!replicaState) return;
      const { data, pendingEdits } = replicaState;
      const changedNames = PROFILE_FIELD_NAMES.filter((name) => {
        if (changes[name] === undefined) return false;
        // An unchanged empty list of allergens is the answer "None", which completes onboarding.
        if (name === 'allergens' && !data.user.isOnboarded) return true;
        return JSON.stringify(changes[name]) !== JSON.stringify(baseProfile[name]);
      });
      if (changedNames.length === 0) return;
      enqueueEdit({
        kind: 'update_profile',
        changes: pickFields(changes, changedNames),
        baseProfile: pickFields(baseProfile, changedNames),
        observedUpdatedAt: data.profile.updatedAt,
        observedEditIds: pendingEdits
          .filter(({ edit }) => edit.kind === 'update_profile')
          .map(({ id }) => id),
      });
    },
  }));

  sync.subscribe(({ replicaState }, previous) => {
    if (replicaState?.data === previous.replicaState?.data) return;
    store.setState((fields) =>
      replicaState ? deriveFields(replicaState.data, fields, clock.now()) : SIGNED_OUT_FIELDS
    );
  });
  return store;
}
