import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/forms/FormContent';
import { FreshQueryContent } from '../../components/FreshQueryContent';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAccess } from '../../hooks/useAccess';
import {
  useMember,
  useSavePermissions,
  useUpdateMember,
} from '../../hooks/useMembers';
import { MemberCard } from './MemberCard';
import { PermissionFields } from './PermissionFields';

export function MemberFormScreen({ route }) {
  const { t } = useTranslation();
  const query = useMember(route.params.id);
  return (
    <Screen title={t('members.permissions')}>
      <FreshQueryContent query={query}>
        {member =>
          member.isLastAdmin ? (
            <LastAdminDetail member={member} />
          ) : (
            <MemberForm member={member} />
          )
        }
      </FreshQueryContent>
    </Screen>
  );
}

/** The company's only admin has no permission that could be changed. */
function LastAdminDetail({ member }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <MemberCard member={member} />
      <Notice
        title={t('members.lastAdminTitle')}
        description={t('members.lastAdminHint')}
      />
    </ScrollContent>
  );
}

function MemberForm({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { modules, isAdmin, canApprove } = member;
  const isOwnMembership = useAccess().member.id === member.id;
  const form = useForm({ defaultValues: { modules, isAdmin, canApprove } });
  const save = useSavePermissions(member.id, {
    form,
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormContent
      form={form}
      save={save}
      extraButton={
        !isOwnMembership && (
          <ActivationButton
            member={member}
            onSaved={() => navigation.goBack()}
          />
        )
      }
    >
      <MemberCard member={member} />
      <PermissionFields form={form} />
    </FormContent>
  );
}

/** Deactivates an active member, or activates an inactive one, after asking. */
function ActivationButton({ member, onSaved }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { active, name } = member;
  const label = t(active ? 'members.deactivate' : 'members.activate');
  const save = useUpdateMember(member.id, {
    successMessage: t(active ? 'members.deactivated' : 'members.activated'),
    onSuccess: () => {
      setIsConfirming(false);
      onSaved();
    },
  });
  return (
    <>
      <Button
        fill
        variant="secondary"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={label}
          message={t(
            active ? 'members.deactivateMessage' : 'members.activateMessage',
            { name },
          )}
          confirmLabel={label}
          isDestructive={active}
          save={save}
          onConfirm={() => save.submit({ active: !active })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
