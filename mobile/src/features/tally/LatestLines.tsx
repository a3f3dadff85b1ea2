import { formatQuantity } from '@mbi/domain';
import {
  latestLineOf,
  linesOfItem,
  nextLineToPick,
  type Tally,
  type TallyLine,
  unitsOf,
  type UnknownCode,
} from '@mbi/sync';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Group, Row, Text } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';
import { space } from '@/theme';

import { countOf, joinDetails, joinPhrases } from '../records/wording';
import { amountOf, describeCases, describeColleagueCount, shelvesOf, whySetAside } from './wording';

/** Below this window height, one row leaves the camera's frame the room that it needs. */
const TALL_WINDOW = 700;

const HINTS = {
  receive: 'Scan what has come in. A case adds all its units.',
  move: 'Scan what you pick.',
  count: 'Scan all that is on the shelf.',
  remove: 'Scan what is leaving.',
};

/** What lies over the picture: the last scan, and the next line to pick or the codes set aside. */
export function LatestLines({ tally }: { tally: Tally }): ReactNode {
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  const latest = latestLineOf(tally);
  const [unknown] = tally.unknownCodes;
  const isUnknownLast = (unknown?.scanned?.at ?? '') >= (latest?.scanned?.at ?? '');
  const next = useCompany(view => nextLineToPick(view, tally));
  const setAside = unknown && <SetAsideRow key="aside" tally={tally} latest={unknown} />;
  const rows = [
    isUnknownLast && setAside,
    latest && <LineRow key="latest" tally={tally} line={latest} />,
    !isUnknownLast && setAside,
    next && next !== latest && <LineRow key="next" tally={tally} line={next} isNext />,
  ].filter(Boolean);
  if (rows.length > 0) return <Group>{rows.slice(0, isTall ? 2 : 1).reverse()}</Group>;
  return (
    <Text variant="caption" center style={styles.hint}>
      {tally.list === 'putAway'
        ? 'Scan an item, then the label of the shelf that it goes on.'
        : HINTS[tally.purpose ?? 'receive']}
    </Text>
  );
}

function LineRow(props: { tally: Tally; line: TallyLine; isNext?: boolean }): ReactNode {
  const { tally, line, isNext } = props;
  const { itemId, id: lineId } = line;
  const navigate = useNavigate();
  const view = useCompany(latest => latest);
  const reviewed = device.company.tally.reviewLine(tally, line);
  const item = view.item(itemId);
  const siblings = linesOfItem(tally, itemId);
  const { problem } = reviewed;
  const amount = isNext ? formatQuantity(line.wanted ?? 0) : amountOf(line);
  return (
    <Row
      oneLine
      title={item?.name ?? 'Unknown item'}
      detail={joinPhrases([
        isNext && 'Next',
        describeCases(line),
        siblings.length > 1 && `${formatQuantity(unitsOf(siblings))} in all`,
        describeColleagueCount(view, reviewed),
        problem?.reason ?? shelvesOf(view, tally, reviewed),
      ])}
      problem={problem !== undefined}
      quiet={isNext}
      {...(problem ? { value: amount } : { quantity: isNext && !line.wanted ? null : amount })}
      onPress={() => navigate('TallyLine', { itemId, lineId })}
    />
  );
}

function SetAsideRow({ tally, latest }: { tally: Tally; latest: UnknownCode }): ReactNode {
  const navigate = useNavigate();
  const { code } = latest;
  const reason = useCompany(view => whySetAside(view, code).reason);
  return (
    <Row
      oneLine
      icon="barcode-off"
      title={`${countOf(tally.unknownCodes.length, 'code')} set aside`}
      detail={joinDetails(reason, code)}
      onPress={() => navigate('UnknownCode', { code })}
    />
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: space.lg } });
