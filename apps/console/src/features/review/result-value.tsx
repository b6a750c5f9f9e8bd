import { formatResultValue, type Task } from '@gaugewalk/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

interface ResultValueProps {
  task: Pick<Task, 'input_type' | 'unit'>;
  result: { value: string; skipped?: boolean; out_of_limit: boolean };
  className?: string;
}

export function ResultValue({ task, result, className }: ResultValueProps): ReactNode {
  return (
    <span
      className={clsx(
        'wrap-break-word whitespace-pre-line',
        (task.input_type !== 'text' || result.skipped) && 'font-display font-bold',
        result.skipped && 'text-warning',
        result.out_of_limit && 'text-danger',
        className,
      )}
    >
      {formatResultValue(task, { skipped: false, ...result })}
    </span>
  );
}
