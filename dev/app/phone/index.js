import { App } from '@stowhood/mobile/src/App';
import { nativePlatform } from '@stowhood/mobile/src/platform/nativePlatform';
import { registerRootComponent } from 'expo';
import { createPushService } from './createPushService.js';

const phonePlatform = { ...nativePlatform, pushService: createPushService() };

function PhoneRoot() {
  return <App platform={phonePlatform} />;
}

registerRootComponent(PhoneRoot);
