import { fireEvent, screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { Linking } from 'react-native';
import { PaymentMethodsScreen } from '../../src/screens/PaymentMethodsScreen';
import { isHandoverDue } from '../../src/screens/RentalDetailScreen/isHandoverDue';
import { RentalsScreen } from '../../src/screens/RentalsScreen';
import { HttpError } from '../fakeApi/HttpError';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { buildPage } from '../fakeApi/marketplaceRoutes';
import { ACTIVE_BOOKING, GARAGE } from '../fakeApi/rows';
import { pressText } from '../support/pressText';
import { advanceTime, renderApp } from '../support/renderApp';
import { renderScreen } from '../support/renderScreen';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const HOST_REQUEST = {
  ...ACTIVE_BOOKING,
  role: 'host',
  status: 'requested',
  startDateIfApproved: '2027-01-25',
  expiresAt: '2027-01-22T18:00:00.000Z',
};

let api;

beforeEach(() => {
  api = installFakeApi();
});

async function openRental(overrides) {
  const booking = api.insertRow('bookings', { ...ACTIVE_BOOKING, ...overrides });
  api.setRoute('GET /bookings', () => buildPage(api.tables.bookings));
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`stowhood://rentals/${booking.id}`);
  await renderApp({ api, user: api.createUser() });
  await screen.findByText('Timeline');
  return booking;
}

test.each([
  ['a new member', 'Renting', [], {}],
  ['a host', 'Hosting', [GARAGE], {}],
  ['a host who also rents', 'Renting', [GARAGE], { active: ACTIVE_BOOKING }],
  [
    'a renter with a request to answer',
    'Hosting · 1 new',
    [GARAGE],
    { active: ACTIVE_BOOKING, pending: HOST_REQUEST },
  ],
])('for %s, Rentals opens on "%s"', async (_name, label, listings, bookingsByGroup) => {
  api.setRoute('GET /me/listings', () => buildPage(listings));
  api.setRoute('GET /bookings', ({ query: { role, group } }) =>
    buildPage(bookingsByGroup[group]?.role === role ? [bookingsByGroup[group]] : []),
  );

  await renderScreen(RentalsScreen, { api, user: api.createUser() });

  expect(screen.getByRole('tab', { name: label })).toBeSelected();
});

describe('a request for the last spot', () => {
  beforeEach(() => {
    const renter = { displayName: 'Priya Shah' };
    api.insertRow('bookings', { ...HOST_REQUEST, renter, itemDescription: 'A red scooter' });
    return openRental({ ...HOST_REQUEST, competingRequestCount: 1 });
  });

  test('warns that approving declines the other request', async () => {
    await pressText('Approve');

    expect(screen.getByText(/we’ll decline the other request\./)).toBeOnTheScreen();
  });

  test('leads to the other request', async () => {
    await screen.findByText('Priya Shah');

    await pressText('Priya Shah');

    expect(await screen.findByText('A red scooter')).toBeOnTheScreen();
  });
});

test('a refused payment leads to the payment methods', async () => {
  api.failNextRequest('POST /bookings/:id/pay', new HttpError(402));
  await openRental({ isPastDue: true });

  for (const text of ['Pay now', 'Charge my card', 'Use another card']) await pressText(text);

  expect(screen.getByText('Payment methods')).toBeOnTheScreen();
});

test('a double tap on "Add a card" opens one hosted page', async () => {
  WebBrowser.openAuthSessionAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 500)),
  );
  api.setRoute('GET /payment-methods', () => buildPage([]));
  api.setRoute('POST /payment-methods/setup', () => ({ url: 'https://gateway.example/setup' }));
  await renderScreen(PaymentMethodsScreen, { api, user: api.createUser() });
  const button = await screen.findByRole('button', { name: 'Add a card' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(1000);

  expect(WebBrowser.openAuthSessionAsync).toHaveBeenCalledTimes(1);
});

test('a host gives a reason for ending a rental', async () => {
  await openRental({ role: 'host' });

  for (const text of ['End rental', 'I need the space back.', 'End rental']) await pressText(text);

  expect(api.getRequests('POST /bookings/:id/end')).toMatchObject([
    { body: { reason: 'I need the space back.' } },
  ]);
});

test('a host reports the renter from the rental', async () => {
  const { renter } = await openRental({ role: 'host' });
  api.setRoute('POST /reports', () => ({ subject: renter }));

  for (const text of ['Report this renter', 'Unsafe behavior', 'Send report'])
    await pressText(text);

  expect(api.getRequests('POST /reports')).toMatchObject([{ body: { targetId: renter.id } }]);
});

test('a mail to support about a rental holds its id', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  api.setRoute('GET /support-contact', () => ({ email: 'help@stowhood.example' }));
  const { id } = await openRental();

  await pressText('Get help with this rental');
  await pressText('E-mail support');

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(id));
});

test.each([
  ['on the start date', true, { openHandoverKinds: ['move_in'], today: '2027-01-10' }],
  ['once the move-in is recorded', false, { today: '2027-01-10' }],
  ['in the middle of a rental', false, { openHandoverKinds: ['move_in'] }],
  ['shortly before the last day', true, { openHandoverKinds: ['move_out'], endDate: '2027-01-22' }],
  ['with a record to confirm', true, { handovers: [{ canConfirm: true }] }],
])('isHandoverDue %s is %s', (_name, expected, overrides) => {
  expect(isHandoverDue({ ...ACTIVE_BOOKING, ...overrides })).toBe(expected);
});
