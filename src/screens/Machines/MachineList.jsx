import Cog from 'lucide-react-native/icons/cog';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { SearchableList } from '../../components/SearchableList';
import { StatusChip } from '../../components/StatusChip';
import { useCreateAction } from '../../hooks/useCreateAction';
import { useMachines } from '../../hooks/useMachines';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useSearch } from '../../hooks/useSearch';
import { joinParts } from '../../utils/format';
import { getMachineStatus, MACHINE_STATUSES } from './statuses';

/** The EmptyState props of a company without machines. */
export function useNoMachinesState() {
  const { t } = useTranslation();
  const action = useCreateAction({
    module: 'machines',
    route: 'MachineForm',
    label: t('machines.create'),
  });
  return {
    icon: Cog,
    title: t('machines.emptyTitle'),
    hint: t('machines.emptyHint'),
    badgeIcon: action?.icon,
    action,
  };
}

export function MachineList() {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const search = useSearch();
  const query = useMachines({ search: search.term });
  const emptyState = useNoMachinesState();
  return (
    <SearchableList
      query={query}
      search={search}
      searchPlaceholder={t('machines.search')}
      canScan
      emptyState={emptyState}
      action={emptyState.action}
      renderItem={machine => {
        const { icon, tone } = MACHINE_STATUSES[machine.status];
        return (
          <ListRow
            title={machine.name}
            subtitle={joinParts(machine.code, machine.location)}
            leading={<IconCircle icon={icon} tone={tone} />}
            trailing={<StatusChip {...getMachineStatus(machine)} />}
            onPress={getOpenHandler('machine', machine.id)}
          />
        );
      }}
    />
  );
}
