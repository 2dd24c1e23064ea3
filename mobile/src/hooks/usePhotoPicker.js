import * as ImagePicker from 'expo-image-picker';
import { useDialog } from '../components/overlay/useDialog';
import { usePlatform } from '../platform/usePlatform';

const SOURCE_OPTIONS = [
  { value: 'library', label: 'Choose from library', icon: 'images-outline' },
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
];

const RECOVERED_OPTION = { value: 'recovered', label: 'Use what you just picked', icon: 'refresh' };

const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.8,
  // Makes iOS transcode HEIC to JPEG.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** Android can destroy the app's activity behind the camera, and then keeps the result for later. */
async function takeRecoveredAssets() {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return result?.assets;
}

/**
 * Returns `pickPhotos({ limit = 1 })`, which asks for a source and resolves to expo-image-picker
 * assets, or to [] when the user cancels.
 */
export function usePhotoPicker() {
  const dialog = useDialog();
  const { openSettings } = usePlatform();

  async function takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (permission.granted)
      return (await ImagePicker.launchCameraAsync(PICKER_OPTIONS)).assets ?? [];

    const shouldOpenSettings = await dialog.confirm({
      title: 'Camera access is off',
      message: 'Allow Stowhood to use the camera in Settings, or choose from your library.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await openSettings();
    return [];
  }

  async function chooseFromLibrary(limit) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: limit > 1,
      orderedSelection: true,
      selectionLimit: limit,
    });
    // Older Android pickers ignore `selectionLimit`.
    return (assets ?? []).slice(0, limit);
  }

  return async function pickPhotos({ limit = 1 } = {}) {
    const title = limit > 1 ? 'Add photos' : 'Add a photo';
    const recoveredAssets = await takeRecoveredAssets();
    const options = recoveredAssets ? [RECOVERED_OPTION, ...SOURCE_OPTIONS] : SOURCE_OPTIONS;
    const source = await dialog.choose({ title, options });
    if (!source) return [];
    if (source === 'recovered') return recoveredAssets.slice(0, limit);

    try {
      return await (source === 'camera' ? takePhoto() : chooseFromLibrary(limit));
    } catch {
      await dialog.alert({
        title: 'That photo couldn’t be opened',
        message: 'Try again, or choose a different photo.',
      });
      return [];
    }
  };
}
