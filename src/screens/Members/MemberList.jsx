import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { SearchableList } from '../../components/SearchableList';
import { StatusChip } from '../../components/StatusChip';
import { useAccess } from '../../hooks/useAccess';
import { useMembers } from '../../hooks/useMembers';
import { useSearch } from '../../hooks/useSearch';
import { describeRole } from '../../utils/permissions';

export function MemberList({ action }) {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useMembers({ search: search.term });
  return (
    <SearchableList
      query={query}
      search={search}
      searchPlaceholder={t('members.search')}
      // The admin is always listed, so only a search can empty the list.
      isFiltered
      action={action}
      renderItem={member => <MemberRow member={member} />}
    />
  );
}

function MemberRow({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnMembership = useAccess().member.id === member.id;
  return (
    <ListRow
      title={member.name}
      titleColor={member.active ? 'text' : 'textSecondary'}
      subtitle={describeRole(member)}
      leading={<Avatar name={member.name} />}
      trailing={
        isOwnMembership ? (
          <StatusChip tone="info" label={t('members.you')} />
        ) : (
          !member.active && <StatusChip label={t('common.inactive')} />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('MemberForm', { id: member.id })}
    />
  );
}
