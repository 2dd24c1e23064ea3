import { Bind, Controller, Delete, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { IdParam } from '../http/parameters.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { PaymentMethodsService } from './payment-methods.service.js';

@Controller('payment-methods')
@Dependencies(PaymentMethodsService)
export class PaymentMethodsController {
  constructor(paymentMethods) {
    this.paymentMethods = paymentMethods;
  }

  @Get()
  @ApiOperation({ summary: 'List my cards' })
  @Bind(CurrentUser())
  listCards(user) {
    return this.paymentMethods.listCards(user.id);
  }

  @Post(':id/default')
  @SafeToRerun()
  @HttpCode(200)
  @ApiOperation({ summary: 'Choose the card that pays for my rentals' })
  @Bind(CurrentUser(), IdParam())
  selectDefaultCard(user, cardId) {
    return this.paymentMethods.selectDefaultCard(user.id, cardId);
  }

  @Delete(':id')
  @SafeToRerun()
  @ApiOperation({ summary: 'Remove a card' })
  @Bind(CurrentUser(), IdParam())
  removeCard(user, cardId) {
    return this.paymentMethods.removeCard(user.id, cardId);
  }
}
