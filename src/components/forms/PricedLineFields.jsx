import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDecimalInput } from '../../utils/decimalInput';
import { computeTotal, computeVat } from '../../utils/decimals';
import { formatMoney } from '../../utils/format';
import { DetailRow } from '../DetailRow';
import { DocumentTotals } from '../DocumentTotals';
import { Row } from '../Layout';
import { DecimalField, MoneyField } from './DecimalField';

// The characters that a half-width field shows beside its unit at 360 dp.
const MAX_HALF_WIDTH_LENGTH = 8;

/** The quantity, unit price and amount of the ProductLines line at path. children go between. */
export function PricedLineFields({
  control,
  path,
  unit,
  validateQty,
  isPriceLocked,
  children,
}) {
  const { t } = useTranslation();
  const [qty, unitPrice] = useWatch({
    control,
    name: [`${path}.qty`, `${path}.unitPrice`],
  });
  const isStacked = [qty, unitPrice].some(
    value => formatDecimalInput(value).length > MAX_HALF_WIDTH_LENGTH,
  );
  return (
    <>
      <Row align="stretch" style={isStacked && styles.stacked}>
        <DecimalField
          fill={!isStacked}
          control={control}
          name={`${path}.qty`}
          label={t('pricing.qty')}
          unit={unit}
          isRequired
          validate={validateQty}
        />
        <MoneyField
          fill={!isStacked}
          control={control}
          name={`${path}.unitPrice`}
          label={t('pricing.unitPrice')}
          isRequired
          allowZero
          readOnly={isPriceLocked}
        />
      </Row>
      {children}
      <DetailRow
        label={t('pricing.amount')}
        value={formatMoney(computeTotal([{ qty, unitPrice }]))}
      />
    </>
  );
}

/** The totals of a form's lines and of its vatRate, if it has one. */
export function FormTotals({ control }) {
  const [lines, vatRate] = useWatch({ control, name: ['lines', 'vatRate'] });
  const total = computeTotal(lines);
  return (
    <DocumentTotals
      total={total}
      vatRate={vatRate}
      vatAmount={computeVat(total, vatRate)}
    />
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: 'column' } });
