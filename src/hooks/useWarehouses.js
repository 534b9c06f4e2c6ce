import {
  createWarehouse,
  listWarehouses,
  updateWarehouse,
} from '../api/warehouses';
import { usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

export function useWarehouses(params) {
  return usePagedQuery({
    queryKey: ['warehouses', 'list'],
    fetchPage: listWarehouses,
    params,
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
