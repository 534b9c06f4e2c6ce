import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme';
import { Touchable } from './Touchable';

export function Card({ style, ...props }) {
  return <Touchable style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }) {
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A tinted box inside a card or sheet. */
export function Panel({ style, ...props }) {
  return <View style={[styles.panel, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  panel: {
    backgroundColor: colors.tint,
    borderRadius: radii.field,
    padding: spacing.md,
    gap: spacing.sm,
  },
  divider: { height: 1, backgroundColor: colors.border },
});
