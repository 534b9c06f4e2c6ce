import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useCheckInvites, useCreateCompany } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { selectInvites, useSessionStore } from '../../store/sessionStore';
import { DeleteUserSheet } from '../Profile/DeleteUserSheet';
import { AuthLayout } from './AuthLayout';
import { CompanyFields, useCompanyForm } from './CompanyFields';
import { JoinForm } from './JoinForm';

/** For a user without a company: Join if they are invited, or else company setup. */
export function OnboardingScreen() {
  const { t } = useTranslation();
  const invites = useSessionStore(selectInvites);
  const [prefersOwnCompany, setPrefersOwnCompany] = useState(false);
  const isJoining = invites.length > 0 && !prefersOwnCompany;
  return (
    <AuthLayout
      isCompact
      title={t(isJoining ? 'auth.joinTitle' : 'auth.setupTitle')}
      hint={t(isJoining ? 'auth.joinHint' : 'auth.setupHint')}
    >
      {isJoining ? <InviteChoice invites={invites} /> : <CompanySetupForm />}
      {invites.length > 0 ? (
        <Button
          variant="secondary"
          label={t(isJoining ? 'auth.createOwnCompany' : 'auth.showInvites')}
          onPress={() => setPrefersOwnCompany(isJoining)}
        />
      ) : (
        <InviteCheck />
      )}
      <Divider />
      <AccountActions />
    </AuthLayout>
  );
}

function InviteChoice({ invites }) {
  const [inviteId, setInviteId] = useState(null);
  const invite = invites.find(({ id }) => id === inviteId) ?? invites[0];
  return (
    <>
      {invites.length > 1 && (
        <ChipRow>
          {invites.map(({ id, companyName }) => (
            <Chip
              key={id}
              label={companyName}
              isSelected={id === invite.id}
              onPress={() => setInviteId(id)}
            />
          ))}
        </ChipRow>
      )}
      <JoinForm key={invite.id} invite={invite} />
    </>
  );
}

function CompanySetupForm() {
  const { t } = useTranslation();
  const form = useCompanyForm();
  const save = useCreateCompany({ form });
  return (
    <>
      <CompanyFields form={form} onSubmit={save.submit} />
      <Button
        label={t('auth.createCompany')}
        isLoading={save.isPending}
        onPress={save.submit}
      />
    </>
  );
}

function InviteCheck() {
  const { t } = useTranslation();
  const email = useSessionStore(session => session.profile?.email);
  const check = useCheckInvites();
  return (
    <Notice
      title={t(check.result ? 'auth.noInvites' : 'auth.invitedQuestion')}
      description={t('auth.invitedHint', { email })}
      action={{
        label: t('auth.checkInvites'),
        isLoading: check.isPending,
        onPress: check.submit,
      }}
    />
  );
}

function AccountActions() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Row wrap style={styles.actions}>
      <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
      <Button
        variant="dangerText"
        label={t('profile.delete')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteUserSheet onClose={() => setIsDeleting(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between', marginTop: -8 },
});
