import type {
  ImportKind,
  ImportProgress,
  ImportQuery,
  ImportResult,
} from '@mbi/domain/src/imports';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useCompany, useRefreshCompany } from '../company/useCompany';
import { type ChosenFile, type Preview, previewImport, runImport } from './importCall';

export interface OpenImport {
  query: ImportQuery & { as: ImportKind };
  change(changes: ImportQuery): void;
  preview: UseQueryResult<Preview>;
  start(): void;
  run: UseMutationResult<ImportResult, Error, string | undefined>;
  progress?: ImportProgress;
}

export const runKeyOf = (file?: ChosenFile): unknown[] => ['import', file?.key ?? null];

export function useImport(file: ChosenFile, kind: ImportKind): OpenImport {
  const { company } = useCompany();
  const refreshCompany = useRefreshCompany();
  const [query, setQuery] = useState<OpenImport['query']>({ as: kind });
  const [progress, setProgress] = useState<ImportProgress>();
  // A double click's second half comes before the button is gone.
  const isRunning = useRef(false);
  const run = useMutation({
    mutationKey: runKeyOf(file),
    mutationFn: (previewed?: string) =>
      runImport(company.id, file, { ...query, previewed }, setProgress),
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
    refetchOnReconnect: false,
    structuralSharing: false,
    gcTime: 0,
  });
  // Consent to replace quantities holds for the figures that were seen, not for another mapping's.
  const change = (changes: ImportQuery): void =>
    setQuery({ ...query, overwrite: undefined, zeroMissing: undefined, ...changes, as: kind });
  const start = (): void => {
    if (!isRunning.current) run.mutate(preview.data?.previewed);
    isRunning.current = true;
  };
  return { query, change, preview, start, run, progress };
}
