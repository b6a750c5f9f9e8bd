import { cleanScannedCode, MAX_TEXT_LENGTH } from '@gaugewalk/domain';
import { Button, TextField } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

interface ManualCodeFormProps {
  submitLabel: string;
  hint?: string;
  onSubmit(code: string): void;
  onCancel(): void;
}

export function ManualCodeForm({
  submitLabel,
  hint,
  onSubmit,
  onCancel,
}: ManualCodeFormProps): ReactNode {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const code = cleanScannedCode(text);

  function submitCode(): void {
    setHasSubmitted(true);
    if (code !== '') onSubmit(code);
  }

  return (
    <>
      <TextField
        autoFocus
        label="Tag code"
        icon="keyboard-outline"
        hint={hint}
        error={hasSubmitted && code === '' ? 'Type the code printed on the tag.' : null}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        blurOnSubmit={false}
        enterKeyHint="done"
        maxLength={MAX_TEXT_LENGTH}
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
      />
      <View className="flex-row gap-3">
        <Button variant="muted" label="Cancel" onPress={onCancel} />
        <Button label={submitLabel} className="flex-1" onPress={submitCode} />
      </View>
    </>
  );
}
