import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useCreateAction } from '../../../hooks/useCreateAction';
import { useWarehouseLookup } from '../../../hooks/useLookups';
import { useCountDraft } from '../../../hooks/useStockCount';
import { CountSession } from './CountSession';

export function StockCountScreen() {
  const { t } = useTranslation();
  const { query, saveDraft } = useCountDraft();
  const warehouseQuery = useWarehouseLookup();
  const createWarehouse = useCreateAction({
    module: 'warehouses',
    route: 'WarehouseForm',
    label: t('warehouses.create'),
  });
  const [chosenWarehouse, setChosenWarehouse] = useState(null);
  const onlyWarehouse =
    warehouseQuery.data?.length === 1 ? warehouseQuery.data[0] : null;
  const warehouse = chosenWarehouse ?? onlyWarehouse;

  // The warehouse stays chosen when the stored draft is emptied or posted.
  function updateDraft(draft) {
    setChosenWarehouse((query.data ?? draft).warehouse);
    return saveDraft(draft);
  }

  if (query.data || (query.isSuccess && warehouse)) {
    return (
      <CountSession
        draft={query.data ?? { warehouse, lines: [] }}
        saveDraft={updateDraft}
      />
    );
  }
  return (
    <Screen title={t('stock.count.start')}>
      <QueryContent query={query}>
        {() => (
          <PagedList
            query={warehouseQuery}
            header={<Section title={t('stock.count.chooseWarehouse')} />}
            emptyState={{
              icon: Warehouse,
              title: t('warehouses.emptyTitle'),
              hint: t('warehouses.emptyHint'),
              action: createWarehouse,
            }}
            renderItem={item => (
              <ListRow
                title={item.name}
                leading={<IconCircle icon={Warehouse} />}
                hasChevron
                onPress={() => setChosenWarehouse(item)}
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
