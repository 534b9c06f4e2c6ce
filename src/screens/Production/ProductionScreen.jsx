import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabBar } from '../../components/TabBar';
import { useAccess } from '../../hooks/useAccess';
import { usePendingCount } from '../../hooks/useProduction';
import { FactoryGrid } from '../Machines/FactoryGrid';
import { PlanningButton } from '../Planning/PlanningButton';
import { ApprovalList } from './ApprovalList';
import { ApprovalSelection } from './ApprovalSelection';
import { CardList } from './CardList';
import { EntryList } from './EntryList';
import { WorkOrderList } from './WorkOrderList';

export function ProductionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { canApprove, member } = useAccess();
  const tab = route.params?.tab ?? (canApprove ? 'workOrders' : 'cards');
  const pendingCount = usePendingCount({ enabled: canApprove }).data?.count;
  const [isSelecting, setIsSelecting] = useState(false);
  const isApproving = tab === 'approvals' && canApprove;

  const tabs = [
    { value: 'workOrders', label: t('production.tabs.workOrders') },
    { value: 'cards', label: t('production.tabs.cards') },
    canApprove
      ? {
          value: 'approvals',
          label: t('production.tabs.approvals'),
          count: pendingCount,
        }
      : { value: 'approvals', label: t('production.tabs.ownEntries') },
    { value: 'factory', label: t('production.tabs.factory') },
  ];

  function selectTab(value) {
    setIsSelecting(false);
    navigation.setParams({ tab: value });
  }

  const approvalActions = (
    <>
      <HeaderButton
        icon={History}
        label={t('production.entry.listTitle')}
        onPress={() => navigation.push('ProductionEntries')}
      />
      {(isSelecting || pendingCount > 1) && (
        <HeaderButton
          icon={isSelecting ? X : ListChecks}
          label={t(
            isSelecting
              ? 'production.approvals.endSelection'
              : 'production.approvals.startSelection',
          )}
          onPress={() => setIsSelecting(!isSelecting)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('modules.production')}
      actions={isApproving ? approvalActions : <PlanningButton />}
      tabBar={<TabBar tabs={tabs} value={tab} onChange={selectTab} />}
    >
      {tab === 'workOrders' && <WorkOrderList />}
      {tab === 'cards' && <CardList />}
      {isApproving &&
        (isSelecting ? (
          <ApprovalSelection onFinish={() => setIsSelecting(false)} />
        ) : (
          <ApprovalList />
        ))}
      {tab === 'approvals' && !canApprove && (
        <EntryList params={{ memberId: member.id }} />
      )}
      {tab === 'factory' && <FactoryGrid />}
    </Screen>
  );
}
