import { Bind, Controller, Dependencies, Get, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Public } from '../auth/access.decorators.js';
import { renderMessagePage } from '../hosted-pages/render-page.js';
import { ValidQuery } from '../http/parameters.js';
import { SETTINGS } from '../settings/settings.js';
import { APP_LINK_ROUTE } from './app-link.js';
import { AppLinkQueryDto } from './dto/notification.dto.js';

@Controller(APP_LINK_ROUTE)
@Dependencies(SETTINGS)
export class AppLinkController {
  constructor(settings) {
    this.settings = settings;
  }

  @Get()
  @Public()
  @ApiOperation({ summary: 'Show the page that takes a link in an e-mail or SMS into the app' })
  @Bind(ValidQuery(AppLinkQueryDto), Res({ passthrough: true }))
  showLinkPage({ path }, response) {
    const linkUrl = this.settings.APP_LINK_PREFIX + path;
    // Unlike a redirect, this leaves the button on screen when the browser declines to open the app.
    response.set('Refresh', `0; url=${linkUrl}`);
    return renderMessagePage({
      icon: 'phone',
      tone: 'accent',
      title: 'Continue in the app',
      message: 'Nothing happening? Open this link on the phone that has Stowhood installed.',
      linkUrl,
      linkLabel: 'Open Stowhood',
    });
  }
}
