import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { colors, sizes } from '../../theme';

// The upload fills this share of the bar; the rest is the server's work.
const UPLOAD_SHARE = 0.6;

export function ImportProgress({ uploadRatio, isSaving }) {
  const { t } = useTranslation();
  const isUploaded = uploadRatio >= 1;
  const label = isUploaded
    ? t(isSaving ? 'imports.saving' : 'imports.checking')
    : t('imports.uploading', { percent: Math.round(uploadRatio * 100) });

  return (
    <Column
      fill
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.container}
    >
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={colors.brand} />
        <AppText variant="title">{label}</AppText>
      </Row>
      <ProgressBar
        ratio={uploadRatio * UPLOAD_SHARE}
        pendingRatio={isUploaded ? 1 : 0}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.control, justifyContent: 'center' },
});
