import { useQuery, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { listStockCounts, postStockCount } from '../api/stock';
import { useServices } from '../services/ServicesContext';
import { showErrorToast } from '../utils/toast';
import { useAccess } from './useAccess';
import { usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';

export function useStockCounts() {
  return usePagedQuery({
    queryKey: ['stock', 'counts'],
    fetchPage: listStockCounts,
    dependsOn: ['warehouses'],
  });
}

/**
 * The member's count in progress, stored on the phone. query.data is null, or
 * { warehouse, lines } with lines of { product, basedOnQty, countedQty }, the
 * latest first. countedQty is null on a line that has to be counted again.
 */
export function useCountDraft() {
  const { cacheStorage } = useServices();
  const queryClient = useQueryClient();
  const storageKey = `draft:${useAccess().member.id}:stockCount`;
  const query = useQuery({
    queryKey: [storageKey],
    queryFn: async () => JSON.parse(await cacheStorage.getItem(storageKey)),
    staleTime: 'static',
    persister: undefined,
  });

  async function saveDraft(draft) {
    queryClient.setQueryData([storageKey], draft);
    try {
      await (draft
        ? cacheStorage.setItem(storageKey, JSON.stringify(draft))
        : cacheStorage.removeItem(storageKey));
    } catch {
      showErrorToast({ title: t('stock.count.storageFailed') });
    }
  }

  return { query, saveDraft };
}

/** Posts the draft. Success removes it; a conflict marks its changed lines for recounting. */
export function usePostStockCount(draft, saveDraft) {
  return useSave(async (_, config) => {
    const lines = draft.lines.map(({ product, ...quantities }) => ({
      productId: product.id,
      ...quantities,
    }));
    const body = { warehouseId: draft.warehouse.id, lines };
    try {
      const document = await postStockCount(body, config);
      await saveDraft(null);
      return document;
    } catch (error) {
      if (error.code === 'balance_changed') {
        await saveDraft(markForRecount(draft, error.details.changedLines));
      }
      throw error;
    }
  });
}

function markForRecount(draft, changedLines) {
  const lines = draft.lines.map(line => {
    const change = changedLines.find(
      item => item.productId === line.product.id,
    );
    return change
      ? { ...line, basedOnQty: change.currentQty, countedQty: null }
      : line;
  });
  return { ...draft, lines };
}
