import {
  createProduct,
  deleteProduct,
  getProduct,
  getProductOverview,
  getRecipe,
  listCategories,
  listProducts,
  replaceRecipe,
  updateProduct,
} from '../api/products';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

export function useProducts(params) {
  return usePagedQuery({
    queryKey: ['products', 'list'],
    fetchPage: listProducts,
    params,
  });
}

export function useCategories() {
  const query = useApiQuery({
    queryKey: ['products', 'categories'],
    queryFn: listCategories,
  });
  return query.data?.categories ?? [];
}

export function useProduct(id) {
  return useApiQuery({
    queryKey: ['products', 'detail', id],
    queryFn: () => getProduct(id),
    dependsOn: ['stock'],
  });
}

export function useProductOverview(id) {
  return useApiQuery({
    queryKey: ['products', 'overview', id],
    queryFn: () => getProductOverview(id),
    dependsOn: ['stock', 'warehouses'],
  });
}

/** Updates the product with id, or creates one when id is undefined. */
export function useSaveProduct(id, options) {
  return useSave(
    (values, config) =>
      id ? updateProduct(id, values) : createProduct(values, config),
    options,
  );
}

export function useDeleteProduct(id, options) {
  return useSave(() => deleteProduct(id), { isDeletion: true, ...options });
}

export function useRecipe(productId) {
  return useApiQuery({
    queryKey: getRecipeKey(productId),
    queryFn: () => getRecipe(productId),
    dependsOn: ['machines'],
  });
}

/** A line names its step by stepKey, so that it follows the step when the order changes. */
export function useSaveRecipe(productId, options) {
  return useSave(
    ({ lines, steps }) =>
      replaceRecipe(productId, {
        lines: lines.map(line => ({
          componentId: line.component.id,
          qtyPerUnit: line.qtyPerUnit,
          stepSeq: getStepIndex(steps, line.stepKey) + 1,
        })),
        steps: steps.map(({ name, machine }) => ({
          name,
          machineId: machine?.id ?? null,
        })),
      }),
    { getQueryKey: () => getRecipeKey(productId), ...options },
  );
}

/** Returns the index of the step with stepKey, or of the first step if there is none. */
export function getStepIndex(steps, stepKey) {
  return Math.max(
    steps.findIndex(step => step.stepKey === stepKey),
    0,
  );
}

function getRecipeKey(productId) {
  return ['products', 'recipe', productId];
}
