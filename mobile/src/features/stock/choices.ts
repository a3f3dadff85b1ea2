import { ADJUST_REASONS, REASONS } from '@mbi/domain';

export const REASON_OPTIONS = ADJUST_REASONS.map(value => ({ value, label: REASONS[value].label }));

/** For the reasons that can move stock either way. */
export const DIRECTION_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'remove', label: 'Remove' },
] as const;
