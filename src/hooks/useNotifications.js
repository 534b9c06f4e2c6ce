import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../api/notifications';
import { invalidateResources } from '../api/queryClient';
import { usePagedQuery } from './useApiQuery';
import { useOpenRecord } from './useOpenRecord';
import { useSave } from './useSave';

export function useNotifications() {
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: listNotifications,
  });
}

export function useMarkAllRead(options) {
  return useSave(markAllNotificationsRead, options);
}

/** Returns a function that opens a notification's record. Offline, it stays unread. */
export function useOpenNotification() {
  const queryClient = useQueryClient();
  const getOpenHandler = useOpenRecord();
  const markRead = useMutation({
    mutationFn: markNotificationRead,
    onSuccess: () => invalidateResources(queryClient, ['notifications']),
  });

  return function openNotification({ id, read, refType, refId }) {
    if (!read) {
      markRead.mutate(id);
    }
    getOpenHandler(refType, refId)?.();
  };
}
