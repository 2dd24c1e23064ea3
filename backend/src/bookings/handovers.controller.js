import { Bind, Controller, Dependencies, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { IdParam, ValidBody } from '../http/parameters.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { BookingQueriesService } from './booking-queries.service.js';
import { HandoverDto } from './dto/handover.dto.js';
import { HandoversService } from './handovers.service.js';

@Controller('bookings/:id/handovers')
@Dependencies(HandoversService, BookingQueriesService)
export class HandoversController {
  constructor(handovers, queries) {
    this.handovers = handovers;
    this.queries = queries;
  }

  @Post()
  @SafeToRerun()
  @ApiOperation({ summary: 'Add my move-in or move-out record' })
  @Bind(CurrentUser(), IdParam(), ValidBody(HandoverDto))
  async addHandover(user, bookingId, body) {
    await this.handovers.addHandover(user.id, bookingId, body);
    return this.queries.getBooking(user.id, bookingId);
  }

  @Post(':handoverId/confirm')
  @SafeToRerun()
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Confirm the other side’s record' })
  @Bind(CurrentUser(), IdParam(), IdParam('handoverId'))
  async confirmHandover(user, bookingId, handoverId) {
    await this.handovers.confirmHandover(user.id, bookingId, handoverId);
    return this.queries.getBooking(user.id, bookingId);
  }
}
