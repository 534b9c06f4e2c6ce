import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Panel, RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatTimestamp } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { getRecordStatus } from './statuses';

/** When the record was created, started and closed, and by whom. */
export function MaintenanceTimeline({ record }) {
  const { t } = useTranslation();
  const { kind, status, startedAt, resolvedAt, resolution } = record;
  const currentStatus = getRecordStatus(record);
  return (
    <Section title={t('machines.records.timeline')}>
      <RowGroup>
        <ListRow
          title={t(`machines.${kind}.created`)}
          subtitle={joinParts(
            formatTimestamp(record.createdAt),
            record.memberName,
          )}
          leading={
            kind === 'fault' ? (
              <IconCircle icon={TriangleAlert} tone="danger" />
            ) : (
              <IconCircle icon={Calendar} tone="info" />
            )
          }
        />
        {Boolean(startedAt) && (
          <ListRow
            title={t(`machines.${kind}.started`)}
            subtitle={formatTimestamp(startedAt)}
            leading={<IconCircle icon={Wrench} tone="warning" />}
          />
        )}
        {Boolean(resolvedAt) && (
          <ListRow
            title={currentStatus.label}
            subtitle={joinParts(
              formatTimestamp(resolvedAt),
              record.resolvedByName,
            )}
            leading={
              <IconCircle
                icon={status === 'cancelled' ? Ban : Check}
                tone={currentStatus.tone}
              />
            }
          >
            {Boolean(resolution) && (
              <Panel>
                <AppText>{resolution}</AppText>
              </Panel>
            )}
          </ListRow>
        )}
      </RowGroup>
    </Section>
  );
}
