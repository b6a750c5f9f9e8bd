import { MAX_NAME_LENGTH } from '@gaugewalk/domain';
import { mdiMagnify } from '@mdi/js';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { FilterProps } from '../hooks/use-list-filters';
import { Icon } from './icon';

const DEBOUNCE_DELAY_MS = 200;

interface SearchFieldProps extends FilterProps {
  label: string;
}

/** Calls `onChange` once typing pauses. */
export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  // The typed text, until `value` catches up with it.
  const [pendingText, setPendingText] = useState<string | null>(null);
  if (pendingText === value) setPendingText(null);

  const submitText = useEffectEvent(onChange);
  useEffect(() => {
    if (pendingText === null) return;
    const timeoutId = setTimeout(() => submitText(pendingText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [pendingText]);

  return (
    <div className="relative max-w-96 min-w-52 flex-1">
      <Icon path={mdiMagnify} className="text-muted-foreground absolute top-2.5 left-3" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_NAME_LENGTH}
        value={pendingText ?? value}
        onChange={(event) => setPendingText(event.target.value)}
        className="field-control pl-10"
      />
    </div>
  );
}
