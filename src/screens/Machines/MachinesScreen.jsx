import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ShareFileButton } from '../../components/ShareFileButton';
import { TabBar } from '../../components/TabBar';
import { useAccess } from '../../hooks/useAccess';
import { useMachines } from '../../hooks/useMachines';
import { MachineList } from './MachineList';
import { MaintenanceList } from './MaintenanceList';

const TABS = ['machines', 'faults', 'maintenance'];

export function MachinesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { hasModule } = useAccess();
  const tab = route.params?.tab ?? 'machines';
  return (
    <Screen
      title={t('modules.machines')}
      actions={
        <>
          {tab === 'machines' && hasModule('machines') && <PrintLabelsButton />}
          <HeaderButton
            icon={LayoutGrid}
            label={t('machines.twin.title')}
            onPress={() => navigation.navigate('FactoryTwin')}
          />
        </>
      }
      tabBar={
        <TabBar
          tabs={TABS.map(value => ({
            value,
            label: t(`machines.tabs.${value}`),
          }))}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      }
    >
      {tab === 'machines' && <MachineList />}
      {tab === 'faults' && (
        <MaintenanceList kind="fault" formRoute="FaultReport" />
      )}
      {tab === 'maintenance' && (
        <MaintenanceList
          kind="planned"
          formRoute={hasModule('machines') && 'MaintenanceForm'}
        />
      )}
    </Screen>
  );
}

function PrintLabelsButton() {
  const { t } = useTranslation();
  const machines = useMachines().data;
  return machines?.length > 0 ? (
    <ShareFileButton
      icon={Printer}
      label={t('common.printLabels')}
      path="/documents/machine-labels"
    />
  ) : null;
}
