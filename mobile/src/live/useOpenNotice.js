import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMarkNotificationRead } from '../api/notifications';
import { showToast } from '../components/overlay/Toast';

/** Returns `openNotice({ path, id? })`, which opens its screen and marks it as read. */
export function useOpenNotice() {
  const linkTo = useLinkTo();
  const { mutate: markRead } = useMarkNotificationRead();

  return useCallback(
    ({ id, path }) => {
      if (id) markRead(id);
      try {
        linkTo(`/${path}`);
      } catch {
        // A newer server can link to a screen that this version of the app lacks.
        showToast('Update Stowhood to open this.', { tone: 'info' });
      }
    },
    [linkTo, markRead],
  );
}
