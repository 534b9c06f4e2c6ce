import Boxes from 'lucide-react-native/icons/boxes';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { SearchableList } from '../../../components/SearchableList';
import { useSearch } from '../../../hooks/useSearch';
import { useStockItems } from '../../../hooks/useStock';
import { formatQuantity, joinParts } from '../../../utils/format';
import { getWarehouseQty, toProduct } from '../../../utils/stock';
import { CountLineRow } from './CountLineRow';

/** The warehouse's recorded stock. A search covers all products, for those found unrecorded. */
export function CountProductList({ draft, onSelect }) {
  const { t } = useTranslation();
  const search = useSearch();
  const warehouseId = draft.warehouse.id;
  const query = useStockItems(
    search.term ? { search: search.term } : { warehouseId },
  );

  function renderItem(item) {
    const line = draft.lines.find(
      ({ product }) => product.id === item.productId,
    );
    const selectItem = () => onSelect(toProduct(item));
    const qty = formatQuantity(getWarehouseQty(item, warehouseId), item.unit);
    return line ? (
      <CountLineRow line={line} onPress={selectItem} />
    ) : (
      <ListRow
        title={item.productName}
        subtitle={joinParts(
          item.productCode,
          t('stock.count.recordedQty', { qty }),
        )}
        hasChevron
        onPress={selectItem}
      />
    );
  }

  return (
    <SearchableList
      query={query}
      getKey={item => item.productId}
      search={search}
      searchPlaceholder={t('pickers.productSearch')}
      emptyState={{
        icon: Boxes,
        title: t('stock.count.noStockTitle'),
        hint: t('stock.count.noStockHint'),
      }}
      renderItem={renderItem}
    />
  );
}
