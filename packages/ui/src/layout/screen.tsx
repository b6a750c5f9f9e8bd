import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '../theme/class-names';

/** The space kept between the caret and the footer while the keyboard is open. */
const CARET_MARGIN = 40;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** When false, the content fills the screen without padding, for a virtualized list or a camera. */
  scroll?: boolean;
  /** The tab bar covers the bottom inset, so the screen does not pad it. */
  hasTabBar?: boolean;
  contentClassName?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  hasTabBar = false,
  contentClassName,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  const footerView = (
    <View
      className={cn(Boolean(footer) && 'gap-3 bg-background px-4 py-3')}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: bottomInset,
        paddingLeft: insets.left,
      }}
    >
      {header}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + CARET_MARGIN}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={styles.grow}
          >
            <View className={cn('grow gap-3 px-4 pt-1 pb-4', contentClassName)}>{children}</View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView enabled={!hasTabBar} offset={{ opened: bottomInset }}>
            {footerView}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View className={cn('flex-1', contentClassName)}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
