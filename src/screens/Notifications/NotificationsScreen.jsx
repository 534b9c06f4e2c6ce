import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useHome } from '../../hooks/useHome';
import {
  useMarkAllRead,
  useNotifications,
  useOpenNotification,
} from '../../hooks/useNotifications';
import { formatDay, toBusinessDate } from '../../utils/dates';
import { formatUnreadCount } from './formatUnreadCount';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const query = useNotifications();
  const unreadCount = useHome().data?.unreadCount ?? 0;
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();

  function renderNotification(notification, index) {
    const day = toBusinessDate(notification.createdAt);
    const previous = query.data[index - 1];
    const isFirstOfDay =
      !previous || toBusinessDate(previous.createdAt) !== day;
    const card = (
      <NotificationCard
        notification={notification}
        onPress={() => openNotification(notification)}
      />
    );
    return isFirstOfDay ? (
      <Section title={formatDay(day)}>{card}</Section>
    ) : (
      card
    );
  }

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={
        unreadCount > 0 &&
        t('notifications.unreadCount', {
          unreadCount: formatUnreadCount(unreadCount),
        })
      }
    >
      <PagedList
        query={query}
        variant="cards"
        emptyState={{
          icon: Bell,
          badgeIcon: Check,
          title: t('notifications.emptyTitle'),
          hint: t('notifications.emptyHint'),
        }}
        renderItem={renderNotification}
      />
      {unreadCount > 0 && query.data && (
        <Footer>
          <Button
            fill
            variant="secondary"
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            isLoading={markAllRead.isPending}
            onPress={markAllRead.submit}
          />
        </Footer>
      )}
    </Screen>
  );
}
