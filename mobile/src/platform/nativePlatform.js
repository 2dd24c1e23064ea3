import { Appearance, Linking } from 'react-native';
import { DatePicker } from './DatePicker';
import { MapView } from './MapView';
import { openFileStore } from './openFileStore';
import { deleteSharedFiles, shareFile } from './shareFile';
import { subscribeToFatalErrors } from './subscribeToFatalErrors';
import { tokenStore } from './tokenStore';
import { uploadFile } from './uploadFile';

export const nativePlatform = {
  DatePicker,
  deleteSharedFiles,
  MapView,
  openFileStore,
  openSettings: () => Linking.openSettings(),
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  shareFile,
  subscribeToFatalErrors,
  tokenStore,
  uploadFile,
};
