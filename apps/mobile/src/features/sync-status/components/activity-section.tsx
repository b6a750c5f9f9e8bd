import { capitalizeText, formatRelativeTime } from '@gaugewalk/domain';
import { Icon, ListGroup, ListRow, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useFocusedSelector, useNow } from '../../../shell';
import { selectSyncTimes } from '../../../state';

export function ActivitySection(): ReactNode {
  const now = useNow();
  const { last_upload_at, last_download_at } = useFocusedSelector(selectSyncTimes);
  const rows = [
    { title: 'Last upload', icon: 'tray-arrow-up', timestamp: last_upload_at },
    { title: 'Last download', icon: 'tray-arrow-down', timestamp: last_download_at },
  ] as const;

  return (
    <>
      <ListGroup title="Activity">
        {rows.map(({ title, icon, timestamp }) => (
          <ListRow
            key={title}
            title={title}
            leading={<Icon name={icon} />}
            trailing={
              <Text color="muted-foreground" className="shrink text-right">
                {timestamp
                  ? capitalizeText(formatRelativeTime(new Date(timestamp), now))
                  : 'None yet'}
              </Text>
            }
          />
        ))}
      </ListGroup>
      <Text variant="secondary" className="px-1">
        While Gaugewalk is open, it syncs by itself whenever it can reach the server.
      </Text>
    </>
  );
}
