import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { sizes, spacing, tones } from '../../theme';
import { getMachineStatus, MACHINE_STATUSES } from './statuses';

/**
 * A card under a band that gives the machine's status and code in the status's colour.
 * gutter is the space on each side of the content, in dp.
 */
export function StatusCard({
  machine,
  gutter = spacing.md,
  onPress,
  style,
  children,
}) {
  const { icon: Icon, tone, color } = MACHINE_STATUSES[machine.status];
  const gutterStyle = { paddingHorizontal: gutter };
  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      <Row
        gap="xs"
        wrap
        style={[
          styles.band,
          gutterStyle,
          { backgroundColor: tones[tone].background },
        ]}
      >
        <Icon size={sizes.smallIcon} color={tones[tone].color} />
        <AppText variant="label" color={color} style={styles.status}>
          {getMachineStatus(machine).label}
        </AppText>
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.code}
        >
          {machine.code}
        </AppText>
      </Row>
      <Column gap="xs" style={[styles.body, gutterStyle]}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  band: { paddingVertical: spacing.sm },
  status: { flexGrow: 1 },
  code: { flexShrink: 1 },
  body: { flexGrow: 1, paddingVertical: spacing.md },
});
