import House from 'lucide-react-native/icons/house';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { colors, spacing } from '../../theme';

/** The error boundary's fallback. It renders outside the navigator. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
        <Logo />
      </View>
      <EmptyState
        icon={Wrench}
        title={t('device.crashTitle')}
        hint={t('device.crashHint')}
        action={{
          label: t('device.backToHome'),
          icon: House,
          onPress: resetErrorBoundary,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { padding: spacing.lg, backgroundColor: colors.brand },
});
