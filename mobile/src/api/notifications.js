import { useQuery, useQueryClient } from '@tanstack/react-query';
import { showToast } from '../components/overlay/Toast';
import { sendRequest } from './client';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const PREFERENCES_URL = '/notifications/preferences';
const PREFERENCES_QUERY = {
  queryKey: ['notificationPreferences'],
  queryFn: ({ signal }) => sendRequest({ url: PREFERENCES_URL, signal }),
};

export function useNotifications() {
  return usePagedQuery({ queryKey: ['notifications', 'list'], url: '/notifications' });
}

export function useUnreadNotificationCount() {
  const { data } = useApiQuery({
    queryKey: ['notifications', 'unread-count'],
    url: '/notifications/unread-count',
  });
  return data?.count ?? 0;
}

/** Variables: a notification's id. */
export function useMarkNotificationRead() {
  return useApiMutation({
    buildRequest: (id) => ({ method: 'POST', url: `/notifications/${id}/read` }),
    invalidates: ['notifications'],
  });
}

/** Variables: `{ path }` for the notifications that link to it, or `{}` for all. */
export function useMarkNotificationsRead() {
  return useApiMutation({
    buildRequest: (data) => ({ method: 'POST', url: '/notifications/read', data }),
    invalidates: ['notifications'],
  });
}

export function useNotificationPreferences() {
  return useQuery(PREFERENCES_QUERY);
}

export async function isBannerEnabled(queryClient, topic) {
  const { items } = await queryClient.ensureQueryData(PREFERENCES_QUERY);
  return items.find((preference) => preference.topic === topic)?.banner ?? true;
}

/** Variables: `{ topic, channel, isEnabled }`. The switch moves at once, and back on a failure. */
export function useUpdateNotificationPreference() {
  const queryClient = useQueryClient();
  const { queryKey } = PREFERENCES_QUERY;

  async function showPreference({ topic, channel, isEnabled }) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, ({ items }) => ({
      items: items.map((item) => (item.topic === topic ? { ...item, [channel]: isEnabled } : item)),
    }));
  }

  return useApiMutation({
    buildRequest: ({ topic, channel, isEnabled }) => ({
      method: 'PATCH',
      url: PREFERENCES_URL,
      data: { topic, [channel]: isEnabled },
    }),
    scope: { id: 'notificationPreferences' },
    onMutate: showPreference,
    onError(error, change) {
      showPreference({ ...change, isEnabled: !change.isEnabled });
      showToast(error.message, { tone: 'bad' });
    },
  });
}
