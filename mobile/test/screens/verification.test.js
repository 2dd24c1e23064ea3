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

test.each([
  ['its reason', 'That ID has expired.'],
  ['the tries left', '1 try left today'],
])('a rejection shows %s', async (_name, expectedText) => {
  await renderCard({ ...REJECTION, remainingAttempts: 1 });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('with no tries left, the card', () => {
  beforeEach(async () => {
    const nextAttemptAt = new Date(2027, 0, 12, 9, 30).toISOString();
    await renderCard({ ...REJECTION, remainingAttempts: 0, nextAttemptAt });
  });

  test('disables its button', () => {
    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  });

  test('says when the next one is', () => {
    expect(screen.getByText('You can try again on Jan 12 at 9:30 AM.')).toBeOnTheScreen();
  });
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
