import type { ReactNode } from 'react';

import type { Selection } from './use-selection';

interface SelectableRowProps {
  id: string;
  selection: Selection;
  children: ReactNode;
}

export function SelectableRow({ id, selection, children }: SelectableRowProps): ReactNode {
  function selectAndScrollToDetail(): void {
    selection.select(id);
    // In a narrow window the detail is above the list, and may be out of view.
    document.querySelector('[data-detail-start]')?.scrollIntoView({ block: 'nearest' });
  }

  return (
    <li>
      <button
        type="button"
        aria-current={id === selection.selectedId}
        onClick={selectAndScrollToDetail}
        className="hover:bg-primary-soft/50 aria-[current=true]:bg-primary-soft flex w-full items-center gap-4 px-4 py-2.5 text-left -outline-offset-2 transition-colors"
      >
        {children}
      </button>
    </li>
  );
}
