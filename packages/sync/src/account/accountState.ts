import type { CompanySummary, User } from '@mbi/domain';

import { defineAction } from '../storage/action';
import type { StoredShape } from '../storage/durableStore';

/** A company stays listed as "removed" while this device holds changes that it never took. */
export type KnownCompany = Omit<CompanySummary, 'status'> & {
  status: CompanySummary['status'] | 'removed';
};

/** One person on one server. Found by email, which outlasts a restore of the server. */
export interface Profile {
  /** Names the profile's storages and marks its tokens. */
  id: string;
  serverUrl: string;
  user: User;
  companies: readonly KnownCompany[];
  /** The companies that have a storage on this device. */
  storedCompanyIds: readonly string[];
  openCompanyId: string | null;
  /** Counted at sign-out, for the sign-in screen. */
  unsentCount: number;
}

export interface AccountState {
  profiles: readonly Profile[];
  signedInProfileId: string | null;
  lastServerUrl: string | null;
  clockOffsetMs: number;
}

export const ACCOUNT_SHAPE: StoredShape<AccountState> = {
  initial: { profiles: [], signedInProfileId: null, lastServerUrl: null, clockOffsetMs: 0 },
  shardedFields: [],
};

function withProfile(state: AccountState, profile: Profile): AccountState {
  const others = state.profiles.filter(({ id }) => id !== profile.id);
  return { ...state, profiles: [...others, profile] };
}

export const profileEdited = defineAction('account/profileEdited', withProfile);

export const signedIn = defineAction(
  'account/signedIn',
  (state: AccountState, profile: Profile) => ({
    ...withProfile(state, profile),
    signedInProfileId: profile.id,
    lastServerUrl: profile.serverUrl,
  }),
);

/** The profile is forgotten unless work is waiting for it. */
export const signedOut = defineAction(
  'account/signedOut',
  (state: AccountState, profile: Profile) => {
    const { profiles } = withProfile(state, { ...profile, openCompanyId: null });
    return {
      ...state,
      profiles: profiles.filter(({ storedCompanyIds }) => storedCompanyIds.length > 0),
      signedInProfileId: null,
    };
  },
);

export const clockCorrected = defineAction(
  'account/clockCorrected',
  (state: AccountState, clockOffsetMs: number) => ({ ...state, clockOffsetMs }),
);
