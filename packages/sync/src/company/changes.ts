import type {
  AdjustmentEntry,
  Operation,
  Original,
  StockOperation,
  TransferEntry,
  Unlogged,
} from '@mbi/domain';

import type { Moment } from '../time/moment';

type Undated<Source> = Source extends Operation
  ? Pick<Source, 'id' | 'kind' | 'resent'> & {
      payload: Omit<Source['payload'], 'updatedAt'>;
      moment?: Moment;
      original?: Original;
    }
  : never;

/** What a form asks for. The device adds the company and, unless `moment` gives it, the time. */
export type Change = Undated<Operation>;

export type MovementEntry = Unlogged<AdjustmentEntry | TransferEntry>;

/** The operation with that time, which an edit also carries in its payload. */
export function datedAt<Dated extends Pick<Change, 'payload'>>(
  operation: Dated,
  at: string,
): Dated & { clientCreatedAt: string } {
  const { payload } = operation;
  const dated = 'changes' in payload ? { ...payload, updatedAt: at } : payload;
  return { ...operation, payload: dated, clientCreatedAt: at };
}

function summaryOf(undone: StockOperation | MovementEntry): Original {
  if ('payload' in undone) {
    const { clientCreatedAt: at, payload } = undone;
    const counted = ('count' in payload ? payload.count?.quantity : null) ?? null;
    return { at, counted, tallyId: payload.tallyId ?? undefined };
  }
  const { at, after } = undone;
  return { at, counted: 'counted' in after ? after.counted : null, tallyId: after.tallyId };
}

/** The opposite of a saved operation or of a logged movement. */
export function undoOf(
  undone: StockOperation | MovementEntry,
  id: string,
  tallyId?: string,
): Change {
  const [undoes, moved] =
    'payload' in undone ? [undone.id, undone.payload] : [undone.entityId, undone.after];
  const { itemId } = moved;
  const original = summaryOf(undone);
  if ('toZoneId' in moved) {
    const { fromZoneId: toZoneId, toZoneId: fromZoneId, quantity } = moved;
    const payload = { itemId, fromZoneId, toZoneId, quantity, undoes, tallyId };
    return { id, kind: 'stock.transfer', payload, original };
  }
  const { zoneId, delta, reason } = moved;
  const payload = { itemId, zoneId, delta: 0 - delta, reason, undoes, tallyId };
  return { id, kind: 'stock.adjust', payload, original };
}
