import { formatCount } from '@gaugewalk/domain';
import type { CellError, ImportErrors } from '@gaugewalk/domain/console/import';
import type { ReactNode } from 'react';

import { Banner } from '../../components/banner';
import { Card } from '../../components/card';
import { Table, type Column } from '../../components/table';

const COLUMNS: Column<CellError>[] = [
  { header: 'Row', className: 'w-20 font-semibold tabular-nums', render: (error) => error.row },
  {
    header: 'Column',
    className: 'w-48 font-semibold',
    render: (error) => error.column || 'Whole row',
  },
  { header: 'Problem', className: 'wrap-anywhere', render: (error) => error.message },
];

export function ErrorTable({ error_count, errors }: ImportErrors): ReactNode {
  return (
    <>
      <Banner tone="danger" title={`This file has ${formatCount(error_count, 'problem')}`}>
        Nothing was imported. Correct the file, then choose it again.
        {errors.length < error_count && ` The first ${errors.length} problems are listed.`}
      </Banner>
      <Card>
        <Table
          label="Problems"
          columns={COLUMNS}
          rows={errors}
          getRowKey={(error) => `${error.row} ${error.column}`}
        />
      </Card>
    </>
  );
}
