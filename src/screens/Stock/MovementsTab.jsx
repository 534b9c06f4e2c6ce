import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { DateRangeFilter } from '../../components/DateRangeFilter';
import { MenuChip } from '../../components/MenuChip';
import { SearchableList } from '../../components/SearchableList';
import { useSearch } from '../../hooks/useSearch';
import { useMovements } from '../../hooks/useStock';
import { MovementRow } from './MovementRow';
import { StockTabScreen, useStockActions } from './StockTabScreen';
import { WarehouseFilter } from './WarehouseFilter';

const MOVEMENT_TYPES = [
  'purchase_in',
  'production_in',
  'consumption_out',
  'sale_out',
  'sub_out',
  'sub_in',
  'transfer',
  'adjust',
];

export function MovementsTab({ params, tabBar }) {
  const { t } = useTranslation();
  const { adjustment } = useStockActions();
  const search = useSearch();
  const [product, setProduct] = useState(params.product);
  const [warehouseId, setWarehouseId] = useState();
  const [type, setType] = useState();
  const [dateRange, setDateRange] = useState({});
  const filters = {
    search: search.term,
    productId: product?.id,
    warehouseId,
    type,
    ...dateRange,
  };
  const query = useMovements(filters);

  return (
    <StockTabScreen
      tabBar={tabBar}
      exportPath="/exports/movements"
      filters={filters}
    >
      <SearchableList
        query={query}
        search={search}
        searchPlaceholder={t('pickers.productSearch')}
        scanProps={{
          refTypes: ['product'],
          onScan: result => setProduct(result.product),
        }}
        chips={
          <ChipRow>
            {product && (
              <Chip
                icon={X}
                label={product.name}
                aria-label={t('common.clearField', { label: product.name })}
                isSelected
                onPress={() => setProduct(undefined)}
              />
            )}
            <MenuChip
              title={t('stock.movements.type')}
              allLabel={t('stock.movements.allTypes')}
              options={MOVEMENT_TYPES.map(value => ({
                value,
                label: t(`stock.movementTypes.${value}`),
              }))}
              value={type}
              onChange={setType}
            />
            <WarehouseFilter value={warehouseId} onChange={setWarehouseId} />
            <DateRangeFilter
              isCompact
              allLabel={t('dateRanges.all')}
              value={dateRange}
              onChange={setDateRange}
            />
          </ChipRow>
        }
        isFiltered={Object.values(filters).some(Boolean)}
        emptyState={{
          icon: ArrowLeftRight,
          badgeIcon: Plus,
          title: t('stock.movements.emptyTitle'),
          hint: t('stock.movements.emptyHint'),
        }}
        action={adjustment}
        renderItem={movement => (
          <MovementRow movement={movement} showsProduct />
        )}
      />
    </StockTabScreen>
  );
}
