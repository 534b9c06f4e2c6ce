import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/DocumentCard';
import { FieldError } from '../../components/forms/Field';
import { FormContent } from '../../components/forms/FormContent';
import { StepperField } from '../../components/forms/StepperField';
import { FreshQueryContent } from '../../components/FreshQueryContent';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ReasonField } from '../../components/sheets/ReasonSheet';
import { useReceipt, useReverseReceipt } from '../../hooks/useSales';
import { toBig } from '../../utils/decimals';
import { formatMoney, formatQuantity, joinParts } from '../../utils/format';
import { validateForm } from '../../utils/forms';
import { ReceiptResultSheet } from './PostingSheets';
import { buildReversalEffects } from './receiptEffects';

export function ReceiptReversalScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useReceipt(route.params.id);
  return (
    <Screen
      title={t('sales.reverse')}
      subtitle={joinParts(query.data?.no, query.data?.accountName)}
    >
      <FreshQueryContent query={query}>
        {receipt => (
          <ReversalForm receipt={receipt} onDone={navigation.goBack} />
        )}
      </FreshQueryContent>
    </Screen>
  );
}

function ReversalForm({ receipt, onDone }) {
  const { t } = useTranslation();
  const [valuesToPost, setValuesToPost] = useState(null);
  const form = useForm({
    defaultValues: {
      reason: '',
      lines: receipt.lines
        .filter(line => toBig(line.reversibleQty).gt(0))
        .map(line => ({ ...line, qty: line.reversibleQty })),
    },
  });
  const save = useReverseReceipt(receipt.id, {
    form,
    onError: error => error.details?.fields && setValuesToPost(null),
  });
  return (
    <>
      <FormContent
        form={form}
        save={save}
        submitLabel={t('common.reverse')}
        onSubmit={() => validateForm(form, setValuesToPost)}
      >
        <ReversalLines form={form} />
        <Card>
          <ReasonField control={form.control} hint={t('sales.reasonHint')} />
        </Card>
      </FormContent>
      {valuesToPost && !save.result && (
        <ConfirmSheet
          title={t('sales.reversalTitle')}
          message={t('sales.reversalMessage', {
            warehouseName: receipt.warehouseName,
          })}
          effects={buildReversalEffects(receipt, valuesToPost.lines)}
          confirmLabel={t('sales.post')}
          isDestructive
          save={save}
          onClose={() => setValuesToPost(null)}
        />
      )}
      {save.result && (
        <ReceiptResultSheet
          receipt={save.result.reversals.at(-1)}
          onClose={onDone}
        />
      )}
    </>
  );
}

function ReversalLines({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const { fields } = useFieldArray({
    control,
    name: 'lines',
    keyName: 'key',
    rules: {
      validate: lines =>
        lines.some(line => toBig(line.qty).gt(0)) ||
        t('errors.no_reversal_qty'),
    },
  });

  function clearQuantities() {
    fields.forEach((_, index) => form.setValue(`lines.${index}.qty`, null));
  }

  return (
    <Section
      title={t('sales.reversalLines')}
      action={{ label: t('sales.clearQuantities'), onPress: clearQuantities }}
    >
      {fields.map(({ key, product, reversibleQty, unitPrice }, index) => (
        <Card key={key}>
          <CardHeader
            title={product.name}
            subtitle={joinParts(
              t('sales.reversibleQty', {
                qty: formatQuantity(reversibleQty, product.unit),
              }),
              formatMoney(unitPrice),
            )}
          />
          <StepperField
            control={control}
            name={`lines.${index}.qty`}
            label={t('sales.reversalQty', { unit: t(`units.${product.unit}`) })}
            accessibilityLabel={product.name}
            allowZero
            validate={qty =>
              toBig(qty).lte(reversibleQty) ||
              t('errors.exceeds_reversible_qty')
            }
          />
        </Card>
      ))}
      <FieldError error={form.formState.errors.lines?.root} />
    </Section>
  );
}
