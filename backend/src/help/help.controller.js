import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { PRIVACY_POLICY } from '@stowhood/domain/articles/privacy-policy';
import { TERMS_OF_SERVICE } from '@stowhood/domain/articles/terms-of-service';
import { Public } from '../auth/access.decorators.js';
import { renderPage } from '../hosted-pages/render-page.js';
import { SETTINGS } from '../settings/settings.js';

@Controller()
@Dependencies(SETTINGS)
export class HelpController {
  constructor(settings) {
    this.settings = settings;
  }

  @Get('support-contact')
  @Public()
  @ApiOperation({ summary: 'Read the address at which members reach support' })
  getSupportContact() {
    return { email: this.settings.SUPPORT_EMAIL };
  }

  @Get('terms')
  @Public()
  @ApiOperation({ summary: 'Show the terms of service' })
  showTerms() {
    return this.#renderLegalPage(TERMS_OF_SERVICE);
  }

  @Get('privacy')
  @Public()
  @ApiOperation({ summary: 'Show the privacy policy' })
  showPrivacyPolicy() {
    return this.#renderLegalPage(PRIVACY_POLICY);
  }

  #renderLegalPage(article) {
    return renderPage('help/legal-page', { article, supportEmail: this.settings.SUPPORT_EMAIL });
  }
}
