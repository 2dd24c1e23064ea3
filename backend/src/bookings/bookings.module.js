import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module.js';
import { BlocksModule } from '../blocks/blocks.module.js';
import { BookingLifecycleModule } from '../booking-lifecycle/booking-lifecycle.module.js';
import { ThreadsModule } from '../conversations/threads.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { UsersModule } from '../users/users.module.js';
import { BookingActionsService } from './booking-actions.service.js';
import { BookingDetailMapper } from './booking-detail.mapper.js';
import { BookingQueriesService } from './booking-queries.service.js';
import { BookingRequestsService } from './booking-requests.service.js';
import { BookingMapper } from './booking.mapper.js';
import { BookingsController } from './bookings.controller.js';
import { HandoversController } from './handovers.controller.js';
import { HandoversService } from './handovers.service.js';
import { QuotesController } from './quotes.controller.js';
import { QuotesService } from './quotes.service.js';

@Module({
  imports: [
    BillingModule,
    BlocksModule,
    BookingLifecycleModule,
    PhotosModule,
    ThreadsModule,
    UsersModule,
  ],
  controllers: [BookingsController, HandoversController, QuotesController],
  providers: [
    BookingActionsService,
    BookingDetailMapper,
    BookingMapper,
    BookingQueriesService,
    BookingRequestsService,
    HandoversService,
    QuotesService,
  ],
  exports: [BookingDetailMapper, BookingMapper],
})
export class BookingsModule {}
