import { Module } from '@nestjs/common';
import { BookingLifecycleModule } from '../booking-lifecycle/booking-lifecycle.module.js';
import { DeadlinesModule } from '../jobs/deadlines.module.js';
import { LedgerModule } from '../ledger/ledger.module.js';
import { PayoutsModule } from '../payouts/payouts.module.js';
import { ChargeResultsService } from './charge-results.service.js';
import { ChargebacksService } from './chargebacks.service.js';
import { ChargesService } from './charges.service.js';
import { RefundSenderService } from './refund-sender.service.js';
import { RefundsService } from './refunds.service.js';
import { RenewalsService } from './renewals.service.js';

@Module({
  imports: [BookingLifecycleModule, DeadlinesModule, LedgerModule, PayoutsModule],
  providers: [
    ChargebacksService,
    ChargeResultsService,
    ChargesService,
    RefundSenderService,
    RefundsService,
    RenewalsService,
  ],
  exports: [ChargesService, RefundsService, RenewalsService],
})
export class BillingModule {}
