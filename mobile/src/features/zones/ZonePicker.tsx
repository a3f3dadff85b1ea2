import { exactZones, isLink, searchZones, type Zone } from '@mbi/domain';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Chips, EmptyState, Row, Screen, type Section, section } from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useReturnResult } from '@/navigation';
import { device } from '@/platform/device';
import { space } from '@/theme';

import { branchNameOf, usePlace } from '../records/places';
import { useScansInFront } from '../scan/useScansInFront';
import { likelyZoneIds, SEARCHABLE_FROM, ZONE_SEARCH_HINT, zoneChoices } from './zoneSearch';

const TITLES = { source: 'Transfer from', destination: 'Transfer to' };
const LIKELY_ZONES_SHOWN = 6;
const EVERY_BRANCH = { value: '', label: 'All branches' };

export function ZonePicker({ route: { params } }: ScreenProps<'ZonePicker'>): ReactNode {
  const returnResult = useReturnResult('ZonePicker');
  const [query, setQuery] = useState('');
  const [branchId, setBranchId] = useState(params.branchId ?? EVERY_BRANCH.value);
  const zones = useCompany(
    view => zoneChoices(view, { ...params, branchId: undefined }),
    shallowEqual,
  );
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
  // The branch that was asked for stays in view, however many chips there are.
  branches.sort((a, b) => Number(b.id === params.branchId) - Number(a.id === params.branchId));
  const shown = branches
    .filter(({ id }) => !branchId || id === branchId)
    .map(branch => ({ ...branch, zones: searchZones(branch.zones, query, branch.name) }));
  const matches = shown.flatMap(branch => branch.zones);
  const isLong = zones.length >= SEARCHABLE_FROM;
  const exact = query ? exactZones(matches, query) : [];
  const meant = exact.length > 0 ? exact : matches;
  const chooseOnlyMatch = (): unknown => meant.length === 1 && returnResult(meant[0]!.id);
  useScansInFront(text => {
    const found = device.store.getState().view?.resolveCode(text);
    if (found?.kind === 'refused' && isLink(text)) return found;
    if (found?.kind !== 'zone') return { reason: 'Scan a shelf’s label, or choose from the list' };
    const { id } = found.zone;
    if (!zones.some(zone => zone.id === id)) return { reason: 'That zone cannot be chosen here' };
    returnResult(id);
    return 'good';
  });
  const group = (
    key: string,
    header: string | undefined,
    data: Zone[],
    namesBranch = false,
  ): Section =>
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
        group('exact', undefined, exact, true),
        ...shown.map(({ id, name, zones: found }) =>
          group(
            id,
            name,
            found.filter(zone => !exact.includes(zone)),
          ),
        ),
      ]}
    >
      {(isLong || branchId !== '') && branches.length > 1 && (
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
      detail: namesBranch ? branchNameOf(view, zone.branchId) : undefined,
      quantity: (itemId && view.quantity(itemId, zone.id)) || null,
      pending: itemId ? view.isLevelPending(itemId, zone.id) : false,
    }),
    shallowEqual,
  );
  const title = usePlace(zone.id, zone.branchId)!;
  return <Row title={title} {...shown} chevron={false} onPress={() => onPress(zone.id)} />;
});

const styles = StyleSheet.create({ branches: { paddingBottom: space.md } });
