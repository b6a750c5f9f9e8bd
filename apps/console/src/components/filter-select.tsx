import type { ReactNode } from 'react';

import { SelectField, type SelectOption } from './fields';

interface FilterSelectProps {
  label: string;
  value: string;
  options: readonly SelectOption[];
  onChange: (value: string) => void;
}

export function FilterSelect({ onChange, ...props }: FilterSelectProps): ReactNode {
  return (
    <SelectField
      {...props}
      hideLabel
      className="max-w-56"
      onChange={(event) => onChange(event.target.value)}
    />
  );
}
