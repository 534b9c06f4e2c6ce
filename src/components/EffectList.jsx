import { StyleSheet } from 'react-native';
import { toBig } from '../utils/decimals';
import { formatQuantity } from '../utils/format';
import { AppText } from './AppText';
import { Panel } from './Card';
import { Row } from './Layout';

/** Returns the effect of a signed stock change, for EffectList. */
export function buildStockEffect(label, qty, unit) {
  return {
    label,
    value: formatQuantity(qty, unit, { signed: true }),
    color: toBig(qty).gt(0) ? 'success' : 'text',
  };
}

/** What a posting does to stock and accounts; each effect is { label, value, color }. */
export function EffectList({ title, effects }) {
  return (
    <Panel>
      {Boolean(title) && (
        <AppText variant="label" color="textSecondary">
          {title}
        </AppText>
      )}
      {effects.map(({ label, value, color }, index) => (
        <Row key={index} wrap style={styles.row}>
          <AppText variant="caption" color="text" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="title" color={color}>
            {value}
          </AppText>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // A value too long for the label's line moves under it.
  row: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
});
