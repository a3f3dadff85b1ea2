import { formatQuantity } from '@mbi/domain';
import type { Tally } from '@mbi/sync';

import { Row, type Section, section } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { countOf, joinDetails } from '../records/wording';
import { LineRow } from './LineRow';
import type { Review } from './useReview';
import { describeLine } from './wording';

export function useReviewSections(tally: Tally, { lines, purpose, choices }: Review): Section[] {
  const { zoneId, unknownCodes } = tally;
  const navigate = useNavigate();
  const view = useCompany(latest => latest);
  const scannedIds = new Set(tally.lines.map(line => line.itemId));
  const heldIds = choices.kind === 'counted' ? view.itemIdsInZone(zoneId) : [];
  return [
    section({
      key: 'scanned',
      header: 'Scanned',
      data: lines,
      keyOf: ({ line }) => line.itemId,
      renderRow: ({ line, problem }) => (
        <LineRow
          itemId={line.itemId}
          quantity={line.quantity}
          detail={joinDetails(
            describeLine(line, view.quantity(line.itemId, zoneId), purpose),
            problem?.reason,
          )}
          problem={problem !== undefined}
        />
      ),
    }),
    section({
      key: 'unknown',
      header: 'Unknown codes',
      footer: 'These are not saved. They stay here until you match or remove them.',
      data: unknownCodes,
      keyOf: code => code.barcode,
      renderRow: ({ barcode, scans }) => (
        <Row
          icon="barcode-off"
          title={barcode}
          value={countOf(scans, 'scan')}
          onPress={() => navigate('UnknownCode', { barcode })}
        />
      ),
    }),
    section({
      key: 'unscanned',
      header: 'Not scanned',
      footer: 'These stay as they are, unless you set them.',
      data: heldIds.filter(itemId => !scannedIds.has(itemId)),
      keyOf: itemId => itemId,
      renderRow: itemId => (
        <LineRow itemId={itemId} detail={`Book ${formatQuantity(view.quantity(itemId, zoneId))}`} />
      ),
    }),
  ];
}
