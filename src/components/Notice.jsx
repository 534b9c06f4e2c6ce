import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../theme';
import { describeError } from '../utils/errors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';

/** action is an optional text button: { label, isLoading, onPress }. */
export function Notice({
  tone = 'info',
  title,
  description,
  action,
  children,
}) {
  const { color, background } = tones[tone];
  const Icon = tone === 'warning' || tone === 'danger' ? CircleAlert : Info;
  return (
    <Row
      gap="sm"
      align="flex-start"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon size={18} color={color} />
      <Column fill gap="xs">
        <AppText variant="label" style={{ color }}>
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="text">
            {description}
          </AppText>
        )}
        {children}
        {action && <Button variant="text" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

/** Keeps a refused posting's shortfalls on screen after its toast has gone. */
export function ShortfallNotice({ error }) {
  return error?.code === 'insufficient_stock' ? (
    <Notice tone="danger" {...describeError(error)} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.field },
  action: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
