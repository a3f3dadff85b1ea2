import type { CompanySummary, User } from '@mbi/domain';

import { defineAction } from '../storage/action';
import type { StoredShape } from '../storage/durableStore';
import { type ClockState, UNSET_CLOCK } from '../time/serverClock';

/**
 * A company that the server no longer lists is "removed" until the user has seen that, or "unknown"
 * for as long as this device holds a copy that the server has no record of.
 */
export type KnownCompany = Omit<CompanySummary, 'status'> & {
  status: CompanySummary['status'] | 'removed' | 'unknown';
};

/** One person on one server. Found by email, which outlasts a restore of the server. */
export interface Profile {
  /** Names the profile's storages. */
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

export interface AccountState extends ClockState {
  profiles: readonly Profile[];
  signedInProfileId: string | null;
  lastServerUrl: string | null;
}

export const ACCOUNT_SHAPE: StoredShape<AccountState> = {
  initial: { profiles: [], signedInProfileId: null, lastServerUrl: null, ...UNSET_CLOCK },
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
  (state: AccountState, clock: ClockState) => ({ ...state, ...clock }),
);
