import {
  getStockDocument,
  getStockSummary,
  listMovements,
  listStock,
  postStockDocument,
  reverseStockDocument,
} from '../api/stock';
import { selectMember, useSessionStore } from '../store/sessionStore';
import { toBig } from '../utils/decimals';
import { getWarehouseQty } from '../utils/stock';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { prefetchLookups } from './useLookups';
import { prefetchCatalog, useOfflineCatalog } from './useOfflineCatalog';
import { useSave } from './useSave';

const NAME_RESOURCES = ['products', 'warehouses'];
const SUMMARY_OPTIONS = {
  queryKey: ['stock', 'summary'],
  queryFn: getStockSummary,
};
const STOCK_CATALOG = {
  resource: 'stock',
  fetchPage: listStock,
  searchKeys: ['productName', 'productCode'],
  filterItems: filterStockItems,
};

/** Caches what the current member needs to look up stock and products offline. */
export async function prefetchStock(queryClient, cacheStorage) {
  const member = selectMember(useSessionStore.getState());
  const hasStockModule = member.isAdmin || member.modules.includes('stock');
  await Promise.all([
    prefetchLookups(queryClient, cacheStorage),
    hasStockModule && prefetchCatalog(queryClient, cacheStorage, STOCK_CATALOG),
    hasStockModule && queryClient.prefetchQuery(SUMMARY_OPTIONS),
  ]);
}

export function useStockItems(params, options) {
  const query = usePagedQuery({
    queryKey: ['stock', 'list'],
    fetchPage: listStock,
    params,
    dependsOn: NAME_RESOURCES,
    ...options,
  });
  return useOfflineCatalog(query, STOCK_CATALOG, params);
}

export function useStockSummary() {
  return useApiQuery(SUMMARY_OPTIONS);
}

export function useMovements(params) {
  return usePagedQuery({
    queryKey: ['stock', 'movements'],
    fetchPage: listMovements,
    params,
    dependsOn: NAME_RESOURCES,
  });
}

export function useStockDocument(id) {
  return useApiQuery({
    queryKey: getDocumentKey({ id }),
    queryFn: () => getStockDocument(id),
    dependsOn: NAME_RESOURCES,
  });
}

export function usePostTransfer(options) {
  return useSave(({ lines, ...values }, config) => {
    const body = {
      ...values,
      type: 'transfer',
      lines: lines.map(({ product, qty }) => ({ productId: product.id, qty })),
    };
    return postStockDocument(body, config);
  }, options);
}

/** Each line of the form has a positive qty and a direction, "in" or "out". */
export function usePostAdjustment(options) {
  return useSave(({ lines, ...values }, config) => {
    const body = {
      ...values,
      type: 'adjust',
      lines: lines.map(line => ({
        productId: line.product.id,
        qty: getSignedQty(line),
        unitCost: line.direction === 'in' ? line.unitCost : null,
      })),
    };
    return postStockDocument(body, config);
  }, options);
}

export function getSignedQty({ qty, direction }) {
  return (direction === 'out' ? toBig(qty).neg() : toBig(qty)).toFixed();
}

export function useReverseStockDocument(id, options) {
  return useSave((values, config) => reverseStockDocument(id, values, config), {
    getQueryKey: getDocumentKey,
    ...options,
  });
}

function getDocumentKey({ id }) {
  return ['stock', 'document', id];
}

/** Applies the filters of GET /stock to cached items. */
function filterStockItems(items, { productId, warehouseId, critical }) {
  const matches = items.filter(
    item =>
      (!productId || item.productId === productId) &&
      (!critical || item.isCritical),
  );
  return warehouseId
    ? matches
        .map(item => ({ ...item, qty: getWarehouseQty(item, warehouseId) }))
        .filter(item => !toBig(item.qty).eq(0))
    : matches;
}
