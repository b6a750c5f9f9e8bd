import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useIsScreenReaderEnabled } from '../feedback/screen-reader';
import { SCRIM_COLOR } from '../overlays/overlay';
import { Sheet } from '../overlays/sheet';
import { Text } from '../primitives/text';
import { useThemeColor } from '../theme/colors';
import { Field } from './field';
import { OptionRow, SelectTrigger, type SelectOption, type SelectProps } from './select-parts';

/**
 * The dropdown's modal is one unnamed accessibility element, so VoiceOver cannot reach the options
 * inside it, and no prop changes that. With a screen reader, the options open in a sheet instead.
 */
export function Select<Value extends string>(props: SelectProps<Value>): ReactNode {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  return (
    <Field {...props}>
      {isScreenReaderEnabled ? <SheetSelect {...props} /> : <DropdownSelect {...props} />}
    </Field>
  );
}

function DropdownSelect<Value extends string>(props: SelectProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const dropdownRef = useRef<IDropdownRef>(null);
  const cardColor = useThemeColor('card');

  function selectOption(option: SelectOption<Value>): void {
    dropdownRef.current?.close();
    onChange(option.value);
  }

  return (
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
      // The dropdown's own trigger has no role or pressed state, so `SelectTrigger` replaces it.
      selectedTextProps={{ style: styles.hidden }}
      renderRightIcon={() => null}
      renderLeftIcon={(isOpen = false) => (
        <SelectTrigger select={props} isOpen={isOpen} onOpen={() => dropdownRef.current?.open()} />
      )}
      renderItem={(option: SelectOption<Value>) => (
        <OptionRow
          option={option}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      )}
    />
  );
}

function SheetSelect<Value extends string>(props: SelectProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: SelectOption<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <SelectTrigger select={props} isOpen={isOpen} onOpen={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label} className="overflow-hidden rounded-2xl bg-card">
          {options.map((option) => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: '75%', overflow: 'hidden', borderRadius: 16, borderWidth: 0 },
  hidden: { display: 'none' },
});
