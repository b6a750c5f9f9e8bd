import { formatCount } from '@gaugewalk/domain';
import { Banner, Button, ListGroup, ListRow, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useCommand, useFocusedSelector } from '../../../shell';
import {
  dismissMissingPhoto,
  selectDownloadErrors,
  selectMissingPhotos,
  selectQuarantinedCount,
} from '../../../state';
import { ControlRoomNotice } from '../../work-orders/components/control-room-notice';
import { RESOURCE_LABELS } from '../queue-labels';
import { selectUnsentUrgentSubject } from '../sync-summary';
import { useOpenQueueTarget } from '../use-open-queue-target';

export function UnsentUrgentNotice(): ReactNode {
  const subject = useFocusedSelector(selectUnsentUrgentSubject);
  return subject === null ? null : <ControlRoomNotice subject={subject} />;
}

export function QuarantineNotice(): ReactNode {
  const count = useFocusedSelector(selectQuarantinedCount);
  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="database-alert-outline"
      title={`${formatCount(count, 'saved item')} can’t be read`}
      message="Nothing was erased, and your other work is not affected. Tell your supervisor before you sign out."
    />
  );
}

export function MissingPhotosSection(): ReactNode {
  const photos = useFocusedSelector(selectMissingPhotos);
  const dispatch = useAppDispatch();
  const openTarget = useOpenQueueTarget();
  const { run, error } = useCommand();
  if (photos.length === 0) return null;

  return (
    <>
      <ListGroup title="Missing photos">
        {photos.map(({ id, subtitle, target }) => (
          <ListRow
            key={id}
            icon="image-off-outline"
            tone="warning"
            title="A photo was lost before it was sent"
            subtitle="Its entry syncs without it."
          >
            <Text numberOfLines={2}>{`“${subtitle}”`}</Text>
            <View className="flex-row gap-2">
              {target && (
                <Button
                  variant="muted"
                  size="sm"
                  className="flex-1"
                  label="Open"
                  onPress={() => openTarget(target)}
                />
              )}
              <Button
                variant="muted"
                size="sm"
                className="flex-1"
                label="Dismiss"
                onPress={() => void run(() => dispatch(dismissMissingPhoto(id)))}
              />
            </View>
          </ListRow>
        ))}
      </ListGroup>
      {error && <Banner tone="danger" title={error.message} />}
    </>
  );
}

export function DownloadErrorsSection(): ReactNode {
  const errors = useFocusedSelector(selectDownloadErrors);
  if (errors.length === 0) return null;
  return (
    <ListGroup title="Not downloaded">
      {errors.map(({ resource, message }) => (
        <ListRow
          key={`${resource}: ${message}`}
          icon="download-off-outline"
          tone="warning"
          title={RESOURCE_LABELS[resource]}
          subtitle={`${message} The copy on this phone still works.`}
        />
      ))}
    </ListGroup>
  );
}
