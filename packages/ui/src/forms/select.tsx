import { useRef, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { SCRIM_COLOR } from '../overlays/overlay';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import { useThemeColor, type ThemeColor } from '../theme/colors';
import { Field, FieldOutline, type FieldProps } from './field';

interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** The colour of `icon`. */
  color?: ThemeColor;
}

interface SelectProps<Value extends string> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/**
 * The dropdown's own trigger and items have no role or state for screen readers, so both are
 * rendered here as pressables, and the dropdown supplies the modal list.
 */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectProps<Value>): ReactNode {
  const dropdownRef = useRef<IDropdownRef>(null);
  const cardColor = useThemeColor('card');
  const { label, error } = fieldProps;
  const selectedOption = options.find((option) => option.value === value);

  function openList(): void {
    Keyboard.dismiss();
    dropdownRef.current?.open();
  }

  function selectOption(option: SelectOption<Value>): void {
    dropdownRef.current?.close();
    onChange(option.value);
  }

  return (
    <Field {...fieldProps}>
      <Dropdown
        ref={dropdownRef}
        mode="modal"
        // The dropdown writes an index into each item, so it gets copies.
        data={options.map((option) => ({ ...option }))}
        labelField="label"
        valueField="value"
        value={value}
        onChange={selectOption}
        autoScroll={false}
        inverted={false}
        activeColor={cardColor}
        backgroundColor={SCRIM_COLOR}
        containerStyle={[styles.list, { backgroundColor: cardColor }]}
        flatListProps={{
          role: 'radiogroup',
          accessibilityLabel: label,
          ListHeaderComponent: (
            <Text variant="heading" className="px-4 pt-4 pb-2">
              {label}
            </Text>
          ),
        }}
        selectedTextProps={{ style: styles.hidden }}
        renderRightIcon={() => null}
        renderLeftIcon={(isOpen = false) => (
          <Pressable
            role="button"
            aria-label={`${label}: ${selectedOption?.label ?? placeholder}`}
            aria-expanded={isOpen}
            onPress={openList}
            className="min-h-13 flex-1 flex-row items-center gap-3 rounded-xl bg-card px-4 py-2 active:opacity-70"
          >
            {selectedOption ? (
              <OptionContent option={selectedOption} />
            ) : (
              <Text color="muted-foreground" className="flex-1">
                {placeholder}
              </Text>
            )}
            <Icon name="chevron-down" />
            <FieldOutline isFocused={isOpen} hasError={Boolean(error)} />
          </Pressable>
        )}
        renderItem={(option: SelectOption<Value>) => (
          <Pressable
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            className={cn(
              'min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-muted',
              option.value === value && 'bg-primary-soft',
            )}
          >
            <OptionContent option={option} />
            {option.value === value && <Icon name="check" color="primary" />}
          </Pressable>
        )}
      />
    </Field>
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

const styles = StyleSheet.create({
  list: { maxHeight: '75%', overflow: 'hidden', borderRadius: 16, borderWidth: 0 },
  hidden: { display: 'none' },
});
