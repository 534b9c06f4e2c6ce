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
import { prefetchCatalog, useOfflineCatalog } from './useOfflineCatalog';
import { useSave } from './useSave';

const ALL_WAREHOUSES = { limit: 200 };
const PRODUCT_CATALOG = {
  resource: 'products',
  fetchPage: lookUpProducts,
  searchKeys: ['name', 'code'],
  filterItems: (products, { type }) =>
    products.filter(product => !type || type.includes(product.type)),
};

/** Caches what the product and warehouse pickers need offline. */
export function prefetchLookups(queryClient, cacheStorage) {
  return Promise.all([
    prefetchCatalog(queryClient, cacheStorage, PRODUCT_CATALOG),
    queryClient.prefetchInfiniteQuery({
      queryKey: ['warehouses', 'lookup', ALL_WAREHOUSES],
      queryFn: () => lookUpWarehouses(ALL_WAREHOUSES),
      initialPageParam: null,
    }),
  ]);
}

function useLookup(resource, fetchPage, params, dependsOn) {
  const queryKey = [resource, 'lookup'];
  return usePagedQuery({ queryKey, fetchPage, params, dependsOn });
}

export function useProductLookup(params) {
  const query = useLookup('products', lookUpProducts, params, ['stock']);
  return useOfflineCatalog(query, PRODUCT_CATALOG, params);
}

export function useWarehouseLookup(params) {
  return useLookup('warehouses', lookUpWarehouses, {
    ...ALL_WAREHOUSES,
    ...params,
  });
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
