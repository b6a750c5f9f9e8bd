import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import { MAX_CONTROL_FONT_SCALE } from '../theme/font-scale';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row flex-wrap rounded-xl bg-muted', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 min-w-12 max-w-full grow p-1 active:opacity-70"
          >
            <View className={cn('grow justify-center rounded-lg p-1', isSelected && 'bg-card')}>
              <Text
                variant="label"
                color={isSelected ? 'foreground' : 'muted-foreground'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
