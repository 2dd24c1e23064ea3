import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { installFakeWebSocket } from './installFakeWebSocket';

export const SEND_ROUTE = 'POST /conversations/:id/messages';
export const THREAD_ROUTE = 'GET /conversations/:id/messages';

/** A fake API with one conversation in which the host has said "Hello". The user is the renter. */
export function createFakeChat() {
  const api = installFakeApi();
  const renter = api.createUser();
  const host = api.createUser({ displayName: 'Maya Ortiz' });
  const conversation = api.insertRow('conversations', {
    renterId: renter.id,
    hostId: host.id,
    role: 'renter',
    counterpart: host,
    listing: { title: 'Dry garage', status: 'active', monthlyPriceCents: 10_000 },
    lastMessage: { senderId: host.id, preview: 'Hello' },
    lastMessageAt: new Date().toISOString(),
  });
  const preference = { topic: 'messages', banner: true, email: true };

  function storeMessage(fields) {
    return api.insertRow('messages', {
      conversationId: conversation.id,
      sequence: api.tables.messages.length + 1,
      senderId: host.id,
      sentAt: new Date().toISOString(),
      reactions: [],
      ...fields,
    });
  }

  api.setRoute('GET /conversations/unread-count', () => ({
    count: api.tables.messages.filter(({ senderId }) => senderId === host.id).length,
  }));
  api.setRoute('GET /conversations/:id', () => conversation);
  api.setRoute('POST /conversations/:id/read', () => ({}));
  api.setRoute('GET /notifications/preferences', () => ({ items: [preference] }));

  return {
    api,
    host,
    renter,
    conversation,
    preference,
    storeMessage,
    greeting: storeMessage({ body: 'Hello' }),
    sockets: installFakeWebSocket(),
    files: { deleteStore: jest.fn() },
  };
}

/** Launches the app from a link to `path`, which defaults to the conversation. */
export async function launchApp(chat, options = {}) {
  const {
    path = `conversations/${chat.conversation.id}`,
    user = chat.renter,
    pushService,
  } = options;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`stowhood://${path}`);
  await renderApp({
    api: chat.api,
    user,
    platform: { pushService, openFileStore: () => chat.files },
  });
  await advanceTime(100);
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  // One step applies the press, and the next runs the effects that it caused.
  await advanceTime();
  await advanceTime();
}

export function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export async function submitMessage(text) {
  typeMessage(text);
  await pressButton('Send');
}

/** The text of each bubble on screen, oldest first. */
export function listBubbleTexts() {
  const bubbles = screen.queryAllByLabelText(/[AP]M: /);
  return bubbles.map(({ props }) => props['aria-label'].split('M: ')[1]).reverse();
}
