import Eraser from 'lucide-react-native/icons/eraser';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ShareFileButton } from '../../components/ShareFileButton';
import { HeaderMenu } from '../../components/sheets/MenuSheet';
import { TabBar } from '../../components/TabBar';
import { ClearWeekSheet } from './ClearWeekSheet';
import { PersonList } from './PersonList';
import { ShiftTemplateList } from './ShiftTemplateList';
import { WeeklyPlan } from './WeeklyPlan';
import { getWeekStart } from './weeks';

const TABS = ['plan', 'persons', 'templates'];

export function PersonnelScreen({ route }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('plan');
  const [weekStart, setWeekStart] = useState(getWeekStart(route.params?.date));
  return (
    <Screen
      title={t('personnel.title')}
      actions={tab === 'plan' && <PlanActions weekStart={weekStart} />}
      tabBar={
        <TabBar
          tabs={TABS.map(value => ({
            value,
            label: t(`personnel.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'plan' && (
        <WeeklyPlan weekStart={weekStart} onWeekChange={setWeekStart} />
      )}
      {tab === 'persons' && <PersonList />}
      {tab === 'templates' && <ShiftTemplateList />}
    </Screen>
  );
}

function PlanActions({ weekStart }) {
  const { t } = useTranslation();
  const [isClearing, setIsClearing] = useState(false);
  return (
    <>
      <ShareFileButton
        icon={Share2}
        label={t('personnel.plan.share')}
        path="/documents/shift-plan"
        params={{ weekStart }}
      />
      <HeaderMenu
        actions={[
          {
            label: t('personnel.clear.title'),
            icon: Eraser,
            isDestructive: true,
            onPress: () => setIsClearing(true),
          },
        ]}
      />
      {isClearing && (
        <ClearWeekSheet
          weekStart={weekStart}
          onClose={() => setIsClearing(false)}
        />
      )}
    </>
  );
}
