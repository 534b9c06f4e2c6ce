import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { joinParts } from '../../utils/format';
import { formatWeekday } from './weeks';

/** The shifts that the server did not store, each with its reason. */
export function ConflictList({ conflicts }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {conflicts.map((conflict, index) => (
        <ListRow
          key={index}
          title={conflict.personName}
          subtitle={joinParts(
            formatWeekday(conflict.date),
            conflict.templateName,
          )}
          trailing={
            <StatusChip
              tone="warning"
              label={t(`personnel.conflictReasons.${conflict.reason}`)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
