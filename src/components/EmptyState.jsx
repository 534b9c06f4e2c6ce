import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** A picture, a one-line hint and an optional action ({ label, icon, onPress }). */
export function EmptyState({
  icon: Icon,
  badgeIcon: BadgeIcon,
  title,
  hint,
  action,
}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.picture}>
        <Icon size={60} strokeWidth={1.4} color={colors.brand} />
        {BadgeIcon && (
          <View style={styles.badge}>
            <BadgeIcon size={20} color={colors.onBrand} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="header" align="center">
        {title}
      </AppText>
      {Boolean(hint) && (
        <AppText color="textSecondary" align="center">
          {hint}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: 72,
  },
  picture: {
    width: 140,
    height: 140,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: 0,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});
