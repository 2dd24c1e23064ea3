import { once } from 'node:events';
import { spawnExpo } from '@stowhood/dev/stack/spawn-expo.js';
import { WEB_BUILD_DIRECTORY, WEB_BUILD_URLS } from './support/web-build.js';

const exportArguments = ['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY];
const [exitCode] = await once(spawnExpo(exportArguments, WEB_BUILD_URLS), 'exit');
process.exitCode = exitCode ?? 1;
