import { type ReportName, type ReportPage, REPORTS } from '@mbi/domain/src/reports';
import type { ReactElement, ReactNode } from 'react';

import { useCompany } from '../company/useCompany';
import { DataTable } from '../components/DataTable';
import { Pager } from '../components/Pager';
import { Segmented } from '../components/Segmented';
import { Empty, Loaded } from '../components/States';
import { Page } from '../frame/Page';
import { ExportButtons } from './ExportButtons';
import { Filters } from './Filters';
import { type ReportColumn, tableColumns } from './tableColumns';
import { type OpenReport, PAGE_SIZE, useReport } from './useReport';

const VIEW_LABELS: Partial<Record<string, string>> = {
  line: 'Detail',
  transfer: 'Each transfer',
  movement: 'Each movement',
};

interface Props {
  name: ReportName;
  lead: string;
  periodLabel?: string;
  empty: { title: string; advice: string };
  /** What stands above the table. */
  summary?(page: ReportPage): ReactNode;
  adaptColumns?(columns: ReportColumn[], page: ReportPage): ReportColumn[];
  children?: ReactNode;
}

function Results(props: Props & { report: OpenReport; page: ReportPage }): ReactElement {
  const { name, empty, summary, adaptColumns, report, page } = props;
  const { params, change, query } = report;
  const { company } = useCompany();
  if (page.count === 0 && page.notice)
    return <Empty title="Too little history">{page.notice}</Empty>;
  if (page.count === 0 && params.search) {
    return <Empty title={`Nothing for “${params.search}”`}>Try other words or filters.</Empty>;
  }
  if (page.count === 0) return <Empty title={empty.title}>{empty.advice}</Empty>;
  const columns = tableColumns(page, company.timeZone);
  return (
    <div className="results" aria-busy={query.isPlaceholderData}>
      {summary?.(page)}
      {page.notice && (
        <p role="note" className="card padded">
          {page.notice}
        </p>
      )}
      <DataTable
        label={REPORTS[name].title}
        columns={adaptColumns?.(columns, page) ?? columns}
        rows={page.rows}
        sort={params.sort ? { id: params.sort, desc: params.order === 'desc' } : undefined}
        onSort={sort => change({ sort: sort?.id, order: sort?.desc ? 'desc' : '' })}
      />
      <Pager
        offset={Number(params.offset ?? 0)}
        pageSize={PAGE_SIZE}
        count={page.count}
        onChange={offset => {
          change({ offset: offset > 0 ? String(offset) : '' });
          scrollTo({ top: 0 });
        }}
      />
    </div>
  );
}

/** The page of any report: its views, filters, table and exports. */
export function Report(props: Props): ReactElement {
  const { name, lead, periodLabel, children } = props;
  const { title, filters, views } = REPORTS[name];
  const report = useReport(name);
  const options = Object.keys(views).map(value => ({
    value,
    label: VIEW_LABELS[value] ?? `By ${value}`,
  }));
  return (
    <Page title={title} lead={lead} actions={<ExportButtons name={name} report={report} />}>
      <div className="stack">
        {options.length > 1 && (
          <Segmented
            label="View"
            options={options}
            value={report.params.by ?? options[0]!.value}
            onChange={by => report.change({ by, sort: '', order: '' })}
          />
        )}
        <Filters filters={filters} report={report} periodLabel={periodLabel} />
      </div>
      {children}
      <Loaded query={report.query}>
        {page => <Results {...props} report={report} page={page} />}
      </Loaded>
    </Page>
  );
}
