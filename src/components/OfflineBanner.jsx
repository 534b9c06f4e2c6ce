import { notifyManager, useQueryClient } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectIsOnline, useConnectionStore } from '../store/connectionStore';
import { colors, sizes, spacing, tones } from '../theme';
import {
  formatTime,
  formatTimestamp,
  getToday,
  toBusinessDate,
} from '../utils/dates';
import { joinParts } from '../utils/format';
import { AppText } from './AppText';
import { Row } from './Layout';

export function OfflineBanner() {
  return useConnectionStore(selectIsOnline) ? null : <Banner />;
}

function Banner() {
  const { t } = useTranslation();
  const updatedAt = useOldestUpdateTime();
  return (
    <Row role="alert" gap="sm" style={styles.banner}>
      <WifiOff size={sizes.smallIcon} color={colors.warning} />
      <AppText variant="label" color="warning" style={styles.text}>
        {joinParts(
          t('states.offline'),
          updatedAt &&
            t('states.lastUpdate', { time: formatUpdateTime(updatedAt) }),
        )}
      </AppText>
    </Row>
  );
}

function formatUpdateTime(timestamp) {
  return toBusinessDate(timestamp) === getToday()
    ? formatTime(timestamp)
    : formatTimestamp(timestamp);
}

/** Returns when the oldest data on screen was fetched, or undefined without data. */
function useOldestUpdateTime() {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    onChange => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => {
    const times = cache
      .findAll({ type: 'active' })
      .map(getFetchTime)
      .filter(Boolean);
    return times.length > 0 ? Math.min(...times) : undefined;
  });
}

/** A catalog's query only reads storage, so its data carries the time. */
function getFetchTime({ state: { data, dataUpdatedAt } }) {
  return data && (data.downloadedAt ?? dataUpdatedAt);
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.background,
  },
  text: { flex: 1 },
});
