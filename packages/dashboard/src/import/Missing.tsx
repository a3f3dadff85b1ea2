import { formatQuantity } from '@mbi/domain';
import type { ImportMissing } from '@mbi/domain/src/imports';
import { type ReactElement, useState } from 'react';

import { DataTable, type TableColumn } from '../components/DataTable';
import { Pager } from '../components/Pager';

const PAGE_SIZE = 10;
const COLUMNS: TableColumn<ImportMissing>[] = [
  { id: 'name', header: 'Item', cell: ({ name }) => name },
  { id: 'place', header: 'Place', cell: ({ branch, zone }) => `${branch} › ${zone}` },
  { id: 'quantity', header: 'In the book', numeric: true, cell: at => formatQuantity(at.quantity) },
];

/** What the file's zones hold and the file leaves out. */
export function Missing({ title, rows }: { title: string; rows: ImportMissing[] }): ReactElement {
  const [chosenOffset, setOffset] = useState(0);
  const offset = chosenOffset < rows.length ? chosenOffset : 0;
  return (
    <div className="results">
      <h2>{title}</h2>
      <DataTable label={title} columns={COLUMNS} rows={rows.slice(offset, offset + PAGE_SIZE)} />
      <Pager offset={offset} pageSize={PAGE_SIZE} count={rows.length} onChange={setOffset} />
    </div>
  );
}
