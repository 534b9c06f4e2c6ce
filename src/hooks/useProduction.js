import { keepPreviousData } from '@tanstack/react-query';
import * as api from '../api/production';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

const getWorkOrderKey = ({ id }) => ['production', 'workOrder', id];
const getCardKey = ({ id }) => ['production', 'card', id];
const getEntryKey = ({ id }) => ['production', 'entry', id];

export function useWorkOrders(params, options) {
  return usePagedQuery({
    queryKey: ['production', 'workOrders'],
    fetchPage: api.listWorkOrders,
    params,
    dependsOn: ['products'],
    ...options,
  });
}

export function useWorkOrder(id) {
  return useApiQuery({
    queryKey: getWorkOrderKey({ id }),
    queryFn: () => api.getWorkOrder(id),
    dependsOn: ['machines', 'stock', 'warehouses'],
  });
}

export function useAvailability(params) {
  return useApiQuery({
    queryKey: ['stock', 'availability', params],
    queryFn: () => api.getAvailability(params),
    dependsOn: ['products'],
    placeholderData: keepPreviousData,
  });
}

export function useLinkableLines(productId) {
  return usePagedQuery({
    queryKey: ['orders', 'linkableLines'],
    fetchPage: api.listLinkableLines,
    params: { productId, limit: 200 },
    placeholderData: undefined,
  });
}

/** Updates the work order with id, or creates one when id is undefined. */
export function useSaveWorkOrder(id, options) {
  return useSave(
    ({ product, machine, ...values }, config) => {
      const body = {
        ...values,
        productId: product.id,
        machineId: machine?.id ?? null,
      };
      return id
        ? api.updateWorkOrder(id, body)
        : api.createWorkOrder(body, config);
    },
    { getQueryKey: getWorkOrderKey, ...options },
  );
}

export function useWorkOrderAction(id, action, options) {
  return useSave(
    (values, config) => api.postWorkOrderAction(id, action, values, config),
    { getQueryKey: getWorkOrderKey, ...options },
  );
}

export function useCards(params) {
  return usePagedQuery({
    queryKey: ['production', 'cards'],
    fetchPage: api.listCards,
    params,
    dependsOn: ['machines', 'products'],
  });
}

export function useCard(id) {
  return useApiQuery({
    queryKey: getCardKey({ id }),
    queryFn: () => api.getCard(id),
    dependsOn: ['machines', 'personnel', 'products'],
  });
}

/** submit takes the action's name. */
export function useCardAction(id) {
  return useSave((action, config) => api.postCardAction(id, action, config), {
    getQueryKey: getCardKey,
  });
}

/** submit takes the machine, or null. */
export function useAssignMachine(id, options) {
  return useSave(
    machine => api.updateCard(id, { machineId: machine?.id ?? null }),
    { getQueryKey: getCardKey, ...options },
  );
}

export function useEntries(params, options) {
  return usePagedQuery({
    queryKey: ['production', 'entries'],
    fetchPage: api.listEntries,
    params,
    dependsOn: ['stock'],
    ...options,
  });
}

export function useEntry(id) {
  return useApiQuery({
    queryKey: getEntryKey({ id }),
    queryFn: () => api.getEntry(id),
    dependsOn: ['stock'],
  });
}

export function usePendingCount(options) {
  return useApiQuery({
    queryKey: ['production', 'pendingCount'],
    queryFn: api.getPendingCount,
    ...options,
  });
}

export function useSubmitEntry(cardId, options) {
  return useSave(
    ({ goodQty, scrapQty, scrapReason, operator }, config) =>
      api.createEntry(
        {
          cardId,
          goodQty: goodQty ?? '0',
          scrapQty: scrapQty ?? '0',
          scrapReason,
          operatorId: operator.id,
        },
        config,
      ),
    options,
  );
}

/** submit takes the entry's id, so that one hook serves a whole list. */
export function useApproveEntry(options) {
  return useSave(
    (id, config) => api.postEntryAction(id, 'approve', {}, config),
    { getQueryKey: getEntryKey, ...options },
  );
}

export function useEntryAction(id, action, options) {
  return useSave(
    (values, config) => api.postEntryAction(id, action, values, config),
    { getQueryKey: getEntryKey, ...options },
  );
}

export function useApprovalPreview(entryIds, options) {
  return useApiQuery({
    queryKey: ['production', 'approvalPreview', entryIds],
    queryFn: () => api.getApprovalPreview({ entryIds }),
    dependsOn: ['stock'],
    ...options,
  });
}

export function useApproveEntries(entryIds, options) {
  return useSave(
    (_, config) => api.approveEntries({ entryIds }, config),
    options,
  );
}
