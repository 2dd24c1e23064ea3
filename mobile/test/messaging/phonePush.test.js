import { InProcessPushService } from '@stowhood/dev/app/InProcessPushService.js';
import { createPushService } from '@stowhood/dev/app/phone/createPushService.js';
import { QueryClient } from '@tanstack/react-query';
import { isRunningInExpoGo } from 'expo';
import { AppState } from 'react-native';
import { announceEvent } from '../../src/live/notices';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

const NOTIFICATION = {
  id: '1',
  topic: 'bookings',
  title: 'Booked',
  body: 'Enjoy.',
  path: 'rentals/1',
};

test('in Expo Go, the phone entry’s PushService registers without Notifee', async () => {
  jest.doMock('@notifee/react-native', () => {
    throw new Error('Notifee native module not found.');
  });
  isRunningInExpoGo.mockReturnValue(true);
  const pushService = createPushService();

  await pushService.register();

  expect(pushService.isRegistered).toBe(true);
});

test('a message that arrives before registration is delivered after it', async () => {
  const pushService = new InProcessPushService();
  const handleMessage = jest.fn();
  pushService.deliverMessage(NOTIFICATION);

  pushService.onMessage(handleMessage);
  await pushService.register();

  expect(handleMessage.mock.calls).toEqual([[NOTIFICATION]]);
});

test('in a development build, pressing a Notifee notification delivers its notice', async () => {
  const notifee = {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  };
  const { EventType } = jest.requireActual('@notifee/react-native/dist/types/Notification');
  jest.doMock('@notifee/react-native', () => ({
    ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
    __esModule: true,
    default: notifee,
    EventType,
  }));
  isRunningInExpoGo.mockReturnValue(false);
  const pushService = createPushService();
  const handleMessage = jest.fn();
  pushService.onMessage(handleMessage);
  await pushService.register();
  const queryClient = new QueryClient();
  queryClient.setQueryData(['notificationPreferences'], { items: [] });
  AppState.currentState = 'background';

  await announceEvent(queryClient, { notification: NOTIFICATION });
  const [notification] = notifee.displayNotification.mock.lastCall;
  const [handleNotifeeEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleNotifeeEvent({ type: EventType.PRESS, detail: { notification } });

  expect(handleMessage).toHaveBeenCalledWith({ ...NOTIFICATION, isOpened: true });
});
