import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';
import { Field } from './Field';

/**
 * An on/off field whose whole row is the touch target.
 *
 * @param props.lockReason If given, the field cannot be turned off, and says why.
 */
export function SwitchField({ control, name, label, hint, lockReason }) {
  const { field, fieldState } = useController({ control, name });
  const isLocked = Boolean(field.value && lockReason);
  return (
    <Field hint={isLocked && lockReason} error={fieldState.error}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={Boolean(field.value)}
        disabled={isLocked}
        onPress={() => field.onChange(!field.value)}
        style={styles.row}
      >
        <Column fill gap="none">
          <AppText variant="title">{label}</AppText>
          {Boolean(hint) && !isLocked && (
            <AppText variant="caption">{hint}</AppText>
          )}
        </Column>
        <View style={[styles.track, field.value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.success },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
