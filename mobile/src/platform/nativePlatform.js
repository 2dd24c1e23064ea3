import { DatePicker } from './DatePicker';
import { shareFile } from './shareFile';
import { tokenStore } from './tokenStore';
import { uploadFile } from './uploadFile';

export const nativePlatform = {
  DatePicker,
  shareFile,
  tokenStore,
  uploadFile,
};
