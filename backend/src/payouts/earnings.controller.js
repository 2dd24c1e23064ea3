import { Bind, Controller, Dependencies, Get, StreamableFile } from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { ValidQuery } from '../http/parameters.js';
import { EarningsQueryDto, PayoutsQueryDto } from './dto/earnings.dto.js';
import { EarningsService } from './earnings.service.js';

@Controller()
@Dependencies(EarningsService)
export class EarningsController {
  constructor(earnings) {
    this.earnings = earnings;
  }

  @Get('payouts')
  @ApiOperation({ summary: 'List my payouts' })
  @Bind(CurrentUser(), ValidQuery(PayoutsQueryDto))
  listPayouts(user, query) {
    return this.earnings.listPayouts(user.id, query);
  }

  @Get('earnings')
  @ApiOperation({ summary: 'Read my pending balance and a year’s payouts by month' })
  @Bind(CurrentUser(), ValidQuery(EarningsQueryDto))
  getSummary(user, { year }) {
    return this.earnings.getSummary(user.id, year);
  }

  @Get('earnings/csv')
  @ApiOperation({ summary: 'Download a year’s paid payouts' })
  @ApiProduces('text/csv')
  @Bind(CurrentUser(), ValidQuery(EarningsQueryDto))
  async exportYear(user, { year }) {
    const { fileName, csv } = await this.earnings.exportYear(user.id, year);
    return new StreamableFile(Buffer.from(csv), {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="${fileName}"`,
    });
  }
}
