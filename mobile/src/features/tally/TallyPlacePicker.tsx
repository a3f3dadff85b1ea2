import { BRANCH_KIND_LABELS, type Zone } from '@mbi/domain';
import { branchIdOf, type Tally, type TallyLine } from '@mbi/sync';
import { type ReactNode, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { EmptyState, Group, PlaceRow, Row, Screen, section } from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useGoBack } from '@/navigation';
import { device } from '@/platform/device';

import { useToday } from '../activity/times';
import { usePlace } from '../records/places';
import { countOf } from '../records/wording';
import { describeLastCount } from '../zones/lastCount';
import { SEARCHABLE_FROM, ZONE_SEARCH_HINT } from '../zones/zoneSearch';
import { NoTally } from './NoTally';
import { type End, placeChoicesOf } from './placeChoices';
import { useTallyNavigation } from './useTallyNavigation';
import { useTallyScanner } from './useTallyScans';
import { leadOf, nameOfPlace, titleOf } from './wording';

type Params = ScreenProps<'TallyPlace'>['route']['params'];

/** Chooses where a tally is or where it goes, or one line's shelf. A shelf's label chooses too. */
export function TallyPlacePicker({ route }: ScreenProps<'TallyPlace'>): ReactNode {
  const tally = useCompany(view => view.tally);
  return tally ? <Picker tally={tally} {...route.params} /> : <NoTally />;
}

function Picker({ tally, end: asked, lineId, next }: Params & { tally: Tally }): ReactNode {
  const goBack = useGoBack();
  const { toCamera } = useTallyNavigation();
  const view = useCompany(latest => latest);
  const [end, setEnd] = useState<End>(tally.placeId ? asked : 'place');
  const [query, setQuery] = useState('');
  const [servesOthers, setServesOthers] = useState(false);
  const today = useToday();
  const line = tally.lines.find(({ id }) => id === lineId);
  const { branches, zones } = placeChoicesOf(view, tally, { end, line, query });
  const ids = [...branches, ...zones.flatMap(group => group.zones)].map(({ id }) => id);

  const choose = async (id: string): Promise<void> => {
    const actions = device.company.tally;
    if (line) {
      const shelf = end === 'place' ? { fromZoneId: id } : { toZoneId: id };
      await actions.editLine({ itemId: line.itemId, lineId, ...shelf });
      if (servesOthers) await actions.change({ spareZoneId: id });
    } else await actions.change({ [`${end}Id`]: id });
    setQuery('');
    if (end !== asked) setEnd(asked);
    else if (next) toCamera();
    else goBack();
  };
  useTallyScanner(text => {
    const found = view.resolveCode(text);
    const isChoice = found.kind === 'zone' && ids.includes(found.zone.id);
    if (isChoice) choose(found.zone.id);
    return isChoice;
  });

  const isStart = next && end === 'destination' && !query;
  const verb = tally.purpose === 'move' ? 'Move' : titleOf(tally);
  const search = { value: query, onChange: setQuery, placeholder: ZONE_SEARCH_HINT };
  return (
    <Screen
      title={`${verb} ${end === 'place' ? leadOf(tally).toLowerCase() : 'to'}`}
      subtitle={line && view.item(line.itemId)?.name}
      search={
        (ids.length >= SEARCHABLE_FROM || query !== '') && {
          ...search,
          onSubmit: () => ids.length === 1 && choose(ids[0]!),
        }
      }
      sections={[
        section({
          key: 'branches',
          header: end === 'place' ? 'A whole branch' : 'Each item to its own shelf in',
          data: branches,
          keyOf: ({ id }) => id,
          renderRow: ({ id, name, kind }) => (
            <Row
              title={name}
              value={BRANCH_KIND_LABELS[kind]}
              chevron={false}
              onPress={() => choose(id)}
            />
          ),
        }),
        ...zones.map(group =>
          section({
            key: group.branch.id,
            header: group.branch.name,
            data: group.zones,
            keyOf: ({ id }) => id,
            renderRow: zone => (
              <ZoneChoice
                zone={zone}
                itemId={line?.itemId}
                detail={
                  tally.purpose === 'count' ? describeLastCount(view, zone, today) : undefined
                }
                onPress={() => choose(zone.id)}
              />
            ),
          }),
        ),
      ]}
    >
      {isStart && <MoveStart tally={tally} onChangeSource={() => setEnd('place')} />}
      {line && end === 'destination' && (
        <OtherLines
          tally={tally}
          line={line}
          checked={servesOthers}
          onPress={() => setServesOthers(!servesOthers)}
        />
      )}
      {ids.length === 0 && (
        <EmptyState
          icon="view-grid-outline"
          title={query ? 'Not found' : 'No zone to choose'}
          message={query ? `No zone matches “${query}”.` : 'A manager adds zones, under Branches.'}
        />
      )}
    </Screen>
  );
}

/** Where a new move starts, and for a zone that holds something, Put away. */
function MoveStart({ tally, onChangeSource }: { tally: Tally; onChangeSource(): void }): ReactNode {
  const { placeId = '' } = tally;
  const { toReview } = useTallyNavigation();
  const place = useCompany(view => nameOfPlace(view, placeId), shallowEqual);
  const itemCount = useCompany(view => {
    const branch = view.branch(branchIdOf(view, placeId) ?? '');
    if (!view.zone(placeId) || !branch || branch.archived || view.zoneCount(branch.id) < 2)
      return 0;
    return view.itemIdsInZone(placeId).filter(id => view.quantity(id, placeId) > 0).length;
  });
  return (
    <>
      <Group>
        <PlaceRow lead="From" place={place} onPress={onChangeSource} />
      </Group>
      <Group>
        {itemCount > 0 && (
          <Row
            strong
            title="Put away"
            detail={`${countOf(itemCount, 'item')}, each to its own shelf`}
            onPress={() => device.company.tally.putAway().then(toReview)}
          />
        )}
      </Group>
    </>
  );
}

function OtherLines(props: {
  tally: Tally;
  line: TallyLine;
  checked: boolean;
  onPress(): void;
}): ReactNode {
  const { tally, line, checked, onPress } = props;
  const { lines } = device.company.tally.review(tally);
  const count = lines.filter(other => other.needsShelf && other.line !== line).length;
  const label = `Also for the ${countOf(count, 'other line')} with no shelf`;
  return (
    <Group>
      {count > 0 && <Row isCheckbox title={label} checked={checked} onPress={onPress} />}
    </Group>
  );
}

function ZoneChoice(props: {
  zone: Zone;
  itemId?: string;
  detail?: string;
  onPress(): unknown;
}): ReactNode {
  const { zone, itemId, detail, onPress } = props;
  const place = usePlace(zone.id, zone.branchId)!;
  const held = useCompany(view => (itemId && view.quantity(itemId, zone.id)) || null);
  return <Row title={place} detail={detail} quantity={held} chevron={false} onPress={onPress} />;
}
