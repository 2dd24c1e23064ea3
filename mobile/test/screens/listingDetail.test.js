import { fireEvent, screen } from '@testing-library/react-native';
import { ListingDetailScreen } from '../../src/screens/ListingDetailScreen';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { GARAGE } from '../fakeApi/rows';
import { advanceTime } from '../support/renderApp';
import { renderScreen } from '../support/renderScreen';

async function renderListing(overrides, bookings = []) {
  const api = installFakeApi();
  const listing = api.insertRow('listings', { ...GARAGE, host: api.createUser(), ...overrides });
  api.setRoute('GET /listings/:id', () => listing);
  api.setRoute('GET /bookings', () => ({ items: bookings, nextCursor: null }));
  await renderScreen(ListingDetailScreen, {
    api,
    user: api.createUser(),
    params: { listingId: listing.id },
  });
}

async function pickItem(...optionLabels) {
  for (const label of ['Try it with your things', ...optionLabels, 'Done']) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime(500);
  }
}

test.each([
  ['an available listing', 'Request to book', {}, []],
  ['a paused listing', 'Unavailable', { status: 'paused', isAvailable: false }, []],
  ['the user’s own listing', 'Edit listing', { isOwn: true }, []],
  ['a listing with an open request', 'View request', {}, [{ status: 'requested' }]],
  ['a rented listing', 'View rental', {}, [{ status: 'active' }]],
  ['a listing with a declined request', 'Request to book', {}, [{ status: 'declined' }]],
])('the main action of %s is "%s"', async (_name, label, overrides, bookings) => {
  await renderListing(overrides, bookings);

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('names the dimension in which the chosen item fails', async () => {
  await renderListing();

  await pickItem('Vehicle', 'Pickup');

  expect(screen.getByText('6 in too tall for the door')).toBeOnTheScreen();
});

test('says when the host does not allow the chosen item', async () => {
  await renderListing();

  await pickItem('Boat');

  expect(screen.getByText('Not allowed in this space')).toBeOnTheScreen();
});
