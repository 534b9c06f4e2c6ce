import {
  createReceipt,
  deleteDraft,
  getReceipt,
  getSellableStock,
  listReceipts,
  postReceipt,
  reverseReceipt,
  updateDraft,
} from '../api/sales';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

const NAME_RESOURCES = ['accounts', 'products', 'warehouses'];

function getQueryKey({ id }) {
  return ['sales', 'detail', id];
}

export function useReceipts(params) {
  return usePagedQuery({
    queryKey: ['sales', 'list'],
    fetchPage: listReceipts,
    params,
    dependsOn: NAME_RESOURCES,
  });
}

export function useReceipt(id) {
  return useApiQuery({
    queryKey: getQueryKey({ id }),
    queryFn: () => getReceipt(id),
    dependsOn: NAME_RESOURCES,
  });
}

export function useSellableStock(productId, warehouseId) {
  return useApiQuery({
    queryKey: ['stock', 'sellable', productId, warehouseId],
    queryFn: () => getSellableStock({ productId, warehouseId }),
    enabled: Boolean(warehouseId),
  });
}

/** Saves the form's values as a draft, or posts them if their postNow is true. */
export function useCreateReceipt(options) {
  return useSave(
    ({ postNow, ...values }, config) =>
      createReceipt({ ...buildDraftBody(values), postNow }, config),
    { getQueryKey, ...options },
  );
}

export function useUpdateDraft(id, options) {
  return useSave(values => updateDraft(id, buildDraftBody(values)), {
    getQueryKey,
    ...options,
  });
}

export function useDeleteDraft(id, options) {
  return useSave(() => deleteDraft(id), { isDeletion: true, ...options });
}

export function usePostReceipt(id, options) {
  return useSave((_, config) => postReceipt(id, config), {
    getQueryKey,
    ...options,
  });
}

/** Lines without a quantity are sent as 0, so that the server's field errors keep their index. */
export function useReverseReceipt(id, options) {
  return useSave(
    ({ reason, lines }, config) => {
      const lineValues = lines.map(line => ({
        lineId: line.id,
        qty: line.qty ?? '0',
      }));
      return reverseReceipt(id, { reason, lines: lineValues }, config);
    },
    { getQueryKey, ...options },
  );
}

function buildDraftBody({ account, warehouseId, vatRate, lines }) {
  return {
    accountId: account.id,
    warehouseId,
    vatRate,
    lines: lines.map(({ product, qty, unitPrice, orderLineId }) => ({
      productId: product.id,
      qty,
      unitPrice,
      orderLineId,
    })),
  };
}
