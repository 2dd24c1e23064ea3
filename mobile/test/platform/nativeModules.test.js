import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { Platform, TextInput } from 'react-native';
import { PhotoViewer } from '../../src/components/overlay/PhotoViewer';
import { StepUpSheet } from '../../src/components/security/StepUpSheet';
import { Button } from '../../src/components/ui/Button';
import { playLongPressHaptic, playSelectionHaptic } from '../../src/components/ui/haptics';
import { usePhotoPicker } from '../../src/hooks/usePhotoPicker';
import { tokenStore } from '../../src/platform/tokenStore';
import { useColorSchemePreference } from '../../src/theme/useColorSchemePreference';
import { advanceTime, renderApp } from '../support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(async () => null),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

describe('the photo picker', () => {
  const ASSETS = [{ uri: 'file:///first.jpg' }, { uri: 'file:///second.jpg' }];

  function PickButton({ onPick }) {
    const pickPhotos = usePhotoPicker();
    return <Button label="Pick" onPress={() => pickPhotos({ limit: 1 }).then(onPick)} />;
  }

  /** Resolves to the picked assets, or to undefined while a dialog is still open. */
  async function pickFromSource(sourceLabel) {
    const onPick = jest.fn();
    await renderApp({ element: <PickButton onPick={onPick} /> });
    fireEvent.press(screen.getByText('Pick'));
    fireEvent.press(await screen.findByText(sourceLabel));
    await advanceTime();
    return onPick.mock.lastCall?.[0];
  }

  test('offers the photo that Android kept when it destroyed the activity', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [ASSETS[1]] });

    expect(await pickFromSource('Use what you just picked')).toEqual([ASSETS[1]]);
  });

  test('applies the limit when the system picker ignores it', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: ASSETS });

    expect(await pickFromSource('Choose from library')).toEqual([ASSETS[0]]);
  });

  test('offers Settings when the camera permission is denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await pickFromSource('Take a photo');

    expect(screen.getByText('Open Settings')).toBeOnTheScreen();
  });
});

test('the session is stored for this device only', async () => {
  await tokenStore.write({ token: 'token', userId: 'user-1' });

  const [, , options] = SecureStore.setItemAsync.mock.lastCall;
  expect(options).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the native color scheme to %s', async (preference, expectedScheme) => {
  const setColorScheme = jest.fn();
  await renderApp({ platform: { setColorScheme } });

  await act(async () => useColorSchemePreference.getState().setPreference(preference));

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('the step-up sheet focuses its input once its modal has shown', async () => {
  await renderApp({ element: <StepUpSheet delivery={{ email: 'maya@example.com' }} /> });

  await advanceTime(1000);

  expect(screen.getByLabelText('Code')).toHaveProp('autoFocus', false);
  expect(TextInput.prototype.focus).toHaveBeenCalled();
});

test.each([
  ['context-click', playSelectionHaptic],
  ['long-press', playLongPressHaptic],
])('only Android plays its system haptic %s', async (type, playHaptic) => {
  Haptics.performAndroidHapticsAsync.mockClear();

  await playHaptic();

  const expectedCalls = Platform.select({ android: [[type]], ios: [] });
  expect(Haptics.performAndroidHapticsAsync.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['keeps the resolution of a stored photo', { id: 'photo-1', url: 'http://api.test/1' }, false],
  ['downscales a local file', { url: 'file:///first.jpg' }, true],
])('the photo viewer %s', async (_name, photo, expectedDownscaling) => {
  await renderApp({ element: <PhotoViewer photos={[photo]} index={0} /> });

  expect(screen.UNSAFE_getByType(Image).props.allowDownscaling).toBe(expectedDownscaling);
});
