import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StatusChip } from '../../components/StatusChip';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useWorkOrders } from '../../hooks/useProduction';
import { useReceipts } from '../../hooks/useSales';
import { formatNumber, formatQuantity } from '../../utils/format';
import { getWorkOrderStatus } from '../Production/presentation';
import { ReceiptRows } from '../Sales/ReceiptRows';

export function OrderWorkOrders({ orderId }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const query = useWorkOrders({ orderId });
  return (
    <DocumentSection title={t('orders.workOrders')} query={query}>
      {workOrders => (
        <RowGroup>
          {workOrders.map(workOrder => (
            <WorkOrderRow
              key={workOrder.id}
              workOrder={workOrder}
              onPress={getOpenHandler('work_order', workOrder.id)}
            />
          ))}
        </RowGroup>
      )}
    </DocumentSection>
  );
}

export function OrderReceipts({ orderId }) {
  const { t } = useTranslation();
  const query = useReceipts({ orderId });
  return (
    <DocumentSection title={t('orders.receipts')} query={query}>
      {receipts => <ReceiptRows receipts={receipts} />}
    </DocumentSection>
  );
}

function WorkOrderRow({ workOrder, onPress }) {
  const { no, product, producedQty, qty } = workOrder;
  return (
    <ListRow
      title={no}
      subtitle={product.name}
      trailing={
        <>
          <StatusChip {...getWorkOrderStatus(workOrder)} />
          <AppText variant="label">
            {`${formatNumber(producedQty)} / ${formatQuantity(qty, product.unit)}`}
          </AppText>
        </>
      }
      onPress={onPress}
    />
  );
}

/** Renders children(items) of a paged query. The section is hidden while it is empty. */
function DocumentSection({ title, query, children }) {
  const { t } = useTranslation();
  if (query.isError && !query.data) {
    const retryAction = { label: t('common.retry'), onPress: query.refetch };
    return (
      <Section title={title} action={retryAction}>
        <AppText variant="caption">{t('states.errorTitle')}</AppText>
      </Section>
    );
  }
  if (!query.data?.length) {
    return null;
  }
  return (
    <Section title={title}>
      {children(query.data)}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('orders.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
