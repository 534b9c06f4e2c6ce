import { useNavigation } from '@react-navigation/native';
import Factory from 'lucide-react-native/icons/factory';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Panel } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { FigureStrip } from '../../components/FigureStrip';
import { PricedLineRow } from '../../components/PricedLineRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useAccess } from '../../hooks/useAccess';
import { spacing } from '../../theme';
import { toBig } from '../../utils/decimals';
import { formatNumber, formatQuantity } from '../../utils/format';
import { computeLineProgress } from './orderStatus';

// A longer figure would wrap in a quarter of the card at 360 dp.
const MAX_STRIP_FIGURE_LENGTH = 6;

export function OrderLineCard({ line }) {
  return (
    <Card>
      <PricedLineRow line={line} style={styles.header} />
      <ProgressBar {...computeLineProgress(line)} color="success" />
      <LineFigures line={line} />
      {line.canProduce && toBig(line.uncoveredQty).gt(0) && (
        <UncoveredQty line={line} />
      )}
    </Card>
  );
}

function LineFigures({ line }) {
  const { t } = useTranslation();
  const figures = [
    { label: t('orders.ordered'), value: formatNumber(line.qty) },
    { label: t('orders.produced'), value: formatNumber(line.producedQty) },
    { label: t('orders.shipped'), value: formatNumber(line.shippedQty) },
    { label: t('orders.remaining'), value: formatNumber(line.remainingQty) },
  ];
  const fitsStrip = figures.every(
    ({ value }) => value.length <= MAX_STRIP_FIGURE_LENGTH,
  );
  return (
    <Panel style={fitsStrip && styles.strip}>
      {fitsStrip ? (
        <FigureStrip figures={figures} />
      ) : (
        figures.map(figure => <DetailRow key={figure.label} {...figure} />)
      )}
    </Panel>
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
  header: {
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    marginVertical: -spacing.sm,
  },
  strip: { paddingHorizontal: 0 },
  action: { marginVertical: -spacing.sm },
});
