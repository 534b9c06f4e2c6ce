import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toBig } from '../utils/decimals';
import { formatMoney, formatNumber } from '../utils/format';
import { AppText } from './AppText';
import { Divider } from './Card';
import { DetailRow } from './DetailRow';
import { Row } from './Layout';

/** The total rows of a card. The subtotal and VAT show when vatRate is not zero. */
export function DocumentTotals({ total, vatRate, vatAmount }) {
  const { t } = useTranslation();
  return (
    <>
      {toBig(vatRate).gt(0) && (
        <>
          <DetailRow label={t('pricing.subtotal')} value={formatMoney(total)} />
          <DetailRow
            label={t('pricing.vat', { rate: formatNumber(vatRate) })}
            value={formatMoney(vatAmount)}
          />
          <Divider />
        </>
      )}
      <Row wrap style={styles.total}>
        <AppText variant="title" style={styles.label}>
          {t('pricing.total')}
        </AppText>
        <AppText variant="display">
          {formatMoney(toBig(total).plus(toBig(vatAmount)))}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  total: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1 },
});
