import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import {
  type Column,
  type ColumnSort,
  functionalUpdate,
  getCoreRowModel,
  useReactTable,
} from '@tanstack/react-table';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';

export interface TableColumn<Row> {
  id: string;
  header: string;
  numeric?: boolean;
  sortable?: boolean;
  cell(row: Row): ReactNode;
  footer?: ReactNode;
}

interface Props<Row> {
  label: string;
  columns: TableColumn<Row>[];
  /** One page, already in order. */
  rows: Row[];
  sort?: ColumnSort;
  onSort?(sort: ColumnSort | undefined): void;
}

const ARIA_SORT = { asc: 'ascending', desc: 'descending' } as const;

const specOf = <Row,>(column: Column<Row>): TableColumn<Row> =>
  column.columnDef.meta as TableColumn<Row>;
const classOf = <Row,>(column: Column<Row>): string =>
  `column-${column.id}${specOf(column).numeric ? ' numeric' : ''}`;

function Heading<Row>({ column }: { column: Column<Row> }): ReactElement {
  const { header } = specOf(column);
  const order = column.getIsSorted();
  return (
    <th scope="col" className={classOf(column)} aria-sort={order ? ARIA_SORT[order] : undefined}>
      {column.getCanSort() ? (
        <button type="button" onClick={column.getToggleSortingHandler()}>
          {header}
          {order && <Icon path={order === 'asc' ? mdiArrowUp : mdiArrowDown} />}
        </button>
      ) : (
        header
      )}
    </th>
  );
}

export function DataTable<Row>({ label, columns, rows, sort, onSort }: Props<Row>): ReactElement {
  const sorting = sort ? [sort] : [];
  const table = useReactTable<Row>({
    data: rows,
    columns: columns.map(column => ({
      id: column.id,
      accessorFn: row => row,
      enableSorting: column.sortable ?? false,
      sortDescFirst: column.numeric ?? false,
      meta: column,
    })),
    state: { sorting },
    onSortingChange: update => onSort?.(functionalUpdate(update, sorting)[0]),
    manualSorting: true,
    manualPagination: true,
    enableMultiSort: false,
    getCoreRowModel: getCoreRowModel(),
  });
  const shown = table.getAllLeafColumns();
  const cells = (content: (spec: TableColumn<Row>) => ReactNode): ReactElement[] =>
    shown.map(column => (
      <td key={column.id} className={classOf(column)} data-label={specOf(column).header}>
        {content(specOf(column))}
      </td>
    ));
  return (
    <div className="card table-scroll" role="region" aria-label={label} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {shown.map(column => (
              <Heading key={column.id} column={column} />
            ))}
          </tr>
        </thead>
        <tbody>
          {table.getRowModel().rows.map(row => (
            <tr key={row.id}>{cells(spec => spec.cell(row.original))}</tr>
          ))}
        </tbody>
        {columns.some(({ footer }) => footer) && (
          <tfoot>
            <tr>{cells(spec => spec.footer)}</tr>
          </tfoot>
        )}
      </table>
    </div>
  );
}
