import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/DocumentCard';
import { StepperField } from '../../components/forms/StepperField';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { colors } from '../../theme';
import { computeRatio, toBig } from '../../utils/decimals';
import { formatQuantity, joinParts } from '../../utils/format';

/** An order line on the receipt form. scan is set while the line is the last one scanned. */
export function ReceiptLine({ form, path, line, scan }) {
  const { t } = useTranslation();
  const { control } = form;
  const { name, unit } = line.product;
  const qtyName = `${path}.qty`;
  const [qty, raise] = useWatch({ control, name: [qtyName, `${path}.raise`] });
  const orderedQty = toBig(line.receivedQty).plus(toBig(qty)).toFixed();
  const isExcess = toBig(qty).gt(line.remainingQty);
  const isRaised = raise?.qty === qty && raise.orderedQty === orderedQty;

  useEffect(() => {
    if (scan) {
      form.setFocus(qtyName);
    }
  }, [form, qtyName, scan]);

  function validateQty(value) {
    const isAgreed = form.getValues(`${path}.raise`)?.qty === value;
    return (
      isAgreed ||
      toBig(value).lte(line.remainingQty) ||
      t('errors.exceeds_remaining_qty')
    );
  }

  function raiseLine() {
    form.setValue(`${path}.raise`, { qty, orderedQty }, { shouldDirty: true });
    form.clearErrors(qtyName);
  }

  return (
    <Card style={scan && styles.scanned}>
      <CardHeader
        title={name}
        subtitle={joinParts(
          t('purchasing.orderedQty', { qty: formatQuantity(line.qty, unit) }),
          t('common.remainingQty', {
            qty: formatQuantity(line.remainingQty, unit),
          }),
        )}
      />
      <ProgressBar
        ratio={computeRatio(line.receivedQty, line.qty)}
        pendingRatio={computeRatio(qty, line.qty)}
        color="success"
      />
      <StepperField
        control={control}
        name={qtyName}
        label={t('deliveries.arrivedQty', { unit: t(`units.${unit}`) })}
        accessibilityLabel={t('purchasing.arrivedProduct', { name })}
        allowZero
        validate={validateQty}
      />
      {isExcess && (
        <ExcessNotice
          excessText={formatQuantity(toBig(orderedQty).minus(line.qty), unit)}
          orderedText={formatQuantity(orderedQty, unit)}
          isRaised={isRaised}
          onRaise={raiseLine}
        />
      )}
    </Card>
  );
}

function ExcessNotice({ excessText, orderedText, isRaised, onRaise }) {
  const { t } = useTranslation();
  if (isRaised) {
    return <Notice title={t('purchasing.raised', { qty: orderedText })} />;
  }
  return (
    <>
      <Notice
        tone="warning"
        title={t('purchasing.excess', { qty: excessText })}
        description={t('purchasing.excessHint')}
      />
      <Button
        variant="secondary"
        label={t('purchasing.raise', { qty: orderedText })}
        onPress={onRaise}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scanned: { borderColor: colors.info },
});
