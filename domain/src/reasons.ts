export const ADJUST_REASONS = ['received', 'sold', 'damaged', 'counted', 'other'] as const;
export type AdjustReason = (typeof ADJUST_REASONS)[number];

/** `sign` is the only direction that the reason may move stock in, or 0 for either. */
export const REASONS: Record<AdjustReason, { label: string; verb: string; sign: 1 | 0 | -1 }> = {
  received: { label: 'Received', verb: 'Receive', sign: 1 },
  sold: { label: 'Sold', verb: 'Sell', sign: -1 },
  damaged: { label: 'Damaged', verb: 'Write off', sign: -1 },
  counted: { label: 'Counted', verb: 'Count', sign: 0 },
  other: { label: 'Other', verb: 'Adjust', sign: 0 },
};
