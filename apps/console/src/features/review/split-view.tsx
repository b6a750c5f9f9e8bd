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

interface DetailPanelProps {
  title: ReactNode;
  subtitle: ReactNode;
  actions: ReactNode;
  children: ReactNode;
}

export function DetailPanel({ title, subtitle, actions, children }: DetailPanelProps): ReactNode {
  return (
    <>
      <div className="flex flex-col gap-4 p-5 pb-0">
        <header>
          <h2 className="font-display text-[1.375rem]/7 font-bold tracking-tight wrap-break-word">
            {title}
          </h2>
          <p className="text-muted-foreground mt-0.5 text-sm wrap-break-word">{subtitle}</p>
        </header>
        {children}
      </div>
      <div className="bg-card bottom-0 flex flex-wrap justify-end gap-2 rounded-b-2xl p-5 lg:sticky">
        {actions}
      </div>
    </>
  );
}

interface SelectableRowProps {
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

export function SelectableRow({ isSelected, onSelect, children }: SelectableRowProps): ReactNode {
  function selectAndScrollToDetail(): void {
    onSelect();
    // In a narrow window the detail is above the list, and may be out of view.
    document.querySelector('[data-detail-start]')?.scrollIntoView({ block: 'nearest' });
  }

  return (
    <li>
      <button
        type="button"
        aria-current={isSelected}
        onClick={selectAndScrollToDetail}
        className="hover:bg-primary-soft/50 aria-[current=true]:bg-primary-soft flex w-full items-center gap-4 px-4 py-2.5 text-left -outline-offset-2 transition-colors"
      >
        {children}
      </button>
    </li>
  );
}
