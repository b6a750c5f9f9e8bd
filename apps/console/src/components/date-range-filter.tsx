import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';

import { TextField } from './fields';

interface DateFilterProps {
  label: string;
  /** `yyyy-MM-dd`, or empty. */
  value: string;
  onChange: (value: string) => void;
}

function DateFilter({ label, value, onChange }: DateFilterProps): ReactNode {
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

interface DateRangeFilterProps {
  range: { from: string; to: string };
  onChange: (changes: { from?: string; to?: string }) => void;
}

export function DateRangeFilter({ range, onChange }: DateRangeFilterProps): ReactNode {
  return (
    <div className="flex flex-wrap gap-2">
      <DateFilter label="From" value={range.from} onChange={(from) => onChange({ from })} />
      <DateFilter label="To" value={range.to} onChange={(to) => onChange({ to })} />
    </div>
  );
}
