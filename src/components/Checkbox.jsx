import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../theme';

/** The box only; the row around it has the checkbox role and takes the tap. */
export function Checkbox({ isChecked }) {
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && (
        <Check size={sizes.smallIcon} strokeWidth={3} color={colors.onBrand} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.slate,
  },
  checkedBox: { backgroundColor: colors.brand, borderColor: colors.brand },
});
