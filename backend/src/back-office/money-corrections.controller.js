import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { PageQueryDto } from '../http/page-query.dto.js';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { StaffReasonDto } from '../staff/dto/common.dto.js';
import { CurrentStaff, StaffOnly } from '../staff/staff.decorators.js';
import { MoneyCorrectionsService } from './money-corrections.service.js';

@Controller('staff')
@Dependencies(MoneyCorrectionsService)
export class MoneyCorrectionsController {
  constructor(corrections) {
    this.corrections = corrections;
  }

  @Get('failed-payouts')
  @StaffOnly()
  @ApiOperation({ summary: 'List failed payouts, oldest first' })
  @Bind(ValidQuery(PageQueryDto))
  listFailedPayouts({ cursor }) {
    return this.corrections.listFailedPayouts(cursor);
  }

  @Post('payouts/:id/retry')
  @StaffOnly()
  @HttpCode(204)
  @ApiOperation({ summary: 'Send a failed payout again now' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(StaffReasonDto))
  retryPayout(staff, payoutId, { reason }) {
    return this.corrections.retryPayout(staff.id, payoutId, reason);
  }

  @Post('payments/:id/refund')
  @StaffOnly('admin')
  @HttpCode(204)
  @ApiOperation({ summary: 'Refund a payment at the platform’s cost' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(StaffReasonDto))
  refundPayment(admin, paymentId, { reason }) {
    return this.corrections.refundPayment(admin.id, paymentId, reason);
  }
}
