import { Clock } from './clock.js';
import { GatewayClient } from './gateway-client.js';
import { MailClient } from './mail-client.js';
import { SmsClient } from './sms-client.js';

/** Builds everything outside the process that the API and the worker depend on. */
export function createIntegrations(settings) {
  return {
    settings,
    clock: new Clock(),
    mail: new MailClient(settings),
    sms: new SmsClient(settings),
    gateway: new GatewayClient(settings),
  };
}
