import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FilterChips } from '../../components/FilterChips';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { StatusChip } from '../../components/StatusChip';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useEntries } from '../../hooks/useProduction';
import { formatTimestamp } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { describeEntryAmounts, getEntryStatus } from './presentation';
import { useOpenCardsAction } from './useOpenCardsAction';

const FILTER_STATUSES = ['pending', 'approved', 'rejected'];

/** The history of entries; params narrow it to a work order, a card or a submitter. */
export function EntryList({ params }) {
  const { t } = useTranslation();
  const openCardsAction = useOpenCardsAction();
  const [status, setStatus] = useState();
  const query = useEntries({ ...params, status });
  const options = [
    { value: undefined, label: t('common.all') },
    ...FILTER_STATUSES.map(value => ({
      value,
      label: t(`production.entryStatuses.${value}`),
    })),
  ];
  return (
    <PagedList
      query={query}
      filters={
        <FilterChips options={options} value={status} onChange={setStatus} />
      }
      isFiltered={Boolean(status)}
      emptyState={{
        icon: ClipboardCheck,
        title: t('production.entry.emptyTitle'),
        hint: t('production.entry.emptyHint'),
        action: openCardsAction,
      }}
      renderItem={entry => <EntryRow entry={entry} />}
    />
  );
}

function EntryRow({ entry }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  return (
    <ListRow
      title={entry.product.name}
      subtitle={joinParts(entry.cardName, entry.workOrderNo)}
      trailing={<StatusChip {...getEntryStatus(entry)} />}
      onPress={getOpenHandler('production_entry', entry.id)}
    >
      <Column gap="none">
        <AppText variant="label">{describeEntryAmounts(entry)}</AppText>
        <AppText variant="caption">
          {joinParts(formatTimestamp(entry.createdAt), entry.operatorName)}
        </AppText>
      </Column>
      {Boolean(entry.rejectReason) && (
        <Notice
          tone="danger"
          title={t('production.entry.rejectReason')}
          description={entry.rejectReason}
        />
      )}
    </ListRow>
  );
}
