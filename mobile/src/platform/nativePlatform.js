import { Linking } from 'react-native';
import { DatePicker } from './DatePicker';
import { MapView } from './MapView';
import { openFileStore } from './openFileStore';
import { deleteSharedFiles, shareFile } from './shareFile';
import { tokenStore } from './tokenStore';
import { uploadFile } from './uploadFile';

export const nativePlatform = {
  DatePicker,
  deleteSharedFiles,
  MapView,
  openFileStore,
  openSettings: () => Linking.openSettings(),
  shareFile,
  tokenStore,
  uploadFile,
};
