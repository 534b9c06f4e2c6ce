import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { usePersonLookup } from '../../hooks/useLookups';
import { Avatar } from '../Avatar';
import { PickerField } from '../forms/PickerField';
import { OptionRow } from '../OptionRow';
import { SearchSheet } from './SearchSheet';

/** A form field that holds a person. */
export function PersonField(props) {
  const { t } = useTranslation();
  return (
    <PickerField
      icon={User}
      renderPicker={({ title, value, onSelect, onClose }) => (
        <SearchSheet
          title={title}
          useLookup={usePersonLookup}
          emptyState={{ icon: User, title: t('pickers.noPersons') }}
          onClose={onClose}
          renderItem={person => (
            <OptionRow
              isSelected={person.id === value?.id}
              leading={<Avatar name={person.name} />}
              title={person.name}
              onPress={() => onSelect(person)}
            />
          )}
        />
      )}
      {...props}
    />
  );
}
