import { BRANCH_KIND_LABELS, formatQuantity } from '@mbi/domain';
import { type ReactNode, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { EmptyState, Group, Row, Screen } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useGoBack, useNavigate } from '@/navigation';

import { ArchivedNotice } from '../records/ArchivedNotice';
import { MissingRecord } from '../records/MissingRecord';
import { countOf, joinDetails } from '../records/wording';
import { useJobActions } from '../tally/useJobs';
import { useZoneTreeSections } from '../zones/useZoneTreeSections';
import { SEARCHABLE_FROM, ZONE_SEARCH_HINT } from '../zones/zoneSearch';

export function BranchScreen({ route }: ScreenProps<'Branch'>): ReactNode {
  const { branchId } = route.params;
  const navigate = useNavigate();
  const goBack = useGoBack();
  const canEdit = useCan('editBranches');
  const canEditZones = useCan('editZones');
  const branch = useCompany(view => view.branch(branchId));
  const zones = useCompany(view => view.zonesOf(branchId), shallowEqual);
  const units = useCompany(view => view.unitsInBranch(branchId));
  const { out, low } = useCompany(view => view.byBranch.shortageCounts(branchId), shallowEqual);
  const jobs = useJobActions(branchId);
  const [query, setQuery] = useState('');
  const sections = useZoneTreeSections(zones, query);

  if (!branch || branch.deletedAt) return <MissingRecord noun="branch" record={branch} />;
  const edit = (): void =>
    navigate('BranchEditor', { branchId }, ({ deleted }) => deleted && goBack());
  const add = canEditZones &&
    !branch.archived && { label: 'Add zone', onPress: () => navigate('ZoneEditor', { branchId }) };
  const isSearchable = zones.length >= SEARCHABLE_FROM || query !== '';
  return (
    <Screen
      title={branch.name}
      subtitle={joinDetails(
        BRANCH_KIND_LABELS[branch.kind],
        countOf(zones.filter(zone => !zone.archived).length, 'zone'),
        countOf(units, 'unit'),
      )}
      actions={[
        canEdit && { label: 'Edit', onPress: edit },
        add && zones.length > 0 && { ...add, icon: 'plus' },
      ]}
      search={isSearchable && { value: query, onChange: setQuery, placeholder: ZONE_SEARCH_HINT }}
      sections={sections}
      bottomActions={jobs}
    >
      <ArchivedNotice noun="branch" record={branch} />
      {out + low > 0 && !query && (
        <Group>
          <Row
            title="Running low"
            detail={out > 0 ? `${formatQuantity(out)} ${out === 1 ? 'is' : 'are'} out` : undefined}
            quantity={out + low}
            onPress={() => navigate('RunningLow', { branchId })}
          />
        </Group>
      )}
      {zones.length === 0 && (
        <EmptyState
          icon="view-grid-outline"
          title="No zones yet"
          message={
            canEditZones
              ? 'Stock is kept in zones: a whole area, or one aisle or shelf of it.'
              : 'Zones appear here once a manager has added them.'
          }
          action={add}
        />
      )}
    </Screen>
  );
}
