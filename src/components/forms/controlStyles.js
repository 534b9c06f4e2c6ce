import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../theme';

/** The box and text that text inputs, pickers and steppers share. */
export const controlStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  subtleBox: { borderColor: colors.border },
  focusedBox: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  invalidBox: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  disabledBox: { backgroundColor: colors.tint, borderColor: colors.border },
  icon: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
