import { Icon, type IconName, Text, useThemeColors } from '@gaugewalk/ui';
import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectFailedCount, selectUnsyncedCount } from '../../state';
import { useAppSelector } from '../store-hooks';

const TAB_BAR_HEIGHT = 62;
const MAX_BADGE_COUNT = 99;
/** Above this scale "Procedures" no longer fits a fifth of a small screen. */
const MAX_LABEL_FONT_SCALE = 1.1;

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={26} color={focused ? 'primary' : 'muted-foreground'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="label"
        color={focused ? 'primary' : 'muted-foreground'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="-mx-1 text-[13px]"
      >
        {title}
      </Text>
    ),
  };
}

function useQueueBadgeOptions(): BottomTabNavigationOptions {
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const failedCount = useAppSelector(selectFailedCount);
  const colors = useThemeColors();
  if (unsyncedCount === 0) return {};

  const failureLabel = failedCount > 0 ? `, ${failedCount} failed` : '';
  return {
    tabBarAccessibilityLabel: `Sync, ${unsyncedCount} not sent${failureLabel}`,
    tabBarBadge: unsyncedCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unsyncedCount,
    tabBarBadgeStyle: {
      backgroundColor: failedCount > 0 ? colors.danger : colors.warning,
      color: colors.card,
      fontFamily: 'SourceSans3_600SemiBold',
    },
  };
}

export function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  const queueBadgeOptions = useQueueBadgeOptions();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tabs.Screen name="index" options={buildTabOptions('Procedures', 'clipboard-text-outline')} />
      <Tabs.Screen name="requests" options={buildTabOptions('Requests', 'wrench-outline')} />
      <Tabs.Screen name="logs" options={buildTabOptions('Logs', 'notebook-outline')} />
      <Tabs.Screen
        name="sync"
        options={{ ...buildTabOptions('Sync', 'sync'), ...queueBadgeOptions }}
      />
      <Tabs.Screen name="settings" options={buildTabOptions('Settings', 'cog-outline')} />
    </Tabs>
  );
}
