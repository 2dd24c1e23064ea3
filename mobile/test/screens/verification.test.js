import { fireEvent, screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { VerificationScreen } from '../../src/screens/VerificationScreen';
import { IdentityCheckCard } from '../../src/screens/VerificationScreen/components/IdentityCheckCard';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { buildPage } from '../fakeApi/marketplaceRoutes';
import { advanceTime, renderApp } from '../support/renderApp';
import { renderScreen } from '../support/renderScreen';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const FLOW_URL = 'https://api.stowhood.example/identity/token';
const REJECTION = { idStatus: 'rejected', rejectionReason: 'That ID has expired.' };

let api;

beforeEach(() => {
  api = installFakeApi();
  api.setRoute('POST /verification/start', () => ({ url: FLOW_URL }));
});

function renderCard(status) {
  return renderApp({ api, user: api.createUser(), element: <IdentityCheckCard status={status} /> });
}

test('starting the ID check opens its link in the in-app browser', async () => {
  await renderCard({ idStatus: 'not_started', remainingAttempts: 3 });

  fireEvent.press(screen.getByRole('button', { name: 'Start ID check' }));
  await advanceTime();

  expect(WebBrowser.openAuthSessionAsync.mock.lastCall[0]).toBe(FLOW_URL);
});

test('a rejection shows its reason and the tries left', async () => {
  await renderCard({ ...REJECTION, remainingAttempts: 1 });

  expect(screen.getByText('That ID has expired.')).toBeOnTheScreen();
  expect(screen.getByText('1 try left today')).toBeOnTheScreen();
});

test('with no tries left, the card says when the next one is', async () => {
  const nextAttemptAt = new Date(2027, 0, 12, 9, 30).toISOString();
  await renderCard({ ...REJECTION, remainingAttempts: 0, nextAttemptAt });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  expect(screen.getByText('You can try again on Jan 12 at 9:30 AM.')).toBeOnTheScreen();
});

test('a verified host is led back to their draft', async () => {
  api.setRoute('GET /verification/status', () => ({
    idVerified: true,
    phoneVerified: true,
    idStatus: 'verified',
  }));
  api.setRoute('GET /me/listings', () => buildPage([{ status: 'draft' }]));

  await renderScreen(VerificationScreen, { api, user: api.createUser() });

  expect(await screen.findByText('Publish your listing')).toBeOnTheScreen();
});
