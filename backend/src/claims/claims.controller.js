import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { IdParam, ValidBody } from '../http/parameters.js';
import { IdempotencyScope } from '../idempotency/idempotency-scope.decorator.js';
import { ClaimsService } from './claims.service.js';
import { ClaimAnswerDto, FileClaimDto } from './dto/claim.dto.js';

@Controller()
@Dependencies(ClaimsService)
export class ClaimsController {
  constructor(claims) {
    this.claims = claims;
  }

  @Get('bookings/:id/claims')
  @ApiOperation({ summary: 'List your claims on a booking, with its limit and deadline' })
  @Bind(CurrentUser(), IdParam())
  listBookingClaims(user, bookingId) {
    return this.claims.listBookingClaims(user.id, bookingId);
  }

  @Post('claims')
  @ApiOperation({ summary: 'File a claim under the host guarantee or a protection plan' })
  @Bind(CurrentUser(), ValidBody(FileClaimDto), IdempotencyScope())
  fileClaim(user, body, idempotencyScope) {
    return this.claims.fileClaim(user.id, body, idempotencyScope);
  }

  @Get('claims/:id')
  @ApiOperation({ summary: 'Get a claim that you filed' })
  @Bind(CurrentUser(), IdParam())
  getClaim(user, claimId) {
    return this.claims.getClaim(user.id, claimId);
  }

  @Post('claims/:id/answers')
  @ApiOperation({ summary: 'Answer staff’s question, or add details to an undecided claim' })
  @Bind(CurrentUser(), IdParam(), ValidBody(ClaimAnswerDto), IdempotencyScope())
  addAnswer(user, claimId, body, idempotencyScope) {
    return this.claims.addAnswer(user.id, claimId, body, idempotencyScope);
  }
}
