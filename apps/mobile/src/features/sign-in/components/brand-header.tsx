import { Logo, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** In points. Below this window height the logo is beside the name, so that the form fits. */
const MIN_STACKED_LAYOUT_HEIGHT = 720;

export function BrandHeader(): ReactNode {
  const isCompact = useWindowDimensions().height < MIN_STACKED_LAYOUT_HEIGHT;
  return (
    <View>
      <View className={isCompact ? 'flex-row items-center gap-3 pb-2' : 'gap-4'}>
        <Logo size={isCompact ? 48 : 72} />
        <Text role="heading" variant={isCompact ? 'title' : 'display'}>
          Gaugewalk
        </Text>
      </View>
      <Text color="muted-foreground">Operator rounds that work without signal.</Text>
    </View>
  );
}
