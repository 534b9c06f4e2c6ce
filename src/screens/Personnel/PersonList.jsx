import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { SearchableList } from '../../components/SearchableList';
import { StatusChip } from '../../components/StatusChip';
import { usePersons } from '../../hooks/usePersonnel';
import { useSearch } from '../../hooks/useSearch';
import { joinParts } from '../../utils/format';

/** The EmptyState props of a list that has no person. */
export function useNoPersonsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: Users,
    badgeIcon: Plus,
    title: t('personnel.person.emptyTitle'),
    hint: t('personnel.person.emptyHint'),
    action: {
      label: t('personnel.person.create'),
      icon: Plus,
      onPress: () => navigation.navigate('PersonForm'),
    },
  };
}

export function PersonList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const query = usePersons({ search: search.term });
  const emptyState = useNoPersonsState();
  return (
    <SearchableList
      query={query}
      search={search}
      searchPlaceholder={t('personnel.person.search')}
      emptyState={emptyState}
      action={emptyState.action}
      renderItem={person => (
        <ListRow
          title={person.name}
          subtitle={joinParts(
            person.role,
            person.memberId && t('personnel.person.hasLogin'),
          )}
          leading={<Avatar name={person.name} />}
          trailing={
            !person.active && <StatusChip label={t('common.inactive')} />
          }
          hasChevron
          onPress={() => navigation.navigate('PersonForm', { person })}
        />
      )}
    />
  );
}
