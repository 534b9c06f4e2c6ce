import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';

// The characters that fit side by side at 360 dp in the large size.
const LARGE_CHARACTER_COUNT = 18;

/** Figures side by side; each is { label, value, color } with value as text. */
export function FigureStrip({ figures }) {
  const maxLength = Math.max(...figures.map(({ value }) => `${value}`.length));
  const isCompact = maxLength * figures.length > LARGE_CHARACTER_COUNT;
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, color }, index) => (
        <View key={label} style={[styles.figure, index > 0 && styles.divided]}>
          <AppText
            variant={isCompact ? 'title' : 'display'}
            color={color}
            align="center"
          >
            {value}
          </AppText>
          <AppText variant="caption" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  figure: { flex: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
