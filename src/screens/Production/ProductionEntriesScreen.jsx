import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { EntryList } from './EntryList';

/** Takes an optional workOrderId or cardId, with a subtitle that names it. */
export function ProductionEntriesScreen({ route }) {
  const { t } = useTranslation();
  const { subtitle, ...params } = route.params ?? {};
  return (
    <Screen title={t('production.entry.listTitle')} subtitle={subtitle}>
      <EntryList params={params} />
    </Screen>
  );
}
