import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';

// The characters that fit side by side at 360 dp, in the large and in the small size.
const LARGE_CHARACTER_COUNT = 18;
const SMALL_CHARACTER_COUNT = 28;
// The width that the labels of one row share in the narrowest panel, in dp.
const MIN_ROW_WIDTH = 248;

/**
 * Figures in equal columns; each is { label, value, color } with value as text.
 * In large text a column widens to its content, and wraps when the row is full.
 */
export function FigureStrip({ figures, maxColumnCount = 4 }) {
  const maxLength = Math.max(...figures.map(({ value }) => `${value}`.length));
  const isCompact = maxLength * figures.length > LARGE_CHARACTER_COUNT;
  const fitsOneRow =
    figures.length <= maxColumnCount &&
    maxLength * figures.length <= SMALL_CHARACTER_COUNT;
  const columnCount = fitsOneRow ? figures.length : 2;
  // One more column of this width would not fit in a row.
  const columnStyle = { minWidth: `${100 / (columnCount + 1) + 1}%` };
  const labelStyle = { minWidth: MIN_ROW_WIDTH / columnCount };
  return (
    <View style={styles.clip}>
      <View style={styles.strip}>
        {figures.map(({ label, value, color }) => (
          <View key={label} style={[styles.figure, columnStyle]}>
            <AppText
              variant={isCompact ? 'heading' : 'display'}
              color={color}
              align="center"
            >
              {value}
            </AppText>
            <AppText variant="caption" align="center" style={labelStyle}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // The negative margin clips the divider of each row's first figure.
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginLeft: -1,
  },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 2,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
});
