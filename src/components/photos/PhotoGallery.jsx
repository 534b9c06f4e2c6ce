import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../Layout';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

/** Thumbnails of stored photos ({ key, caption }), which open the viewer. */
export function PhotoGallery({ photos }) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState(null);
  if (photos.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="sm">
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={`${index}:${photo.key}`}
          photo={photo}
          label={t('photos.view', { number: index + 1 })}
          onPress={() => setViewedIndex(index)}
        />
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}
