import { useTranslation } from 'react-i18next';
import { formatNumber } from '../utils/format';
import { AppText } from './AppText';

/** A bold quantity followed by its unit in smaller text. */
export function QuantityText({
  qty,
  unit,
  signed,
  variant = 'heading',
  color,
}) {
  const { t } = useTranslation();
  return (
    <AppText variant={variant} color={color}>
      {formatNumber(qty, { signed })}
      <AppText variant="caption">{` ${t(`units.${unit}`)}`}</AppText>
    </AppText>
  );
}
