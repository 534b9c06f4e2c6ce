import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, MAX_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';

// The characters that fit side by side at 360 dp, in the large and in the small size.
const LARGE_CHARACTER_COUNT = 18;
const SMALL_CHARACTER_COUNT = 30;
// A larger label would break inside a word in a third of the width.
const MAX_LABEL_FONT_SCALE = 1.15;

/** Figures side by side; each is { label, value, color } with value as text. */
export function FigureStrip({ figures, maxColumnCount = 4 }) {
  const { fontScale } = useWindowDimensions();
  const maxLength = Math.max(...figures.map(({ value }) => `${value}`.length));
  const scaledLength = maxLength * Math.min(fontScale, MAX_FONT_SCALE);
  const isCompact = scaledLength * figures.length > LARGE_CHARACTER_COUNT;
  const columnCount =
    [figures.length, 2].find(
      count =>
        count <= maxColumnCount &&
        scaledLength * count <= SMALL_CHARACTER_COUNT,
    ) ?? 1;
  const width = `${Math.floor(10000 / columnCount) / 100}%`;
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, color }, index) => (
        <View
          key={label}
          style={[
            styles.figure,
            { width },
            index % columnCount > 0 && styles.divided,
          ]}
        >
          <AppText
            variant={isCompact ? 'title' : 'display'}
            color={color}
            align="center"
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  figure: { flexGrow: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
