import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { DocumentCard } from '../../components/DocumentCard';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabBar } from '../../components/TabBar';
import { useOrders } from '../../hooks/useOrders';
import { useSearch } from '../../hooks/useSearch';
import { formatMoney } from '../../utils/format';
import { describeLines } from '../Sales/describeLines';
import { computeOrderProgress, getOrderStatus } from './orderStatus';

const TABS = ['pending', 'completed', 'cancelled'];
const PENDING_FILTERS = {
  all: {},
  overdue: { overdue: true },
  open: { status: 'open' },
  in_production: { status: 'in_production' },
  partially_shipped: { status: 'partially_shipped' },
};

export function OrderListScreen({ navigation }) {
  const { t } = useTranslation();
  const search = useSearch();
  const [tab, setTab] = useState('pending');
  const [filter, setFilter] = useState('all');
  const isPendingTab = tab === 'pending';
  const params = isPendingTab
    ? { pending: true, ...PENDING_FILTERS[filter] }
    : { status: tab };
  const query = useOrders({ ...params, search: search.term });
  const tabs = TABS.map(value => ({ value, label: t(`orders.tabs.${value}`) }));

  return (
    <Screen
      title={t('modules.orders')}
      tabBar={<TabBar tabs={tabs} value={tab} onChange={setTab} />}
    >
      <PagedList
        query={query}
        variant="cards"
        filters={
          <>
            <SearchField search={search} placeholder={t('orders.search')} />
            {isPendingTab && (
              <PendingFilters value={filter} onChange={setFilter} />
            )}
          </>
        }
        isFiltered={Boolean(search.term) || (isPendingTab && filter !== 'all')}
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

function PendingFilters({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {Object.keys(PENDING_FILTERS).map(name => (
        <Chip
          key={name}
          label={t([`orders.filters.${name}`, `orders.statuses.${name}`])}
          isSelected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
}

function OrderCard({ order, onPress }) {
  return (
    <DocumentCard
      title={order.accountName}
      subtitle={order.no}
      status={getOrderStatus(order)}
      progress={{
        ...computeOrderProgress(order),
        label: describeLines(order.lines),
        color: 'success',
      }}
      date={order.dueDate}
      isDueDate={order.isPending}
      amountText={formatMoney(order.total)}
      onPress={onPress}
    />
  );
}
