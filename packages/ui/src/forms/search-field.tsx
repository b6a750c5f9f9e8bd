import type { ReactNode } from 'react';
import { IconButton } from '../controls/icon-button';
import { MAX_CONTROL_FONT_SCALE } from '../theme/font-scale';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { value, onChangeText } = props;
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="muted-foreground"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
