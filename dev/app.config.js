import { createAppConfig } from '@stowhood/mobile/createAppConfig.js';

const ASSET_DIRECTORY = '../mobile/assets';

export default {
  ...createAppConfig(ASSET_DIRECTORY),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: `${ASSET_DIRECTORY}/splash.png` },
};
