import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser, Requires } from '../auth/access.decorators.js';
import { assertNotSuspended } from '../auth/member-requirements.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { IdentityStartService } from './identity-start.service.js';
import { IdentityStatusService } from './identity-status.service.js';

@Controller('verification')
@Dependencies(IdentityStatusService, IdentityStartService)
export class IdentityController {
  constructor(identityStatus, identityStart) {
    this.identityStatus = identityStatus;
    this.identityStart = identityStart;
  }

  @Get('status')
  @ApiOperation({ summary: 'Read the state of my phone and ID checks' })
  @Bind(CurrentUser())
  getStatus(user) {
    return this.identityStatus.getStatus(user.id);
  }

  @Post('start')
  @SafeToRerun()
  @Requires(assertNotSuspended)
  @ApiOperation({ summary: 'Get a single-use link to the hosted ID check' })
  @Bind(CurrentUser())
  startCheck(user) {
    return this.identityStart.startCheck(user.id);
  }
}
