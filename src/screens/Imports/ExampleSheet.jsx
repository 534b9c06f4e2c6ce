import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../theme';

/** A picture of a small spreadsheet; the first of rows is its header. */
export function ExampleSheet({ rows }) {
  const [header, ...dataRows] = rows;
  return (
    <ScrollView
      horizontal
      style={styles.sheet}
      contentContainerStyle={styles.columns}
    >
      {header.map((title, columnIndex) => (
        <View
          key={title}
          style={[styles.column, columnIndex > 0 && styles.divided]}
        >
          <AppText
            variant="badge"
            color="brand"
            style={[styles.cell, styles.headerCell]}
          >
            {title}
          </AppText>
          {dataRows.map((row, rowIndex) => (
            <AppText
              key={rowIndex}
              variant="caption"
              color="text"
              style={[styles.cell, styles.dataCell]}
            >
              {row[columnIndex]}
            </AppText>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  cell: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
  headerCell: { backgroundColor: colors.tint },
  dataCell: { borderTopWidth: 1, borderTopColor: colors.border },
});
