import { Bind, Controller, Dependencies, Get, Post, Redirect } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { CurrentUser, Public } from '../auth/access.decorators.js';
import { IdParam } from '../http/parameters.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { SETTINGS } from '../settings/settings.js';
import { SetupResultsService } from './setup-results.service.js';
import { SetupsService } from './setups.service.js';

@Controller()
@Dependencies(SETTINGS, SetupsService, SetupResultsService)
export class SetupsController {
  constructor(settings, setups, setupResults) {
    this.settings = settings;
    this.setups = setups;
    this.setupResults = setupResults;
  }

  @Post('payment-methods/setup')
  @SafeToRerun()
  @ApiOperation({ summary: 'Get the URL of a hosted page that adds a card' })
  @Bind(CurrentUser())
  startCardSetup(user) {
    return this.setups.startCardSetup(user);
  }

  @Get('payment-methods/setup/:id/return')
  @Public()
  @Redirect()
  @ApiOperation({ summary: 'Return from the hosted card page to the app' })
  @Bind(IdParam())
  returnFromCardSetup(setupId) {
    return this.#returnToApp(setupId, buildAppPath('paymentMethods'));
  }

  @Post('payouts/onboarding')
  @SafeToRerun()
  @ApiOperation({ summary: 'Get the URL of a hosted page that sets my payout account' })
  @Bind(CurrentUser())
  startPayoutOnboarding(user) {
    return this.setups.startPayoutOnboarding(user);
  }

  @Get('payouts/onboarding/:id/return')
  @Public()
  @Redirect()
  @ApiOperation({ summary: 'Return from the hosted payout page to the app' })
  @Bind(IdParam())
  returnFromPayoutOnboarding(setupId) {
    return this.#returnToApp(setupId, buildAppPath('earnings'));
  }

  async #returnToApp(setupId, appPath) {
    await this.setupResults.syncOnReturn(setupId);
    return { url: this.settings.APP_LINK_PREFIX + appPath };
  }
}
