import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/icon-button';
import { Text } from '../primitives/text';
import { MAX_CONTROL_FONT_SCALE } from '../theme/font-scale';
import { ENTER_DURATION_MS, Overlay } from './overlay';

export interface SheetProps {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Stays below the content, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** When false, the sheet has its full height and unpadded content, for a virtualized list. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Sheet({
  visible,
  title,
  message,
  onClose,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const messageText = message ? <Text color="muted-foreground">{message}</Text> : null;

  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      {/* Reanimated skips the animation when the system's reduced motion setting is on. */}
      <Animated.View
        entering={FadeInDown.duration(ENTER_DURATION_MS)}
        style={[styles.panel, !scroll && styles.fullHeight]}
      >
        <View
          className="shrink grow rounded-t-3xl border border-b-0 border-muted bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 pt-3 pr-2 pb-1 pl-4">
            <Text
              role="heading"
              variant="value"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton icon="close" color="muted-foreground" label="Close" onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 pb-4"
            >
              {messageText}
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">
              {messageText && <View className="px-4 pb-3">{messageText}</View>}
              {children}
            </View>
          )}
          {footer ? <View className="gap-3 px-4 pt-1 pb-3">{footer}</View> : null}
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 'auto', maxHeight: '96%', width: '100%', maxWidth: 640, alignSelf: 'center' },
  fullHeight: { height: '96%' },
});
