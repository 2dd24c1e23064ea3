import { useIsFocused } from '@react-navigation/native';
import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import NativeMap from 'react-native-maps';
import { MapView } from '../../src/platform/MapView';
import { useMountOrder } from '../../src/platform/useMountOrder';
import { advanceTime } from '../support/renderApp';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

const BOUNDS = { west: -88, south: 41, east: -87, north: 42 };

const handleMapPress = jest.fn();

function buildMap(markerLabel) {
  const marker = { key: markerLabel, label: markerLabel, lat: 41.5, lng: -87.5 };
  return <MapView initialBounds={BOUNDS} markers={[marker]} onPress={handleMapPress} />;
}

function pressMap() {
  const nativeEvent = { coordinate: { latitude: 41.5, longitude: -87.5 } };
  fireEvent(screen.UNSAFE_getByType(NativeMap), 'press', { nativeEvent });
}

beforeEach(async () => {
  handleMapPress.mockClear();
  useIsFocused.mockReturnValue(true);
  AppState.currentState = 'active';
  render(buildMap('First'));
  await advanceTime();
});

test('ignores the map press that iOS reports after a marker press', async () => {
  fireEvent.press(screen.getByLabelText('First'));
  await advanceTime(350);

  pressMap();

  expect(handleMapPress).not.toHaveBeenCalled();
});

test('reports a later map press', async () => {
  fireEvent.press(screen.getByLabelText('First'));
  await advanceTime(1000);

  pressMap();

  expect(handleMapPress).toHaveBeenCalledWith({ lat: 41.5, lng: -87.5 });
});

test.each([
  ['the screen is covered', () => useIsFocused.mockReturnValue(false)],
  ['the app is in the background', () => (AppState.currentState = 'background')],
])('keeps its markers while %s', (_name, hideMap) => {
  hideMap();
  screen.rerender(buildMap('First'));

  screen.rerender(buildMap('Second'));

  expect(screen.getByLabelText('First')).toBeOnTheScreen();
});

test('updates its markers after the screen is uncovered', async () => {
  useIsFocused.mockReturnValue(false);
  screen.rerender(buildMap('First'));
  await advanceTime(1000);

  useIsFocused.mockReturnValue(true);
  screen.rerender(buildMap('Second'));
  await advanceTime(1000);

  expect(screen.getByLabelText('Second')).toBeOnTheScreen();
});

test('a marker has no title, so that a press opens no callout', () => {
  expect(screen.UNSAFE_getByType('MapMarker').props.title).toBeUndefined();
});

test('with a screen reader, a marker’s label is its title on Android only', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);

  render(buildMap('First'));
  await advanceTime();

  const expectedTitle = Platform.select({ android: 'First', ios: undefined });
  expect(screen.UNSAFE_getByType('MapMarker').props.title).toBe(expectedTitle);
});

test('a new marker is appended after those already on the map', () => {
  const { result, rerender } = renderHook(useMountOrder, {
    initialProps: [{ key: 'a' }, { key: 'b' }],
  });

  rerender([{ key: 'c' }, { key: 'b' }, { key: 'a' }]);

  expect(result.current.map(({ key }) => key)).toEqual(['a', 'b', 'c']);
});
