import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { StatusChip } from '../../components/StatusChip';
import { useRevokeInvite } from '../../hooks/useMembers';
import { spacing } from '../../theme';
import { formatTimestamp } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { describeRole } from '../../utils/permissions';

export function InviteList({ query, action }) {
  const { t } = useTranslation();
  const [inviteToRevoke, setInviteToRevoke] = useState(null);
  return (
    <>
      <PagedList
        query={query}
        variant="cards"
        emptyState={{
          icon: Mail,
          badgeIcon: Plus,
          title: t('members.noInvitesTitle'),
          hint: t('members.noInvitesHint'),
        }}
        action={action}
        renderItem={invite => (
          <InviteCard
            invite={invite}
            onRevoke={() => setInviteToRevoke(invite)}
          />
        )}
      />
      {inviteToRevoke && (
        <RevokeSheet
          invite={inviteToRevoke}
          onClose={() => setInviteToRevoke(null)}
        />
      )}
    </>
  );
}

function InviteCard({ invite, onRevoke }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <IconCircle icon={Mail} />
        <Column fill gap="none">
          <AppText variant="title">{invite.email}</AppText>
          <AppText variant="caption">
            {joinParts(describeRole(invite), formatTimestamp(invite.createdAt))}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row wrap style={styles.footer}>
        <StatusChip tone="warning" label={t('members.invitePending')} />
        <Button
          variant="dangerText"
          label={t('members.revoke')}
          onPress={onRevoke}
        />
      </Row>
    </Card>
  );
}

function RevokeSheet({ invite, onClose }) {
  const { t } = useTranslation();
  const save = useRevokeInvite(invite.id, {
    successMessage: t('members.revoked'),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('members.revoke')}
      message={t('members.revokeMessage', { email: invite.email })}
      confirmLabel={t('members.revoke')}
      isDestructive
      save={save}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between', marginVertical: -spacing.md },
});
