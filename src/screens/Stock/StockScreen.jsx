import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../../components/TabBar';
import { BalancesTab } from './BalancesTab';
import { CountsTab } from './CountsTab';
import { MovementsTab } from './MovementsTab';

const TABS = {
  balances: BalancesTab,
  movements: MovementsTab,
  counts: CountsTab,
};

/** Route params: tab; critical, for the balances; product, for the movements. */
export function StockScreen({ route }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(route.params?.tab ?? 'balances');
  const Tab = TABS[tab];
  const tabs = Object.keys(TABS).map(value => ({
    value,
    label: t(`stock.tabs.${value}`),
  }));
  return (
    <Tab
      params={route.params ?? {}}
      tabBar={<TabBar tabs={tabs} value={tab} onChange={setTab} />}
    />
  );
}
