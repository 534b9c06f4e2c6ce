import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Panel } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { DateRangeFilter } from '../../components/DateRangeFilter';
import { FigureStrip } from '../../components/FigureStrip';
import { Footer } from '../../components/Footer';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { StatusChip } from '../../components/StatusChip';
import { useAccount, useLedger } from '../../hooks/useAccounts';
import { useShareFile } from '../../hooks/useShareFile';
import { getPresetRange } from '../../utils/dateRanges';
import { toBig } from '../../utils/decimals';
import { formatMoney } from '../../utils/format';
import { AccountMenu } from './AccountMenu';
import { getBalanceStatus } from './balance';
import { LedgerRow } from './LedgerRow';

export function AccountDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const [range, setRange] = useState(() => getPresetRange('lastThreeMonths'));
  const accountQuery = useAccount(id);
  const ledgerQuery = useLedger(id, range);
  const statement = useShareFile();
  const account = accountQuery.data;
  const paymentType = account && getLikelyPaymentType(account);

  return (
    <Screen
      title={account?.name ?? t('accounts.account')}
      subtitle={account && t(`accountKinds.${account.kind}`)}
      actions={account && <AccountMenu account={account} range={range} />}
    >
      <QueryContent query={accountQuery}>
        {() => (
          <>
            <PagedList
              query={ledgerQuery}
              header={
                <>
                  <BalanceCard account={account} />
                  <ChipRow>
                    <DateRangeFilter value={range} onChange={setRange} />
                  </ChipRow>
                </>
              }
              emptyState={{
                icon: ReceiptText,
                title: t('accounts.emptyLedger'),
                hint: t('accounts.emptyLedgerHint'),
              }}
              renderItem={row => <LedgerRow row={row} />}
            />
            <Footer>
              <Button
                fill
                variant="secondary"
                icon={Share2}
                label={t('accounts.statement')}
                isLoading={statement.isPending}
                onPress={() =>
                  statement.shareDownload(
                    `/documents/accounts/${id}/statement`,
                    range,
                  )
                }
              />
              <Button
                fill
                label={t(`accounts.enter.${paymentType}`)}
                onPress={() =>
                  navigation.navigate('PaymentForm', {
                    accountId: id,
                    type: paymentType,
                  })
                }
              />
            </Footer>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function getLikelyPaymentType({ balance, kind }) {
  const isOwingUs = toBig(balance).eq(0)
    ? kind === 'customer'
    : toBig(balance).gt(0);
  return isOwingUs ? 'money_in' : 'money_out';
}

function BalanceCard({ account }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap gap="xs" style={styles.balance}>
        <Column gap="none">
          <AppText variant="caption">{t('accounts.balance')}</AppText>
          <AppText variant="figure">
            {formatMoney(toBig(account.balance).abs())}
          </AppText>
        </Column>
        <StatusChip {...getBalanceStatus(account.balance)} />
      </Row>
      <Panel>
        <FigureStrip
          figures={[
            {
              label: t('accounts.debit'),
              value: formatMoney(account.debitTotal),
            },
            {
              label: t('accounts.credit'),
              value: formatMoney(account.creditTotal),
            },
          ]}
        />
      </Panel>
    </Card>
  );
}

const styles = StyleSheet.create({
  balance: { justifyContent: 'space-between' },
});
