import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { DeliveryHistory } from '../../components/deliveries/DeliveryHistory';
import { listDeliveryPhotos } from '../../components/deliveries/deliveryPhotos';
import {
  SupplyOrderDetails,
  SupplyOrderTotalsPanel,
} from '../../components/deliveries/SupplyOrderDetails';
import { SupplyOrderScreen } from '../../components/deliveries/SupplyOrderScreen';
import { DetailRow } from '../../components/DetailRow';
import { CardHeader } from '../../components/DocumentCard';
import { FigureStrip } from '../../components/FigureStrip';
import { Footer } from '../../components/Footer';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { ProgressBar } from '../../components/ProgressBar';
import { QuantityText } from '../../components/QuantityText';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useSubcontract } from '../../hooks/useSubcontracting';
import { formatTimestamp } from '../../utils/dates';
import { computeRatio, toBig } from '../../utils/decimals';
import { formatMoney, formatQuantity, joinParts } from '../../utils/format';
import { SubcontractMenu } from './SubcontractMenu';
import { getSubcontractStatus } from './subcontractStatus';

export function SubcontractDetailScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  return (
    <SupplyOrderScreen
      query={useSubcontract(id)}
      title={t('modules.subcontracting')}
      printPath={`/documents/subcontracts/${id}`}
      renderMenu={order => <SubcontractMenu order={order} />}
    >
      {order => <SubcontractContent order={order} />}
    </SupplyOrderScreen>
  );
}

function SubcontractContent({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = order.deliveries.flatMap(listDeliveryPhotos);
  return (
    <>
      <ScrollContent isRefreshable>
        <SubcontractProgress order={order} />
        <SubcontractGoods order={order} />
        <SubcontractTerms order={order} />
        {photos.length > 0 && (
          <Section title={t('subcontracting.photos')}>
            <Card>
              <PhotoGallery photos={photos} />
            </Card>
          </Section>
        )}
        <DeliveryHistory order={order} showsPhotos={false} />
      </ScrollContent>
      {order.status !== 'closed' && (
        <Footer>
          <Button
            fill
            label={t(
              order.isSent ? 'subcontracting.receive' : 'subcontracting.send',
            )}
            onPress={() =>
              navigation.push(
                order.isSent ? 'SubcontractReceive' : 'SubcontractSend',
                { id: order.id },
              )
            }
          />
        </Footer>
      )}
    </>
  );
}

function SubcontractProgress({ order }) {
  const { t } = useTranslation();
  const sentUnit = order.sentProduct.unit;
  const buildFigure = (key, qty, unit, color) => ({
    label: t(`subcontracting.figures.${key}`),
    value: formatQuantity(qty, unit),
    color: toBig(qty).gt(0) ? color : 'text',
  });
  return (
    <Card>
      <CardHeader
        title={t('subcontracting.order')}
        subtitle={formatTimestamp(order.createdAt)}
        status={getSubcontractStatus(order)}
      />
      {order.isSent && (
        <>
          <FigureStrip
            figures={[
              buildFigure(
                'returned',
                order.returnedQty,
                order.returnProduct.unit,
                'success',
              ),
              toBig(order.unprocessedQty).gt(0) &&
                buildFigure(
                  'unprocessed',
                  order.unprocessedQty,
                  sentUnit,
                  'text',
                ),
              order.closeReason
                ? buildFigure('loss', order.lossQty, sentUnit, 'danger')
                : buildFigure(
                    'atSubcontractor',
                    order.atSubcontractorQty,
                    sentUnit,
                    'warning',
                  ),
            ].filter(Boolean)}
          />
          <ProgressBar
            ratio={computeRatio(order.returnedQty, order.expectedQty)}
            color="success"
          />
        </>
      )}
      {Boolean(order.closeReason) && (
        <Notice
          tone="neutral"
          title={t(
            order.isSent ? 'subcontracting.closed' : 'subcontracting.cancelled',
          )}
          description={order.closeReason}
        />
      )}
    </Card>
  );
}

function SubcontractGoods({ order }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <GoodsRow
        icon={ArrowUpRight}
        tone="info"
        product={order.sentProduct}
        qty={order.sentQty}
        subtitle={joinParts(t('subcontracting.outbound'), order.warehouseName)}
      />
      <GoodsRow
        icon={ArrowDownLeft}
        tone="success"
        product={order.returnProduct}
        qty={order.expectedQty}
        subtitle={joinParts(
          t('subcontracting.inbound'),
          order.returnWarehouseName,
        )}
      />
    </RowGroup>
  );
}

function GoodsRow({ icon, tone, product, qty, subtitle }) {
  const getOpenHandler = useOpenRecord();
  return (
    <ListRow
      title={product.name}
      subtitle={subtitle}
      leading={<IconCircle icon={icon} tone={tone} />}
      trailing={<QuantityText qty={qty} unit={product.unit} />}
      onPress={getOpenHandler('product', product.id)}
    />
  );
}

function SubcontractTerms({ order }) {
  const { t } = useTranslation();
  const hasFee = toBig(order.unitFee).gt(0);
  return (
    <Card>
      <SupplyOrderDetails
        order={order}
        accountKind="subcontractor"
        isPending={order.status !== 'closed'}
      >
        {hasFee && (
          <DetailRow
            label={t('subcontracting.unitFee')}
            value={formatMoney(order.unitFee)}
          />
        )}
      </SupplyOrderDetails>
      {hasFee && <SupplyOrderTotalsPanel order={order} />}
    </Card>
  );
}
