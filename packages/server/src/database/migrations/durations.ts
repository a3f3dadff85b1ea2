import type { Engine } from '../database';
import { DIALECTS } from './initial';

/** A line of a tally says how long its scans took. */
export function durations(engine: Engine): string[] {
  return [`alter table movements add column "durationMs" ${DIALECTS[engine].int}`];
}
