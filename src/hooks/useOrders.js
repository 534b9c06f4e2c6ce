import {
  cancelOrder,
  closeOrder,
  createOrder,
  getOrder,
  listOrders,
  reopenOrder,
  updateOrder,
} from '../api/orders';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

const NAME_RESOURCES = ['accounts', 'products'];

function getQueryKey({ id }) {
  return ['orders', 'detail', id];
}

export function useOrders(params) {
  return usePagedQuery({
    queryKey: ['orders', 'list'],
    fetchPage: listOrders,
    params,
    dependsOn: NAME_RESOURCES,
  });
}

export function useOrder(id) {
  return useApiQuery({
    queryKey: getQueryKey({ id }),
    queryFn: () => getOrder(id),
    dependsOn: NAME_RESOURCES,
  });
}

/** Updates the order with id from its form's values, or creates one when id is undefined. */
export function useSaveOrder(id, options) {
  return useSave(
    (values, config) =>
      id
        ? updateOrder(id, buildOrderBody(values))
        : createOrder(buildOrderBody(values), config),
    { getQueryKey, ...options },
  );
}

export function useCloseOrder(id, options) {
  return useSave((values, config) => closeOrder(id, values, config), {
    getQueryKey,
    ...options,
  });
}

export function useReopenOrder(id, options) {
  return useSave((_, config) => reopenOrder(id, config), {
    getQueryKey,
    ...options,
  });
}

export function useCancelOrder(id, options) {
  return useSave((values, config) => cancelOrder(id, values, config), {
    getQueryKey,
    ...options,
  });
}

function buildOrderBody({ account, dueDate, note, lines }) {
  return {
    accountId: account.id,
    dueDate,
    note,
    lines: lines.map(({ id, product, qty, unitPrice }) => ({
      id,
      productId: product.id,
      qty,
      unitPrice,
    })),
  };
}
