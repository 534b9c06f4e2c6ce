import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { DocumentCard } from '../../components/DocumentCard';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { useMaintenanceRecords } from '../../hooks/useMaintenance';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatTimestamp } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { formatTimeRange } from '../../utils/shifts';
import { describeProgress } from '../Production/presentation';
import { MaintenanceCard } from './MaintenanceCard';
import { getDowntimeStart, getRecordTitle, KIND_ICONS } from './statuses';

const HISTORY_RECORD_COUNT = 5;

export function ActiveCards({ machine }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  return machine.activeCards.length === 0 ? null : (
    <Section title={t('machines.detail.activeCards')}>
      {machine.activeCards.map(card => (
        <DocumentCard
          key={card.id}
          title={card.product.name}
          subtitle={joinParts(card.name, card.workOrderNo)}
          progress={describeProgress(card, card.product.unit)}
          onPress={getOpenHandler('operation_card', card.id)}
        />
      ))}
    </Section>
  );
}

export function QueuedCards({ machine }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const cardCount = machine.queuedCardCount - machine.queuedCards.length;
  return (
    <Section title={t('machines.detail.queuedCards')}>
      <Rows emptyText={t('machines.detail.noQueuedCards')}>
        {machine.queuedCards.map(card => (
          <ListRow
            key={card.id}
            title={card.product.name}
            subtitle={joinParts(card.name, card.workOrderNo)}
            trailing={
              <AppText variant="label" align="right">
                {describeProgress(card, card.product.unit).label}
              </AppText>
            }
            onPress={getOpenHandler('operation_card', card.id)}
          />
        ))}
      </Rows>
      {cardCount > 0 && (
        <AppText variant="caption">
          {t('machines.detail.moreQueuedCards', { cardCount })}
        </AppText>
      )}
    </Section>
  );
}

export function Shifts({ machine }) {
  const { t } = useTranslation();
  return (
    <Section title={t('machines.detail.shifts')}>
      <Rows emptyText={t('machines.detail.noShifts')}>
        {machine.shifts.map(shift => (
          <ListRow
            key={shift.id}
            title={shift.personName}
            subtitle={joinParts(shift.template.name, formatTimeRange(shift))}
            leading={<IconCircle icon={User} />}
          />
        ))}
      </Rows>
    </Section>
  );
}

export function UpcomingMaintenance({ machine }) {
  const { t } = useTranslation();
  const records = machine.unresolvedRecords.filter(
    record => !getDowntimeStart(record),
  );
  return records.length === 0 ? null : (
    <Section title={t('machines.detail.upcoming')}>
      {records.map(record => (
        <MaintenanceCard key={record.id} record={record} />
      ))}
    </Section>
  );
}

export function History({ machine, onShowAll }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const query = useMaintenanceRecords({
    machineId: machine.id,
    status: 'resolved',
    limit: HISTORY_RECORD_COUNT,
  });
  return (
    <Section
      title={t('machines.detail.history')}
      action={{ label: t('common.all'), onPress: onShowAll }}
    >
      <QueryContent query={query}>
        {records => (
          <Rows emptyText={t('machines.detail.noHistory')}>
            {records.map(record => (
              <ListRow
                key={record.id}
                title={getRecordTitle(record)}
                subtitle={joinParts(
                  t(`machines.${record.kind}.name`),
                  formatTimestamp(record.resolvedAt),
                )}
                leading={<IconCircle icon={KIND_ICONS[record.kind]} />}
                hasChevron
                onPress={getOpenHandler('maintenance_record', record.id)}
              />
            ))}
          </Rows>
        )}
      </QueryContent>
    </Section>
  );
}

function Rows({ emptyText, children }) {
  return children.length > 0 ? (
    <RowGroup>{children}</RowGroup>
  ) : (
    <Card>
      <AppText color="textSecondary">{emptyText}</AppText>
    </Card>
  );
}
