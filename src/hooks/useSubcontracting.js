import {
  closeSubcontract,
  createSubcontract,
  getSubcontract,
  listSubcontracts,
  receiveSubcontract,
  reopenSubcontract,
  sendSubcontract,
  updateSubcontract,
} from '../api/subcontracting';
import { buildAttachments } from '../utils/deliveries';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

const NAME_RESOURCES = ['accounts', 'products', 'warehouses'];

function getQueryKey({ id }) {
  return ['subcontracts', 'detail', id];
}

export function useSubcontracts(params, options) {
  return usePagedQuery({
    queryKey: ['subcontracts', 'list'],
    fetchPage: listSubcontracts,
    params,
    dependsOn: NAME_RESOURCES,
    ...options,
  });
}

export function useSubcontract(id) {
  return useApiQuery({
    queryKey: getQueryKey({ id }),
    queryFn: () => getSubcontract(id),
    dependsOn: NAME_RESOURCES,
  });
}

/** Reads the latest subcontract that sent the product, if sentProductId is given. */
export function useLastSubcontract(sentProductId) {
  return useApiQuery({
    queryKey: ['subcontracts', 'last', sentProductId],
    queryFn: () => listSubcontracts({ sentProductId, limit: 1 }),
    select: page => page.items[0],
    enabled: Boolean(sentProductId),
  });
}

function useSubcontractChange(sendRequest, options) {
  return useSave(sendRequest, { getQueryKey, ...options });
}

/** Updates the subcontract with id, or creates one when id is undefined. */
export function useSaveSubcontract(id, options) {
  return useSubcontractChange(
    ({ account, sentProduct, returnProduct, ...values }, config) => {
      const body = {
        ...values,
        accountId: account.id,
        sentProductId: sentProduct.id,
        returnProductId: returnProduct.id,
      };
      return id ? updateSubcontract(id, body) : createSubcontract(body, config);
    },
    options,
  );
}

export function useSendSubcontract(id, options) {
  return useSubcontractChange(
    (values, config) => sendSubcontract(id, buildAttachments(values), config),
    options,
  );
}

export function useReceiveSubcontract(id, options) {
  return useSubcontractChange(
    ({ qty, ...values }, config) =>
      receiveSubcontract(id, { ...buildAttachments(values), qty }, config),
    options,
  );
}

export function useCloseSubcontract(id, options) {
  return useSubcontractChange(
    (values, config) => closeSubcontract(id, values, config),
    options,
  );
}

export function useReopenSubcontract(id, options) {
  return useSubcontractChange(
    (values, config) => reopenSubcontract(id, config),
    options,
  );
}
