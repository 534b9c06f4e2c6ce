import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ExportButton } from '../../components/ExportButton';
import { FigureStrip } from '../../components/FigureStrip';
import { FilterChips } from '../../components/FilterChips';
import { HeaderButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MenuChip } from '../../components/MenuChip';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { StatusChip } from '../../components/StatusChip';
import { useAccounts, useAccountTotals } from '../../hooks/useAccounts';
import { useSearch } from '../../hooks/useSearch';
import { toBig } from '../../utils/decimals';
import { formatMoney } from '../../utils/format';
import { listKindOptions } from './accountKinds';
import { getBalanceStatus } from './balance';

export function AccountListScreen({ navigation }) {
  const { t } = useTranslation();
  const search = useSearch();
  const [side, setSide] = useState();
  const [kind, setKind] = useState();
  const params = { search: search.term, side, kind };
  const query = useAccounts(params);
  const totals = useAccountTotals().data;
  const isFiltered = Object.values(params).some(Boolean);
  const sideOptions = [
    { value: undefined, label: t('common.all') },
    { value: 'receivable', label: t('accounts.owesUs') },
    { value: 'payable', label: t('accounts.weOwe') },
  ];
  const showsTotals = totals && !search.term && query.data?.length > 0;

  return (
    <Screen
      title={t('modules.accounts')}
      actions={
        <>
          <HeaderButton
            icon={FileUp}
            label={t('accounts.import')}
            onPress={() => navigation.navigate('Import', { kind: 'accounts' })}
          />
          <ExportButton path="/exports/accounts" params={params} />
        </>
      }
    >
      <SearchableList
        query={query}
        search={search}
        searchPlaceholder={t('accounts.search')}
        chips={
          <FilterChips options={sideOptions} value={side} onChange={setSide}>
            <MenuChip
              title={t('accounts.kind')}
              allLabel={t('accounts.allKinds')}
              options={listKindOptions()}
              value={kind}
              onChange={setKind}
            />
          </FilterChips>
        }
        header={showsTotals && <TotalsCard totals={totals} />}
        isFiltered={isFiltered}
        emptyState={{
          icon: Wallet,
          badgeIcon: Plus,
          title: t('pickers.noAccounts'),
          hint: t('accounts.emptyHint'),
        }}
        action={{
          label: t('accounts.create'),
          onPress: () => navigation.navigate('AccountForm'),
        }}
        renderItem={account => (
          <AccountRow
            account={account}
            onPress={() =>
              navigation.navigate('AccountDetail', { id: account.id })
            }
          />
        )}
      />
    </Screen>
  );
}

function TotalsCard({ totals }) {
  const { t } = useTranslation();
  return (
    <Card>
      <FigureStrip
        figures={[
          {
            label: t('accounts.receivables'),
            value: formatMoney(totals.receivableTotal),
            color: 'info',
          },
          {
            label: t('accounts.payables'),
            value: formatMoney(totals.payableTotal),
            color: 'warning',
          },
        ]}
      />
    </Card>
  );
}

function AccountRow({ account, onPress }) {
  const { t } = useTranslation();
  const balance = toBig(account.balance);
  return (
    <ListRow
      title={account.name}
      subtitle={t(`accountKinds.${account.kind}`)}
      trailing={
        <>
          <AppText variant="title">{formatMoney(balance.abs())}</AppText>
          {!balance.eq(0) && <StatusChip {...getBalanceStatus(balance)} />}
        </>
      }
      onPress={onPress}
    />
  );
}
