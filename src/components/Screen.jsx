import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { HeaderButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';

/** The frame of a screen. actions are HeaderButtons, and tabBar is a TabBar. */
export function Screen({ title, subtitle, actions, tabBar, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const canGoBack = navigation.canGoBack();
  return (
    <View style={styles.screen}>
      <View style={[styles.headerBackground, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          {canGoBack && (
            <HeaderButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <View style={[styles.titles, !canGoBack && styles.indented]}>
            <AppText
              role="heading"
              variant="header"
              color="onBrand"
              numberOfLines={2}
            >
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText
                variant="caption"
                color="onBrandSecondary"
                numberOfLines={1}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
        </View>
      </View>
      {tabBar}
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  headerBackground: { backgroundColor: colors.brand },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  indented: { paddingLeft: spacing.md },
});
