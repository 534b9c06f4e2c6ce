import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { joinParts } from '../../utils/format';
import { describeProgress } from '../Production/presentation';
import { DowntimeAge } from './DowntimeAge';
import { StatusCard } from './StatusCard';
import { getRecordTitle } from './statuses';

export function MachineTile({ machine, onPress }) {
  return (
    <StatusCard machine={machine} onPress={onPress} style={styles.tile}>
      <AppText variant="title" numberOfLines={2}>
        {machine.name}
      </AppText>
      <Activity machine={machine} />
    </StatusCard>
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
  const { label, ...bar } = describeProgress(card, card.product.unit);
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
      <ProgressBar {...bar} color="success" />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 132 },
  card: { flexGrow: 1, justifyContent: 'space-between' },
});
