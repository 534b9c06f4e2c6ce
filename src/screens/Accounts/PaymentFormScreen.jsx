import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { EffectList } from '../../components/EffectList';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { MoneyField } from '../../components/forms/DecimalField';
import { FormContent } from '../../components/forms/FormContent';
import { TextField } from '../../components/forms/TextField';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ResultSheet } from '../../components/sheets/ResultSheet';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { useAccount, useCreatePayment } from '../../hooks/useAccounts';
import { getToday } from '../../utils/dates';
import { toBig } from '../../utils/decimals';
import { joinParts } from '../../utils/format';
import { listLedgerEffects } from './balance';

const PAYMENT_SIDES = { money_in: 'credit', money_out: 'debit' };

/** Records money in, money out, an opening balance or a manual entry, by params.type. */
export function PaymentFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { accountId, type } = route.params;
  const query = useAccount(accountId);
  return (
    <Screen
      title={t(`accounts.entryTypes.${type}`)}
      subtitle={query.data?.name}
    >
      <QueryContent query={query}>
        {account => (
          <PaymentForm
            account={account}
            type={type}
            onDone={navigation.goBack}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function PaymentForm({ account, type, onDone }) {
  const { t } = useTranslation();
  const paymentSide = PAYMENT_SIDES[type];
  const form = useForm({
    defaultValues: {
      side: paymentSide ?? (account.kind === 'customer' ? 'debit' : 'credit'),
      amount: null,
      date: getToday(),
      note: '',
    },
  });
  const { control } = form;
  const save = useCreatePayment(account.id, type, { form });
  const balance = toBig(account.balance);
  const canSettle =
    type === 'money_in' ? balance.gt(0) : type === 'money_out' && balance.lt(0);

  return (
    <FormContent form={form} save={save}>
      <Card>
        {!paymentSide && (
          <ChoiceField
            control={control}
            name="side"
            label={t('accounts.side')}
            options={['debit', 'credit'].map(value => ({
              value,
              label: t(`accounts.sides.${value}`),
            }))}
          />
        )}
        <MoneyField
          control={control}
          name="amount"
          label={t('pricing.amount')}
          isRequired
        />
        {canSettle && (
          <ChipGroup>
            <Chip
              label={t('accounts.wholeBalance')}
              onPress={() =>
                form.setValue('amount', balance.abs().toFixed(), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          </ChipGroup>
        )}
        <DateField
          control={control}
          name="date"
          label={t('dateRanges.date')}
          isRequired
          validate={date => date <= getToday() || t('errors.future_date')}
        />
        <TextField
          control={control}
          name="note"
          label={t('accounts.note')}
          isRequired={type === 'manual'}
          maxLength={MAX_NOTE_LENGTH}
        />
      </Card>
      {save.result ? (
        <PaymentResult payment={save.result} onClose={onDone} />
      ) : (
        <PendingEffects control={control} balance={balance} />
      )}
    </FormContent>
  );
}

function PendingEffects({ control, balance }) {
  const { t } = useTranslation();
  const [amount, side] = useWatch({ control, name: ['amount', 'side'] });
  const signedAmount = side === 'debit' ? toBig(amount) : toBig(amount).neg();
  return toBig(amount).gt(0) ? (
    <EffectList
      title={t('accounts.effectTitle')}
      effects={listLedgerEffects(balance, signedAmount)}
    />
  ) : null;
}

function PaymentResult({ payment, onClose }) {
  const { t } = useTranslation();
  const previousBalance = toBig(payment.account.balance).minus(payment.amount);
  return (
    <ResultSheet
      title={t('accounts.recorded', {
        type: t(`accounts.entryTypes.${payment.type}`),
      })}
      subtitle={joinParts(payment.no, payment.account.name)}
      effects={listLedgerEffects(previousBalance, payment.amount)}
      onClose={onClose}
    />
  );
}
