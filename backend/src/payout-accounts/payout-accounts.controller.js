import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { PayoutAccountsService } from './payout-accounts.service.js';

@Controller('payout-account')
@Dependencies(PayoutAccountsService)
export class PayoutAccountsController {
  constructor(payoutAccounts) {
    this.payoutAccounts = payoutAccounts;
  }

  @Get()
  @ApiOperation({ summary: 'Read the status of my payout account' })
  @Bind(CurrentUser())
  getAccount(user) {
    return this.payoutAccounts.getAccount(user.id);
  }
}
