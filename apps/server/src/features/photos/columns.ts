import { photos } from '../../database/schema';

/** Every column but the image data. */
export const photoMetadataColumns = {
  id: photos.id,
  site_id: photos.site_id,
  user_id: photos.user_id,
  parent_type: photos.parent_type,
  parent_id: photos.parent_id,
  width: photos.width,
  height: photos.height,
  received_at: photos.received_at,
};
