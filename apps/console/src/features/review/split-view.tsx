import type { ReactNode } from 'react';

import { LoadingState } from '../../components/states';

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  /** Keeps the detail's column while the list loads, so that the list does not jump. */
  isLoading: boolean;
  belowDetail?: ReactNode;
}

/** A list beside the detail of its selected item. A narrow window shows the detail first. */
export function SplitView({ list, detail, isLoading, belowDetail }: SplitViewProps): ReactNode {
  return (
    <div className="flex flex-col-reverse gap-4 lg:flex-row lg:items-start">
      <div className="flex min-w-0 flex-col gap-4 lg:flex-4">{list}</div>
      <div className="flex min-w-0 flex-col gap-4 empty:hidden lg:sticky lg:top-6 lg:flex-5">
        {(detail || isLoading) && (
          <section
            aria-label="Details"
            className="bg-card rounded-2xl lg:max-h-[calc(100dvh-3rem)] lg:overflow-y-auto"
          >
            <div data-detail-start />
            {detail || <LoadingState />}
          </section>
        )}
        {belowDetail}
      </div>
    </div>
  );
}
