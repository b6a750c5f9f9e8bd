import { RadioGroup } from 'radix-ui';
import type { ReactNode } from 'react';

import type { SelectOption } from './select-options';

interface SegmentedControlProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly SelectOption<Value>[];
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <RadioGroup.Root
      aria-label={label}
      value={value}
      onValueChange={onChange}
      className="bg-muted flex h-fit w-fit max-w-full flex-wrap rounded-xl p-1"
    >
      {options.map((option) => (
        <RadioGroup.Item
          key={option.value}
          value={option.value}
          className="text-muted-foreground hover:text-foreground aria-checked:bg-card dark:aria-checked:bg-muted-foreground/25 aria-checked:text-foreground h-8 rounded-[0.5625rem] px-4 font-semibold whitespace-nowrap transition-colors"
        >
          {option.label}
        </RadioGroup.Item>
      ))}
    </RadioGroup.Root>
  );
}
