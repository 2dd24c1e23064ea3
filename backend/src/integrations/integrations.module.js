import { Module } from '@nestjs/common';
import { SETTINGS } from '../settings/settings.js';
import { Clock } from './clock.js';
import { GatewayClient } from './gateway-client.js';
import { MailClient } from './mail-client.js';
import { SmsClient } from './sms-client.js';

@Module({})
export class IntegrationsModule {
  static forRoot({ settings, clock, mail, sms, gateway }) {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: Clock, useValue: clock },
      { provide: MailClient, useValue: mail },
      { provide: SmsClient, useValue: sms },
      { provide: GatewayClient, useValue: gateway },
    ];
    return { module: IntegrationsModule, global: true, providers, exports: providers };
  }
}
