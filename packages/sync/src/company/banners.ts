import { can, type Role, ROLE_LABELS } from '@mbi/domain';

import { defineAction } from '../storage/action';
import type { CompanyState, Membership } from './companyState';
import type { Notice } from './notices';

/** News about the whole company, shown above its screens. There is at most one of each kind. */
export interface Banner {
  kind: 'role' | 'restore' | Exclude<Membership, 'active'>;
  title: string;
  message: string;
}

export const withBanner = (banners: readonly Banner[], added: Banner): readonly Banner[] => [
  ...banners.filter(({ kind }) => kind !== added.kind),
  added,
];

export function roleBanner(role: Role): Banner {
  return {
    kind: 'role',
    title: `Your role is now ${ROLE_LABELS[role]}`,
    message: can(role, 'moveStock')
      ? 'The app shows the actions that this role may use.'
      : 'You can look at stock, but not change it.',
  };
}

/** `notices` are what the restore has left for this user to do. */
export function restoreBanner(notices: readonly Notice[]): Banner {
  const importCount = notices.filter(({ kind }) => kind === 'lostImport').length;
  const tasks = [
    notices.some(({ kind }) => kind === 'checkMembers') && 'Check Members.',
    importCount > 0 && `${importCount > 1 ? `${importCount} imports were` : 'An import was'} lost.`,
  ];
  return {
    kind: 'restore',
    title: 'The server was restored from a backup',
    message: [...tasks.filter(Boolean), 'Each device sends its changes again.'].join(' '),
  };
}

const KEPT = 'This device keeps everything, and sends nothing';

/** It is not stored, but stands for as long as it is true. */
export function membershipBanner(kind: Exclude<Membership, 'active'>, company: string): Banner {
  const wording = {
    removed: {
      title: 'No longer a member',
      message: `You were removed from ${company}, or it was deleted. Its data has left this device.`,
    },
    unknown: {
      title: `The server does not know you in ${company}`,
      message: `It may have been restored from an older backup. ${KEPT} until you are invited again.`,
    },
    otherDatabase: {
      title: 'The server has other data',
      message: `It is not the database that held ${company}. ${KEPT} until that is back.`,
    },
  };
  return { kind, ...wording[kind] };
}

export const bannerDismissed = defineAction(
  'banners/dismissed',
  (state: CompanyState, kind: Banner['kind']) => ({
    ...state,
    banners: state.banners.filter(banner => banner.kind !== kind),
  }),
);
