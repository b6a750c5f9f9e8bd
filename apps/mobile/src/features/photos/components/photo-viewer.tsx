import type { ReactNode } from 'react';

import { PhotoGallery, type PhotoGalleryProps } from './photo-gallery';
import { PhotoModal } from './photo-modal';

export function PhotoViewer(props: PhotoGalleryProps): ReactNode {
  return (
    <PhotoModal label="Photos" onClose={props.onClose}>
      <PhotoGallery {...props} />
    </PhotoModal>
  );
}
