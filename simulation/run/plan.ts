import { NETWORK_FAULTS } from '../world/link';
import type { Random } from '../world/random';

/** The share of runs in which each fault can happen. */
const FAULT_SHARES = {
  ...(Object.fromEntries(NETWORK_FAULTS.map(fault => [fault, 0.5])) as Record<
    (typeof NETWORK_FAULTS)[number],
    number
  >),
  'lost change event': 0.5,
  'slow storage': 0.5,
  'failed storage': 0.5,
  offline: 0.8,
  kill: 0.5,
  'power cut': 0.4,
  sleep: 0.5,
  'clock jump': 0.3,
  'ended session': 0.2,
  'role change': 0.3,
  removal: 0.3,
  'server clock jump': 0.1,
  'server power cut': 0.15,
  restore: 0.3,
};
export type Fault = keyof typeof FAULT_SHARES;

export interface Plan {
  faults: ReadonlySet<Fault>;
  /** How likely a fault is at each request or storage call. */
  faultRate: number;
  /** Whether users also create, archive and delete records, and discard or alter rejected changes. */
  isUnruly: boolean;
  phoneCount: number;
  stepCount: number;
  pageRecords: number;
}

/** Each run takes some of the faults only: all at once, they would hide each other's bugs. */
export function planOf(random: Random): Plan {
  const faults = Object.entries(FAULT_SHARES).filter(([, share]) => random.chance(share));
  return {
    faults: new Set(faults.map(([fault]) => fault as Fault)),
    faultRate: random.between(3, 30) / 100,
    isUnruly: random.chance(0.4),
    phoneCount: random.between(2, 3),
    stepCount: random.between(25, 60),
    pageRecords: random.chance(0.3) ? random.between(3, 12) : 4000,
  };
}

export const hasWrongClocks = ({ faults }: Plan): boolean =>
  faults.has('clock jump') || faults.has('server clock jump');
