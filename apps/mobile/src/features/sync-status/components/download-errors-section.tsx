import { ListGroup, ListRow } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useFocusedSelector } from '../../../shell';
import { selectDownloadErrors } from '../../../state';
import { RESOURCE_LABELS } from '../queue-labels';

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
