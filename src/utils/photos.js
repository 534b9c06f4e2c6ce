export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_SIDE = 1600;

/** Returns the photoKeys to send for the value of a PhotoField. */
export function getPhotoKeys(photos) {
  return (photos ?? []).map(photo => photo.key);
}
