import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import type { ThemeColor } from '../theme/colors';
import { FieldOutline, type FieldProps } from './field';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** The colour of `icon`. */
  color?: ThemeColor;
}

export interface SelectProps<Value extends string> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

const PLACEHOLDER = 'Choose';

interface SelectTriggerProps<Value extends string> {
  select: SelectProps<Value>;
  isOpen: boolean;
  onOpen: () => void;
}

export function SelectTrigger<Value extends string>({
  select: { label, error, options, value },
  isOpen,
  onOpen,
}: SelectTriggerProps<Value>): ReactNode {
  const selectedOption = options.find((option) => option.value === value);

  function openList(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${selectedOption?.label ?? PLACEHOLDER}`}
      aria-expanded={isOpen}
      onPress={openList}
      className="min-h-13 w-full flex-row items-center gap-3 rounded-xl bg-card px-4 py-2 active:opacity-70"
    >
      {selectedOption ? (
        <OptionContent option={selectedOption} />
      ) : (
        <Text color="muted-foreground" className="flex-1">
          {PLACEHOLDER}
        </Text>
      )}
      <Icon name="chevron-down" />
      <FieldOutline isFocused={isOpen} hasError={Boolean(error)} />
    </Pressable>
  );
}

interface OptionRowProps {
  option: SelectOption;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      onPress={onPress}
      className={cn(
        'min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-muted',
        isSelected && 'bg-primary-soft',
      )}
    >
      <OptionContent option={option} />
      {isSelected && <Icon name="check" color="primary" />}
    </Pressable>
  );
}

function OptionContent({ option }: { option: SelectOption }): ReactNode {
  return (
    <>
      {option.icon && <Icon name={option.icon} size={22} color={option.color} />}
      <View className="flex-1">
        <Text variant="strong">{option.label}</Text>
        {option.description ? <Text variant="secondary">{option.description}</Text> : null}
      </View>
    </>
  );
}
