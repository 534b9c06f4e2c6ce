import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../components/DocumentCard';
import { FilterChips } from '../../components/FilterChips';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { TabBar } from '../../components/TabBar';
import { useOrders } from '../../hooks/useOrders';
import { useSearch } from '../../hooks/useSearch';
import { formatMoney } from '../../utils/format';
import { describeLines } from '../Sales/describeLines';
import { getOrderStatus } from './orderStatus';

const TABS = ['pending', 'completed', 'cancelled'];
const PENDING_FILTERS = {
  all: {},
  overdue: { overdue: true },
  open: { status: 'open' },
  in_production: { status: 'in_production' },
  partially_shipped: { status: 'partially_shipped' },
};

/** With the isDue param, it opens on the overdue orders. */
export function OrderListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const search = useSearch();
  const [tab, setTab] = useState('pending');
  const [filter, setFilter] = useState(route.params?.isDue ? 'overdue' : 'all');
  const isPendingTab = tab === 'pending';
  const params = isPendingTab
    ? { pending: true, ...PENDING_FILTERS[filter] }
    : { status: tab };
  const query = useOrders({ ...params, search: search.term });
  const filterOptions = Object.keys(PENDING_FILTERS).map(value => ({
    value,
    label: t([`orders.filters.${value}`, `orders.statuses.${value}`]),
  }));
  const tabs = TABS.map(value => ({ value, label: t(`orders.tabs.${value}`) }));

  return (
    <Screen
      title={t('modules.orders')}
      tabBar={<TabBar tabs={tabs} value={tab} onChange={setTab} />}
    >
      <SearchableList
        query={query}
        variant="cards"
        search={search}
        searchPlaceholder={t('orders.search')}
        chips={
          isPendingTab && (
            <FilterChips
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          )
        }
        isFiltered={isPendingTab && filter !== 'all'}
        emptyState={{
          icon: ClipboardList,
          badgeIcon: Plus,
          title: t(`orders.emptyTitles.${tab}`),
          hint: t('orders.emptyHint'),
        }}
        action={{
          label: t('orders.create'),
          onPress: () => navigation.navigate('OrderForm'),
        }}
        renderItem={order => (
          <OrderCard
            order={order}
            onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
          />
        )}
      />
    </Screen>
  );
}

function OrderCard({ order, onPress }) {
  return (
    <DocumentCard
      title={order.accountName}
      subtitle={order.no}
      status={getOrderStatus(order)}
      progress={{
        ratio: order.shippedRatio,
        pendingRatio: order.readyRatio - order.shippedRatio,
        label: describeLines(order),
        color: 'success',
      }}
      date={order.dueDate}
      isDueDate={order.isPending}
      amountText={formatMoney(order.total)}
      onPress={onPress}
    />
  );
}
