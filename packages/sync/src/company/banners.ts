import { can, type LostImport, type RestoreDetails, type Role, ROLE_LABELS } from '@mbi/domain';

import { defineAction } from '../storage/action';
import type { CompanyState, Membership } from './companyState';

/** News about the whole company, shown above its screens. There is at most one of each kind. */
export interface Banner {
  kind: 'role' | 'restore' | Exclude<Membership, 'active'>;
  title: string;
  message: string;
  /** A banner about the membership stays for as long as it is true. */
  isDismissible: boolean;
  /** With "restore": whether the user should be led to Members, and what to import again. */
  checkMembers?: boolean;
  lostImports?: readonly LostImport[];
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
    isDismissible: true,
  };
}

/** Without `details`, the database was put back in some other way than by the restore command. */
export function restoreBanner(role: Role, details?: RestoreDetails): Banner {
  const checkMembers = can(role, 'manageMembers') && !details?.membersKept;
  const lostImports = details?.lostImports ?? [];
  const filenames = lostImports
    .map(({ filename }) => (filename ? `“${filename}”` : 'a file with no name'))
    .join(', ');
  const sentences = [
    'This device has sent its changes again, and the others will when they sync.',
    checkMembers && 'Check Members: anyone removed since the backup has access again.',
    lostImports.length > 0 && `These imports were lost, and need importing again: ${filenames}.`,
  ];
  return {
    kind: 'restore',
    title: 'The server was restored from a backup',
    message: sentences.filter(Boolean).join(' '),
    isDismissible: true,
    checkMembers,
    lostImports,
  };
}

const KEPT = 'Everything on this device is kept, and nothing is sent';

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
  return { kind, ...wording[kind], isDismissible: false };
}

export const bannerDismissed = defineAction(
  'banners/dismissed',
  (state: CompanyState, kind: Banner['kind']) => ({
    ...state,
    banners: state.banners.filter(banner => banner.kind !== kind),
  }),
);
