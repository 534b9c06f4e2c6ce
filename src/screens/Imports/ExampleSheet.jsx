import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../theme';

/** A picture of a small spreadsheet; the first of rows is its header. */
export function ExampleSheet({ rows }) {
  const [header, ...dataRows] = rows;
  return (
    <View style={styles.sheet}>
      {header.map((title, columnIndex) => (
        <View
          key={title}
          style={[styles.column, columnIndex > 0 && styles.divided]}
        >
          <AppText
            variant="badge"
            color="brand"
            numberOfLines={1}
            style={[styles.cell, styles.headerCell]}
          >
            {title}
          </AppText>
          {dataRows.map((row, rowIndex) => (
            <AppText
              key={rowIndex}
              variant="caption"
              color="text"
              numberOfLines={1}
              style={[styles.cell, styles.dataCell]}
            >
              {row[columnIndex]}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  column: { flexGrow: 1, flexShrink: 1 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  cell: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
  headerCell: { backgroundColor: colors.tint },
  dataCell: { borderTopWidth: 1, borderTopColor: colors.border },
});
