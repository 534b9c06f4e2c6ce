import Building2 from 'lucide-react-native/icons/building-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAcceptInvite, useDeclineInvite } from '../../hooks/useSession';
import { colors } from '../../theme';
import { describeModules } from '../../utils/permissions';
import { MemberNameField } from './MemberNameField';

/** Shows an invite, and accepts or declines it. */
export function JoinForm({ invite, memberName = '', onDecline }) {
  const { t } = useTranslation();
  const [isDeclining, setIsDeclining] = useState(false);
  const form = useForm({ defaultValues: { name: memberName } });
  const acceptance = useAcceptInvite(invite.id, { form });
  const refusal = useDeclineInvite(invite.id, {
    successMessage: t('auth.declined'),
    onSuccess: onDecline,
  });
  return (
    <Column gap="lg">
      <Panel>
        <Row>
          <Building2 size={32} strokeWidth={1.6} color={colors.brand} />
          <Column fill gap="none">
            <AppText variant="heading">{invite.companyName}</AppText>
            <AppText variant="caption">{describeModules(invite)}</AppText>
          </Column>
        </Row>
      </Panel>
      <MemberNameField
        control={form.control}
        onSubmitEditing={acceptance.submit}
      />
      <Column gap="xs">
        <Button
          label={t('auth.join')}
          isLoading={acceptance.isPending}
          onPress={acceptance.submit}
        />
        <Button
          variant="dangerText"
          label={t('auth.decline')}
          onPress={() => setIsDeclining(true)}
        />
      </Column>
      {isDeclining && (
        <ConfirmSheet
          title={t('auth.decline')}
          message={t('auth.declineMessage', {
            companyName: invite.companyName,
          })}
          confirmLabel={t('auth.decline')}
          isDestructive
          save={refusal}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Column>
  );
}
