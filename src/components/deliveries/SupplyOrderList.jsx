import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../FilterChips';
import { SearchableList } from '../SearchableList';

/**
 * The SearchableList of purchases or subcontracts.
 *
 * @param props.dueFilter { label, value, onChange } of the "due only" chip, if it applies.
 * @param props.formRoute The screen that the button labelled createLabel opens.
 */
export function SupplyOrderList({
  dueFilter,
  emptyState,
  createLabel,
  formRoute,
  ...listProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SearchableList
      variant="cards"
      chips={
        dueFilter && (
          <FilterChips
            options={[
              { value: false, label: t('common.all') },
              { value: true, label: dueFilter.label },
            ]}
            value={dueFilter.value}
            onChange={dueFilter.onChange}
          />
        )
      }
      isFiltered={dueFilter?.value}
      emptyState={{ badgeIcon: Plus, ...emptyState }}
      action={{
        label: createLabel,
        onPress: () => navigation.navigate(formRoute),
      }}
      {...listProps}
    />
  );
}
