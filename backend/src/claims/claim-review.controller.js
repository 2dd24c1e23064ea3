import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { IdempotencyScope } from '../idempotency/idempotency-scope.decorator.js';
import { StaffReasonDto } from '../staff/dto/common.dto.js';
import { CurrentStaff, StaffOnly } from '../staff/staff.decorators.js';
import { ClaimDecisionsService } from './claim-decisions.service.js';
import { ClaimQueueService } from './claim-queue.service.js';
import { ClaimApprovalDto, ClaimQuestionDto, ClaimQueueDto } from './dto/claim-review.dto.js';

@Controller('staff/claims')
@StaffOnly()
@Dependencies(ClaimQueueService, ClaimDecisionsService)
export class ClaimReviewController {
  constructor(queue, decisions) {
    this.queue = queue;
    this.decisions = decisions;
  }

  @Get()
  @ApiOperation({ summary: 'List claims; by default those to review, oldest first' })
  @Bind(ValidQuery(ClaimQueueDto))
  listClaims(query) {
    return this.queue.listClaims(query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a claim with its evidence and approval limits' })
  @Bind(IdParam())
  getClaim(claimId) {
    return this.queue.getClaim(claimId);
  }

  @Post(':id/questions')
  @HttpCode(204)
  @ApiOperation({ summary: 'Ask the filer a question' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(ClaimQuestionDto), IdempotencyScope())
  askQuestion(staff, claimId, { question }, idempotencyScope) {
    return this.decisions.askQuestion(staff, claimId, question, idempotencyScope);
  }

  @Post(':id/approve')
  @HttpCode(204)
  @ApiOperation({ summary: 'Approve a claim in full or in part, and pay it' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(ClaimApprovalDto))
  approveClaim(staff, claimId, body) {
    return this.decisions.approveClaim(staff, claimId, body);
  }

  @Post(':id/deny')
  @HttpCode(204)
  @ApiOperation({ summary: 'Deny a claim' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(StaffReasonDto))
  denyClaim(staff, claimId, { reason }) {
    return this.decisions.denyClaim(staff, claimId, reason);
  }
}
