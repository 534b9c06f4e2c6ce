import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A filter or a choice. Pass isSelected only to a chip that toggles or is a radio. */
export function Chip({
  label,
  icon: Icon,
  count,
  isSelected,
  hasMenu,
  ...props
}) {
  const color = isSelected ? 'onBrand' : 'text';
  const isToggle = isSelected !== undefined && !hasMenu;
  return (
    <Touchable
      {...(isToggle && { role: 'radio', 'aria-checked': isSelected })}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={sizes.smallIcon} color={colors[color]} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {count > 0 && (
          <AppText variant="label" color={isSelected ? color : 'danger'}>
            {count}
          </AppText>
        )}
        {hasMenu && (
          <ChevronDown size={sizes.smallIcon} color={colors[color]} />
        )}
      </View>
    </Touchable>
  );
}

/** Filter chips in one row that scrolls to the edges of the screen. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips of a form, which wrap instead of scrolling. */
export function ChipGroup(props) {
  return <View style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    maxWidth: 296,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
  // A chip's touch target is taller than the chip, and spaces the rows.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -6 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
