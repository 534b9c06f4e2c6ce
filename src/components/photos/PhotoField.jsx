import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePhotoUploads } from '../../hooks/usePhotos';
import { useServices } from '../../services/ServicesContext';
import { colors, radii, sizes, spacing } from '../../theme';
import { describeError } from '../../utils/errors';
import { MAX_PHOTO_COUNT } from '../../utils/photos';
import { showErrorToast } from '../../utils/toast';
import { AppText } from '../AppText';
import { Field } from '../forms/Field';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { PhotoThumbnail, THUMBNAIL_SIZE } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

const NO_PHOTOS = [];

/**
 * Takes or chooses photos and uploads each at once. The form cannot be submitted
 * until all have arrived; getPhotoKeys then turns its value into photoKeys.
 */
export function PhotoField({ control, name, maxCount = MAX_PHOTO_COUNT }) {
  const { t } = useTranslation();
  const { photos: photoService } = useServices();
  const [viewedIndex, setViewedIndex] = useState(null);

  function describeFailure(photos) {
    const error = photos.find(photo => photo.error)?.error;
    const hintKey = error?.isRetryable ? 'retryHint' : 'removeHint';
    return error && `${describeError(error).title}. ${t(`photos.${hintKey}`)}`;
  }

  function validatePhotos(photos = NO_PHOTOS) {
    return (
      photos.every(photo => photo.key) ||
      (describeFailure(photos) ?? t('photos.waitForUploads'))
    );
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validatePhotos },
  });
  const photos = field.value ?? NO_PHOTOS;
  const uploads = usePhotoUploads({ value: photos, onChange: field.onChange });
  const freeCount = maxCount - photos.length;
  const failure = describeFailure(photos);

  async function addPhotos(pickFiles) {
    try {
      const files = await pickFiles();
      if (files.length > freeCount) {
        showErrorToast({ title: t('errors.too_many_photos') });
      }
      if (files.length > 0) {
        uploads.addFiles(files.slice(0, freeCount));
      }
    } catch (error) {
      showErrorToast(describeError(error));
    }
  }

  return (
    <Field
      label={t('photos.label', { photoCount: photos.length, maxCount })}
      error={failure ? { message: failure } : fieldState.error}
    >
      <Row wrap gap="sm">
        {freeCount > 0 && (
          <>
            <AddTile
              icon={Camera}
              label={t('photos.take')}
              caption={t('photos.camera')}
              onPress={() => addPhotos(photoService.takePhoto)}
            />
            <AddTile
              icon={Images}
              label={t('photos.choose')}
              caption={t('photos.gallery')}
              onPress={() =>
                addPhotos(() => photoService.choosePhotos(freeCount))
              }
            />
          </>
        )}
        {photos.map((photo, index) => (
          <UploadTile
            key={photo.id ?? photo.key}
            photo={photo}
            number={index + 1}
            onView={() => setViewedIndex(index)}
            onRetry={() => uploads.retryUpload(photo)}
            onRemove={() => uploads.removePhoto(index)}
          />
        ))}
      </Row>
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Field>
  );
}

function AddTile({ icon: Icon, label, caption, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.addTile}>
      <Icon size={sizes.icon} color={colors.brand} />
      <AppText variant="badge" color="brand">
        {caption}
      </AppText>
    </Touchable>
  );
}

function UploadTile({ photo, number, onView, onRetry, onRemove }) {
  const { t } = useTranslation();
  const canRetry = photo.error?.isRetryable;
  const ErrorIcon = canRetry ? RotateCw : TriangleAlert;
  return (
    <View>
      <PhotoThumbnail
        photo={photo}
        label={t(canRetry ? 'photos.retry' : 'photos.view', { number })}
        onPress={canRetry ? onRetry : onView}
      >
        {!photo.key && (
          <View style={[styles.status, photo.error && styles.failed]}>
            {photo.error ? (
              <ErrorIcon size={sizes.icon} color={colors.onBrand} />
            ) : (
              <ActivityIndicator
                aria-label={t('photos.uploading')}
                color={colors.onBrand}
              />
            )}
          </View>
        )}
      </PhotoThumbnail>
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeBadge}>
          <X size={14} strokeWidth={3} color={colors.onBrand} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  addTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.slate,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  status: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: spacing.md,
    alignItems: 'flex-start',
    borderRadius: radii.field,
    backgroundColor: colors.scrim,
  },
  failed: { borderWidth: 2, borderColor: colors.danger },
  removeButton: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
