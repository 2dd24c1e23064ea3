import '@expo/metro-runtime';
import './browser/closeHostedPagePopup.js';
import './browser/ignoreNativeOnlyLogs.js';
import './browser/isolateFrameHistory.js';
import './browser/page.css';
import './browser/scheduleListRendering.js';
import { App } from '@stowhood/mobile/src/App';
import { showToast } from '@stowhood/mobile/src/components/overlay/Toast';
import { registerRootComponent } from 'expo';
import { DatePicker } from './browser/DatePicker.js';
import { MapView } from './browser/MapView.js';
import { openFileStore } from './browser/openFileStore.js';
import { deleteSharedFiles, shareFile } from './browser/shareFile.js';
import { tokenStore } from './browser/tokenStore.js';
import { uploadFile } from './browser/uploadFile.js';
import { InProcessPushService } from './InProcessPushService.js';

// Global, so that `pushService.deliverMessage(...)` can be called from the browser's console.
globalThis.pushService = new InProcessPushService();

const browserPlatform = {
  DatePicker,
  deleteSharedFiles,
  MapView,
  openFileStore,
  openSettings: () => showToast('Change this in the browser’s site settings.', { tone: 'info' }),
  pushService: globalThis.pushService,
  // The preview has no system controls to restyle.
  setColorScheme: () => {},
  shareFile,
  // No uncaught error closes a page.
  subscribeToFatalErrors: () => () => {},
  tokenStore,
  uploadFile,
};

function BrowserRoot() {
  return <App platform={browserPlatform} />;
}

registerRootComponent(BrowserRoot);
