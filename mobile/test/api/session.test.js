import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { signOut } from '../../src/api/auth';
import { sendRequest } from '../../src/api/client';
import { createUserStore } from '../../src/session/createUserStore';
import { getSessionToken, startSession } from '../../src/session/sessionStore';
import { tokenStore } from '../../src/platform/tokenStore';
import { HttpError } from '../fakeApi/HttpError';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { advanceTime, renderApp } from '../support/renderApp';

const useDraftStore = createUserStore('testDraft', () => ({ text: '' }));

let api;
let user;

beforeEach(async () => {
  api = installFakeApi();
  user = api.createUser();
  await renderApp({ api, user });
  useDraftStore.setState({ text: 'Unsent' });
});

function receiveUnauthorizedResponse() {
  api.failNextRequest('GET /me', new HttpError(401));
  return act(() => expect(sendRequest({ url: '/me' })).rejects.toMatchObject({ status: 401 }));
}

async function signInAs(nextUser) {
  await act(() => startSession({ token: api.createToken(nextUser), user: nextUser }));
  await advanceTime();
}

test('a 401 clears the token', async () => {
  await receiveUnauthorizedResponse();

  expect(await tokenStore.read()).toBeNull();
});

test('a 401 returns to Welcome', async () => {
  await receiveUnauthorizedResponse();

  expect(await screen.findByText('Storage next door.')).toBeOnTheScreen();
});

test('stored data waits for the same user after a 401', async () => {
  await receiveUnauthorizedResponse();

  await signInAs(user);

  expect(useDraftStore.getState().text).toBe('Unsent');
});

test('a store that is created after sign-in starts from its stored data', async () => {
  await receiveUnauthorizedResponse();
  await signInAs(user);

  const useLazyStore = createUserStore('testDraft', () => ({ text: '' }));

  expect(useLazyStore.getState().text).toBe('Unsent');
});

test('stored data is hidden from another user after a 401', async () => {
  await receiveUnauthorizedResponse();

  await signInAs(api.createUser());

  expect(useDraftStore.getState().text).toBe('');
});

test('a late 401 for an earlier token leaves the new session alone', async () => {
  let rejectRequest;
  api.setRoute('GET /slow', () => new Promise((_resolve, reject) => (rejectRequest = reject)));
  const slowRequest = sendRequest({ url: '/slow' });
  await signInAs(api.createUser());

  rejectRequest(new HttpError(401));
  await expect(slowRequest).rejects.toMatchObject({ status: 401 });

  expect(getSessionToken()).not.toBeNull();
});

test('signing out revokes the token', async () => {
  await act(signOut);

  expect(api.usersByToken.size).toBe(0);
});

describe('signing out offline', () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

  beforeEach(async () => {
    clearDiskCache.mockClear();
    api.isReachable = false;
    await act(signOut);
    await advanceTime(5000);
  });

  test('erases the data of the user', async () => {
    const keys = await AsyncStorage.getAllKeys();

    expect(keys.filter((key) => key.includes(user.id))).toEqual([]);
  });

  test('erases the cached photos', () => {
    expect(clearDiskCache).toHaveBeenCalledTimes(1);
  });

  test('clears the token', async () => {
    expect(await tokenStore.read()).toBeNull();
  });
});
