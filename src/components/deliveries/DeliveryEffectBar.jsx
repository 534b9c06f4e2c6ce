import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { EffectList } from '../EffectList';

/** What the delivery on a form will post, as the summary of its FormContent. */
export function DeliveryEffectBar({ effects }) {
  return (
    <View style={styles.bar}>
      <EffectList effects={effects} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.tint, paddingHorizontal: spacing.xs },
});
