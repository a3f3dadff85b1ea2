import * as z from 'zod';

export type RejectionCode =
  | 'malformed'
  | 'not_a_member'
  | 'forbidden'
  | 'not_found'
  | 'already_exists'
  | 'archived'
  | 'holds_stock'
  | 'invalid_barcode'
  | 'duplicate_barcode'
  | 'duplicate_sku'
  | 'duplicate_zone'
  | 'wrong_sign'
  | 'same_zone'
  | 'insufficient_stock'
  | 'stock_changed'
  | 'over_limit'
  | 'cannot_undo';

export const rejectionSchema = z.object({
  // A plain string, so that an installed app can show a code that a later server adds.
  code: z.string(),
  reason: z.string().describe('The sentence shown to the user'),
  hint: z.string().optional().describe('A second line that names the cause'),
  itemId: z.string().optional().describe('The item that already has the barcode or SKU'),
  available: z.int().optional().describe('With insufficient_stock: what the zone holds'),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const outcomeSchema = z.discriminatedUnion('status', [
  z.object({
    id: z.string(),
    status: z.literal('applied'),
    delta: z.int().optional().describe('What an adjustment really applied'),
    notice: z.string().optional().describe('A sentence that the user should read'),
    countAgainIn: z
      .array(z.string())
      .optional()
      .describe('With a notice: the zones in which the item should be counted again'),
  }),
  rejectionSchema.extend({
    id: z.string().nullable().describe('Null when the operation had no readable id'),
    status: z.literal('rejected'),
  }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;
