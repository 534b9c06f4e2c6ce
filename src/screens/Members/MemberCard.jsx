import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { StatusChip } from '../../components/StatusChip';
import { describeRole } from '../../utils/permissions';

export function MemberCard({ member }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="lg">
        <Avatar
          name={member.name}
          size={56}
          background="brand"
          color="onBrand"
        />
        <Column fill gap="xs">
          <AppText variant="heading">{member.name}</AppText>
          <AppText variant="caption" numberOfLines={2}>
            {member.email}
          </AppText>
          {member.active ? (
            <AppText variant="label" color="info">
              {describeRole(member)}
            </AppText>
          ) : (
            <Row>
              <StatusChip label={t('common.inactive')} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
