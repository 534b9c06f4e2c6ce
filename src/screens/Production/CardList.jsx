import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../components/DocumentCard';
import { FilterChips } from '../../components/FilterChips';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useCards } from '../../hooks/useProduction';
import { useSearch } from '../../hooks/useSearch';
import { joinParts } from '../../utils/format';
import { describeProgress, getCardStatus } from './presentation';

const OPEN_STATUSES = ['active', 'waiting'];

export function CardList() {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const search = useSearch();
  const [status, setStatus] = useState(OPEN_STATUSES);
  const query = useCards({ status, search: search.term });
  const options = [
    { value: OPEN_STATUSES, label: t('production.openFilter') },
    ...['active', 'waiting', 'done'].map(value => ({
      value,
      label: t(`production.cardStatuses.${value}`),
    })),
  ];
  return (
    <PagedList
      query={query}
      variant="cards"
      filters={
        <>
          <SearchField
            search={search}
            placeholder={t('production.card.search')}
            canScan
          />
          <FilterChips options={options} value={status} onChange={setStatus} />
        </>
      }
      isFiltered={Boolean(search.term) || status !== OPEN_STATUSES}
      emptyState={{
        icon: Layers,
        title: t('production.card.emptyTitle'),
        hint: t('production.card.emptyHint'),
      }}
      renderItem={card => (
        <DocumentCard
          title={joinParts(card.name, card.machine?.code)}
          subtitle={`${card.product.name}\n${card.workOrderNo}`}
          status={getCardStatus(card)}
          progress={describeProgress(card, card.product.unit)}
          onPress={getOpenHandler('operation_card', card.id)}
        />
      )}
    />
  );
}
