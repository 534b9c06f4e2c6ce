import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';
import { describeFigures } from './subjects';

/** A row's figures other than its measure, across the whole row. */
export function FiguresCaption({ figures, measure }) {
  const text = describeFigures(figures, measure);
  return text ? (
    <AppText variant="caption" style={styles.caption}>
      {text}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({ caption: { marginTop: -spacing.sm } });
