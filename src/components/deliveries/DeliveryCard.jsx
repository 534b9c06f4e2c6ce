import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { formatTimestamp } from '../../utils/dates';
import { toBig } from '../../utils/decimals';
import { getDeliveryKind, toStockQty } from '../../utils/deliveries';
import { formatMoney, formatQuantity, joinParts } from '../../utils/format';
import { MAX_PHOTO_COUNT } from '../../utils/photos';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, Divider } from '../Card';
import { DetailRow } from '../DetailRow';
import { CardHeader } from '../DocumentCard';
import { buildStockEffect } from '../EffectList';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { PhotoGallery } from '../photos/PhotoGallery';
import { listDeliveryPhotos } from './deliveryPhotos';

export function DeliveryCard({
  delivery,
  showsPhotos,
  onAddPhotos,
  onReverse,
}) {
  const { t } = useTranslation();
  const { no, dispatchNoteNo, photoKeys, isReversed } = delivery;
  return (
    <Card>
      <CardHeader
        title={joinParts(
          t(`deliveries.kinds.${getDeliveryKind(delivery)}`),
          no,
        )}
        subtitle={joinParts(
          formatTimestamp(delivery.createdAt),
          delivery.userName,
        )}
        status={isReversed && { label: t('deliveries.reversed') }}
      />
      <Column gap="sm">
        {delivery.lines.map(line => (
          <DeliveredLine key={line.lineId} delivery={delivery} line={line} />
        ))}
        {toBig(delivery.amount).gt(0) && (
          <DetailRow
            label={t('pricing.amount')}
            value={formatMoney(delivery.amount)}
            color={isReversed ? 'textSecondary' : 'text'}
          />
        )}
        {Boolean(dispatchNoteNo) && (
          <DetailRow
            label={t('deliveries.dispatchNoteNo')}
            value={dispatchNoteNo}
          />
        )}
      </Column>
      {showsPhotos && <PhotoGallery photos={listDeliveryPhotos(delivery)} />}
      {delivery.reversals.map(reversal => (
        <Reversal key={reversal.id} reversal={reversal} />
      ))}
      {!isReversed && (
        <Column gap="none" style={styles.actions}>
          <Divider />
          <Row wrap gap="none" style={styles.buttons}>
            {photoKeys.length < MAX_PHOTO_COUNT && (
              <Button
                variant="text"
                label={t('common.addPhotos')}
                aria-label={`${t('common.addPhotos')}: ${no}`}
                onPress={onAddPhotos}
              />
            )}
            {onReverse && (
              <Button
                variant="dangerText"
                label={t('common.reversal')}
                aria-label={`${t('common.reversal')}: ${no}`}
                onPress={onReverse}
              />
            )}
          </Row>
        </Column>
      )}
    </Card>
  );
}

function DeliveredLine({ delivery, line }) {
  const { t } = useTranslation();
  const { name, unit } = line.product;
  const { value, color } = buildStockEffect(
    name,
    toStockQty(delivery, line.qty),
    unit,
  );
  const isPartlyReversed =
    !delivery.isReversed && toBig(line.reversedQty).gt(0);
  return (
    <Row wrap align="baseline" style={styles.line}>
      <Column gap="none" style={styles.product}>
        <AppText>{name}</AppText>
        {isPartlyReversed && (
          <AppText variant="caption" color="warning">
            {t('deliveries.reversedQty', {
              qty: formatQuantity(line.reversedQty, unit),
            })}
          </AppText>
        )}
      </Column>
      <AppText
        variant="title"
        color={delivery.isReversed ? 'textSecondary' : color}
        style={delivery.isReversed && styles.reversed}
      >
        {value}
      </AppText>
    </Row>
  );
}

function Reversal({ reversal }) {
  const { t } = useTranslation();
  const debit = toBig(reversal.amount);
  return (
    <Notice
      tone="neutral"
      title={joinParts(
        t('common.reversal'),
        debit.gt(0) && formatMoney(debit.neg()),
      )}
      description={reversal.reason}
    >
      <AppText variant="caption">
        {joinParts(formatTimestamp(reversal.createdAt), reversal.userName)}
      </AppText>
    </Notice>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', rowGap: 0 },
  product: { flexGrow: 1, flexBasis: '45%' },
  actions: { marginBottom: -spacing.lg },
  buttons: { justifyContent: 'space-between' },
  reversed: { textDecorationLine: 'line-through' },
});
