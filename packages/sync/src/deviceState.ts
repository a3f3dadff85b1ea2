import type { Challenge } from '@mbi/client';
import type { User } from '@mbi/domain';
import { configureStore, createAction, type Store, type UnknownAction } from '@reduxjs/toolkit';

import type { AccountState, KnownCompany } from './account/accountState';
import type { Workspace } from './account/workspace';
import { STARTING, type SyncStatus } from './loop/syncLoop';
import type { CompanyView } from './view/companyView';

/** What the screens read. Everything in it is already on disk. */
export interface DeviceState {
  phase: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  /** Why the phase is "unreadable". Nothing is overwritten, and `start` tries again. */
  storageProblem: string | null;
  /** The browser has not agreed to keep this app's data, and may clear it when space is short. */
  isStorageAtRisk: boolean;
  /** The signed-in server, or the one last used. */
  serverUrl: string | null;
  user: User | null;
  /** A code was sent, and has not been entered yet. It outlasts a restart. */
  challenge: Challenge | null;
  /** The session has ended. Work goes on offline, and is sent after the next sign-in. */
  needsSignIn: boolean;
  companies: readonly (KnownCompany & { waitingCount: number; rejectedCount: number })[];
  /** The open company; null on the picker. */
  view: CompanyView | null;
  sync: SyncStatus;
  /** Work left by users who have signed out. */
  unsentWork: readonly { email: string; count: number }[];
}

const INITIAL: DeviceState = {
  phase: 'starting',
  storageProblem: null,
  isStorageAtRisk: false,
  serverUrl: null,
  user: null,
  challenge: null,
  needsSignIn: false,
  companies: [],
  view: null,
  sync: STARTING,
  unsentWork: [],
};

export const published = createAction<Partial<DeviceState>>('device/published');

function reducer(state: DeviceState = INITIAL, action: UnknownAction): DeviceState {
  if (!published.match(action)) return state;
  const next = { ...INITIAL, ...action.payload };
  // These small lists are rebuilt at every change; keeping their identity spares a render.
  for (const list of ['companies', 'unsentWork'] as const) {
    const isSame = JSON.stringify(next[list]) === JSON.stringify(state[list]);
    if (isSame) Object.assign(next, { [list]: state[list] });
  }
  return next;
}

export function createDeviceStore(): Store<DeviceState> {
  return configureStore({ reducer, middleware: () => [] as never, devTools: false });
}

export function stateOf(account: AccountState, workspace: Workspace | null): Partial<DeviceState> {
  const unsentWork = account.profiles
    .filter(({ id, unsentCount }) => unsentCount > 0 && id !== account.signedInProfileId)
    .map(({ user, unsentCount }) => ({ email: user.email, count: unsentCount }));
  if (!workspace || workspace.session.isOver)
    return { phase: 'signedOut', serverUrl: account.lastServerUrl, unsentWork };

  const { serverUrl, user, companies } = workspace.profile;
  const replica = workspace.current?.replica;
  return {
    phase: 'signedIn',
    serverUrl,
    user: workspace.session.user ?? user,
    unsentWork,
    needsSignIn: workspace.session.token === undefined,
    companies: companies.map(company => {
      const view = workspace.replicas.open.get(company.id)?.replica.view;
      return {
        ...company,
        waitingCount: view?.waiting.length ?? 0,
        rejectedCount: view?.rejected.length ?? 0,
      };
    }),
    view: replica?.view ?? null,
    sync: replica?.loop.status ?? STARTING,
  };
}
