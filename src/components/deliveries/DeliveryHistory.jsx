import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReversibleQty } from '../../utils/deliveries';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';
import { DeliveryCard } from './DeliveryCard';
import { DeliveryPhotosSheet } from './DeliveryPhotosSheet';
import { DeliveryReversalSheet } from './DeliveryReversalSheet';

/** The deliveries of a purchase or subcontract, newest first, with their actions. */
export function DeliveryHistory({ order, showsPhotos = true }) {
  const { t } = useTranslation();
  const [deliveryToReverse, setDeliveryToReverse] = useState(null);
  const [deliveryToPhotograph, setDeliveryToPhotograph] = useState(null);
  return (
    <Section title={t('deliveries.history')}>
      {order.deliveries.length === 0 && (
        <Card>
          <AppText color="textSecondary">{t('deliveries.empty')}</AppText>
        </Card>
      )}
      {[...order.deliveries].reverse().map(delivery => (
        <DeliveryCard
          key={delivery.id}
          delivery={delivery}
          showsPhotos={showsPhotos}
          onAddPhotos={() => setDeliveryToPhotograph(delivery)}
          onReverse={
            isReversible(order, delivery) &&
            (() => setDeliveryToReverse(delivery))
          }
        />
      ))}
      {deliveryToReverse && (
        <DeliveryReversalSheet
          order={order}
          delivery={deliveryToReverse}
          onClose={() => setDeliveryToReverse(null)}
        />
      )}
      {deliveryToPhotograph && (
        <DeliveryPhotosSheet
          delivery={deliveryToPhotograph}
          onClose={() => setDeliveryToPhotograph(null)}
        />
      )}
    </Section>
  );
}

function isReversible(order, delivery) {
  return delivery.lines.some(
    line => getReversibleQty(order, delivery, line) !== '0',
  );
}
