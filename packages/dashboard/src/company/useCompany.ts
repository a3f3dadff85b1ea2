import type { ReportChoices } from '@mbi/domain/src/reports';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { call } from '../api/client';

export interface OpenCompany extends ReportChoices {
  /** What to add to this browser's clock to get the server's. */
  clockOffsetMs: number;
}

export async function readCompany(id: string): Promise<OpenCompany> {
  const choices = await call<ReportChoices>('GET', `/companies/${encodeURIComponent(id)}/reports`);
  return { ...choices, clockOffsetMs: Date.parse(choices.serverTime) - Date.now() };
}

export const CompanyContext = createContext<OpenCompany | null>(null);

/** The open company, the user's role in it, and its branches, zones and people. */
export function useCompany(): OpenCompany {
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
