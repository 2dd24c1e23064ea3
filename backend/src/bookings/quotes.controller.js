import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Public } from '../auth/access.decorators.js';
import { IdParam, ValidQuery } from '../http/parameters.js';
import { QuoteQueryDto } from './dto/booking.dto.js';
import { QuotesService } from './quotes.service.js';

@Controller()
@Dependencies(QuotesService)
export class QuotesController {
  constructor(quotes) {
    this.quotes = quotes;
  }

  @Get('protection-plans')
  @Public()
  @ApiOperation({ summary: 'List the protection plans' })
  listPlans() {
    return this.quotes.listPlans();
  }

  @Get('listings/:id/quote')
  @ApiOperation({ summary: 'Price one period of a space, with the possible start dates' })
  @Bind(IdParam(), ValidQuery(QuoteQueryDto))
  getQuote(listingId, { planId }) {
    return this.quotes.getQuote(listingId, planId);
  }
}
