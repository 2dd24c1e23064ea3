import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { LiveSubscriptionService } from './live-subscription.service.js';
import { LiveGateway } from './live.gateway.js';

/** Separate from LiveModule, which AuthModule depends on. */
@Module({ imports: [AuthModule], providers: [LiveGateway, LiveSubscriptionService] })
export class LiveGatewayModule {}
