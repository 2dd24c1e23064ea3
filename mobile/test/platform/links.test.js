import { buildAppPath, APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import { navigationRef } from '../../src/navigation/linking';
import { startSession } from '../../src/session/sessionStore';
import { HttpError } from '../fakeApi/HttpError';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { advanceTime, renderApp } from '../support/renderApp';

// The hosted page stays open.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: () => new Promise(() => {}) }));

const ID = 'record-1';
const EXPECTED_ROUTES = {
  account: { name: 'Account' },
  claim: { name: 'ClaimDetail', params: { claimId: ID } },
  conversation: { name: 'Conversation', params: { conversationId: ID } },
  earnings: { name: 'Earnings' },
  myListings: { name: 'MyListings' },
  notifications: { name: 'Notifications' },
  notificationSettings: { name: 'NotificationSettings' },
  paymentMethods: { name: 'PaymentMethods' },
  rental: { name: 'RentalDetail', params: { bookingId: ID } },
  signInSecurity: { name: 'SignInSecurity' },
  verification: { name: 'Verification' },
};

let api;
let user;

beforeEach(() => {
  api = installFakeApi();
  user = api.createUser();
});

function setLaunchPath(path) {
  Linking.getInitialURL.mockResolvedValue(`stowhood://${path}`);
}

async function receiveLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url: `stowhood://${path}` }));
  await advanceTime();
}

async function signIn() {
  await act(() => startSession({ token: api.createToken(user), user }));
  await advanceTime();
}

describe.each(Object.keys(APP_PATH_PATTERNS))('the backend’s %s link', (linkName) => {
  beforeEach(() => setLaunchPath(buildAppPath(linkName, ID)));

  test('launches the app on its screen', async () => {
    await renderApp({ api, user });

    expect(navigationRef.getCurrentRoute()).toMatchObject(EXPECTED_ROUTES[linkName]);
  });

  test('opens its screen after sign-in', async () => {
    await renderApp();

    await signIn();

    expect(navigationRef.getCurrentRoute()).toMatchObject(EXPECTED_ROUTES[linkName]);
  });
});

test('a launch link that the system reports late still opens', async () => {
  Linking.getInitialURL.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 200, 'stowhood://earnings')),
  );

  await renderApp({ api, user });

  expect(await screen.findByText('Earnings')).toBeOnTheScreen();
});

test('a link that finds the session expired opens after sign-in', async () => {
  setLaunchPath('earnings');
  api.failNextRequest('GET /me', new HttpError(401));
  await renderApp({ api, user });
  await screen.findByText('Storage next door.');

  await signIn();

  expect(navigationRef.getCurrentRoute().name).toBe('Earnings');
});

test('a link hides the sheet of the screen that it covers', async () => {
  setLaunchPath('search');
  await renderApp({ api, user });
  fireEvent.press(await screen.findByText('What are you storing?'));
  await screen.findByText('Done');

  await receiveLink('earnings');

  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0));
});

test('a hosted page’s return link leaves the user on the screen that opened the page', async () => {
  api.setRoute('GET /payment-methods', () => ({ items: [] }));
  api.setRoute('POST /payment-methods/setup', () => ({ url: 'https://gateway.example/setup' }));
  setLaunchPath('payment-methods');
  await renderApp({ api, user });
  fireEvent.press(await screen.findByText('Add a card'));
  await advanceTime();

  await receiveLink('earnings');

  expect(navigationRef.getCurrentRoute().name).toBe('PaymentMethods');
});
