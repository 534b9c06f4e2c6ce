import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider, RowGroup } from '../../components/Card';
import { DeliveryHistory } from '../../components/deliveries/DeliveryHistory';
import {
  SupplyOrderDetails,
  SupplyOrderTotalsPanel,
} from '../../components/deliveries/SupplyOrderDetails';
import { SupplyOrderScreen } from '../../components/deliveries/SupplyOrderScreen';
import { DetailRow } from '../../components/DetailRow';
import { CardHeader } from '../../components/DocumentCard';
import { Footer } from '../../components/Footer';
import { Notice } from '../../components/Notice';
import { PricedLineRow } from '../../components/PricedLineRow';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { usePurchase } from '../../hooks/usePurchasing';
import { formatTimestamp } from '../../utils/dates';
import { computeRatio, computeTotal } from '../../utils/decimals';
import { formatQuantity, joinParts } from '../../utils/format';
import { PurchaseMenu } from './PurchaseMenu';
import { getPurchaseStatus, isPurchasePending } from './purchaseStatus';

export function PurchaseDetailScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  return (
    <SupplyOrderScreen
      query={usePurchase(id)}
      title={t('modules.purchasing')}
      printPath={`/documents/purchases/${id}`}
      renderMenu={order => <PurchaseMenu order={order} />}
    >
      {order => <PurchaseContent order={order} />}
    </SupplyOrderScreen>
  );
}

function PurchaseContent({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = order;
  return (
    <>
      <ScrollContent isRefreshable>
        <PurchaseSummary order={order} />
        <PurchaseLines order={order} />
        <DeliveryHistory order={order} />
      </ScrollContent>
      {isPurchasePending(order) && (
        <Footer>
          <Button
            fill
            variant="secondary"
            label={t('purchasing.receiveAll')}
            onPress={() =>
              navigation.push('PurchaseReceive', { id, isFull: true })
            }
          />
          <Button
            fill
            label={t('purchasing.receipt')}
            onPress={() => navigation.push('PurchaseReceive', { id })}
          />
        </Footer>
      )}
    </>
  );
}

function PurchaseSummary({ order }) {
  const { t } = useTranslation();
  const closeKey = order.status === 'cancelled' ? 'cancelled' : 'closedShort';
  return (
    <Card>
      <CardHeader
        title={t('purchasing.order')}
        subtitle={formatTimestamp(order.createdAt)}
        status={getPurchaseStatus(order)}
      />
      <Divider />
      {Boolean(order.closeReason) && (
        <Notice
          tone="neutral"
          title={t(`purchasing.${closeKey}`)}
          description={order.closeReason}
        />
      )}
      <SupplyOrderDetails
        order={order}
        accountKind="supplier"
        isPending={isPurchasePending(order)}
      >
        <DetailRow
          label={t('purchasing.warehouse')}
          value={order.warehouseName}
        />
      </SupplyOrderDetails>
      <SupplyOrderTotalsPanel order={order} />
    </Card>
  );
}

function PurchaseLines({ order }) {
  const { t } = useTranslation();

  return (
    <Section title={t('common.lines')}>
      <RowGroup>
        {order.lines.map(line => (
          <PricedLineRow
            key={line.id}
            line={{ ...line, amount: computeTotal([line]) }}
          >
            <ProgressBar
              ratio={computeRatio(line.receivedQty, line.qty)}
              color="success"
            />
            <AppText variant="caption">
              {joinParts(
                t('purchasing.receivedQty', {
                  qty: formatQuantity(line.receivedQty, line.product.unit),
                }),
                isPurchasePending(order) &&
                  t('common.remainingQty', {
                    qty: formatQuantity(line.remainingQty, line.product.unit),
                  }),
              )}
            </AppText>
          </PricedLineRow>
        ))}
      </RowGroup>
    </Section>
  );
}
