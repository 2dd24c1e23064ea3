import { isRunningInExpoGo } from 'expo';
import { InProcessPushService } from '../InProcessPushService.js';

export function createPushService() {
  if (isRunningInExpoGo()) return new InProcessPushService();

  // Loaded here, because importing Notifee throws in Expo Go, which lacks its native module.
  const { NotifeePushService } = require('./NotifeePushService.js');
  return new NotifeePushService();
}
