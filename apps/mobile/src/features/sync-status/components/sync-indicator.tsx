import { Badge } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useFocusedSelector } from '../../../shell';
import { selectIndicatorSummary } from '../sync-summary';

export function SyncIndicator(): ReactNode {
  const summary = useFocusedSelector(selectIndicatorSummary);
  return (
    <Pressable
      role="button"
      aria-label={`Sync status: ${summary.label}`}
      className="min-h-12 justify-center active:opacity-70"
      onPress={() => router.navigate('/sync')}
    >
      <Badge {...summary} />
    </Pressable>
  );
}
