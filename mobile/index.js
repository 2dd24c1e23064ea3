import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { nativePlatform } from './src/platform/nativePlatform';

function Root() {
  return <App platform={nativePlatform} />;
}

registerRootComponent(Root);
