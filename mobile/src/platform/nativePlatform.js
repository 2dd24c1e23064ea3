import { DatePicker } from './DatePicker';
import { MapView } from './MapView';
import { shareFile } from './shareFile';
import { tokenStore } from './tokenStore';
import { uploadFile } from './uploadFile';

export const nativePlatform = {
  DatePicker,
  MapView,
  shareFile,
  tokenStore,
  uploadFile,
};
