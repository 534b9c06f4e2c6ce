import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useMaintenanceRecords } from '../../hooks/useMaintenance';
import { joinParts } from '../../utils/format';
import { MaintenanceCard } from './MaintenanceCard';

/** Every record of route.params.machine, newest first. */
export function MaintenanceHistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { machine } = route.params;
  const query = useMaintenanceRecords({ machineId: machine.id });
  return (
    <Screen
      title={t('machines.detail.history')}
      subtitle={joinParts(machine.code, machine.name)}
    >
      <PagedList
        query={query}
        variant="cards"
        emptyState={{
          icon: History,
          title: t('machines.records.noHistoryTitle'),
          hint: t('machines.records.noHistoryHint'),
          action: {
            label: t('machines.fault.create'),
            icon: Plus,
            onPress: () => navigation.navigate('FaultReport', { machine }),
          },
        }}
        renderItem={record => <MaintenanceCard record={record} />}
      />
    </Screen>
  );
}
