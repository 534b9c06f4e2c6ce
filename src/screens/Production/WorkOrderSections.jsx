import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { CardHeader } from '../../components/DocumentCard';
import { FigureStrip } from '../../components/FigureStrip';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { spacing } from '../../theme';
import { formatDate, formatTimestamp } from '../../utils/dates';
import { formatNumber, joinParts } from '../../utils/format';
import {
  buildFigure,
  describeAmount,
  getCardStatus,
  getOutputTotals,
  getProgress,
  getWorkOrderStatus,
  hasReachedTarget,
} from './presentation';

const STEP_CIRCLE_SIZE = 32;

export function WorkOrderSummary({ workOrder }) {
  const { t } = useTranslation();
  const { product, closeReason } = workOrder;
  const status = getWorkOrderStatus(workOrder);
  return (
    <Card>
      <CardHeader
        title={product.name}
        subtitle={
          <>
            {joinParts(product.code, t(`units.${product.unit}`))}
            {Boolean(workOrder.orderNo) && <OrderLink workOrder={workOrder} />}
          </>
        }
        status={status}
      />
      <ProgressBar {...getProgress(getOutputTotals(workOrder))} />
      <FigureStrip
        figures={[
          buildFigure('target', workOrder.qty),
          buildFigure('produced', workOrder.producedQty, 'info'),
          buildFigure('pending', workOrder.pendingQty, 'warning'),
          buildFigure('scrap', workOrder.scrapQty),
        ]}
      />
      {Boolean(closeReason) && (
        <Notice
          tone="warning"
          title={
            workOrder.status === 'done'
              ? t('production.workOrder.closed')
              : status.label
          }
          description={closeReason}
        />
      )}
      {Boolean(workOrder.note) && (
        <Notice title={t('common.note')} description={workOrder.note} />
      )}
    </Card>
  );
}

function OrderLink({ workOrder }) {
  const getOpenHandler = useOpenRecord();
  const openOrder = getOpenHandler('order', workOrder.orderId);
  return (
    <AppText variant="caption">
      {' · '}
      <AppText
        variant="label"
        color={openOrder ? 'info' : 'textSecondary'}
        role={openOrder && 'link'}
        onPress={openOrder}
      >
        {workOrder.orderNo}
      </AppText>
    </AppText>
  );
}

export function WorkOrderCards({ workOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entriesAction = {
    label: t('production.entry.shortListTitle'),
    onPress: () =>
      navigation.push('ProductionEntries', {
        workOrderId: workOrder.id,
        subtitle: workOrder.no,
      }),
  };
  return (
    <Section
      title={t('production.workOrder.cards')}
      action={workOrder.hasEntries && entriesAction}
    >
      <RowGroup>
        {workOrder.cards.map(card => (
          <CardRow key={card.id} card={card} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function CardRow({ card, onBeforeOpen }) {
  const getOpenHandler = useOpenRecord();
  const openCard = getOpenHandler('operation_card', card.id);
  return (
    <ListRow
      title={card.name}
      subtitle={joinParts(
        card.machine?.code,
        describeAmount('scrap', card.scrapQty),
        describeAmount('pending', card.pendingQty),
      )}
      leading={<StepMarker card={card} />}
      trailing={
        <AppText
          variant="title"
          align="right"
        >{`${formatNumber(card.goodQty)} / ${formatNumber(card.targetQty)}`}</AppText>
      }
      hasChevron
      onPress={() => {
        onBeforeOpen?.();
        openCard();
      }}
    >
      <View style={styles.progress}>
        <ProgressBar {...getProgress(card)} />
      </View>
    </ListRow>
  );
}

function StepMarker({ card }) {
  const isActive = card.status === 'active';
  if (isActive || hasReachedTarget(card)) {
    return (
      <View accessible role="img" aria-label={getCardStatus(card).label}>
        <IconCircle
          icon={isActive ? Play : Check}
          tone={isActive ? 'info' : 'success'}
          size={STEP_CIRCLE_SIZE}
        />
      </View>
    );
  }
  return (
    <IconCircle tone="info" size={STEP_CIRCLE_SIZE}>
      <AppText variant="label" color="info">
        {card.seq}
      </AppText>
    </IconCircle>
  );
}

export function WorkOrderDetails({ workOrder }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  return (
    <Section title={t('production.workOrder.details')}>
      <Card>
        <DetailRow
          label={t('production.workOrder.product')}
          value={workOrder.product.code}
          onPress={getOpenHandler('product', workOrder.productId)}
        />
        <DetailRow
          label={t('production.workOrder.warehouse')}
          value={workOrder.warehouseName}
        />
        <DetailRow
          label={t('production.workOrder.outputWarehouse')}
          value={workOrder.outputWarehouseName}
        />
        {Boolean(workOrder.orderId) && (
          <DetailRow
            label={t('production.workOrder.order')}
            value={workOrder.orderNo}
            onPress={getOpenHandler('order', workOrder.orderId)}
          />
        )}
        {Boolean(workOrder.dueDate) && (
          <DetailRow
            label={t('common.dueDate')}
            value={formatDate(workOrder.dueDate)}
          />
        )}
        <DetailRow
          label={t('production.workOrder.createdAt')}
          value={formatTimestamp(workOrder.createdAt)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: { marginLeft: STEP_CIRCLE_SIZE + spacing.md },
});
