import path from 'node:path';
import { startHttpServer } from '@stowhood/dev/stack/servers.js';
import express from 'express';

export const WEB_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../dev/dist');

// The bundler inlines these URLs. Chromium maps them to a stack's ports, so one build serves all.
export const WEB_BUILD_URLS = {
  apiUrl: 'http://api.localhost',
  toolboxUrl: 'http://toolbox.localhost',
};

export function serveWebBuild() {
  const app = express()
    .use(express.static(WEB_BUILD_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: WEB_BUILD_DIRECTORY }));
  return startHttpServer(app);
}
