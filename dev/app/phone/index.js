import { App } from '@stowhood/mobile/src/App';
import { nativePlatform } from '@stowhood/mobile/src/platform/nativePlatform';
import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';
import { createPushService } from './createPushService.js';

// react-native-modal still calls InteractionManager, which React Native keeps as a no-op.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

const phonePlatform = { ...nativePlatform, pushService: createPushService() };

function PhoneRoot() {
  return <App platform={phonePlatform} />;
}

registerRootComponent(PhoneRoot);
