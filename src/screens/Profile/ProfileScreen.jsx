import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { HeaderButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAccess } from '../../hooks/useAccess';
import { useSignOut } from '../../hooks/useSignOut';
import { MemberCard } from '../Members/MemberCard';
import { CompanySheet } from './CompanySheet';
import { DeleteUserSheet } from './DeleteUserSheet';
import { RenameSheet } from './RenameSheet';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { member, company, isAdmin } = useAccess();
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Screen
      title={t('profile.title')}
      actions={
        <HeaderButton
          icon={Pencil}
          label={t('profile.editName')}
          onPress={() => setOpenSheet('rename')}
        />
      }
    >
      <ScrollContent>
        <MemberCard member={member} />
        <Section title={t('profile.company')}>
          <RowGroup>
            {isAdmin && (
              <ListRow
                title={t('members.title')}
                subtitle={t('profile.membersHint')}
                leading={<IconCircle icon={Users} />}
                hasChevron
                onPress={() => navigation.navigate('Members')}
              />
            )}
            {isAdmin && (
              <ListRow
                title={t('profile.settings')}
                subtitle={t('profile.settingsHint')}
                leading={<IconCircle icon={Settings} />}
                hasChevron
                onPress={() => navigation.navigate('CompanySettings')}
              />
            )}
            <ListRow
              title={t('profile.switchCompany')}
              subtitle={company.name}
              leading={<IconCircle icon={ArrowLeftRight} />}
              hasChevron
              onPress={() => setOpenSheet('company')}
            />
          </RowGroup>
        </Section>
        <Section title={t('profile.account')}>
          <RowGroup>
            <ListRow
              title={t('auth.signOut')}
              leading={<IconCircle icon={LogOut} />}
              onPress={() => setOpenSheet('signOut')}
            />
            <ListRow
              title={t('profile.delete')}
              titleColor="danger"
              leading={<IconCircle icon={Trash2} tone="danger" />}
              onPress={() => setOpenSheet('delete')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
      {openSheet === 'rename' && (
        <RenameSheet name={member.name} onClose={closeSheet} />
      )}
      {openSheet === 'company' && <CompanySheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteUserSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('auth.signOut')}
          message={t('profile.signOutMessage')}
          confirmLabel={t('auth.signOut')}
          onConfirm={signOut}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
