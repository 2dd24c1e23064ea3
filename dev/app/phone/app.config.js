import { createAppConfig } from '@stowhood/mobile/createAppConfig.js';

export default createAppConfig('../../../mobile/assets');
