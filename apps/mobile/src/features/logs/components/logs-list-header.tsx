import { HANDOVER_HOURS } from '@gaugewalk/domain';
import { Banner, ListGroup, ListRow } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFocusedSelector } from '../../../shell';
import { isUnsynced, type LogView, selectDrafts } from '../../../state';
import { ControlRoomNotice } from '../../sync-status/components/control-room-notice';

interface LogsListHeaderProps {
  logs: readonly LogView[];
  onResumeDraft(draftId: string): void;
}

export function LogsListHeader({ logs, onResumeDraft }: LogsListHeaderProps): ReactNode {
  const drafts = useFocusedSelector((state) => selectDrafts(state, 'log'));
  const hasUnsentSafetyLog = logs.some((log) => log.category === 'safety' && isUnsynced(log));

  return (
    <View className="gap-3 pt-1">
      {hasUnsentSafetyLog && <ControlRoomNotice subject="Your safety log" />}
      <ListGroup>
        <ListRow
          icon="swap-horizontal"
          tone="primary"
          title="Shift handover"
          subtitle={`The site’s last ${HANDOVER_HOURS} hours`}
          onPress={() => router.navigate('/handover')}
        />
      </ListGroup>
      {drafts
        .filter((draft) => draft.is_dirty)
        .map(({ id }) => (
          <Banner
            key={id}
            tone="warning"
            icon="pencil-outline"
            title="You have an unsaved log"
            message="Open it to finish or discard it."
            onPress={() => onResumeDraft(id)}
          />
        ))}
    </View>
  );
}
