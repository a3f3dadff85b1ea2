import { type OperationOf, type Outcome, toIso } from '@mbi/domain';
import type { ReportRow } from '@mbi/domain/src/reports';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';

import { call } from '../api/client';
import { useCompany, useRefreshCompany } from '../company/useCompany';

interface Choice {
  quantity: number;
  toZoneId: string;
}

/**
 * Sends one transfer. Its id is fixed, so however often it is sent, it is applied once. It is
 * rejected if the source has changed, as it has once a colleague confirms the same suggestion.
 */
export function useTransfer(suggestion: ReportRow): UseMutationResult<Outcome, Error, Choice> {
  const { company, clockOffsetMs } = useCompany();
  const refresh = useRefreshCompany();
  const [id] = useState(() => uuid());
  const { itemId = '', fromZoneId = '', available: ifAvailable } = suggestion;
  return useMutation({
    mutationFn: (choice: Choice) =>
      call<Outcome>('POST', '/ops', {
        id,
        companyId: company.id,
        kind: 'stock.transfer',
        payload: { itemId, fromZoneId, ...choice, ifAvailable, note: 'Suggested transfer' },
        clientCreatedAt: toIso(Date.now() + clockOffsetMs),
      } satisfies OperationOf<'stock.transfer'>),
    // Also after a lost answer: if it was applied, its suggestion must not stay on offer.
    onSettled: () => refresh(),
  });
}
