import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { usePersonLookup } from '../../hooks/useLookups';
import { PickerField } from '../forms/PickerField';
import { ListRow } from '../ListRow';
import { SearchSheet } from './SearchSheet';

/** A form field that holds a person. */
export function PersonField(props) {
  const { t } = useTranslation();
  return (
    <PickerField
      icon={User}
      renderPicker={({ title, onSelect, onClose }) => (
        <SearchSheet
          title={title}
          useLookup={usePersonLookup}
          emptyState={{ icon: User, title: t('pickers.noPersons') }}
          onClose={onClose}
          renderItem={person => (
            <ListRow title={person.name} onPress={() => onSelect(person)} />
          )}
        />
      )}
      {...props}
    />
  );
}
