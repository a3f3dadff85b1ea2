import { formatQuantity } from '@mbi/domain';
import type { Review, ReviewedLine, Tally, UnknownCode } from '@mbi/sync';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Row, type Section, section, Tick } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import { countOf } from '../records/wording';
import { AddToCountRow } from './AddToCountRow';
import { amountOf, describeLine, whySetAside } from './wording';

export function reviewSections(tally: Tally, { lines, rest, passedOver }: Review): Section[] {
  const { unknownCodes, placeId: zoneId = '' } = tally;
  const actions = device.company.tally;
  const lineRows = {
    keyOf: ({ line }: ReviewedLine) => line.id,
    renderRow: (reviewed: ReviewedLine) => (
      <>
        <LineRow tally={tally} reviewed={reviewed} />
        <AddToCountRow reviewed={reviewed} />
      </>
    ),
  };
  const bookRows = {
    keyOf: (itemId: string) => itemId,
    renderRow: (itemId: string) => <BookRow itemId={itemId} zoneId={zoneId} />,
  };
  const isShort =
    tally.purpose !== 'count' &&
    lines.some(({ problem }) => problem?.code === 'insufficient_stock');
  const isEmpty = lines.length + unknownCodes.length + rest.length + passedOver.length === 0;
  const hasZeroed = lines.some(({ line }) => line.isRest);
  const isWaiting = unknownCodes.length > 0;
  return [
    section({
      key: 'zeroed',
      header: 'Set to 0',
      data: lines.filter(({ line }) => line.isRest).reverse(),
      ...lineRows,
    }),
    section({
      key: 'lines',
      header: hasZeroed ? 'Scanned' : undefined,
      placeholder: isEmpty ? 'Nothing scanned yet.' : undefined,
      firstRow: isShort && (
        <Row
          strong
          chevron={false}
          title="Take only what is available"
          onPress={() => actions.takeWhatIsThere()}
        />
      ),
      data: lines.filter(({ line }) => !line.isRest),
      ...lineRows,
    }),
    section({
      key: 'unknown',
      header: 'Set aside',
      footer: 'These are not saved. They stay until you say what they are, or remove them.',
      data: unknownCodes,
      keyOf: ({ code }) => code,
      renderRow: unknown => <CodeRow {...unknown} />,
    }),
    section({
      key: 'rest',
      header: isWaiting
        ? 'Not scanned. To set them to 0, first settle the codes above'
        : 'Not scanned',
      footer: 'These stay as they are, unless you set them.',
      data: rest,
      ...bookRows,
    }),
    section({
      key: 'passed over',
      header: 'Counted by a colleague',
      footer: 'These were counted here in the last 12 hours, and stay as they are.',
      data: passedOver,
      ...bookRows,
    }),
  ];
}

function LineRow({ tally, reviewed }: { tally: Tally; reviewed: ReviewedLine }): ReactNode {
  const { line, problem } = reviewed;
  const { id: lineId, itemId, quantity, wanted } = line;
  const navigate = useNavigate();
  const name = useCompany(view => view.item(itemId)?.name ?? 'Unknown item');
  const detail = useCompany(view => describeLine(view, tally, reviewed), shallowEqual);
  const open = (): void => navigate('TallyLine', { itemId, lineId });
  if (problem)
    return <Row problem title={name} detail={detail} value={amountOf(line)} onPress={open} />;

  const isUnpicked = wanted !== undefined && quantity === 0;
  const isBlank = isUnpicked && wanted === 0;
  return (
    <Row
      title={name}
      detail={detail}
      quantity={isUnpicked ? wanted || '–' : amountOf(line)}
      quiet={isUnpicked}
      chevron={false}
      onPress={open}
      leading={
        wanted !== undefined && (
          <Tick
            label={`Picked ${name}`}
            checked={quantity > 0 && quantity >= wanted}
            onPress={isBlank ? open : () => device.company.tally.tick(lineId)}
          />
        )
      }
    />
  );
}

/** An item that the book has on the shelf, and the count has not met. */
function BookRow({ itemId, zoneId }: { itemId: string; zoneId: string }): ReactNode {
  const navigate = useNavigate();
  const name = useCompany(view => view.item(itemId)?.name ?? 'Unknown item');
  const book = useCompany(view => view.quantity(itemId, zoneId));
  return (
    <Row
      title={name}
      value={`Book ${formatQuantity(book)}`}
      chevron={false}
      onPress={() => navigate('TallyLine', { itemId })}
    />
  );
}

function CodeRow({ code, scans }: UnknownCode): ReactNode {
  const navigate = useNavigate();
  const reason = useCompany(view => whySetAside(view, code).reason);
  return (
    <Row
      title={code}
      detail={reason}
      value={countOf(scans, 'scan')}
      onPress={() => navigate('UnknownCode', { code })}
    />
  );
}
