import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useAccess } from '../../hooks/useAccess';
import { switchCompany } from '../../hooks/useSession';
import {
  selectInvites,
  selectMembers,
  useSessionStore,
} from '../../store/sessionStore';
import { colors, sizes } from '../../theme';
import { describeRole } from '../../utils/permissions';

/** The user's companies, their pending invites, and the way to a new company. */
export function CompanySheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useAccess();
  const members = useSessionStore(selectMembers);
  const invites = useSessionStore(selectInvites);

  function openRoute(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Sheet title={t('profile.companies')} layout="rows" onClose={onClose}>
      {members.map(member => {
        const isCurrent = member.companyId === company?.id;
        return (
          <ListRow
            key={member.id}
            role="radio"
            aria-checked={isCurrent}
            title={member.company.name}
            subtitle={describeRole(member)}
            leading={
              <IconCircle
                icon={Building2}
                tone={isCurrent ? 'info' : 'neutral'}
              />
            }
            trailing={
              isCurrent && <Check size={sizes.icon} color={colors.info} />
            }
            onPress={() => {
              onClose();
              switchCompany(member.companyId);
            }}
          />
        );
      })}
      {invites.map(invite => (
        <ListRow
          key={invite.id}
          title={invite.companyName}
          subtitle={t('profile.pendingInvite')}
          leading={<IconCircle icon={MailOpen} tone="warning" />}
          hasChevron
          onPress={() => openRoute('Join', { invite })}
        />
      ))}
      <ListRow
        title={t('profile.createCompany')}
        titleColor="info"
        leading={<IconCircle icon={Plus} />}
        onPress={() => openRoute('CompanyForm')}
      />
    </Sheet>
  );
}
