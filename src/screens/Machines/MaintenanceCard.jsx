import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DocumentCard } from '../../components/DocumentCard';
import { Row } from '../../components/Layout';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { colors, sizes } from '../../theme';
import { countDaysUntil, formatDay, formatTimestamp } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { DowntimeAge } from './DowntimeAge';
import {
  getRecordStatus,
  getDowntimeStart,
  getRecordTitle,
  KIND_ICONS,
} from './statuses';

/** A fault or planned maintenance in a list. */
export function MaintenanceCard({ record, showsMachine }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const { machine, kind, repeatDays } = record;
  const Icon = KIND_ICONS[kind];
  return (
    <DocumentCard
      title={getRecordTitle(record)}
      subtitle={
        showsMachine
          ? joinParts(machine.code, machine.name)
          : joinParts(t(`machines.${kind}.name`), record.no)
      }
      status={getRecordStatus(record)}
      onPress={getOpenHandler('maintenance_record', record.id)}
    >
      <Row wrap style={styles.footer}>
        <Row gap="sm">
          <Icon size={sizes.smallIcon} color={colors.textSecondary} />
          <RecordTime record={record} />
        </Row>
        {Boolean(repeatDays) && !record.resolvedAt && (
          <AppText variant="caption">
            {t('machines.records.repeat', { days: repeatDays })}
          </AppText>
        )}
      </Row>
    </DocumentCard>
  );
}

function RecordTime({ record }) {
  const { t } = useTranslation();
  if (record.resolvedAt) {
    return (
      <AppText variant="caption">{formatTimestamp(record.resolvedAt)}</AppText>
    );
  }
  if (getDowntimeStart(record)) {
    return <DowntimeAge record={record} />;
  }
  const overdueDays = -countDaysUntil(record.dueDate);
  return overdueDays > 0 ? (
    <AppText variant="label" color="danger">
      {t('dates.overdue', { days: overdueDays })}
    </AppText>
  ) : (
    <AppText variant="label">{formatDay(record.dueDate)}</AppText>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between' },
});
