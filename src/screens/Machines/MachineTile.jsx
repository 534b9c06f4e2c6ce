import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { sizes, spacing, tones } from '../../theme';
import { joinParts } from '../../utils/format';
import { describeCardProgress } from './cardProgress';
import { DowntimeAge } from './DowntimeAge';
import { getRecordTitle, MACHINE_STATUSES } from './statuses';

export function MachineTile({ machine, onPress }) {
  const { t } = useTranslation();
  const { icon: Icon, tone, color } = MACHINE_STATUSES[machine.status];
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row
        gap="xs"
        wrap
        style={[styles.band, { backgroundColor: tones[tone].background }]}
      >
        <Icon size={sizes.smallIcon} color={tones[tone].color} />
        <AppText variant="label" color={color} style={styles.status}>
          {t(`machines.statuses.${machine.status}`)}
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
      <Column gap="xs" style={styles.body}>
        <AppText variant="title" numberOfLines={2}>
          {machine.name}
        </AppText>
        <Activity machine={machine} />
      </Column>
    </Card>
  );
}

function Activity({ machine }) {
  const { t } = useTranslation();
  const { downtimeRecords, activeCards, queuedCardCount: cardCount } = machine;
  if (downtimeRecords.length > 0) {
    return <Downtime records={downtimeRecords} />;
  }
  if (activeCards.length > 0) {
    return <ActiveCard cards={activeCards} />;
  }
  return (
    <AppText variant="caption">
      {t(cardCount > 0 ? 'machines.twin.queued' : 'machines.twin.noQueue', {
        cardCount,
      })}
    </AppText>
  );
}

function Downtime({ records: [record, ...otherRecords] }) {
  const { t } = useTranslation();
  const faultCount = otherRecords.filter(({ kind }) => kind === 'fault').length;
  return (
    <Column gap="none">
      <AppText variant="caption" numberOfLines={2}>
        {getRecordTitle(record)}
      </AppText>
      <DowntimeAge record={record} />
      {faultCount > 0 && (
        <AppText variant="label" color="danger">
          {t('machines.twin.moreFaults', { faultCount })}
        </AppText>
      )}
    </Column>
  );
}

function ActiveCard({ cards: [card, ...otherCards] }) {
  const { t } = useTranslation();
  const { label, ...bar } = describeCardProgress(card);
  return (
    <Column gap="sm" style={styles.card}>
      <Column gap="none">
        <AppText variant="caption" numberOfLines={2}>
          {joinParts(card.name, card.product.name)}
        </AppText>
        <AppText variant="caption">{label}</AppText>
        {otherCards.length > 0 && (
          <AppText variant="label" color="success">
            {t('machines.twin.moreCards', { cardCount: otherCards.length })}
          </AppText>
        )}
      </Column>
      <ProgressBar {...bar} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 132, gap: 0, padding: 0, overflow: 'hidden' },
  band: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  status: { flexGrow: 1 },
  code: { flexShrink: 1 },
  body: { flexGrow: 1, padding: spacing.md },
  card: { flexGrow: 1, justifyContent: 'space-between' },
});
