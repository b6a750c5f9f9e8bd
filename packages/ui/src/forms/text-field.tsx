import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import { MAX_FONT_SCALE } from '../theme/font-scale';
import { Field, FieldOutline, type FieldProps } from './field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** A control at the end of the field, such as an `IconButton`. */
  trailing?: ReactNode;
  /** Shows the length of `value` against `maxLength`. */
  showCounter?: boolean;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  trailing,
  showCounter = false,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', maxLength, multiline, editable = true } = inputProps;

  return (
    <Field label={label} hideLabel={hideLabel} error={error} hint={hint} className={className}>
      <View className={cn('rounded-xl', editable ? 'bg-card' : 'bg-muted')}>
        <View className="flex-row items-center">
          {icon && <Icon name={icon} size={22} className="pl-3.5" />}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholderTextColorClassName="accent-muted-foreground"
            cursorColorClassName="accent-primary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            textAlignVertical={multiline ? 'top' : 'center'}
            // A line height would shift the text of a single-line input on iOS.
            className={cn(
              'min-h-13 min-w-0 flex-1 px-4 py-3 font-body text-[17px] text-foreground outline-0',
              icon && 'pl-2.5',
              // Padding scrolls with the text, so a margin keeps scrolled lines off the border.
              multiline && 'my-2 max-h-56 min-h-24 py-1',
              inputClassName,
            )}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {trailing ? <View className="flex-row items-center pr-0.5">{trailing}</View> : null}
        </View>
        {showCounter && maxLength !== undefined && (
          <Text
            variant="secondary"
            color={value.length >= maxLength ? 'warning' : undefined}
            className="px-4 pb-2.5 text-right"
          >
            {`${value.length.toLocaleString('en')} / ${maxLength.toLocaleString('en')}`}
          </Text>
        )}
        <FieldOutline isFocused={isFocused} hasError={Boolean(error)} />
      </View>
    </Field>
  );
}
