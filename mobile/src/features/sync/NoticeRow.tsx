import { can } from '@mbi/domain';
import type { Notice } from '@mbi/sync';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { shallowEqual } from 'react-redux';

import { IconButton, type IconName, type Press, Row, type Section, section } from '@/components';
import { useCompany, useDevice } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import { placeOf } from '../records/places';
import { joinPhrases } from '../records/wording';
import { sentences, timeOf, titleOfNotice } from './wording';

const ICONS: Record<Notice['kind'], IconName> = {
  outcome: 'information-outline',
  countAgain: 'counter',
  checkMembers: 'account-multiple-outline',
  lostImport: 'open-in-new',
};

export function noticeSection(notices: readonly Notice[]): Section {
  return section({
    key: 'notices',
    header: 'Notices',
    data: notices,
    keyOf: ({ id }) => id,
    renderRow: notice => <NoticeRow notice={notice} />,
  });
}

/** Straight to what the notice asks for, or else to its item. */
function useFollowUp({ kind, itemId = '', zoneId }: Notice): Press | undefined {
  const navigate = useNavigate();
  const importUrl = useDevice(
    state => `${state.serverUrl}/dashboard/${state.view?.companyId}/import`,
  );
  const { isRemoved, role, hasItem } = useCompany(
    view => ({ isRemoved: view.isRemoved, role: view.role, hasItem: Boolean(view.item(itemId)) }),
    shallowEqual,
  );
  if (isRemoved) return undefined;
  if (kind === 'checkMembers') return () => navigate('Members');
  if (kind === 'lostImport') return () => Linking.openURL(importUrl);
  if (!hasItem) return undefined;
  return kind === 'countAgain' && can(role, 'moveStock')
    ? () => navigate('Adjust', { itemId, zoneId, reason: 'counted' })
    : () => navigate('Item', { itemId, zoneId });
}

function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const { id, kind, detail, message, at, zoneId = '' } = notice;
  const title = useCompany(view => titleOfNotice(view, notice));
  const where = useCompany(
    view => (view.zone(zoneId) ? placeOf(view, zoneId) : detail),
    shallowEqual,
  );
  return (
    <Row
      icon={ICONS[kind]}
      strong={kind !== 'outcome'}
      title={title}
      detail={joinPhrases([sentences(message), joinPhrases([at && timeOf(at), where])], '\n')}
      onPress={useFollowUp(notice)}
      trailing={
        <IconButton
          icon="close"
          label={`Dismiss “${title}”`}
          onPress={() => device.company.dismissNotices([id])}
        />
      }
    />
  );
}
