import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onBrand',
  secondary: 'brand',
  danger: 'onBrand',
  text: 'info',
  dangerText: 'danger',
};

/** A pill button. fill shares the width of a row; variant is a key of CONTENT_COLORS. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isLoading = false,
  fill,
  style,
  ...props
}) {
  const color = CONTENT_COLORS[variant];
  const isText = variant === 'text' || variant === 'dangerText';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={props.disabled || isLoading}
      style={[
        styles.button,
        isText ? styles.text : styles[variant],
        fill && styles.fill,
        fill && variant !== 'secondary' && styles.mainFill,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && Icon && <Icon size={20} color={colors[color]} />}
      <AppText
        variant={isText ? 'title' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.brand },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.brand,
  },
  danger: { backgroundColor: colors.danger },
  text: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  mainFill: { flexGrow: 2 },
  label: { flexShrink: 1 },
});
