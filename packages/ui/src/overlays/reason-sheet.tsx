import { MAX_TEXT_LENGTH } from '@gaugewalk/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/button';
import { Chip } from '../controls/chip';
import { Banner } from '../feedback/banner';
import { TextField } from '../forms/text-field';
import { Sheet, type SheetProps } from './sheet';

interface ReasonSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'message' | 'onClose'> {
  /** What submitting will discard. */
  warning?: { title: string; message: string };
  /** Preset reasons, each of which fills the field with one tap. */
  reasons: readonly string[];
  submitLabel: string;
  /** Receives the trimmed, non-empty reason. The caller hides the sheet once it is saved. */
  onSubmit: (reason: string) => void;
  destructive?: boolean;
  loading?: boolean;
  /** The message of a failed save. The typed reason is kept. */
  error?: string | null;
}

export function ReasonSheet(props: ReasonSheetProps): ReactNode {
  // Unmounting resets the reason, so that it cannot carry over to another record.
  return props.visible ? <OpenReasonSheet {...props} /> : null;
}

function OpenReasonSheet({
  title,
  message,
  warning,
  reasons,
  submitLabel,
  onSubmit,
  onClose,
  destructive = false,
  loading,
  error,
}: ReasonSheetProps): ReactNode {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const reason = text.trim();
  const hasTypedText = reason !== '' && !reasons.includes(reason);
  const validationError = hasSubmitted && reason === '' ? 'Choose a reason or write one.' : null;

  function selectPreset(preset: string): void {
    if (reason.includes(preset)) return;
    setText(hasTypedText ? `${reason}\n${preset}`.slice(0, MAX_TEXT_LENGTH) : preset);
  }

  function submitReason(): void {
    setHasSubmitted(true);
    if (reason !== '') onSubmit(reason);
  }

  function requestClose(): void {
    if (hasTypedText) setIsConfirmingDiscard(true);
    else onClose();
  }

  const footer = isConfirmingDiscard ? (
    <>
      <Banner tone="warning" title="Discard what you wrote?" />
      <View className="flex-row gap-3">
        <Button variant="secondary" label="Discard" onPress={onClose} />
        <Button
          label="Keep writing"
          className="flex-1"
          onPress={() => setIsConfirmingDiscard(false)}
        />
      </View>
    </>
  ) : (
    <>
      {error ? <Banner tone="danger" title={error} /> : null}
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={submitLabel}
        blocked={reason === ''}
        loading={loading}
        onPress={submitReason}
      />
    </>
  );

  return (
    <Sheet visible title={title} message={message} footer={footer} onClose={requestClose}>
      {warning && <Banner tone="warning" {...warning} />}
      <TextField
        label="Reason"
        placeholder="Write a reason, or tap one below"
        multiline
        showCounter
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
        error={validationError}
        inputClassName="max-h-28 min-h-12"
      />
      <View className="flex-row flex-wrap gap-2">
        {reasons.map((preset) => (
          <Chip
            key={preset}
            label={preset}
            isAdded={reason.includes(preset)}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </View>
    </Sheet>
  );
}
