import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/Chip';
import { DateRangeFilter } from '../../components/DateRangeFilter';
import { DocumentCard } from '../../components/DocumentCard';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { TabBar } from '../../components/TabBar';
import { useReceipts } from '../../hooks/useSales';
import { useSearch } from '../../hooks/useSearch';
import { toBusinessDate } from '../../utils/dates';
import { formatMoney, joinParts } from '../../utils/format';
import { getReceiptStatus } from './receiptStatus';

const TABS = ['all', 'draft', 'reversal'];

export function ReceiptListScreen({ navigation }) {
  const { t } = useTranslation();
  const search = useSearch();
  const [tab, setTab] = useState('all');
  const [dateRange, setDateRange] = useState({});
  const query = useReceipts({
    status: tab === 'all' ? undefined : tab,
    search: search.term,
    ...dateRange,
  });
  const tabs = TABS.map(value => ({ value, label: t(`sales.tabs.${value}`) }));

  return (
    <Screen
      title={t('modules.sales')}
      tabBar={<TabBar tabs={tabs} value={tab} onChange={setTab} />}
    >
      <SearchableList
        query={query}
        variant="cards"
        search={search}
        searchPlaceholder={t('sales.search')}
        chips={
          <ChipRow>
            <DateRangeFilter
              value={dateRange}
              onChange={setDateRange}
              allLabel={t('dateRanges.all')}
            />
          </ChipRow>
        }
        isFiltered={Boolean(dateRange.from)}
        emptyState={{
          icon: ReceiptText,
          badgeIcon: Plus,
          title: t(`sales.emptyTitles.${tab}`),
          hint: t('sales.emptyHint'),
        }}
        action={{
          label: t('sales.create'),
          onPress: () => navigation.navigate('SalesReceiptForm'),
        }}
        renderItem={receipt => (
          <DocumentCard
            title={receipt.accountName}
            subtitle={joinParts(
              receipt.no,
              t('common.lineCount', { lineCount: receipt.lineCount }),
            )}
            status={getReceiptStatus(receipt)}
            date={toBusinessDate(receipt.issuedAt)}
            amountText={formatMoney(receipt.grandTotal)}
            onPress={() =>
              navigation.navigate('SalesReceiptDetail', { id: receipt.id })
            }
          />
        )}
      />
    </Screen>
  );
}
