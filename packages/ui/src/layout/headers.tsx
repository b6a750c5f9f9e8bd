import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { Text } from '../primitives/text';
import { MAX_CONTROL_FONT_SCALE } from '../theme/font-scale';

/** At a larger scale the title would push the action onto a second line. */
const MAX_TAB_TITLE_FONT_SCALE = 1.1;

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2">
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_TAB_TITLE_FONT_SCALE}
        className="shrink"
      >
        {title}
      </Text>
      {action && <View className="flex-row items-center gap-2">{action}</View>}
    </View>
  );
}

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  action?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  onBack,
  onClose,
  action,
}: StackHeaderProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <View className="min-w-16 items-start">
        {onBack && <IconButton icon="chevron-left" iconSize={30} label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      </View>
      <View className="flex-1 py-1">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-center"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="text-center"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-16 flex-row items-center justify-end">{action}</View>
    </View>
  );
}
