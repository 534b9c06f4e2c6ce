import { createAccount } from '../api/accounts';
import {
  lookUpAccounts,
  lookUpMachines,
  lookUpPersons,
  lookUpProducts,
  lookUpWarehouses,
} from '../api/lookups';
import { createProduct } from '../api/products';
import { usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

function useLookup(resource, fetchPage, params, dependsOn) {
  const queryKey = [resource, 'lookup'];
  return usePagedQuery({ queryKey, fetchPage, params, dependsOn });
}

export function useProductLookup(params) {
  return useLookup('products', lookUpProducts, params, ['stock']);
}

export function useWarehouseLookup(params) {
  return useLookup('warehouses', lookUpWarehouses, { limit: 200, ...params });
}

export function useAccountLookup(params) {
  return useLookup('accounts', lookUpAccounts, params);
}

export function useMachineLookup(params) {
  return useLookup('machines', lookUpMachines, params);
}

export function usePersonLookup(params) {
  return useLookup('personnel', lookUpPersons, params);
}

export function useCreateAccount(options) {
  return useSave(createAccount, options);
}

export function useCreateProduct(options) {
  return useSave(createProduct, options);
}
