import { Module } from '@nestjs/common';
import { DeadlinesModule } from '../jobs/deadlines.module.js';
import { LedgerModule } from '../ledger/ledger.module.js';
import { EarningsController } from './earnings.controller.js';
import { EarningsService } from './earnings.service.js';
import { PayoutSenderService } from './payout-sender.service.js';
import { PayoutsService } from './payouts.service.js';

@Module({
  imports: [DeadlinesModule, LedgerModule],
  controllers: [EarningsController],
  providers: [EarningsService, PayoutSenderService, PayoutsService],
  exports: [PayoutsService],
})
export class PayoutsModule {}
