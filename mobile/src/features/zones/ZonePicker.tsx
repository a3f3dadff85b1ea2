import { placeLabel, searchZones, type Zone } from '@mbi/domain';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Chips, EmptyState, Row, Screen, type Section, section } from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useReturnResult } from '@/navigation';
import { space } from '@/theme';

import { likelyZoneIds, SEARCHABLE_FROM, ZONE_SEARCH_HINT, zoneChoices } from './zoneSearch';

const TITLES = { source: 'Transfer from', destination: 'Transfer to' };
const LIKELY_ZONES_SHOWN = 6;
const EVERY_BRANCH = { value: '', label: 'All branches' };

export function ZonePicker({ route: { params } }: ScreenProps<'ZonePicker'>): ReactNode {
  const returnResult = useReturnResult('ZonePicker');
  const [query, setQuery] = useState('');
  const [branchId, setBranchId] = useState(EVERY_BRANCH.value);
  const zones = useCompany(view => zoneChoices(view, params), shallowEqual);
  const likely = useCompany(
    view =>
      likelyZoneIds(view, params)
        .slice(0, LIKELY_ZONES_SHOWN)
        .flatMap(id => view.zone(id) ?? []),
    shallowEqual,
  );
  const branches = useCompany(view => view.branches(), shallowEqual)
    .map(branch => ({ ...branch, zones: zones.filter(zone => zone.branchId === branch.id) }))
    .filter(branch => branch.zones.length > 0);
  const shown = branches
    .filter(({ id }) => !branchId || id === branchId)
    .map(branch => ({ ...branch, zones: searchZones(branch.zones, query, branch.name) }));
  const matches = shown.flatMap(branch => branch.zones);
  const isLong = zones.length >= SEARCHABLE_FROM;
  const chooseOnlyMatch = (): unknown => matches.length === 1 && returnResult(matches[0]!.id);
  const group = (key: string, header: string, data: Zone[], namesBranch = false): Section =>
    section({
      key,
      header,
      data,
      keyOf: zone => zone.id,
      renderRow: zone => (
        <Choice
          zone={zone}
          itemId={params.itemId}
          namesBranch={namesBranch}
          onPress={returnResult}
        />
      ),
    });

  return (
    <Screen
      title={params.purpose ? TITLES[params.purpose] : 'Choose a zone'}
      search={{
        value: query,
        onChange: setQuery,
        onSubmit: chooseOnlyMatch,
        placeholder: ZONE_SEARCH_HINT,
      }}
      sections={[
        isLong && !query && !branchId && group('likely', 'Suggested', likely, true),
        ...shown.map(branch => group(branch.id, branch.name, branch.zones)),
      ]}
    >
      {isLong && branches.length > 1 && (
        <View style={styles.branches}>
          <Chips
            label="Branch"
            options={[
              EVERY_BRANCH,
              ...branches.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={branchId}
            onChange={setBranchId}
          />
        </View>
      )}
      {matches.length === 0 && (
        <EmptyState
          icon="view-grid-outline"
          title={query ? 'Not found' : 'No zone to choose'}
          message={query ? `No zone matches “${query}”.` : 'A manager adds zones, under Branches.'}
        />
      )}
    </Screen>
  );
}

interface ChoiceProps {
  zone: Zone;
  itemId?: string;
  namesBranch: boolean;
  onPress(zoneId: string): void;
}

const Choice = memo((props: ChoiceProps): ReactNode => {
  const { zone, itemId, namesBranch, onPress } = props;
  const shown = useCompany(
    view => ({
      title: placeLabel(zone, namesBranch ? view.branch(zone.branchId)?.name : undefined),
      quantity: (itemId && view.quantity(itemId, zone.id)) || null,
      pending: itemId ? view.isLevelPending(itemId, zone.id) : false,
    }),
    shallowEqual,
  );
  return <Row {...shown} chevron={false} onPress={() => onPress(zone.id)} />;
});

const styles = StyleSheet.create({ branches: { paddingBottom: space.md } });
