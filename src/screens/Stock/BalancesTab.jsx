import Boxes from 'lucide-react-native/icons/boxes';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { QuantityText } from '../../components/QuantityText';
import { SearchableList } from '../../components/SearchableList';
import { StatusChip } from '../../components/StatusChip';
import { useCreateAction } from '../../hooks/useCreateAction';
import { useWarehouseLookup } from '../../hooks/useLookups';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useSearch } from '../../hooks/useSearch';
import { useStockItems, useStockSummary } from '../../hooks/useStock';
import { toBig } from '../../utils/decimals';
import { formatQuantity, joinParts } from '../../utils/format';
import { StockTabScreen, useStockActions } from './StockTabScreen';
import { WarehouseFilter } from './WarehouseFilter';

export function BalancesTab({ params, tabBar }) {
  const { t } = useTranslation();
  const { transfer, adjustment } = useStockActions();
  const search = useSearch();
  const [isCriticalOnly, setIsCriticalOnly] = useState(
    Boolean(params.critical),
  );
  const [warehouseId, setWarehouseId] = useState();
  const filters = {
    search: search.term,
    critical: isCriticalOnly || undefined,
    warehouseId,
  };
  const query = useStockItems(filters);
  const summary = useStockSummary();
  const hasOneWarehouse = useWarehouseLookup().data?.length === 1;
  const createProduct = useCreateAction({
    module: 'products',
    route: 'ProductForm',
    label: t('pickers.newProduct'),
  });

  return (
    <StockTabScreen
      tabBar={tabBar}
      exportPath="/exports/stock"
      filters={filters}
    >
      <SearchableList
        query={query}
        getKey={item => item.productId}
        search={search}
        searchPlaceholder={t('pickers.productSearch')}
        canScan
        chips={
          <ChipRow>
            <Chip
              label={t('common.all')}
              isSelected={!isCriticalOnly}
              onPress={() => setIsCriticalOnly(false)}
            />
            <Chip
              label={t('stock.critical')}
              count={summary.data?.criticalCount}
              isSelected={isCriticalOnly}
              onPress={() => setIsCriticalOnly(true)}
            />
            <WarehouseFilter value={warehouseId} onChange={setWarehouseId} />
          </ChipRow>
        }
        isFiltered={Object.values(filters).some(Boolean)}
        emptyState={{
          icon: Boxes,
          title: t('stock.emptyTitle'),
          hint: t('stock.emptyHint'),
          badgeIcon: createProduct?.icon,
          action: createProduct,
        }}
        action={hasOneWarehouse ? adjustment : transfer}
        renderItem={item => <StockRow item={item} warehouseId={warehouseId} />}
      />
    </StockTabScreen>
  );
}

// Memoized, since each keystroke of the search and each refetch renders the list.
const StockRow = memo(function StockRowContent({ item, warehouseId }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const isDanger = item.isCritical || toBig(item.qty).lt(0);
  return (
    <ListRow
      title={item.productName}
      subtitle={describeItem(item, warehouseId, t)}
      trailing={
        <>
          <QuantityText
            qty={item.qty}
            unit={item.unit}
            color={isDanger ? 'danger' : 'text'}
          />
          {item.isCritical && (
            <StatusChip label={t('stock.critical')} tone="danger" />
          )}
          {!item.active && <StatusChip label={t('common.inactive')} />}
        </>
      }
      onPress={getOpenHandler('product', item.productId)}
    />
  );
});

function describeItem(item, warehouseId, t) {
  const { unit, warehouses, isCritical, atSubcontractorQty } = item;
  const location =
    warehouses.length > 1
      ? t('stock.warehouseCount', { warehouseCount: warehouses.length })
      : warehouses[0]?.warehouseName;
  return joinParts(
    item.productCode,
    isCritical &&
      t('stock.criticalLevel', {
        qty: formatQuantity(item.criticalLevel, unit),
      }),
    !isCritical && !warehouseId && location,
    toBig(atSubcontractorQty).gt(0) &&
      t('stock.atSubcontractor', {
        qty: formatQuantity(atSubcontractorQty, unit),
      }),
  );
}
