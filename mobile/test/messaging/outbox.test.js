import { act, screen } from '@testing-library/react-native';
import { signOut } from '../../src/api/auth';
import { REQUEST_TIMEOUT_MS } from '../../src/api/client';
import { enqueueMessage } from '../../src/outbox/outboxStore';
import { HttpError } from '../fakeApi/HttpError';
import { advanceTime } from '../support/renderApp';
import {
  createFakeChat,
  launchApp,
  listBubbleTexts,
  pressButton,
  SEND_ROUTE,
  submitMessage,
} from './fakeChat';

const RECOVERY_MS = 5000;

let chat;

beforeEach(async () => {
  chat = createFakeChat();
  await launchApp(chat);
});

function listStoredBodies() {
  return chat.api.tables.messages.map(({ body }) => body);
}

test('messages written offline go out in order after reconnecting', async () => {
  chat.api.isReachable = false;
  await submitMessage('First');
  await submitMessage('Second');

  chat.api.isReachable = true;
  await advanceTime(RECOVERY_MS);
  await advanceTime();

  expect(listStoredBodies()).toEqual(['Hello', 'First', 'Second']);
});

test('a message whose reply was lost is stored and shown once', async () => {
  chat.api.failNextRequest(SEND_ROUTE, 'timeout');
  await submitMessage('Only once');
  chat.storeMessage({ ...chat.api.getRequests(SEND_ROUTE)[0].body, senderId: chat.renter.id });

  await advanceTime(REQUEST_TIMEOUT_MS);
  await advanceTime(RECOVERY_MS);

  expect(chat.api.getRequests(SEND_ROUTE)).toHaveLength(2);
  expect(listStoredBodies()).toEqual(['Hello', 'Only once']);
  expect(listBubbleTexts()).toEqual(['Hello', 'Only once']);
});

test('a refetch keeps a queued message', async () => {
  chat.api.failNextRequest(SEND_ROUTE, 'timeout');
  await submitMessage('Queued');
  chat.storeMessage({ body: 'Fetched' });

  await chat.sockets.at(-1).receiveEvent({ type: 'ready' });

  expect(listBubbleTexts()).toEqual(['Hello', 'Fetched', 'Queued']);
});

test('a rate-limited message is sent later', async () => {
  chat.api.failNextRequest(SEND_ROUTE, new HttpError(429));
  await submitMessage('Too fast');

  await advanceTime(RECOVERY_MS);

  expect(listStoredBodies()).toEqual(['Hello', 'Too fast']);
});

test('a photo whose file is gone is marked as not sent', async () => {
  chat.files.findFileUri = async () => null;

  act(() => enqueueMessage(chat.conversation.id, { localPhoto: { fileName: 'missing' } }));
  await advanceTime();

  expect(screen.getByRole('alert')).toHaveTextContent(/no longer on your phone/);
});

describe('a refused message', () => {
  beforeEach(async () => {
    chat.api.failNextRequest(SEND_ROUTE, new HttpError(422, { message: 'That was refused.' }));
    await submitMessage('Refused');
  });

  test('is marked with the reason', () => {
    expect(screen.getByText('Not sent. That was refused.')).toBeOnTheScreen();
  });

  test('does not block the next one', async () => {
    await submitMessage('Next');

    expect(listStoredBodies()).toEqual(['Hello', 'Next']);
  });

  test('can be retried', async () => {
    await pressButton('Retry');

    expect(listStoredBodies()).toEqual(['Hello', 'Refused']);
  });

  test('can be deleted', async () => {
    await pressButton('Delete');

    expect(listBubbleTexts()).toEqual(['Hello']);
  });
});

describe('after a 401, an unsent message', () => {
  beforeEach(async () => {
    chat.api.failNextRequest(SEND_ROUTE, new HttpError(401));
    await submitMessage('Waiting');
    screen.unmount();
  });

  test('goes out when the same user signs in', async () => {
    await launchApp(chat);

    expect(listStoredBodies()).toEqual(['Hello', 'Waiting']);
  });

  test('is neither sent by nor shown to another user', async () => {
    await launchApp(chat, { user: chat.host });

    expect(listStoredBodies()).toEqual(['Hello']);
    expect(listBubbleTexts()).toEqual(['Hello']);
  });
});

test('signing out erases unsent photos', async () => {
  await act(signOut);

  expect(chat.files.deleteStore).toHaveBeenCalled();
});
