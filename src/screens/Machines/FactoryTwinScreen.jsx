import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { FactoryGrid } from './FactoryGrid';

export function FactoryTwinScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('machines.twin.title')}
      subtitle={t('machines.twin.subtitle')}
    >
      <FactoryGrid />
    </Screen>
  );
}
