import type { ImportProgress, ImportQuery, ImportResult } from '@mbi/domain/src/imports';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useCompany, useRefreshCompany } from '../company/useCompany';
import { type ChosenFile, previewImport, runImport } from './importCall';

export interface OpenImport {
  query: ImportQuery;
  change(changes: ImportQuery): void;
  preview: UseQueryResult<ImportResult>;
  start(): void;
  run: UseMutationResult<ImportResult, Error, void>;
  progress?: ImportProgress;
}

export function useImport(file: ChosenFile): OpenImport {
  const { company } = useCompany();
  const refreshCompany = useRefreshCompany();
  const [query, setQuery] = useState<ImportQuery>({});
  const [progress, setProgress] = useState<ImportProgress>();
  // A double click's second half comes before the button is gone.
  const isRunning = useRef(false);
  const run = useMutation({
    mutationFn: () => runImport(company.id, file, query, setProgress),
    onMutate: () => setProgress(undefined),
    // Not awaited, so that the result shows at once.
    onSettled: () => {
      isRunning.current = false;
      refreshCompany();
    },
  });
  const preview = useQuery({
    queryKey: [company.id, 'import', file.key, query],
    queryFn: ({ signal }) => previewImport(company.id, file, query, signal),
    enabled: !run.isPending && !run.isSuccess,
    placeholderData: keepPreviousData,
    // A preview is an upload and may have 100,000 rows: it is not repeated, compared or kept.
    refetchOnWindowFocus: false,
    structuralSharing: false,
    gcTime: 0,
  });
  // Consent to replace quantities holds for the figures that were seen, not for another mapping's.
  const change = (changes: ImportQuery): void =>
    setQuery({ ...query, overwrite: undefined, ...changes });
  const start = (): void => {
    if (!isRunning.current) run.mutate();
    isRunning.current = true;
  };
  return { query, change, preview, start, run, progress };
}
