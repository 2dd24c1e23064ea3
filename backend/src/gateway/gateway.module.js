import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { PaymentMethodsModule } from '../payment-methods/payment-methods.module.js';
import { PayoutAccountsModule } from '../payout-accounts/payout-accounts.module.js';
import { GatewayEventsController } from './gateway-events.controller.js';
import { SetupResultsService } from './setup-results.service.js';
import { SetupsController } from './setups.controller.js';
import { SetupsService } from './setups.service.js';

@Module({
  imports: [AuthModule, PaymentMethodsModule, PayoutAccountsModule],
  controllers: [GatewayEventsController, SetupsController],
  providers: [SetupResultsService, SetupsService],
})
export class GatewayModule {}
