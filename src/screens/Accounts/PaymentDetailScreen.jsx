import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { ReversalFooter } from '../../components/ReversalFooter';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ReasonSheet } from '../../components/sheets/ReasonSheet';
import { ResultSheet } from '../../components/sheets/ResultSheet';
import { usePayment, useReversePayment } from '../../hooks/useAccounts';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatDate, formatTimestamp } from '../../utils/dates';
import { toBig } from '../../utils/decimals';
import { formatMoney, joinParts } from '../../utils/format';
import { listLedgerEffects } from './balance';

export function PaymentDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = usePayment(route.params.id);
  const payment = query.data;
  return (
    <Screen
      title={t(
        payment ? `accounts.entryTypes.${payment.type}` : 'accounts.entry',
      )}
      subtitle={payment?.no}
    >
      <QueryContent query={query}>
        {() => (
          <>
            <ScrollContent isRefreshable>
              {Boolean(payment.reversalReason) && (
                <Notice
                  tone="warning"
                  title={t('common.reversed')}
                  description={payment.reversalReason}
                />
              )}
              <PaymentCard payment={payment} />
            </ScrollContent>
            <Reversal payment={payment} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function PaymentCard({ payment }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const amount = toBig(payment.amount);
  return (
    <Card>
      <Column gap="none">
        <AppText variant="caption">
          {t(amount.gt(0) ? 'accounts.debit' : 'accounts.credit')}
        </AppText>
        <AppText variant="figure">{formatMoney(amount.abs())}</AppText>
      </Column>
      <Divider />
      <DetailRow
        label={t('accounts.account')}
        value={payment.account.name}
        onPress={getOpenHandler('account', payment.accountId)}
      />
      <DetailRow
        label={t('dateRanges.date')}
        value={formatDate(payment.date)}
      />
      {Boolean(payment.note) && (
        <DetailRow label={t('accounts.note')} value={payment.note} />
      )}
      <DetailRow label={t('common.recordedBy')} value={payment.userName} />
      <DetailRow
        label={t('accounts.recordedAt')}
        value={formatTimestamp(payment.createdAt)}
      />
    </Card>
  );
}

function Reversal({ payment }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const save = useReversePayment(payment.id, {
    onSuccess: () => setIsConfirming(false),
  });
  const reversalAmount = toBig(payment.amount).neg();
  return (
    <>
      {!payment.reversalReason && (
        <ReversalFooter onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ReasonSheet
          title={t('common.reversal')}
          message={t('accounts.reverseMessage')}
          effects={listLedgerEffects(payment.account.balance, reversalAmount)}
          confirmLabel={t('common.reverse')}
          isDestructive
          save={save}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {save.result && (
        <ResultSheet
          icon={Undo2}
          title={t('common.reversed')}
          subtitle={joinParts(payment.no, payment.account.name)}
          effects={listLedgerEffects(
            toBig(save.result.account.balance).minus(reversalAmount),
            reversalAmount,
          )}
          onClose={save.reset}
        />
      )}
    </>
  );
}
