import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SupplyOrderCard } from '../../components/deliveries/SupplyOrderCard';
import { SupplyOrderList } from '../../components/deliveries/SupplyOrderList';
import { Screen } from '../../components/Screen';
import { TabBar } from '../../components/TabBar';
import { useSearch } from '../../hooks/useSearch';
import { useSubcontracts } from '../../hooks/useSubcontracting';
import { addDaysToDate, getToday } from '../../utils/dates';
import { computeRatio } from '../../utils/decimals';
import { formatNumber, formatQuantity, joinParts } from '../../utils/format';
import { SuggestionList } from '../Planning/SuggestionList';
import { getSubcontractStatus, PENDING_STATUSES } from './subcontractStatus';

const TAB_STATUSES = {
  open: ['draft', ...PENDING_STATUSES],
  closed: ['closed'],
};

const TABS = ['open', 'closed', 'suggestions'];

/** With the isDue param, it opens on the overdue returns. */
export function SubcontractListScreen({ route }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('open');
  const showsSuggestions = tab === 'suggestions';
  const search = useSearch();
  const [isDueOnly, setIsDueOnly] = useState(Boolean(route.params?.isDue));
  const filters =
    tab === 'open' && isDueOnly
      ? { status: PENDING_STATUSES, dueBy: addDaysToDate(getToday(), -1) }
      : { status: TAB_STATUSES[tab] };
  const query = useSubcontracts(
    { ...filters, search: search.term },
    { enabled: !showsSuggestions },
  );
  const tabs = TABS.map(value => ({
    value,
    label: t(`subcontracting.tabs.${value}`),
  }));
  return (
    <Screen
      title={t('modules.subcontracting')}
      tabBar={<TabBar tabs={tabs} value={tab} onChange={setTab} />}
    >
      {showsSuggestions ? (
        <SuggestionList method="subcontract" />
      ) : (
        <SupplyOrderList
          query={query}
          search={search}
          searchPlaceholder={t('subcontracting.search')}
          dueFilter={
            tab === 'open' && {
              label: t('subcontracting.overdue'),
              value: isDueOnly,
              onChange: setIsDueOnly,
            }
          }
          emptyState={{
            icon: Repeat2,
            title: t(`subcontracting.empty.${tab}`),
            hint: t('subcontracting.emptyHint'),
          }}
          createLabel={t('subcontracting.create')}
          formRoute="SubcontractForm"
          renderItem={order => <SubcontractCard order={order} />}
        />
      )}
    </Screen>
  );
}

function SubcontractCard({ order }) {
  const status = getSubcontractStatus(order);
  const { name, unit } = order.returnProduct;
  return (
    <SupplyOrderCard
      order={order}
      isOpen={order.status !== 'closed'}
      status={status}
      progress={{
        label: joinParts(
          name,
          `${formatNumber(order.returnedQty)} / ${formatQuantity(order.expectedQty, unit)}`,
        ),
        ratio: computeRatio(order.returnedQty, order.expectedQty),
        color: order.isSent ? status.tone : undefined,
      }}
      refType="subcontract"
    />
  );
}
