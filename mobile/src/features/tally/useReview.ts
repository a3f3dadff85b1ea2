import { REASONS, type Rejection } from '@mbi/domain';
import {
  changesOfTally,
  type Tally,
  type TallyChoices,
  type TallyLine,
  type TallyPurpose,
} from '@mbi/sync';
import { useMemo, useState } from 'react';

import { useCompany } from '@/hooks';
import { device } from '@/platform/device';

import { editTally } from './tallyActions';

export interface Review {
  choices: TallyChoices;
  choose(changes: Partial<TallyChoices>): void;
  purpose: TallyPurpose;
  /** Those with a problem first. */
  lines: { line: TallyLine; problem: Rejection | undefined }[];
  problemCount: number;
  canSave: boolean;
}

function purposeOf({ kind, sign, toZoneId }: Omit<TallyChoices, 'note'>): TallyPurpose {
  if (kind === 'transfer') return { toZoneId };
  return { reason: kind, sign: REASONS[kind].sign || sign };
}

/** What the tally would be saved as, and which of its lines would be refused. */
export function useReview(tally: Tally): Review {
  const view = useCompany(latest => latest);
  const [choices, setChoices] = useState<TallyChoices>(
    tally.choices ?? { kind: view.recents.lastReason, sign: 1, toZoneId: '', note: '' },
  );
  const choose = (changes: Partial<TallyChoices>): void => {
    const next = { ...choices, ...changes };
    setChoices(next);
    // Stored only so that they outlast this screen. Save reports a storage that is failing.
    editTally(stored => ({ ...stored, choices: next })).catch(() => {});
  };

  const { kind, sign, toZoneId } = choices;
  const verdict = useMemo(() => {
    const purpose = purposeOf({ kind, sign, toZoneId });
    const isComplete = kind !== 'transfer' || toZoneId !== '';
    const changes = isComplete && view.tally ? changesOfTally(view.tally, purpose) : [];
    const problems = new Map(
      device.company
        .check(changes)
        .flatMap((found, at) => (found ? [[changes[at]!.id, found]] : [])),
    );
    const lines = (view.tally?.lines ?? [])
      .map(line => ({ line, problem: problems.get(line.operationId) }))
      .sort((a, b) => Number(!a.problem) - Number(!b.problem));
    const problemCount = problems.size;
    return { purpose, lines, problemCount, canSave: changes.length > 0 && problemCount === 0 };
  }, [view, kind, sign, toZoneId]);
  return { choices, choose, ...verdict };
}
