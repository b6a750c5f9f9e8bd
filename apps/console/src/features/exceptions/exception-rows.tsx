import { joinDetails } from '@gaugewalk/domain';
import type { DescribedResult } from '@gaugewalk/domain/console/review';
import type { ReactNode } from 'react';

import { RowList } from '../../components/row-list';
import { CellText } from '../../components/table';
import { ResultValue } from '../review/result-value';
import { SelectableRow } from '../review/selectable-row';
import { ShortTime } from '../review/short-time';
import type { Selection } from '../review/use-selection';

interface ExceptionRowsProps {
  exceptions: readonly DescribedResult[];
  selection: Selection;
}

export function ExceptionRows({ exceptions, selection }: ExceptionRowsProps): ReactNode {
  return (
    <RowList>
      {exceptions.map((exception) => (
        <SelectableRow key={exception.id} id={exception.id} selection={selection}>
          <div className="min-w-0 flex-1">
            <CellText
              title={<span className="line-clamp-2">{exception.task.prompt}</span>}
              detail={joinDetails(exception.asset.name, exception.procedure.code)}
            />
          </div>
          <div className="max-w-32 text-right">
            <ResultValue task={exception.task} result={exception} className="line-clamp-2" />
            {exception.acknowledged_at && <div className="text-success text-sm">Acknowledged</div>}
          </div>
          <ShortTime timestamp={exception.recorded_at} />
        </SelectableRow>
      ))}
    </RowList>
  );
}
