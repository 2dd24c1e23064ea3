import { Bind, Controller, Dependencies, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser, Requires } from '../auth/access.decorators.js';
import { assertGoodStanding, assertVerified } from '../auth/member-requirements.js';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { IdempotencyScope } from '../idempotency/idempotency-scope.decorator.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { BookingActionsService } from './booking-actions.service.js';
import { BookingQueriesService } from './booking-queries.service.js';
import { BookingRequestsService } from './booking-requests.service.js';
import { BookingReasonDto, BookingRequestDto, BookingsQueryDto } from './dto/booking.dto.js';

const CHARGE_OUTCOMES = 'A refusal is a 402. While the result is unknown, isChargePending is true.';

@Controller('bookings')
@Dependencies(BookingRequestsService, BookingActionsService, BookingQueriesService)
export class BookingsController {
  constructor(requests, actions, queries) {
    this.requests = requests;
    this.actions = actions;
    this.queries = queries;
  }

  @Post()
  @Requires(assertGoodStanding, assertVerified)
  @ApiOperation({ summary: 'Request to book a space' })
  @Bind(CurrentUser(), ValidBody(BookingRequestDto), IdempotencyScope())
  createRequest(user, body, idempotencyScope) {
    return this.requests.createRequest(user.id, body, idempotencyScope);
  }

  @Get()
  @ApiOperation({ summary: 'List my bookings, newest first' })
  @Bind(CurrentUser(), ValidQuery(BookingsQueryDto))
  listBookings(user, query) {
    return this.queries.listBookings(user.id, query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Read a booking with its timeline, receipts and hand-over records' })
  @Bind(CurrentUser(), IdParam())
  getBooking(user, bookingId) {
    return this.queries.getBooking(user.id, bookingId);
  }

  @Post(':id/approve')
  @SafeToRerun()
  @HttpCode(HttpStatus.OK)
  @Requires(assertGoodStanding)
  @ApiOperation({
    summary: 'Approve a request and charge its first period',
    description: CHARGE_OUTCOMES,
  })
  @Bind(CurrentUser(), IdParam())
  async approveRequest(user, bookingId) {
    await this.actions.approveRequest(user.id, bookingId);
    return this.queries.getBooking(user.id, bookingId);
  }

  @Post(':id/decline')
  @SafeToRerun()
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Decline a request' })
  @Bind(CurrentUser(), IdParam(), ValidBody(BookingReasonDto))
  async declineRequest(user, bookingId, { reason }) {
    await this.actions.declineRequest(user.id, bookingId, reason || undefined);
    return this.queries.getBooking(user.id, bookingId);
  }

  @Post(':id/cancel')
  @SafeToRerun()
  @HttpCode(HttpStatus.OK)
  @ApiOperation({
    summary: 'Withdraw a request (renter), or cancel and refund before the start (host)',
  })
  @Bind(CurrentUser(), IdParam(), ValidBody(BookingReasonDto))
  async cancelBooking(user, bookingId, { reason }) {
    await this.actions.cancelBooking(user.id, bookingId, reason || undefined);
    return this.queries.getBooking(user.id, bookingId);
  }

  @Post(':id/end')
  @SafeToRerun()
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'End a rental when its paid period ends' })
  @Bind(CurrentUser(), IdParam(), ValidBody(BookingReasonDto))
  async endRental(user, bookingId, { reason }) {
    await this.actions.endRental(user.id, bookingId, reason || undefined);
    return this.queries.getBooking(user.id, bookingId);
  }

  @Post(':id/pay')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Pay a failed renewal now', description: CHARGE_OUTCOMES })
  @Bind(CurrentUser(), IdParam())
  async payOverduePeriod(user, bookingId) {
    await this.actions.payOverduePeriod(user.id, bookingId);
    return this.queries.getBooking(user.id, bookingId);
  }
}
