import { randomBytes } from 'node:crypto';
import { createRequire } from 'node:module';
import path from 'node:path';
import express from 'express';
import { createGatewayRouter } from '../gateway/gateway-router.js';
import { Sandbox } from '../gateway/sandbox.js';
import { Inbox } from '../inbox/inbox.js';
import { createSmsRouter } from '../inbox/sms-router.js';
import { startSmtpServer } from '../inbox/smtp-server.js';
import { readJsonFile, writeJsonFile } from './json-file.js';
import { startHttpServer } from './servers.js';

const LEAFLET_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('leaflet'));

/**
 * Starts the mail, SMS and payment servers that the backend's production clients talk to, and
 * returns the `environment` that points a backend served at `apiUrl` to them.
 */
export async function startStandIns({ stateDirectory, clock, apiUrl, host, port }) {
  const secrets = loadSecrets(path.join(stateDirectory, 'secrets.json'));
  const inbox = new Inbox();
  const toolboxApp = express();
  const httpServer = await startHttpServer(toolboxApp, { host, port });
  const smtpServer = await startSmtpServer(inbox);
  const sandbox = new Sandbox({
    clock,
    journalPath: path.join(stateDirectory, 'gateway.jsonl'),
    eventUrl: `${apiUrl}/gateway/events`,
    eventSecret: secrets.GATEWAY_EVENT_SECRET,
  });

  toolboxApp.use('/sms', createSmsRouter(inbox));
  toolboxApp.use('/gateway', createGatewayRouter(sandbox, secrets.GATEWAY_API_KEY));
  // The browser map loads its style sheet from here, because Metro cannot bundle its images.
  toolboxApp.use('/leaflet', express.static(LEAFLET_DIRECTORY));

  return {
    inbox,
    sandbox,
    toolboxApp,
    toolboxUrl: httpServer.url,
    environment: {
      ...secrets,
      PUBLIC_URL: apiUrl,
      PHOTO_DIRECTORY: path.join(stateDirectory, 'photos'),
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'Stowhood <hello@stowhood.example>',
      SUPPORT_EMAIL: 'support@stowhood.example',
      SMS_URL_TEMPLATE: `${httpServer.url}/sms?to={to}&text={text}`,
      GATEWAY_URL: `${httpServer.url}/gateway`,
      // Every local client shares one IP address.
      CODES_PER_IP_PER_HOUR: '10000',
      LOG_LEVEL: 'warn',
    },
    async stop() {
      sandbox.events.stop();
      await Promise.all([httpServer.stop(), smtpServer.stop()]);
    },
  };
}

function loadSecrets(filePath) {
  const generateSecret = () => randomBytes(32).toString('hex');
  const secrets = readJsonFile(filePath, {
    APP_SECRET: generateSecret(),
    GATEWAY_API_KEY: generateSecret(),
    GATEWAY_EVENT_SECRET: generateSecret(),
  });
  writeJsonFile(filePath, secrets);
  return secrets;
}
