import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { BackHandler } from 'react-native';
import NativeMap from 'react-native-maps';
import { HttpError } from '../fakeApi/HttpError';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { advanceTime, renderApp } from '../support/renderApp';

const DENVER = { latitude: 39.74, longitude: -104.99 };
const MILWAUKEE = { latitude: 43.04, longitude: -87.91 };

let api;
let animateToRegion;

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

function buildResults(title, { lat, lng }) {
  const card = { id: title, title, monthlyPriceCents: 9000, approxLat: lat, approxLng: lng };
  return { items: [card], matchCount: 1, isCountCapped: false };
}

function openSearch() {
  return renderApp({ api, user: api.createUser() });
}

async function panTo(center, spanDegrees = 0.1) {
  const region = { ...center, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
  fireEvent(screen.UNSAFE_getByType(NativeMap), 'regionChangeComplete', region);
  await advanceTime();
}

function grantLocation(readPosition) {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getCurrentPositionAsync.mockImplementationOnce(readPosition);
}

beforeEach(() => {
  api = installFakeApi();
  api.setRoute('GET /listings', ({ query }) => buildResults('Dry garage', query));
  animateToRegion = jest.spyOn(NativeMap.prototype, 'animateToRegion').mockClear();
});

test('a late response does not replace a newer one', async () => {
  await openSearch();
  api.setRoute('GET /listings', ({ query }) => resolveAfter(3000, buildResults('Late', query)));
  await panTo(DENVER);
  api.setRoute('GET /listings', ({ query }) => buildResults('Newer', query));
  await panTo(MILWAUKEE);

  await advanceTime(5000);

  expect(screen.getByLabelText(/a month/)).toHaveAccessibleName('$90 a month, Newer');
});

test('the earlier pins stay while the next search loads', async () => {
  await openSearch();
  api.setRoute('GET /listings', ({ query }) => resolveAfter(3000, buildResults('Next', query)));

  await panTo(MILWAUKEE);

  expect(screen.getByLabelText('$90 a month, Dry garage')).toBeOnTheScreen();
});

test('a refused search offers a retry', async () => {
  await openSearch();
  api.failNextRequest('GET /listings', new HttpError(429));
  await panTo(MILWAUKEE);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime();

  expect(screen.getByLabelText('$90 a month, Dry garage')).toBeOnTheScreen();
});

test('the place’s name leaves the header when the map is zoomed far out', async () => {
  await openSearch();

  await panTo(MILWAUKEE, 20);

  expect(screen.getByText('Search for a place')).toBeOnTheScreen();
});

test('the hardware back button returns from the list to the map', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  api.setRoute('GET /listings', () => ({ items: [], matchCount: 0, isCountCapped: false }));
  await openSearch();
  fireEvent.press(screen.getByRole('button', { name: 'Show list' }));
  await advanceTime();

  const [, pressBack] = addBackListener.mock.lastCall;
  await act(async () => pressBack());

  expect(screen.getByRole('button', { name: 'Show list' })).toBeOnTheScreen();
});

test('the list leaves the hardware back button to a screen that covers it', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  api.setRoute('GET /listings', () => ({ items: [], matchCount: 0, isCountCapped: false }));
  await openSearch();
  fireEvent.press(screen.getByRole('button', { name: 'Show list' }));
  const [, pressBack] = addBackListener.mock.lastCall;

  fireEvent.press(screen.getByRole('tab', { name: 'Inbox' }));
  await advanceTime();

  expect(pressBack()).toBe(false);
});

test('a marker stops tracking view changes once it is drawn', async () => {
  await openSearch();
  await advanceTime(1000);
  expect(screen.UNSAFE_getByType('MapMarker')).toHaveProp('tracksViewChanges', false);
});

test('a slow position moves the map on from the profile city', async () => {
  grantLocation(() => resolveAfter(5000, { coords: DENVER }));
  await openSearch();
  expect(screen.getByText('Chicago, IL')).toBeOnTheScreen();

  await advanceTime(5000);

  expect(animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(DENVER.latitude);
});

test('a slow position does not move a map that the user has panned', async () => {
  grantLocation(() => resolveAfter(5000, { coords: DENVER }));
  await openSearch();
  await panTo(MILWAUKEE);

  await advanceTime(5000);

  expect(animateToRegion).not.toHaveBeenCalled();
});

test.each([
  ['is switched off', () => Promise.reject(new Error('Location services are disabled'))],
  ['never answers', () => new Promise(() => {})],
])('the location button explains itself when location %s', async (_name, readPosition) => {
  await openSearch();
  grantLocation(readPosition);

  fireEvent.press(screen.getByRole('button', { name: 'Go to my location' }));

  const waitOptions = { timeout: 12_000, interval: 2000 };
  expect(await screen.findByText(/couldn’t find you/, {}, waitOptions)).toBeOnTheScreen();
});
