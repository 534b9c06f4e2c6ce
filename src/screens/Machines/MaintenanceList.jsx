import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/FilterChips';
import { SearchableList } from '../../components/SearchableList';
import { useMaintenanceRecords } from '../../hooks/useMaintenance';
import { useSearch } from '../../hooks/useSearch';
import { MaintenanceCard } from './MaintenanceCard';
import { CLOSED_STATUSES, KIND_ICONS, UNRESOLVED_STATUSES } from './statuses';

const FILTERS = { unresolved: UNRESOLVED_STATUSES, closed: CLOSED_STATUSES };

/** The records of one kind. Without formRoute, the member cannot create one. */
export function MaintenanceList({ kind, formRoute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const [filter, setFilter] = useState('unresolved');
  const query = useMaintenanceRecords({
    kind,
    status: FILTERS[filter],
    search: search.term,
  });
  const emptyStates = {
    unresolved: {
      icon: KIND_ICONS[kind],
      badgeIcon: Check,
      title: t(`machines.${kind}.emptyTitle`),
      hint: t(`machines.${kind}.emptyHint`),
    },
    closed: {
      icon: History,
      title: t('machines.records.noHistoryTitle'),
      hint: t('machines.records.noHistoryHint'),
    },
  };
  return (
    <SearchableList
      query={query}
      variant="cards"
      search={search}
      searchPlaceholder={t('machines.records.search')}
      chips={
        <FilterChips
          options={Object.keys(FILTERS).map(value => ({
            value,
            label: t(`machines.records.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      emptyState={emptyStates[filter]}
      action={
        formRoute && {
          label: t(`machines.${kind}.create`),
          onPress: () => navigation.navigate(formRoute),
        }
      }
      renderItem={record => <MaintenanceCard record={record} showsMachine />}
    />
  );
}
