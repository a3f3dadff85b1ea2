import type {
  AdjustmentEntry,
  Operation,
  StockOperation,
  TransferEntry,
  Unlogged,
} from '@mbi/domain';

import type { Moment } from '../time/moment';

type Undated<Source> = Source extends Operation
  ? Pick<Source, 'id' | 'kind' | 'resent'> & {
      payload: Omit<Source['payload'], 'updatedAt'>;
      moment?: Moment;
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

/** The opposite of a saved operation or of a logged movement. */
export function undoOf(original: StockOperation | MovementEntry, id: string): Change {
  const [undoes, moved] =
    'payload' in original ? [original.id, original.payload] : [original.entityId, original.after];
  const { itemId } = moved;
  if ('toZoneId' in moved) {
    const { fromZoneId: toZoneId, toZoneId: fromZoneId, quantity } = moved;
    return {
      id,
      kind: 'stock.transfer',
      payload: { itemId, fromZoneId, toZoneId, quantity, undoes },
    };
  }
  const { zoneId, delta, reason } = moved;
  return {
    id,
    kind: 'stock.adjust',
    payload: { itemId, zoneId, delta: 0 - delta, reason, undoes },
  };
}
