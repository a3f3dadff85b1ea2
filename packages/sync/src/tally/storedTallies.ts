import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Shards } from '../storage/shards';
import type { Tally, TallyLine } from './tally';

// Both are part of the stored format. A scan writes one shard, however long its tally is.
const LINES_PER_SHARD = 20;
const SHARDS_PER_TALLY = 100_000;

export type TallyHeader = Omit<Tally, 'lines'>;

export interface StoredTallies {
  tallies: readonly TallyHeader[];
  /** In order, with the shards of the nth tally numbered from n × SHARDS_PER_TALLY. */
  tallyLines: Shards<TallyLine>;
  /** The one that scans go to. */
  openTallyId: string | null;
}

export const NO_TALLIES: StoredTallies = { tallies: [], tallyLines: {}, openTallyId: null };

const joined = weakMapMemoize(
  (headers: StoredTallies['tallies'], shards: StoredTallies['tallyLines']): readonly Tally[] =>
    headers.map((header, slot) => {
      const lines: TallyLine[] = [];
      for (let number = slot * SHARDS_PER_TALLY; shards[number]; number++) {
        lines.push(...shards[number]!);
      }
      return { ...header, lines };
    }),
);

export const talliesOf = ({ tallies, tallyLines }: StoredTallies): readonly Tally[] =>
  joined(tallies, tallyLines);

export const openTallyOf = (state: StoredTallies): Tally | null =>
  talliesOf(state).find(({ id }) => id === state.openTallyId) ?? null;

/** `held` if it has the same values as `next`, so that it is not stored again. */
function unlessSame<T extends object>(held: T | undefined, next: T): T {
  const keys = Object.keys(next) as (keyof T)[];
  const isSame =
    held && Object.keys(held).length === keys.length && keys.every(key => held[key] === next[key]);
  return isSame ? held : next;
}

export function withTallies<State extends StoredTallies>(
  state: State,
  tallies: readonly Tally[],
  openTallyId = state.openTallyId,
): State {
  const shards: Record<number, readonly TallyLine[]> = {};
  const headers = tallies.map(({ lines, ...header }, slot) => {
    for (let start = 0; start < lines.length; start += LINES_PER_SHARD) {
      const number = slot * SHARDS_PER_TALLY + start / LINES_PER_SHARD;
      const [held, shard] = [state.tallyLines[number], lines.slice(start, start + LINES_PER_SHARD)];
      const isSame = held?.length === shard.length && shard.every((line, at) => line === held[at]);
      shards[number] = isSame ? held : shard;
    }
    return unlessSame(state.tallies[slot], header);
  });
  return unlessSame(state, {
    ...state,
    tallies: unlessSame(state.tallies, headers),
    tallyLines: unlessSame(state.tallyLines, shards),
    openTallyId,
  });
}
