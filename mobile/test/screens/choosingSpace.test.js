import { buildQuote } from '@stowhood/domain/pricing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setStoredItem } from '../../src/session/storedItemStore';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { buildPage } from '../fakeApi/marketplaceRoutes';
import { ACTIVE_BOOKING, GARAGE } from '../fakeApi/rows';
import { pressText } from '../support/pressText';
import { advanceTime, renderApp } from '../support/renderApp';

const VERIFIED = { idVerified: true, phoneVerified: true };

let api;
let listing;

beforeEach(() => {
  api = installFakeApi();
  listing = api.insertRow('listings', { ...GARAGE, host: api.createUser() });
});

async function openPath(path, user) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`stowhood://${path}`);
  await renderApp({ api, user });
  await advanceTime(100);
}

test.each([
  ['where it is too big', 'vehicle', '16 ft vehicle: 1 ft too tall for the door'],
  ['where it is not allowed', 'boat', '16 ft boat: Not allowed here'],
])('comparing saved spaces for an item shows %s', async (_name, itemCategory, expectedFact) => {
  api.insertRow('listings', { ...GARAGE, title: 'Second garage' });
  api.setRoute('GET /saved-spaces', () => buildPage(api.tables.listings));
  await openPath('saved', api.createUser());
  await act(async () => setStoredItem({ itemCategory, itemLengthFt: 16, itemHeightFt: 7 }));

  await pressText('Compare side by side');

  expect(screen.getByLabelText(`${listing.title}. ${expectedFact}`)).toBeOnTheScreen();
});

describe('the request form', () => {
  const PLAN = { id: 'plan-1', name: 'Standard', coverageCents: 1_000_000, monthlyCostCents: 1500 };

  async function openRequestForm(previousBooking) {
    const dates = { earliestStartDate: '2027-01-20', latestStartDate: '2027-03-21' };
    api.setRoute('GET /listings/:id/quote', () => ({
      ...buildQuote(listing.monthlyPriceCents),
      ...dates,
    }));
    api.setRoute('GET /protection-plans', () => buildPage([PLAN]));
    api.setRoute('GET /bookings', ({ query }) =>
      buildPage(query.listingId ? [] : [previousBooking]),
    );
    await openPath(`listings/${listing.id}`, api.createUser(VERIFIED));
    await pressText('Request to book');
    await screen.findByText(PLAN.name);
  }

  test('takes the answers of the previous request', async () => {
    await openRequestForm({ ...ACTIVE_BOOKING, planId: PLAN.id });

    await pressText('Use these details');

    for (const value of ['13', 'A 1972 Beetle', '9000'])
      expect(screen.getByDisplayValue(value)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Standard/ })).toBeChecked();
  });

  test('keeps its offer in place, disabled, while the renter types a description', async () => {
    await openRequestForm(ACTIVE_BOOKING);

    fireEvent.changeText(screen.getByLabelText('Description'), 'A scooter');
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Use these details' })).toBeDisabled();
  });

  test('does not offer a request for items that the host does not allow', async () => {
    await openRequestForm({ ...ACTIVE_BOOKING, itemCategory: 'boat' });

    expect(screen.queryByText('Use these details')).toBeNull();
  });
});

test('a renter who was verified later is led back to the space', async () => {
  const user = api.createUser();
  await openPath(`listings/${listing.id}`, user);
  await pressText('Request to book');
  screen.unmount();
  api.setRoute('GET /verification/status', () => ({ ...VERIFIED, idStatus: 'verified' }));

  await openPath('verification', user);

  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
});
