import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TabBar } from '../../components/TabBar';
import { usePendingInvites } from '../../hooks/useMembers';
import { InviteList } from './InviteList';
import { MemberList } from './MemberList';

export function MembersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'team';
  const invites = usePendingInvites();
  const action = {
    label: t('members.invite'),
    icon: UserPlus,
    onPress: () => navigation.navigate('InviteForm'),
  };
  const tabs = [
    { value: 'team', label: t('members.team') },
    {
      value: 'invites',
      label: t('members.invites'),
      count: invites.data?.length,
    },
  ];
  return (
    <Screen
      title={t('members.title')}
      tabBar={
        <TabBar
          tabs={tabs}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      }
    >
      {tab === 'team' ? (
        <MemberList action={action} />
      ) : (
        <InviteList query={invites} action={action} />
      )}
    </Screen>
  );
}
