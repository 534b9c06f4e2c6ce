import Bell from 'lucide-react-native/icons/bell';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Factory from 'lucide-react-native/icons/factory';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { colors, radii, spacing } from '../../theme';
import { formatTime } from '../../utils/dates';

const ICONS_BY_REF_TYPE = {
  maintenance_record: { icon: Wrench, tone: 'danger' },
  order: { icon: ClipboardList, tone: 'info' },
  product: { icon: TriangleAlert, tone: 'danger' },
  production_entry: { icon: ClipboardCheck, tone: 'warning' },
  purchase: { icon: Truck, tone: 'success' },
  subcontract: { icon: Repeat2, tone: 'success' },
  work_order: { icon: Factory, tone: 'danger' },
};

export function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const { title, body, read, refType, createdAt } = notification;
  const { icon = Bell, tone } = ICONS_BY_REF_TYPE[refType] ?? {};
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row align="flex-start">
        <IconCircle icon={icon} tone={read ? 'neutral' : tone} />
        <Column fill gap="none">
          <AppText variant={read ? 'body' : 'title'}>{title}</AppText>
          <AppText variant="caption" numberOfLines={4}>
            {body}
          </AppText>
          <Row gap="sm" style={styles.status}>
            {!read && (
              <View
                accessible
                role="img"
                aria-label={t('notifications.unread')}
                style={styles.dot}
              />
            )}
            <AppText variant="badge" color="textSecondary">
              {formatTime(createdAt)}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, marginBottom: -spacing.xs },
  status: { marginTop: spacing.xs },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
