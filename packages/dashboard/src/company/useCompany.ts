import type { ReportChoices } from '@mbi/domain/src/reports';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

export const CompanyContext = createContext<ReportChoices | null>(null);

/** The open company, the user's role in it, and its branches, zones and people. */
export function useCompany(): ReportChoices {
  const open = useContext(CompanyContext);
  if (!open) throw new Error('useCompany needs an open company');
  return open;
}

/** Reads the company and its reports again. Their query keys all start with its id. */
export function useRefreshCompany(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { company } = useCompany();
  return () => queryClient.invalidateQueries({ queryKey: [company.id] });
}
