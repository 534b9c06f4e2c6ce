import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TabBar } from '../../components/TabBar';
import { useAccess } from '../../hooks/useAccess';
import { SuggestionList } from './SuggestionList';

const METHODS = [
  { value: 'work_order', module: 'production' },
  { value: 'subcontract', module: 'subcontracting' },
  { value: 'purchase', module: 'purchasing' },
];

/** What is short, with one tab for each of the member's modules that can cover it. */
export function PlanningScreen() {
  const { t } = useTranslation();
  const { hasModule } = useAccess();
  const tabs = METHODS.filter(({ module }) => hasModule(module)).map(
    ({ value, module }) => ({
      value,
      label: t(`modules.${module}`),
    }),
  );
  const [method, setMethod] = useState(tabs[0].value);
  return (
    <Screen
      title={t('planning.suggestions')}
      subtitle={t('planning.subtitle')}
      tabBar={
        tabs.length > 1 && (
          <TabBar tabs={tabs} value={method} onChange={setMethod} />
        )
      }
    >
      <SuggestionList key={method} method={method} />
    </Screen>
  );
}
