import { createRequire } from 'node:module';
import path from 'node:path';
import { LOGO_PATH } from '@stowhood/domain/logo';
import { PALETTES } from '@stowhood/domain/palette';
import { Eta } from 'eta';
import express from 'express';
import { DEMO_ACCOUNTS } from '../demo/demo-accounts.js';
import {
  TEST_BANK_ACCOUNTS,
  TEST_CARDS,
  TEST_ROUTING_NUMBER,
} from '../gateway/test-instruments.js';

const require = createRequire(import.meta.url);
const INTER_DIRECTORY = path.dirname(require.resolve('@fontsource/inter/package.json'));
// Node resolves the package to its build in node/, one level below the browser's.
const LIT_HTML_DIRECTORY = path.join(require.resolve('lit-html'), '../..');
const eta = new Eta({ views: import.meta.dirname });

export function createPageRouter({ apiUrl }, { appUrl, framePorts }) {
  const config = {
    apiUrl,
    appUrl,
    framePorts,
    accounts: DEMO_ACCOUNTS,
    cards: TEST_CARDS,
    bankAccounts: TEST_BANK_ACCOUNTS,
    routingNumber: TEST_ROUTING_NUMBER,
    logoPath: LOGO_PATH,
  };
  return express
    .Router()
    .get('/', (_request, response) =>
      response.send(eta.render('page', { config, palettes: PALETTES })),
    )
    .use('/assets/inter', express.static(INTER_DIRECTORY))
    .use('/assets/lit-html', express.static(LIT_HTML_DIRECTORY))
    .use('/assets/app', express.static(path.join(import.meta.dirname, '../../mobile/assets')))
    .use('/assets', express.static(path.join(import.meta.dirname, 'public')));
}
