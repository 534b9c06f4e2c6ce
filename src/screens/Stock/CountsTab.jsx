import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/DocumentCard';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { StatusChip } from '../../components/StatusChip';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useCountDraft, useStockCounts } from '../../hooks/useStockCount';
import { formatDay, toBusinessDate } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { StockTabScreen } from './StockTabScreen';

export function CountsTab({ tabBar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useStockCounts();
  const draft = useCountDraft().query.data;
  const openCount = () => navigation.navigate('StockCount');
  return (
    <StockTabScreen tabBar={tabBar}>
      <PagedList
        query={query}
        filters={
          draft && (
            <Card onPress={openCount}>
              <CardHeader
                title={draft.warehouse.name}
                subtitle={t('stock.count.lineCount', {
                  lineCount: draft.lines.length,
                })}
                status={{ label: t('stock.count.inProgress'), tone: 'warning' }}
              />
            </Card>
          )
        }
        emptyState={{
          icon: ListChecks,
          badgeIcon: Plus,
          title: t('stock.count.emptyTitle'),
          hint: t('stock.count.emptyHint'),
        }}
        action={{
          label: t(draft ? 'stock.count.resume' : 'stock.count.start'),
          icon: ListChecks,
          onPress: openCount,
        }}
        renderItem={count => <CountRow count={count} />}
      />
    </StockTabScreen>
  );
}

function CountRow({ count }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  return (
    <ListRow
      title={count.warehouseName}
      subtitle={joinParts(count.no, formatDay(toBusinessDate(count.createdAt)))}
      trailing={
        <>
          <CountStatusChip count={count} />
          <AppText variant="caption">
            {t('stock.count.productCount', { lineCount: count.lineCount })}
          </AppText>
        </>
      }
      onPress={getOpenHandler('stock_document', count.id)}
    />
  );
}

function CountStatusChip({ count: { reversalReason, differenceCount } }) {
  const { t } = useTranslation();
  if (reversalReason) {
    return <StatusChip label={t('common.reversal')} tone="danger" />;
  }
  return differenceCount > 0 ? (
    <StatusChip
      label={t('stock.count.differenceCount', { differenceCount })}
      tone="warning"
    />
  ) : (
    <StatusChip label={t('stock.count.noDifference')} tone="success" />
  );
}
