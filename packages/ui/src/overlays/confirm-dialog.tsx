import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button, type ButtonProps } from '../controls/button';
import { Text } from '../primitives/text';
import { ENTER_DURATION_MS, Overlay } from './overlay';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  onCancel: () => void;
  destructive?: boolean;
  loading?: boolean;
  /** A third choice above the confirm button, such as "Sync first". */
  alternative?: ButtonProps;
  /** Rendered below `message`, for example an error banner. */
  children?: ReactNode;
}

/** The buttons scroll with the content, so that reaching them passes every warning. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
  destructive = false,
  loading,
  alternative,
  children,
}: ConfirmDialogProps): ReactNode {
  return (
    <Overlay visible={visible} label={title} onClose={onCancel}>
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={styles.panel}>
        <View className="shrink overflow-hidden rounded-3xl border border-muted bg-card">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-5">
            <Text role="heading" variant="value">
              {title}
            </Text>
            {message ? <Text color="muted-foreground">{message}</Text> : null}
            {children}
            <View className="gap-2 pt-3">
              {alternative && <Button variant="soft" {...alternative} />}
              <Button
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                loading={loading}
                onPress={onConfirm}
              />
              <Button variant="muted" label={cancelLabel} onPress={onCancel} />
            </View>
          </ScrollView>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginVertical: 'auto',
    maxHeight: '88%',
    width: '88%',
    maxWidth: 400,
    alignSelf: 'center',
  },
});
