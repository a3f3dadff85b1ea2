import { NETWORK_FAULTS } from '../world/link';
import type { Random } from '../world/random';

/** Faults that the book must survive to the unit, so that it still equals the shelf. */
const HARMLESS_FAULTS = [
  ...NETWORK_FAULTS,
  'lost notice',
  'slow storage',
  'failed storage',
  'offline',
  'kill',
  'expired token',
  'ended session',
  'server restart',
] as const;
const FAULTS = [...HARMLESS_FAULTS, 'role change', 'removal', 'skewed clock', 'restore'] as const;
export type Fault = (typeof FAULTS)[number];
const SLOW_FAULTS: readonly Fault[] = ['server restart', 'restore', 'ended session'];

export interface Plan {
  /** Clocks are true, and users record exactly what they do to a physical shelf. */
  isTruthful: boolean;
  faults: ReadonlySet<Fault>;
  /** How likely a fault is at each request or storage call. */
  faultRate: number;
  phoneCount: number;
  stepCount: number;
  pageRecords: number;
}

/** Each run takes some of the faults only: all at once, they would hide each other's bugs. */
export function planOf(random: Random): Plan {
  const isTruthful = random.chance(0.35);
  const possible: readonly Fault[] = isTruthful ? HARMLESS_FAULTS : FAULTS;
  return {
    isTruthful,
    faults: new Set(
      possible.filter(fault => random.chance(SLOW_FAULTS.includes(fault) ? 0.3 : 0.5)),
    ),
    faultRate: random.between(3, 30) / 100,
    phoneCount: random.between(2, 3),
    stepCount: random.between(20, 50),
    pageRecords: random.chance(0.4) ? random.between(3, 12) : 4000,
  };
}
