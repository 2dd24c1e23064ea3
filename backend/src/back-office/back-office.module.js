import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ThreadsModule } from '../conversations/threads.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { PayoutsModule } from '../payouts/payouts.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { UsersModule } from '../users/users.module.js';
import { BookingRecordsService } from './booking-records.service.js';
import { LedgerTotalsService } from './ledger-totals.service.js';
import { ListingRecordsService } from './listing-records.service.js';
import { MemberRecordsController } from './member-records.controller.js';
import { MemberRecordsService } from './member-records.service.js';
import { MoneyCorrectionsController } from './money-corrections.controller.js';
import { MoneyCorrectionsService } from './money-corrections.service.js';
import { OverviewController } from './overview.controller.js';
import { QueueSummaryService } from './queue-summary.service.js';
import { RecordsController } from './records.controller.js';
import { TranscriptsService } from './transcripts.service.js';

/** The console's home page, look-ups and money corrections. */
@Module({
  imports: [
    BillingModule,
    BookingsModule,
    ThreadsModule,
    ListingsModule,
    PayoutsModule,
    StaffModule,
    UsersModule,
  ],
  controllers: [
    MemberRecordsController,
    MoneyCorrectionsController,
    OverviewController,
    RecordsController,
  ],
  providers: [
    BookingRecordsService,
    LedgerTotalsService,
    ListingRecordsService,
    MemberRecordsService,
    MoneyCorrectionsService,
    QueueSummaryService,
    TranscriptsService,
  ],
})
export class BackOfficeModule {}
