import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SupplyOrderCard } from '../../components/deliveries/SupplyOrderCard';
import { SupplyOrderList } from '../../components/deliveries/SupplyOrderList';
import { ExportButton } from '../../components/ExportButton';
import { Screen } from '../../components/Screen';
import { TabBar } from '../../components/TabBar';
import { usePurchases } from '../../hooks/usePurchasing';
import { useSearch } from '../../hooks/useSearch';
import { getToday } from '../../utils/dates';
import { SuggestionList } from '../Planning/SuggestionList';
import {
  getPurchaseStatus,
  isPurchasePending,
  PENDING_STATUSES,
} from './purchaseStatus';

const TAB_STATUSES = {
  pending: PENDING_STATUSES,
  received: ['received'],
  cancelled: ['cancelled'],
};

const TABS = ['pending', 'received', 'suggestions', 'cancelled'];

/** With the isDue param, it opens on the deliveries that are due today or overdue. */
export function PurchaseListScreen({ route }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('pending');
  const showsSuggestions = tab === 'suggestions';
  const search = useSearch();
  const [isDueOnly, setIsDueOnly] = useState(Boolean(route.params?.isDue));
  const dueBy = tab === 'pending' && isDueOnly ? getToday() : undefined;
  const filters = { status: TAB_STATUSES[tab], search: search.term, dueBy };
  const query = usePurchases(filters, { enabled: !showsSuggestions });
  const tabs = TABS.map(value => ({
    value,
    label: t(`purchasing.tabs.${value}`),
  }));
  return (
    <Screen
      title={t('modules.purchasing')}
      actions={
        !showsSuggestions && (
          <ExportButton path="/exports/purchases" params={filters} />
        )
      }
      tabBar={<TabBar tabs={tabs} value={tab} onChange={setTab} />}
    >
      {showsSuggestions ? (
        <SuggestionList method="purchase" />
      ) : (
        <SupplyOrderList
          query={query}
          search={search}
          searchPlaceholder={t('purchasing.search')}
          canScan
          dueFilter={
            tab === 'pending' && {
              label: t('purchasing.due'),
              value: isDueOnly,
              onChange: setIsDueOnly,
            }
          }
          emptyState={{
            icon: Truck,
            title: t(`purchasing.empty.${tab}`),
            hint: t('purchasing.emptyHint'),
          }}
          createLabel={t('purchasing.create')}
          formRoute="PurchaseForm"
          renderItem={order => <PurchaseCard order={order} />}
        />
      )}
    </Screen>
  );
}

function PurchaseCard({ order }) {
  const { t } = useTranslation();
  const status = getPurchaseStatus(order);
  return (
    <SupplyOrderCard
      order={order}
      isOpen={isPurchasePending(order)}
      status={status}
      progress={
        order.status !== 'cancelled' && {
          label: t(getProgressKey(order), {
            pendingLineCount: order.pendingLineCount,
            lineCount: order.lineCount,
          }),
          ratio: order.receivedPercent / 100,
          color: status.tone,
        }
      }
      refType="purchase"
    />
  );
}

function getProgressKey(order) {
  if (isPurchasePending(order)) {
    return 'purchasing.pendingLines';
  }
  return order.closeReason
    ? 'purchasing.closedShort'
    : 'purchasing.receivedLines';
}
