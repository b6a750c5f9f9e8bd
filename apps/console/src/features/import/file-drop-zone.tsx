import { mdiFileTableOutline, mdiTrayArrowUp } from '@mdi/js';
import { clsx } from 'clsx';
import { useRef, useState, type ChangeEvent, type DragEvent, type ReactNode } from 'react';

import { Button } from '../../components/button';
import { IconTile } from '../../components/icon';

interface FileDropZoneProps {
  fileName: string | undefined;
  isPending: boolean;
  onSelect: (file: File) => void;
}

export function FileDropZone({ fileName, isPending, onSelect }: FileDropZoneProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDropTarget, setIsDropTarget] = useState(false);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) onSelect(file);
    // Otherwise choosing the same file again, after correcting it, fires no event.
    target.value = '';
  }

  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    setIsDropTarget(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDropTarget(false);
    const file = event.dataTransfer.files[0];
    if (file) onSelect(file);
  }

  return (
    <div
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDropTarget(false)}
      onDrop={handleDrop}
      className={clsx(
        'flex items-center gap-3 rounded-2xl border-2 border-dashed transition-colors',
        isDropTarget ? 'border-primary bg-primary-soft' : 'bg-card',
        fileName ? 'p-3.5' : 'flex-col px-6 py-12 text-center',
      )}
    >
      <IconTile path={fileName ? mdiFileTableOutline : mdiTrayArrowUp} tone="primary" />
      <div role="status" className="min-w-0 flex-1">
        <p className="font-display text-base font-semibold wrap-anywhere">
          {fileName ?? 'Drop a spreadsheet here'}
        </p>
        <p className="text-muted-foreground">
          {isPending
            ? 'Checking the file…'
            : 'Excel (.xlsx) or CSV, up to 5 MB and 20,000 rows. Nothing changes until you confirm.'}
        </p>
      </div>
      <Button
        variant={fileName ? 'secondary' : 'primary'}
        isPending={isPending}
        onClick={() => inputRef.current?.click()}
      >
        {fileName ? 'Choose another file' : 'Choose a file'}
      </Button>
      <input
        ref={inputRef}
        hidden
        type="file"
        aria-label="Spreadsheet"
        accept=".csv,.tsv,.txt,.xlsx"
        onChange={handleChange}
      />
    </div>
  );
}
