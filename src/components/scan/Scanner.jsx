import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScan } from '../../hooks/useScan';
import { useServices } from '../../services/ServicesContext';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { HeaderButton } from '../IconButton';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { ManualCodeEntry } from './ManualCodeEntry';
import { Viewfinder } from './Viewfinder';

/**
 * The camera over a panel for messages, children and manual entry.
 *
 * @param props.onScan Called with { refType, refId, product } once per code.
 * @param props.refTypes The accepted kinds of record; all by default.
 * @param props.validateScan (result) => the message that refuses it, or undefined.
 * @param props.isLookup The record is selected, not opened, so a product needs no module.
 * @param props.isContinuous Keeps scanning after a code; otherwise it waits until isActive turns true again.
 */
export function Scanner({ isActive = true, onClose, children, ...options }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { scanner } = useServices();
  const camera = scanner.useCamera();
  const scan = useScan({ isActive, ...options });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const status = hasCameraFailed ? 'failed' : camera.status;
  const hasCamera = status === 'ready' || status === 'pending';
  const cameraActions = {
    denied: { label: t('scan.openSettings'), onPress: scanner.openSettings },
    failed: {
      label: t('common.retry'),
      onPress: () => setHasCameraFailed(false),
    },
  };

  return (
    <View style={[styles.fill, hasCamera ? styles.dark : styles.light]}>
      <Row gap="none" style={[styles.header, { paddingTop: insets.top }]}>
        <HeaderButton icon={X} label={t('common.close')} onPress={onClose} />
        <AppText
          role="heading"
          variant="header"
          color="onBrand"
          style={styles.title}
        >
          {t('scan.title')}
        </AppText>
        {status === 'ready' && camera.hasTorch && (
          <HeaderButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            color={isTorchOn ? 'accentOnDark' : 'onBrand'}
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </Row>
      {hasCamera ? (
        <View style={styles.preview}>
          {status === 'ready' && (
            <scanner.CameraView
              camera={camera}
              isActive={isActive}
              isTorchOn={isTorchOn}
              onRead={scan.readCode}
              onAmbiguousRead={scan.reportAmbiguousRead}
              onError={() => setHasCameraFailed(true)}
            />
          )}
          <Viewfinder isBusy={scan.isPending} />
        </View>
      ) : (
        <View style={styles.fill}>
          <EmptyState
            icon={CameraOff}
            title={t(`scan.camera.${status}`)}
            hint={t(`scan.cameraHints.${status}`)}
            action={
              cameraActions[status] && {
                variant: 'secondary',
                ...cameraActions[status],
              }
            }
          />
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={[
          styles.panelContent,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        {scan.failure && <FailureNotice {...scan.failure} />}
        {children}
        <ManualCodeEntry
          key={scan.acceptedCount}
          isOnlyInput={!hasCamera}
          isPending={scan.isPending}
          onSubmit={scan.submitCode}
        />
      </ScrollView>
    </View>
  );
}

function FailureNotice({ title, description, onRetry }) {
  const { t } = useTranslation();
  return (
    <View role="alert" aria-live="assertive">
      <Notice
        tone="danger"
        title={title}
        description={description}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dark: { backgroundColor: colors.text },
  light: { backgroundColor: colors.page },
  header: { paddingHorizontal: spacing.xs, backgroundColor: colors.brand },
  title: { flex: 1, paddingVertical: 18 },
  preview: { flex: 1, marginBottom: -radii.sheet, overflow: 'hidden' },
  panel: {
    flexGrow: 0,
    maxHeight: '65%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  panelContent: { gap: spacing.md, padding: spacing.lg },
});
