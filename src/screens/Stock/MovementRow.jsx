import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { QuantityText } from '../../components/QuantityText';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { spacing } from '../../theme';
import { formatTimestamp } from '../../utils/dates';
import { toBig } from '../../utils/decimals';
import { joinParts } from '../../utils/format';

const ICON_SIZE = 40;

/** A movement that opens its document, or else with showsProduct, its product. */
export function MovementRow({ movement, showsProduct }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const isIncrease = toBig(movement.qty).gt(0);
  const typeLabel = joinParts(
    t(`stock.movementTypes.${movement.isCount ? 'count' : movement.type}`),
    movement.isReversal && t('common.reversal'),
  );
  const openProduct = showsProduct
    ? getOpenHandler('product', movement.productId)
    : undefined;
  return (
    <ListRow
      title={showsProduct ? movement.productName : typeLabel}
      subtitle={joinParts(showsProduct && typeLabel, movement.warehouseName)}
      leading={
        <IconCircle
          size={ICON_SIZE}
          {...getMovementIcon(movement, isIncrease)}
        />
      }
      trailing={
        <QuantityText
          qty={movement.qty}
          unit={movement.unit}
          signed
          color={isIncrease ? 'success' : 'text'}
        />
      }
      onPress={getOpenHandler(movement.refType, movement.refId) ?? openProduct}
    >
      <AppText variant="caption" style={styles.reference}>
        {joinParts(movement.refNo, formatTimestamp(movement.createdAt))}
      </AppText>
    </ListRow>
  );
}

function getMovementIcon({ type, isReversal }, isIncrease) {
  if (isReversal) {
    return { icon: Undo2, tone: 'danger' };
  }
  if (type === 'transfer') {
    return { icon: ArrowLeftRight, tone: 'info' };
  }
  if (type === 'adjust') {
    return { icon: ListChecks, tone: 'neutral' };
  }
  return isIncrease
    ? { icon: ArrowDownLeft, tone: 'success' }
    : { icon: ArrowUpRight, tone: 'warning' };
}

const styles = StyleSheet.create({
  // The third line of the row, which also runs under the quantity.
  reference: { marginTop: -spacing.sm, marginLeft: ICON_SIZE + spacing.md },
});
