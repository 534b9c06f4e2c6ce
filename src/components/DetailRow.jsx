import { StyleSheet } from 'react-native';
import { sizes } from '../theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** A label with its value, inside a card. With onPress the value is a link. */
export function DetailRow({ label, value, color, onPress }) {
  return (
    <Touchable role="link" onPress={onPress} style={onPress && styles.link}>
      <Row align="baseline" style={styles.row}>
        <AppText color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant="title"
          color={onPress ? 'info' : color}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the row looks.
  link: {
    minHeight: sizes.touchTarget,
    marginVertical: -12,
    paddingVertical: 12,
    justifyContent: 'center',
  },
  row: { justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  value: { maxWidth: '66%' },
});
