import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';

import type { FilterProps } from '../hooks/use-list-filters';
import { TextField } from './fields';

/** `value` is `yyyy-MM-dd`, or empty. */
function DateFilter({ label, value, onChange }: FilterProps & { label: string }): ReactNode {
  // The input's own value while it has focus, where a half-typed year is not yet a valid filter.
  const [typedValue, setTypedValue] = useState<string | null>(null);

  return (
    <TextField
      label={label}
      type="date"
      min="2000-01-01"
      max="2999-12-31"
      className={clsx(
        'ml-1 flex-row! items-center gap-2 whitespace-nowrap',
        value === '' && '[&>input]:text-muted-foreground',
      )}
      value={typedValue ?? value}
      onBlur={() => setTypedValue(null)}
      onChange={({ target }) => {
        setTypedValue(target.value);
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
}

export function DateRangeFilter({ from, to }: { from: FilterProps; to: FilterProps }): ReactNode {
  return (
    <div className="flex flex-wrap gap-2">
      <DateFilter label="From" {...from} />
      <DateFilter label="To" {...to} />
    </div>
  );
}
