import {
  checkTaxNo,
  createAccount,
  createLedgerEntry,
  createPayment,
  getAccount,
  getAccountTotals,
  getPayment,
  listAccounts,
  listLedger,
  reversePayment,
  updateAccount,
} from '../api/accounts';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

const PAYMENT_DIRECTIONS = { money_in: 'in', money_out: 'out' };

export function useAccounts(params) {
  return usePagedQuery({
    queryKey: ['accounts', 'list'],
    fetchPage: listAccounts,
    params,
  });
}

export function useAccountTotals() {
  return useApiQuery({
    queryKey: ['accounts', 'totals'],
    queryFn: getAccountTotals,
  });
}

export function useAccount(id) {
  return useApiQuery({
    queryKey: ['accounts', 'detail', id],
    queryFn: () => getAccount(id),
  });
}

export function useTaxNoCheck(taxNo) {
  return useApiQuery({
    queryKey: ['accounts', 'taxNo', taxNo],
    queryFn: () => checkTaxNo(taxNo),
    enabled: Boolean(taxNo),
  });
}

/** Lists entries from newest to oldest; a range ends with a "brought_forward" row. */
export function useLedger(accountId, range) {
  return usePagedQuery({
    queryKey: ['accounts', 'ledger', accountId],
    fetchPage: async params => {
      const { broughtForward, ...page } = await listLedger(accountId, params);
      const type = 'brought_forward';
      const lastRow = {
        id: type,
        type,
        date: params.from,
        balance: broughtForward,
      };
      return broughtForward
        ? { ...page, items: [...page.items, lastRow] }
        : page;
    },
    params: range,
  });
}

export function usePayment(id) {
  return useApiQuery({
    queryKey: ['accounts', 'payment', id],
    queryFn: () => getPayment(id),
  });
}

/** Updates the account with id, or creates one when id is undefined. */
export function useSaveAccount(id, options) {
  return useSave(
    (values, config) =>
      id ? updateAccount(id, values) : createAccount(values, config),
    options,
  );
}

/** type is money_in, money_out, opening_balance or manual; only the last two take a side. */
export function useCreatePayment(accountId, type, options) {
  const direction = PAYMENT_DIRECTIONS[type];
  return useSave(
    ({ side, ...values }, config) =>
      direction
        ? createPayment(accountId, { ...values, direction }, config)
        : createLedgerEntry(accountId, { ...values, type, side }, config),
    options,
  );
}

export function useReversePayment(id, options) {
  return useSave((values, config) => reversePayment(id, values, config), {
    getQueryKey: () => ['accounts', 'payment', id],
    ...options,
  });
}
