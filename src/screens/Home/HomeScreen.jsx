import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { useAccess } from '../../hooks/useAccess';
import { useHome } from '../../hooks/useHome';
import { usePressedNotification } from '../../hooks/usePushNotifications';
import { colors } from '../../theme';
import { describeError } from '../../utils/errors';
import { DueDocuments } from './DueDocuments';
import { HomeHeader } from './HomeHeader';
import { ModuleGrid } from './ModuleGrid';
import { OpenCards } from './OpenCards';
import { SetupChecklist } from './SetupChecklist';
import { ShiftCrews } from './ShiftCrews';

/** The tiles and the scanner need no response, so they also work when Home fails to load. */
export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: home, error, isPending, refetch } = useHome();
  const { isAdmin } = useAccess();
  // An admin's checklist stands above the tiles, and would move them under a finger.
  const isLayoutPending = isAdmin && isPending;
  usePressedNotification();
  return (
    <View style={styles.screen}>
      <HomeHeader counts={home?.counts} unreadCount={home?.unreadCount} />
      <ScrollContent isRefreshable>
        {error && !home && (
          <Notice
            tone="warning"
            title={t('home.loadFailed')}
            description={describeError(error).title}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
        {home?.setupSteps && <SetupChecklist steps={home.setupSteps} />}
        {isLayoutPending ? (
          <Skeleton style={styles.skeleton} />
        ) : (
          <ModuleGrid />
        )}
        {home && <DueDocuments groups={home.dueGroups} />}
        {home?.openCards && <OpenCards cards={home.openCards} />}
        {home?.shiftCrews && <ShiftCrews crews={home.shiftCrews} />}
      </ScrollContent>
      <OfflineBanner />
      <Footer>
        <Button
          fill
          icon={ScanLine}
          label={t('home.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  skeleton: { padding: 0 },
});
