import Plus from 'lucide-react-native/icons/plus';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../components/DocumentCard';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabBar } from '../../components/TabBar';
import { useSearch } from '../../hooks/useSearch';
import { useSubcontracts } from '../../hooks/useSubcontracting';
import { toBusinessDate } from '../../utils/dates';
import { computeRatio, toBig } from '../../utils/decimals';
import {
  formatMoney,
  formatNumber,
  formatQuantity,
  joinParts,
} from '../../utils/format';
import {
  describeSubcontractStatus,
  PENDING_STATUSES,
} from './subcontractStatus';

const TAB_STATUSES = {
  open: ['draft', ...PENDING_STATUSES],
  closed: ['closed'],
};

export function SubcontractListScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('open');
  const search = useSearch();
  const query = useSubcontracts({
    status: TAB_STATUSES[tab],
    search: search.term,
  });
  const tabs = Object.keys(TAB_STATUSES).map(value => ({
    value,
    label: t(`subcontracting.tabs.${value}`),
  }));
  return (
    <Screen
      title={t('modules.subcontracting')}
      tabBar={<TabBar tabs={tabs} value={tab} onChange={setTab} />}
    >
      <PagedList
        query={query}
        variant="cards"
        filters={
          <SearchField
            search={search}
            placeholder={t('subcontracting.search')}
          />
        }
        isFiltered={Boolean(search.term)}
        emptyState={{
          icon: Repeat2,
          badgeIcon: Plus,
          title: t(`subcontracting.empty.${tab}`),
          hint: t('subcontracting.emptyHint'),
        }}
        action={{
          label: t('subcontracting.create'),
          onPress: () => navigation.navigate('SubcontractForm'),
        }}
        renderItem={order => (
          <SubcontractCard
            order={order}
            onPress={() =>
              navigation.navigate('SubcontractDetail', { id: order.id })
            }
          />
        )}
      />
    </Screen>
  );
}

function SubcontractCard({ order, onPress }) {
  const { t } = useTranslation();
  const status = describeSubcontractStatus(order);
  const isClosed = order.status === 'closed';
  const hasDueDate = !isClosed && Boolean(order.dueDate);
  const amount = isClosed ? order.postedAmount : order.totalWithVat;
  return (
    <DocumentCard
      title={order.accountName}
      subtitle={joinParts(order.no, order.returnProduct.name)}
      status={status}
      progress={
        order.isSent && {
          label: t('subcontracting.progress', {
            returnedQty: formatNumber(order.returnedQty),
            expectedQty: formatQuantity(
              order.expectedQty,
              order.returnProduct.unit,
            ),
          }),
          ratio: computeRatio(order.returnedQty, order.expectedQty),
          color: status.tone,
        }
      }
      date={hasDueDate ? order.dueDate : toBusinessDate(order.createdAt)}
      isDueDate={hasDueDate}
      amountText={toBig(amount).gt(0) && formatMoney(amount)}
      onPress={onPress}
    />
  );
}
