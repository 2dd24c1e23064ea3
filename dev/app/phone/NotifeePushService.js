import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { subscribeToNotices } from '@stowhood/mobile/src/live/notices';
import { AppState } from 'react-native';
import { InProcessPushService } from '../InProcessPushService.js';

const ANDROID_CHANNEL = { id: 'default', name: 'Stowhood', importance: AndroidImportance.HIGH };

function displayNotice({ id, topic, title, body, path }) {
  return notifee.displayNotification({
    title,
    body,
    data: { notice: JSON.stringify({ id, topic, title, body, path }) },
    android: { channelId: ANDROID_CHANNEL.id, pressAction: { id: 'default' } },
  });
}

/**
 * Shows live notices as system notifications while the app is in the background, for as long as the
 * OS lets its socket run. Create it at startup, as Notifee requires of its background handler.
 */
export class NotifeePushService extends InProcessPushService {
  constructor() {
    super();
    notifee.onForegroundEvent((event) => this.handleNotifeeEvent(event));
    notifee.onBackgroundEvent((event) => this.handleNotifeeEvent(event));
    subscribeToNotices((notice) => {
      if (AppState.currentState !== 'active') displayNotice(notice);
    });
  }

  async register() {
    await notifee.createChannel(ANDROID_CHANNEL);
    await notifee.requestPermission();
    await super.register();
  }

  async handleNotifeeEvent({ type, detail }) {
    if (type !== EventType.PRESS) return;
    this.deliverMessage({ ...JSON.parse(detail.notification.data.notice), isOpened: true });
  }
}
