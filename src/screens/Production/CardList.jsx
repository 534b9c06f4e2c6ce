import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/FilterChips';
import { SearchableList } from '../../components/SearchableList';
import { useAccess } from '../../hooks/useAccess';
import { useCreateAction } from '../../hooks/useCreateAction';
import { useCards } from '../../hooks/useProduction';
import { useSearch } from '../../hooks/useSearch';
import { CardItem } from './CardItem';

const OPEN_STATUSES = ['active', 'waiting'];

export function CardList() {
  const { t } = useTranslation();
  const search = useSearch();
  const [status, setStatus] = useState(OPEN_STATUSES);
  const query = useCards({ status, search: search.term });
  const { canApprove } = useAccess();
  const createWorkOrder = useCreateAction({
    module: 'production',
    route: 'WorkOrderForm',
    label: t('production.workOrder.create'),
  });
  const options = [
    { value: OPEN_STATUSES, label: t('production.openFilter') },
    ...['active', 'waiting', 'done'].map(value => ({
      value,
      label: t(`production.cardStatuses.${value}`),
    })),
  ];
  return (
    <SearchableList
      query={query}
      variant="cards"
      search={search}
      searchPlaceholder={t('production.card.search')}
      canScan
      chips={
        <FilterChips options={options} value={status} onChange={setStatus} />
      }
      isFiltered={status !== OPEN_STATUSES}
      emptyState={{
        icon: Layers,
        badgeIcon: canApprove ? createWorkOrder?.icon : undefined,
        title: t('production.card.emptyTitle'),
        hint: t('production.card.emptyHint'),
        action: canApprove && createWorkOrder,
      }}
      renderItem={card => <CardItem card={card} />}
    />
  );
}
