import * as z from 'zod';

import { isOwnLine, movementsOf, sumOfDeltas } from '../movements';
import type { Operation } from '../operations';
import { rejectionSchema } from '../outcomes';
import type { Actor } from './decide';
import type { Draft } from './draft';

export const forecastSchema = z.object({
  rejection: rejectionSchema.nullable(),
  changes: z.array(
    z.object({
      itemId: z.string(),
      zoneId: z.string(),
      delta: z.int().describe('How far the present quantity moves'),
      quantity: z.int().describe('What the zone then holds'),
      coveredAt: z.string().nullable().describe('The time of the later count that offsets it'),
    }),
  ),
});
export type Forecast = z.infer<typeof forecastSchema>;

/** Applies the operation to the draft, and says what that does to the quantities that users see. */
export function forecast(draft: Draft, operation: Operation, actor: Actor): Forecast {
  const { effects, rejection } = draft.apply(operation, actor);
  if (rejection) return { rejection, changes: [] };
  const lines = effects.entries.flatMap(movementsOf);
  const changes = (effects.levels ?? []).map(({ itemId, zoneId, quantity }) => {
    const own = lines.filter(line => line.zoneId === zoneId);
    const delta = sumOfDeltas(own);
    const correction = own.find(line => !isOwnLine(line));
    return { itemId, zoneId, delta, quantity, coveredAt: (!delta && correction?.madeAt) || null };
  });
  return { rejection: null, changes };
}
