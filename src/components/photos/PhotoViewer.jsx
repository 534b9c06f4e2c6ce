import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { HeaderButton } from '../IconButton';
import { Row } from '../Layout';
import { Overlay } from '../sheets/Overlay';
import { PhotoImage } from './PhotoImage';
import { ZoomView } from './ZoomView';

/** Shows photos full screen, one at a time, while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [chosenIndex, setChosenIndex] = useState(initialIndex);
  const lastIndex = photos.length - 1;
  const index = Math.min(chosenIndex, lastIndex);
  const photo = photos[index];

  function shiftPhotoIndex(step) {
    setChosenIndex(Math.max(0, Math.min(index + step, lastIndex)));
  }

  return (
    <Overlay
      label={t('photos.viewer')}
      onClose={onClose}
      style={[
        styles.overlay,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Row gap="none" style={styles.bar}>
        <HeaderButton icon={X} label={t('common.close')} onPress={onClose} />
        <AppText role="heading" variant="header" color="onBrand">
          {t('photos.position', { number: index + 1, total: photos.length })}
        </AppText>
      </Row>
      <ZoomView key={index} onSwipe={shiftPhotoIndex}>
        <PhotoImage photo={photo} />
      </ZoomView>
      <Row gap="none" style={styles.bar}>
        {photos.length > 1 && (
          <HeaderButton
            icon={ChevronLeft}
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => shiftPhotoIndex(-1)}
          />
        )}
        <AppText
          color="onBrandSecondary"
          align="center"
          numberOfLines={2}
          style={styles.caption}
        >
          {photo.caption ?? t('photos.zoomHint')}
        </AppText>
        {photos.length > 1 && (
          <HeaderButton
            icon={ChevronRight}
            label={t('photos.next')}
            disabled={index === lastIndex}
            onPress={() => shiftPhotoIndex(1)}
          />
        )}
      </Row>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.black },
  bar: { minHeight: 60, paddingHorizontal: spacing.xs },
  caption: { flex: 1, paddingHorizontal: spacing.sm },
});
