import { EXPORT_FORMATS, type ExportFormat, type ReportName } from '@mbi/domain/src/reports';
import { mdiTrayArrowDown } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { request } from '../api/client';
import { useCompany } from '../company/useCompany';
import { Button } from '../components/Button';
import { saveFile } from '../components/saveFile';
import { Problem } from '../components/States';
import type { OpenReport } from './useReport';

export function ExportButtons(props: { name: ReportName; report: OpenReport }): ReactElement {
  const { name, report } = props;
  const { today, branches } = useCompany();
  const { asOf = today, branchId } = report.params;
  const period = report.query.data?.period;
  const branch = branches.find(({ id }) => id === branchId)?.name;
  const days = period ? `${period.from}-to-${period.to}` : asOf;
  const fileName = [name, branch, days].filter(Boolean).join('-');
  const download = useMutation({
    async mutationFn(format: ExportFormat) {
      const response = await request(report.url(`.${format}`, { offset: '' }));
      saveFile(await response.blob(), `${fileName}.${format}`);
    },
  });
  return (
    <div className="actions">
      {download.error && <Problem>{download.error.message}</Problem>}
      {EXPORT_FORMATS.map(format => (
        <Button
          key={format}
          icon={mdiTrayArrowDown}
          aria-label={`Export ${format.toUpperCase()}`}
          disabled={download.isPending || !report.query.data || report.query.isPlaceholderData}
          onClick={() => download.mutate(format)}
        >
          {download.isPending && download.variables === format
            ? 'Exporting…'
            : format.toUpperCase()}
        </Button>
      ))}
    </div>
  );
}
