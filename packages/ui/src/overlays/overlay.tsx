import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScopedTheme } from 'uniwind';
import { useThemeName } from '../theme/appearance';

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.6)';
export const ENTER_DURATION_MS = 200;

interface OverlayProps {
  visible: boolean;
  /** The accessible name of the dialog. */
  label: string;
  /** Called for a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer over a scrim, which ends above the keyboard. It closes without animation, because
 * iOS cannot present the next modal while one is animating out.
 */
export function Overlay({ visible, label, onClose, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const themeName = useThemeName();
  if (!visible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      <ScopedTheme theme={themeName}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.scrim}
        >
          <View
            className="flex-1"
            style={{ paddingTop: insets.top }}
            onAccessibilityEscape={onClose}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0"
              onPress={() => onClose()}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </ScopedTheme>
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: SCRIM_COLOR } });
