import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { StaffOnly } from '../staff/staff.decorators.js';
import { LedgerTotalsService } from './ledger-totals.service.js';
import { QueueSummaryService } from './queue-summary.service.js';

@Controller('staff/overview')
@StaffOnly()
@Dependencies(QueueSummaryService, LedgerTotalsService)
export class OverviewController {
  constructor(queueSummary, ledgerTotals) {
    this.queueSummary = queueSummary;
    this.ledgerTotals = ledgerTotals;
  }

  @Get('queues')
  @ApiOperation({ summary: 'Get each queue’s size and oldest item' })
  summarizeQueues() {
    return this.queueSummary.summarizeQueues();
  }

  @Get('money')
  @ApiOperation({ summary: 'Get current balances and the money moved in the last 30 days' })
  summarizeMoney() {
    return this.ledgerTotals.summarizeMoney();
  }
}
