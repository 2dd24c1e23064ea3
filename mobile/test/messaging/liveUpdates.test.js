import { InProcessPushService } from '@stowhood/dev/app/InProcessPushService.js';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { IDLE_TIMEOUT_MS } from '../../src/live/liveConnection';
import { BANNER_DELAY_MS } from '../../src/live/NoticeListener';
import { advanceTime } from '../support/renderApp';
import { createFakeChat, launchApp, listBubbleTexts, pressButton, THREAD_ROUTE } from './fakeChat';

const FIRST_BACKOFF_MS = 1000;

let chat;

beforeEach(() => {
  AppState.addEventListener.mockClear();
  chat = createFakeChat();
});

function receiveMessage(message) {
  return chat.sockets.at(-1).receiveEvent({ type: 'message_created', message });
}

async function setAppState(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await advanceTime();
}

function listMarkedSequences() {
  return chat.api.getRequests('POST /conversations/:id/read').map(({ body }) => body.sequence);
}

describe('in a conversation', () => {
  beforeEach(() => launchApp(chat));

  test('the token travels in the first frame and not in the URL', () => {
    const [socket] = chat.sockets;
    const [token] = chat.api.usersByToken.keys();

    socket.onopen();

    expect(socket.url).toBe('ws://api.test/live');
    expect(socket.send).toHaveBeenCalledWith(JSON.stringify({ token }));
  });

  test('a message that arrives twice shows once', async () => {
    const message = chat.storeMessage({ body: 'Live' });

    await receiveMessage(message);
    await receiveMessage(message);

    expect(listBubbleTexts()).toEqual(['Hello', 'Live']);
  });

  test('a gap in the sequence is filled', async () => {
    chat.storeMessage({ body: 'Missed' });

    await receiveMessage(chat.storeMessage({ body: 'Live' }));

    expect(listBubbleTexts()).toEqual(['Hello', 'Missed', 'Live']);
  });

  test('a slow refetch does not overwrite a newer live message', async () => {
    const responseDelayMs = 500;
    chat.api.setRoute(THREAD_ROUTE, () => {
      const page = { items: [...chat.api.tables.messages].reverse() };
      return new Promise((resolve) => setTimeout(resolve, responseDelayMs, page));
    });
    await chat.sockets[0].receiveEvent({ type: 'ready' });

    await receiveMessage(chat.storeMessage({ body: 'Live' }));
    await advanceTime(responseDelayMs);

    expect(listBubbleTexts()).toEqual(['Hello', 'Live']);
  });

  test('after a dropped connection the thread catches up', async () => {
    chat.sockets[0].onclose({ code: 1006 });
    chat.storeMessage({ body: 'Missed' });
    await advanceTime(FIRST_BACKOFF_MS);

    await chat.sockets[1].receiveEvent({ type: 'ready' });

    expect(listBubbleTexts()).toEqual(['Hello', 'Missed']);
  });

  test('an idle socket is replaced', async () => {
    await advanceTime(IDLE_TIMEOUT_MS + FIRST_BACKOFF_MS);

    expect(chat.sockets[0].close).toHaveBeenCalled();
    expect(chat.sockets).toHaveLength(2);
  });

  test.each([
    ['replaces its socket', 'background', 2],
    ['keeps its socket', 'inactive', 1],
  ])('the app %s on its return from the %s state', async (_outcome, state, expectedCount) => {
    await setAppState(state);
    await setAppState('active');

    expect(chat.sockets).toHaveLength(expectedCount);
  });

  test('an incoming message is marked as read', async () => {
    await receiveMessage(chat.storeMessage({ body: 'Live' }));
    await advanceTime();

    expect(listMarkedSequences()).toEqual([1, 2]);
  });

  test('a booking event that the other side read first is marked as read', async () => {
    const event = { senderId: null, bookingStatus: 'active', body: '', readAt: new Date() };

    await receiveMessage(chat.storeMessage(event));
    await advanceTime();

    expect(listMarkedSequences()).toEqual([1, 2]);
  });

  test('the other side’s read mark shows under the user’s message', async () => {
    await receiveMessage(chat.storeMessage({ body: 'Mine', senderId: chat.renter.id }));

    await chat.sockets[0].receiveEvent({
      type: 'messages_read',
      conversationId: chat.conversation.id,
      userId: chat.host.id,
      sequence: 2,
      readAt: new Date(),
    });

    expect(screen.getByText('Read')).toBeOnTheScreen();
  });

  test('its own messages raise no banner', async () => {
    await receiveMessage(chat.storeMessage({ body: 'Live' }));
    await advanceTime(BANNER_DELAY_MS);

    expect(screen.queryByLabelText('New notification')).toBeNull();
  });
});

describe('on another screen', () => {
  let pushService;

  beforeEach(() => {
    pushService = new InProcessPushService();
    return launchApp(chat, { path: 'inbox', pushService });
  });

  function buildNotice() {
    const path = `conversations/${chat.conversation.id}`;
    return { topic: 'bookings', title: 'New booking request', body: 'Answer soon.', path };
  }

  async function deliverPushMessage(fields) {
    act(() => pushService.deliverMessage({ ...buildNotice(), ...fields }));
    await advanceTime();
  }

  test('a message raises a banner that opens its conversation', async () => {
    await receiveMessage(chat.storeMessage({ body: 'Are you there?' }));
    await advanceTime(BANNER_DELAY_MS);

    await pressButton(/Are you there/);

    expect(listBubbleTexts()).toEqual(['Hello', 'Are you there?']);
  });

  test.each([
    ['before', 0],
    ['after', BANNER_DELAY_MS],
  ])('no banner covers its own screen when that opens %s the delay', async (_order, delayMs) => {
    await receiveMessage(chat.storeMessage({ body: 'Are you there?' }));
    await advanceTime(delayMs);

    await pressButton(/Dry garage/);
    await advanceTime(BANNER_DELAY_MS);

    expect(screen.queryByLabelText('New notification')).toBeNull();
  });

  test('a topic that is turned off raises no banner', async () => {
    chat.preference.banner = false;

    await receiveMessage(chat.storeMessage({ body: 'Are you there?' }));
    await advanceTime(BANNER_DELAY_MS);

    expect(screen.queryByLabelText('New notification')).toBeNull();
  });

  test('a push message refreshes the resources that it names', async () => {
    chat.storeMessage({ body: 'Pushed' });

    await deliverPushMessage({ resources: ['conversations'] });

    expect(screen.getByRole('tab', { name: 'Inbox, 2 unread' })).toBeOnTheScreen();
  });

  test('a push message that the user pressed opens its screen', async () => {
    await deliverPushMessage({ isOpened: true });

    expect(listBubbleTexts()).toEqual(['Hello']);
  });

  describe('a pressed row of the notification list', () => {
    beforeEach(async () => {
      const notification = { ...buildNotice(), id: 'notice-1', createdAt: new Date() };
      chat.api.setRoute('GET /notifications', () => ({ items: [notification] }));
      await pressButton('Notifications');
      await pressButton(/New booking request/);
    });

    test('opens its screen', () => {
      expect(listBubbleTexts()).toEqual(['Hello']);
    });

    test('is marked as read', () => {
      expect(chat.api.getRequests('POST /notifications/notice-1/read')).toHaveLength(1);
    });
  });
});
