import {
  getProjection,
  getRecipeCost,
  listRequirements,
} from '../api/planning';
import { MAX_LINE_COUNT } from '../config/limits';
import { useApiQuery, usePagedQuery } from './useApiQuery';

const MASTER_RESOURCES = ['products', 'stock'];

/**
 * Lists the documents that would cover the shortages of method, each as
 * { id, requirements }. Purchases are grouped by their last supplier.
 */
export function useSuggestions(method) {
  return usePagedQuery({
    queryKey: ['planning', 'requirements'],
    fetchPage: listRequirements,
    params: { method },
    dependsOn: MASTER_RESOURCES,
    placeholderData: undefined,
    select: selectSuggestions,
  });
}

function selectSuggestions({ pages: [page] }) {
  const suggestions = [];
  const suggestionsBySupplier = new Map();
  for (const requirement of page.items) {
    const canShareOrder =
      requirement.method === 'purchase' && requirement.isActive;
    const supplierId = requirement.lastPurchase?.accountId;
    const sharedOrder = canShareOrder && suggestionsBySupplier.get(supplierId);
    if (sharedOrder && sharedOrder.requirements.length < MAX_LINE_COUNT) {
      sharedOrder.requirements.push(requirement);
    } else {
      const suggestion = {
        id: requirement.productId,
        requirements: [requirement],
      };
      suggestions.push(suggestion);
      if (canShareOrder) {
        suggestionsBySupplier.set(supplierId, suggestion);
      }
    }
  }
  return suggestions;
}

export function useProjection(productId) {
  return useApiQuery({
    queryKey: ['planning', 'projection', productId],
    queryFn: () => getProjection(productId),
    dependsOn: MASTER_RESOURCES,
  });
}

export function useRecipeCost(productId) {
  return useApiQuery({
    queryKey: ['planning', 'recipeCost', productId],
    queryFn: () => getRecipeCost(productId),
    dependsOn: MASTER_RESOURCES,
  });
}
