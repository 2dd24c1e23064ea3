import '@expo/metro-runtime';
import './browser/ignoreNativeOnlyLogs.js';
import './browser/page.css';
import { App } from '@stowhood/mobile/src/App';
import { registerRootComponent } from 'expo';
import { DatePicker } from './browser/DatePicker.js';
import { MapView } from './browser/MapView.js';
import { shareFile } from './browser/shareFile.js';
import { tokenStore } from './browser/tokenStore.js';
import { uploadFile } from './browser/uploadFile.js';

const browserPlatform = {
  DatePicker,
  MapView,
  shareFile,
  tokenStore,
  uploadFile,
};

function BrowserRoot() {
  return <App platform={browserPlatform} />;
}

registerRootComponent(BrowserRoot);
