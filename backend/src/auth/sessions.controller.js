import { Bind, Controller, Delete, Dependencies, Get, HttpCode } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { PageQueryDto } from '../http/page-query.dto.js';
import { IdParam, ValidQuery } from '../http/parameters.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { CurrentUser } from './access.decorators.js';
import { OwnSessionsService } from './own-sessions.service.js';

@Controller('auth/sessions')
@Dependencies(OwnSessionsService)
export class SessionsController {
  constructor(ownSessions) {
    this.ownSessions = ownSessions;
  }

  @Get()
  @ApiOperation({ summary: 'List my signed-in devices, last used first' })
  @Bind(CurrentUser(), ValidQuery(PageQueryDto))
  listSessions(user, { cursor }) {
    return this.ownSessions.listSessions(user, cursor);
  }

  @Delete()
  @SafeToRerun()
  @HttpCode(204)
  @ApiOperation({ summary: 'Sign out every device but this one' })
  @Bind(CurrentUser())
  revokeOtherSessions(user) {
    return this.ownSessions.revokeOtherSessions(user);
  }

  @Delete(':id')
  @SafeToRerun()
  @HttpCode(204)
  @ApiOperation({ summary: 'Sign out one device' })
  @Bind(CurrentUser(), IdParam())
  revokeSession(user, sessionId) {
    return this.ownSessions.revokeSession(user, sessionId);
  }
}
