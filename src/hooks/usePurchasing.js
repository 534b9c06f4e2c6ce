import {
  cancelPurchase,
  closePurchase,
  createPurchase,
  getLastPrice,
  getPurchase,
  listPurchases,
  receivePurchase,
  reopenPurchase,
  updatePurchase,
} from '../api/purchasing';
import { buildAttachments } from '../utils/deliveries';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

const NAME_RESOURCES = ['accounts', 'products', 'warehouses'];

function getQueryKey({ id }) {
  return ['purchases', 'detail', id];
}

export function usePurchases(params, options) {
  return usePagedQuery({
    queryKey: ['purchases', 'list'],
    fetchPage: listPurchases,
    params,
    dependsOn: ['accounts'],
    ...options,
  });
}

export function usePurchase(id) {
  return useApiQuery({
    queryKey: getQueryKey({ id }),
    queryFn: () => getPurchase(id),
    dependsOn: NAME_RESOURCES,
  });
}

/** params is { productId, accountId }. */
export function useLastPrice(params, options) {
  return useApiQuery({
    queryKey: ['purchases', 'lastPrice', params],
    queryFn: () => getLastPrice(params),
    ...options,
  });
}

function usePurchaseChange(sendRequest, options) {
  return useSave(sendRequest, { getQueryKey, ...options });
}

/** Updates the purchase with id, or creates one when id is undefined. */
export function useSavePurchase(id, options) {
  return usePurchaseChange(({ account, lines, ...values }, config) => {
    const body = {
      ...values,
      accountId: account.id,
      lines: lines.map(line => ({
        id: line.id,
        productId: line.product.id,
        qty: line.qty,
        unitPrice: line.unitPrice,
      })),
    };
    return id ? updatePurchase(id, body) : createPurchase(body, config);
  }, options);
}

/** A form line's raise is the { qty, orderedQty } that the user agreed to; it is discarded when qty changes. */
export function useReceivePurchase(id, options) {
  return usePurchaseChange((values, config) => {
    const lines = values.lines.map(({ lineId, qty, raise }) => ({
      lineId,
      qty: qty ?? '0',
      orderedQty: raise?.qty === qty ? raise.orderedQty : undefined,
    }));
    return receivePurchase(id, { ...buildAttachments(values), lines }, config);
  }, options);
}

export function useClosePurchase(id, options) {
  return usePurchaseChange(
    (values, config) => closePurchase(id, values, config),
    options,
  );
}

export function useCancelPurchase(id, options) {
  return usePurchaseChange(
    (values, config) => cancelPurchase(id, values, config),
    options,
  );
}

export function useReopenPurchase(id, options) {
  return usePurchaseChange(
    (values, config) => reopenPurchase(id, config),
    options,
  );
}
