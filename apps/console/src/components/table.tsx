import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';

export interface Column<Row> {
  header: string;
  hideHeader?: boolean;
  /** Applies to the header and to every cell of the column. */
  className?: string;
  render: (row: Row) => ReactNode;
}

export interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => string | number;
}

export function Table<Row>({ label, columns, rows, getRowKey }: TableProps<Row>): ReactNode {
  return (
    <div className="relative overflow-x-auto print:overflow-visible">
      <table aria-label={label} className="w-full text-left">
        <thead>
          <tr>
            {columns.map((column) => (
              <th
                key={column.header}
                scope="col"
                className={clsx(
                  'text-muted-foreground h-11 px-4 text-sm font-semibold whitespace-nowrap max-lg:not-first:pl-1',
                  column.className,
                )}
              >
                <span className={clsx(column.hideHeader && 'sr-only')}>{column.header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr
              key={getRowKey(row)}
              className="border-muted has-data-row-link:hover:bg-primary-soft/50 relative break-inside-avoid border-t"
            >
              {columns.map((column) => (
                <td
                  key={column.header}
                  className={clsx('h-13 px-4 py-2.5 max-lg:not-first:pl-1', column.className)}
                >
                  {column.render(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A link whose click target covers its whole row. */
export function RowLink(props: Omit<LinkProps, 'className'>): ReactNode {
  return (
    <Link
      data-row-link
      {...props}
      className="after:outline-primary font-semibold wrap-anywhere outline-none after:absolute after:inset-0 after:-outline-offset-2 focus-visible:after:outline-2"
    />
  );
}

export function CellText({ title, detail }: { title: ReactNode; detail?: ReactNode }): ReactNode {
  return (
    <div className="min-w-32 wrap-anywhere">
      <div className="font-semibold">{title}</div>
      {detail && <div className="text-muted-foreground text-sm">{detail}</div>}
    </div>
  );
}
