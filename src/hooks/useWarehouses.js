import {
  createWarehouse,
  getWarehouse,
  listWarehouses,
  updateWarehouse,
} from '../api/warehouses';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

export function useWarehouses(params) {
  return usePagedQuery({
    queryKey: ['warehouses', 'list'],
    fetchPage: listWarehouses,
    params,
  });
}

export function useWarehouse(id) {
  return useApiQuery({
    queryKey: ['warehouses', 'detail', id],
    queryFn: () => getWarehouse(id),
    dependsOn: ['stock'],
  });
}

/** Updates the warehouse with id, or creates one when id is undefined. */
export function useSaveWarehouse(id, options) {
  return useSave(
    (values, config) =>
      id ? updateWarehouse(id, values) : createWarehouse(values, config),
    options,
  );
}
