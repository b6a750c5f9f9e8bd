import type { ReactNode } from 'react';
import { IconButton } from '../controls/icon-button';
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
