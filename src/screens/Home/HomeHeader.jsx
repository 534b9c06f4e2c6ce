import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { HeaderButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Touchable } from '../../components/Touchable';
import { useAccess } from '../../hooks/useAccess';
import { colors, radii, spacing } from '../../theme';
import { formatUnreadCount } from '../Notifications/formatUnreadCount';
import { CompanySelector } from './CompanySelector';
import { CountStrip, listPermittedCounts } from './CountStrip';

const STRIP_OVERLAP = 42;

export function HomeHeader({ counts, unreadCount = 0 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const access = useAccess();
  const permittedCounts = listPermittedCounts(access);
  const hasStrip = permittedCounts.length > 0;
  return (
    <View style={styles.header}>
      <View
        style={[
          styles.band,
          hasStrip && styles.overlappedBand,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        <Row gap="xs">
          <Row fill>
            <Logo />
          </Row>
          <InboxButton unreadCount={unreadCount} />
          <Touchable
            aria-label={t('profile.title')}
            onPress={() => navigation.navigate('Profile')}
            style={styles.avatar}
          >
            <Avatar name={access.member.name} background="card" />
          </Touchable>
        </Row>
        <CompanySelector />
      </View>
      {hasStrip && (
        <View style={styles.strip}>
          <CountStrip items={permittedCounts} counts={counts} />
        </View>
      )}
    </View>
  );
}

function InboxButton({ unreadCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countText = formatUnreadCount(unreadCount);
  return (
    <HeaderButton
      icon={Bell}
      label={
        unreadCount > 0
          ? t('notifications.titleWithCount', { unreadCount: countText })
          : t('notifications.title')
      }
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && (
        <View style={[styles.badge, countText.length > 2 && styles.wideBadge]}>
          <AppText
            variant="badge"
            color="onBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {countText}
          </AppText>
        </View>
      )}
    </HeaderButton>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  band: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.brand,
  },
  overlappedBand: { paddingBottom: STRIP_OVERLAP },
  // The content scrolls under the strip's lower edge.
  strip: {
    marginTop: -STRIP_OVERLAP,
    marginBottom: -spacing.xs,
    marginHorizontal: spacing.lg,
  },
  avatar: { padding: spacing.xs, marginRight: -spacing.xs },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  wideBadge: { top: 2, right: -spacing.sm },
});
