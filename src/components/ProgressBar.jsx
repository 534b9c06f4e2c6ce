import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';

/** ratio and pendingRatio are 0 to 1. It is decorative: state the figures in text too. */
export function ProgressBar({ ratio, pendingRatio = 0, color = 'info' }) {
  const doneShare = Math.max(0, Math.min(ratio, 1));
  const pendingShare = Math.max(0, Math.min(pendingRatio, 1 - doneShare));
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={{ width: `${doneShare * 100}%`, backgroundColor: colors[color] }}
      />
      <View style={[styles.pending, { width: `${pendingShare * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  pending: { backgroundColor: colors.pending },
});
