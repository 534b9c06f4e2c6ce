import { useNavigation } from '@react-navigation/native';
import Factory from 'lucide-react-native/icons/factory';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Panel } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { ProgressBar } from '../../components/ProgressBar';
import { useAccess } from '../../hooks/useAccess';
import { spacing } from '../../theme';
import { toBig } from '../../utils/decimals';
import { formatNumber, formatQuantity } from '../../utils/format';
import { PricedLineRow } from '../Sales/PricedLineRow';
import { computeLineProgress } from './orderStatus';

export function OrderLineCard({ line }) {
  const { t } = useTranslation();
  const figures = [
    { label: t('orders.produced'), value: formatNumber(line.producedQty) },
    { label: t('orders.shipped'), value: formatNumber(line.shippedQty) },
    { label: t('orders.remaining'), value: formatNumber(line.remainingQty) },
  ];
  return (
    <Card>
      <PricedLineRow line={line} style={styles.header} />
      <ProgressBar {...computeLineProgress(line)} color="success" />
      <Panel>
        <FigureStrip figures={figures} />
      </Panel>
      {toBig(line.uncoveredQty).gt(0) && <UncoveredQty line={line} />}
    </Card>
  );
}

function UncoveredQty({ line }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasModule, canApprove } = useAccess();
  const qty = formatQuantity(line.uncoveredQty, line.product.unit);

  if (!canApprove || !hasModule('production')) {
    return (
      <AppText variant="caption">{t('orders.uncovered', { qty })}</AppText>
    );
  }
  return (
    <Button
      variant="text"
      icon={Factory}
      label={t('orders.createWorkOrder', { qty })}
      style={styles.action}
      onPress={() =>
        navigation.navigate('WorkOrderForm', {
          product: line.product,
          qty: line.uncoveredQty,
          orderLineId: line.id,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 0, paddingVertical: 0 },
  action: { marginVertical: -spacing.sm },
});
