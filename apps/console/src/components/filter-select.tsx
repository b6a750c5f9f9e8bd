import type { ReactNode } from 'react';

import type { FilterProps } from '../hooks/use-list-filters';
import { SelectField } from './fields';
import type { SelectOption } from './select-options';

interface FilterSelectProps extends FilterProps {
  label: string;
  options: readonly SelectOption[];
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
