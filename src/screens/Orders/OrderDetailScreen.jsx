import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { CardHeader } from '../../components/DocumentCard';
import { Footer } from '../../components/Footer';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useAccess } from '../../hooks/useAccess';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useOrder } from '../../hooks/useOrders';
import { countDaysUntil, formatDate, formatTimestamp } from '../../utils/dates';
import { formatMoney } from '../../utils/format';
import { OrderActions } from './OrderActions';
import { OrderReceipts, OrderWorkOrders } from './OrderDocuments';
import { OrderLineCard } from './OrderLineCard';
import { getOrderStatus } from './orderStatus';

export function OrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { hasModule } = useAccess();
  const { id } = route.params;
  const query = useOrder(id);
  return (
    <Screen
      title={query.data?.no ?? t('orders.title')}
      subtitle={query.data?.accountName}
      actions={query.data && <OrderActions order={query.data} />}
    >
      <QueryContent query={query}>
        {order => (
          <>
            <ScrollContent isRefreshable>
              <OrderNotice order={order} />
              <OrderSummary order={order} />
              <Section title={t('common.lines')}>
                {order.lines.map(line => (
                  <OrderLineCard key={line.id} line={line} />
                ))}
              </Section>
              <OrderWorkOrders orderId={id} />
              {hasModule('sales') && <OrderReceipts orderId={id} />}
            </ScrollContent>
            {order.isPending && hasModule('sales') && (
              <Footer>
                <Button
                  fill
                  icon={Truck}
                  label={t('orders.ship')}
                  onPress={() =>
                    navigation.navigate('OrderShipment', { orderId: id })
                  }
                />
              </Footer>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function OrderNotice({ order }) {
  const { t } = useTranslation();
  if (order.isOverdue) {
    const days = -countDaysUntil(order.dueDate);
    return <Notice tone="danger" title={t('orders.overdueNotice', { days })} />;
  }
  if (order.isClosedShort || order.status === 'cancelled') {
    return (
      <Notice
        tone="neutral"
        title={t(order.isClosedShort ? 'orders.closed' : 'orders.cancelled')}
        description={order.closeReason}
      />
    );
  }
  return null;
}

function OrderSummary({ order }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  return (
    <Card>
      <CardHeader
        title={t('orders.customerOrder')}
        subtitle={formatTimestamp(order.createdAt)}
        status={getOrderStatus(order)}
      />
      <Divider />
      <DetailRow
        label={t('accountKinds.customer')}
        value={order.accountName}
        onPress={getOpenHandler('account', order.accountId)}
      />
      <DetailRow
        label={t('common.dueDate')}
        value={formatDate(order.dueDate)}
        color={order.isOverdue ? 'danger' : 'text'}
      />
      <DetailRow label={t('orders.total')} value={formatMoney(order.total)} />
      {Boolean(order.note) && (
        <DetailRow label={t('common.note')} value={order.note} />
      )}
    </Card>
  );
}
