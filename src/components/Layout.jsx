import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** Children side by side. gap is a key of the theme's spacing; fill takes the free width. */
export function Row({ gap = 'md', align = 'center', wrap, fill, ...props }) {
  // Two properties instead of gap, so that style can override either one.
  const layout = {
    columnGap: spacing[gap],
    rowGap: spacing[gap],
    alignItems: align,
  };
  return (
    <View
      {...props}
      style={[
        styles.row,
        layout,
        wrap && styles.wrap,
        fill && styles.fill,
        props.style,
      ]}
    />
  );
}

/** Children one under another; gap="none" stacks lines of text. */
export function Column({ gap = 'md', align, fill, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align };
  return <View {...props} style={[layout, fill && styles.fill, props.style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
