import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_CACHE_LENGTH, serializeCache } from '../../src/api/queryPersistence';
import { usePagedQuery } from '../../src/api/usePagedQuery';
import { PagedList } from '../../src/components/layout/PagedList';
import { Screen } from '../../src/components/layout/Screen';
import { Text } from '../../src/components/ui/Text';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { advanceTime, renderApp } from '../support/renderApp';

function ListingTitles() {
  const query = usePagedQuery({ queryKey: ['listings'], url: '/listings' });
  return (
    <Screen title="Listings" isScrollable={false}>
      <PagedList query={query} renderItem={({ item }) => <Text>{item.title}</Text>} />
    </Screen>
  );
}

let api;
let user;

beforeEach(() => {
  api = installFakeApi();
  user = api.createUser();
  api.insertRow('listings', { title: 'Dry garage' });
});

function renderListings(signedInUser = user) {
  return renderApp({ api, user: signedInUser, element: <ListingTitles /> });
}

async function fillCacheAndGoOffline() {
  await renderListings();
  await advanceTime(3000);
  screen.unmount();
  api.isReachable = false;
}

test('a request times out after 15 seconds', async () => {
  api.failNextRequest('GET /listings', 'timeout');
  await renderListings();

  await advanceTime(14_000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await advanceTime(1100);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  api.isReachable = false;
  await renderListings();
  api.isReachable = true;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Dry garage')).toBeOnTheScreen();
});

test('an offline launch shows cached data under the Offline banner', async () => {
  await fillCacheAndGoOffline();

  await renderListings();

  expect(screen.getByText('Dry garage')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('cached data stays saved after a failed refetch', async () => {
  await fillCacheAndGoOffline();
  await renderListings();
  await advanceTime(3000);
  screen.unmount();

  await renderListings();

  expect(screen.getByText('Dry garage')).toBeOnTheScreen();
});

test('one account never sees the cache of another', async () => {
  await fillCacheAndGoOffline();

  await renderListings(api.createUser());

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('reads recover by themselves when the API is reachable again', async () => {
  api.isReachable = false;
  await renderListings();

  api.isReachable = true;
  await advanceTime(3500);

  expect(screen.getByText('Dry garage')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a paged list appends the page after its cursor', async () => {
  api.setRoute('GET /listings', ({ query }) =>
    query.cursor === 'after-shed'
      ? { items: [{ id: '2', title: 'Attic' }], nextCursor: null }
      : { items: [{ id: '1', title: 'Shed' }], nextCursor: 'after-shed' },
  );
  await renderListings();

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('Attic')).toBeOnTheScreen();
  expect(screen.getByText('Shed')).toBeOnTheScreen();
});

test('an oversized cache keeps the newest queries and the current user', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  const queries = [
    { queryKey: ['me'], state: { data: {}, dataUpdatedAt: 1 } },
    { queryKey: ['older'], state: { data, dataUpdatedAt: 2 } },
    { queryKey: ['newer'], state: { data, dataUpdatedAt: 3 } },
  ];

  const { clientState } = JSON.parse(serializeCache({ clientState: { queries } }));

  expect(clientState.queries.map(({ queryKey }) => queryKey[0])).toEqual(['newer', 'me']);
});
