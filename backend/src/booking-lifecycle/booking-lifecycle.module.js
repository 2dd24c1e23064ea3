import { Module } from '@nestjs/common';
import { ThreadsModule } from '../conversations/threads.module.js';
import { DeadlinesModule } from '../jobs/deadlines.module.js';
import { BookingEventsService } from './booking-events.service.js';
import { BookingSweepsService } from './booking-sweeps.service.js';
import { OpenRequestsService } from './open-requests.service.js';
import { TransitionsService } from './transitions.service.js';

/** The state machine, without routes or money, so that any feature can import it. */
@Module({
  imports: [DeadlinesModule, ThreadsModule],
  providers: [BookingEventsService, BookingSweepsService, OpenRequestsService, TransitionsService],
  exports: [BookingEventsService, OpenRequestsService, TransitionsService],
})
export class BookingLifecycleModule {}
