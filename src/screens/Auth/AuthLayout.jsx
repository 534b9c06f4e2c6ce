import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { OfflineBanner } from '../../components/OfflineBanner';
import { colors, spacing, typography } from '../../theme';
import { FactoryIllustration } from './FactoryIllustration';

/** The frame of the screens before Home. isCompact leaves room for a longer form. */
export function AuthLayout({ title, hint, isCompact, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollView = useRef(null);

  // Keeps the button under a one-field form above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!isCompact) {
        scrollView.current.scrollToEnd();
      }
    });
    return () => subscription.remove();
  }, [isCompact]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <OfflineBanner />
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.page}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={styles.hero}>
          <Column gap="lg" style={styles.brand}>
            <Logo isLarge />
            {!isCompact && (
              <AppText color="onSlateSecondary" style={styles.tagline}>
                {t('auth.tagline')}
              </AppText>
            )}
          </Column>
          {!isCompact && (
            <View style={styles.illustration}>
              <FactoryIllustration />
            </View>
          )}
        </View>
        <Column gap="lg" style={styles.form}>
          <Column gap="sm">
            <AppText role="heading" variant="display">
              {title}
            </AppText>
            <AppText color="textSecondary">{hint}</AppText>
          </Column>
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brand },
  page: { backgroundColor: colors.card },
  hero: { backgroundColor: colors.brand },
  brand: { padding: spacing.xl, paddingTop: spacing.xxl },
  tagline: {
    ...typography.button,
    fontSize: 20,
    lineHeight: 27,
    maxWidth: 280,
  },
  illustration: { width: '100%', aspectRatio: 390 / 200, marginBottom: -1 },
  form: { padding: spacing.xl },
});
