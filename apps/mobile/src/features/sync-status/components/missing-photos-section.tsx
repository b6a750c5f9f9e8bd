import { Banner, Button, ListGroup, ListRow, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useCommand, useFocusedSelector } from '../../../shell';
import { dismissMissingPhoto, selectMissingPhotos } from '../../../state';
import { OpenTargetButton } from './open-target-button';

export function MissingPhotosSection(): ReactNode {
  const photos = useFocusedSelector(selectMissingPhotos);
  const dispatch = useAppDispatch();
  const { run, error } = useCommand();
  if (photos.length === 0) return null;

  return (
    <>
      <ListGroup title="Missing photos">
        {photos.map(({ id, subtitle: parentTitle, target }) => (
          <ListRow
            key={id}
            icon="image-off-outline"
            tone="warning"
            title="A photo was lost before it was sent"
            subtitle="Its entry syncs without it."
          >
            <Text numberOfLines={2}>{`“${parentTitle}”`}</Text>
            <View className="flex-row gap-2">
              {target && <OpenTargetButton target={target} title={parentTitle} />}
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
