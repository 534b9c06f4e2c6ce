import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotos';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** Fills its parent with the photo's local file, or else the stored photo of its key. */
export function PhotoImage({ photo, isThumbnail }) {
  const { t } = useTranslation();
  const query = usePhotoUri(photo.key, { enabled: !photo.file });
  const uri = photo.file?.uri ?? query.data;
  const color = isThumbnail ? colors.slate : colors.onBrandSecondary;

  if (uri) {
    return (
      <Image
        source={{ uri }}
        resizeMode={isThumbnail ? 'cover' : 'contain'}
        style={styles.image}
      />
    );
  }
  if (query.isFetching || !query.isError) {
    return (
      <View style={styles.placeholder}>
        <ActivityIndicator aria-label={t('common.loading')} color={color} />
      </View>
    );
  }
  return (
    <View style={styles.placeholder}>
      <ImageOff size={isThumbnail ? 24 : 48} color={color} />
      {!isThumbnail && (
        <>
          <AppText color="onBrand">{t('photos.loadFailed')}</AppText>
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={query.refetch}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
