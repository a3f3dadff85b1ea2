import { type ReportName, type ReportPage, REPORTS } from '@mbi/domain/src/reports';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSearchParams } from 'react-router';

import { call } from '../api/client';
import { useCompany } from '../company/useCompany';

export const PAGE_SIZE = 50;
const SHARED_FILTERS = ['from', 'to', 'branchId'];

type ReportParams = Partial<Record<string, string>>;

export interface OpenReport {
  params: ReportParams;
  /** An empty value removes its parameter. Any change but of `offset` leads to the first page. */
  change(changes: ReportParams): void;
  /** The report's address on the server, with `suffix` before the same query. */
  url(suffix: string, extra?: ReportParams): string;
  query: UseQueryResult<ReportPage>;
}

const queryOf = (params: ReportParams): URLSearchParams =>
  new URLSearchParams(Object.entries(params).filter((pair): pair is [string, string] => !!pair[1]));

/** The query that goes along from one page to the next: the period and the branch. */
export function useSharedQuery(): URLSearchParams {
  const [search] = useSearchParams();
  return new URLSearchParams([...search].filter(([key]) => SHARED_FILTERS.includes(key)));
}

/** A report whose view, filters, order and page are the address bar's query. */
export function useReport(name: ReportName): OpenReport {
  const { company } = useCompany();
  const [search, setSearch] = useSearchParams();
  const shared = Object.fromEntries(useSharedQuery());
  const known = [...REPORTS[name].filters, 'by', 'sort', 'order', 'offset'];
  const params = Object.fromEntries([...search].filter(([key]) => known.includes(key)));
  const url: OpenReport['url'] = (suffix, extra) =>
    `/companies/${company.id}/reports/${name}${suffix}?${queryOf({ ...params, ...extra })}`;
  const query = useQuery({
    queryKey: [company.id, name, params],
    queryFn: () => call<ReportPage>('GET', url('', { limit: String(PAGE_SIZE) })),
    placeholderData: keepPreviousData,
  });
  const change: OpenReport['change'] = changes =>
    setSearch(queryOf({ ...shared, ...params, offset: '', ...changes }), {
      replace: 'search' in changes,
    });
  return { params, change, url, query };
}
