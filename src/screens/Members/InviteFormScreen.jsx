import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmailField } from '../../components/forms/EmailField';
import { FormContent } from '../../components/forms/FormContent';
import { Screen } from '../../components/Screen';
import { useCreateInvite } from '../../hooks/useMembers';
import { PermissionFields } from './PermissionFields';

export function InviteFormScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      email: '',
      modules: [],
      isAdmin: false,
      canApprove: false,
    },
  });
  const save = useCreateInvite({
    form,
    successMessage: t('members.inviteSent'),
    onSuccess: () => navigation.popTo('Members', { tab: 'invites' }),
  });
  return (
    <Screen title={t('members.inviteTitle')}>
      <FormContent
        form={form}
        save={save}
        submitLabel={t('members.sendInvite')}
      >
        <Card>
          <EmailField control={form.control} hint={t('members.inviteHint')} />
        </Card>
        <PermissionFields form={form} />
      </FormContent>
    </Screen>
  );
}
