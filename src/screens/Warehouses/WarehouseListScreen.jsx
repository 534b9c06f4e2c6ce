import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { StatusChip } from '../../components/StatusChip';
import { useSearch } from '../../hooks/useSearch';
import { useWarehouses } from '../../hooks/useWarehouses';

export function WarehouseListScreen({ navigation }) {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useWarehouses({ search: search.term });
  return (
    <Screen title={t('modules.warehouses')}>
      <SearchableList
        query={query}
        search={search}
        searchPlaceholder={t('warehouses.search')}
        emptyState={{
          icon: Warehouse,
          badgeIcon: Plus,
          title: t('warehouses.emptyTitle'),
          hint: t('warehouses.emptyHint'),
        }}
        action={{
          label: t('warehouses.create'),
          onPress: () => navigation.navigate('WarehouseForm'),
        }}
        renderItem={warehouse => (
          <ListRow
            title={warehouse.name}
            leading={<IconCircle icon={Warehouse} />}
            trailing={
              !warehouse.active && <StatusChip label={t('common.inactive')} />
            }
            hasChevron
            onPress={() =>
              navigation.navigate('WarehouseForm', { id: warehouse.id })
            }
          />
        )}
      />
    </Screen>
  );
}
