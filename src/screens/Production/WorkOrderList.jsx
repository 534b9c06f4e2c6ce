import { useNavigation } from '@react-navigation/native';
import Factory from 'lucide-react-native/icons/factory';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../components/DocumentCard';
import { FilterChips } from '../../components/FilterChips';
import { SearchableList } from '../../components/SearchableList';
import { useAccess } from '../../hooks/useAccess';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useWorkOrders } from '../../hooks/useProduction';
import { useSearch } from '../../hooks/useSearch';
import { toBusinessDate } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import {
  describeProgress,
  getOutputTotals,
  getWorkOrderStatus,
  isWorkOrderOpen,
  OPEN_WORK_ORDER_STATUSES,
} from './presentation';

export function WorkOrderList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canApprove } = useAccess();
  const search = useSearch();
  const [status, setStatus] = useState(OPEN_WORK_ORDER_STATUSES);
  const query = useWorkOrders({ status, search: search.term });
  const options = [
    { value: OPEN_WORK_ORDER_STATUSES, label: t('production.openFilter') },
    ...['done', 'cancelled'].map(value => ({
      value,
      label: t(`production.workOrderStatuses.${value}`),
    })),
    { value: undefined, label: t('common.all') },
  ];
  return (
    <SearchableList
      query={query}
      variant="cards"
      search={search}
      searchPlaceholder={t('production.workOrder.search')}
      canScan
      chips={
        <FilterChips options={options} value={status} onChange={setStatus} />
      }
      isFiltered={status !== OPEN_WORK_ORDER_STATUSES}
      emptyState={{
        icon: Factory,
        badgeIcon: canApprove ? Plus : undefined,
        title: t('production.workOrder.emptyTitle'),
        hint: t('production.workOrder.emptyHint'),
      }}
      action={
        canApprove && {
          label: t('production.workOrder.create'),
          onPress: () => navigation.navigate('WorkOrderForm'),
        }
      }
      renderItem={workOrder => <WorkOrderCard workOrder={workOrder} />}
    />
  );
}

function WorkOrderCard({ workOrder }) {
  const getOpenHandler = useOpenRecord();
  const { product, dueDate } = workOrder;
  const isOpen = isWorkOrderOpen(workOrder.status);
  return (
    <DocumentCard
      title={product.name}
      subtitle={joinParts(workOrder.no, workOrder.orderNo)}
      status={getWorkOrderStatus(workOrder)}
      progress={describeProgress(getOutputTotals(workOrder), product.unit)}
      date={isOpen ? dueDate : toBusinessDate(workOrder.createdAt)}
      isDueDate={isOpen}
      onPress={getOpenHandler('work_order', workOrder.id)}
    />
  );
}
