import { Bind, Controller, Dependencies, Get, Header, Req, Res } from '@nestjs/common';
import { ApiOperation, ApiParam } from '@nestjs/swagger';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { DOCUMENT_TYPES, IDENTITY_IMAGE_RETENTION_DAYS } from '@stowhood/domain/identity';
import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE_MESSAGE } from '@stowhood/domain/photos';
import { Public } from '../../auth/access.decorators.js';
import { renderMessagePage, renderPage } from '../../hosted-pages/render-page.js';
import { SETTINGS } from '../../settings/settings.js';
import { readBrowserToken, writeBrowserToken } from './browser-cookie.js';
import { FlowLinksService } from './flow-links.service.js';
import { getOutcomeMessage, LINK_FAILURE_MESSAGES } from './flow-messages.js';
import { getFlowState } from './flow-state.js';

const PAGE_CONSTANTS = {
  documentTypes: DOCUMENT_TYPES,
  retentionDays: IDENTITY_IMAGE_RETENTION_DAYS,
  maxPhotoBytes: MAX_PHOTO_BYTES,
  tooLargeMessage: PHOTO_TOO_LARGE_MESSAGE,
};

@Controller('identity')
@Dependencies(FlowLinksService, SETTINGS)
export class FlowPageController {
  constructor(links, settings) {
    this.links = links;
    this.returnUrl = settings.APP_LINK_PREFIX + buildAppPath('verification');
  }

  @Get(':token')
  @Public()
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Open the hosted ID check, which ties its link to this browser' })
  @ApiParam({ name: 'token', type: String })
  @Bind(Req(), Res({ passthrough: true }))
  async openPage(request, response) {
    const linkToken = request.params.token;
    const newBrowserToken = await this.links.claimLink(linkToken);
    if (newBrowserToken) writeBrowserToken(request, response, newBrowserToken);

    const browserToken = newBrowserToken ?? readBrowserToken(request);
    const { check, failure } = await this.links.resolveLink(linkToken, browserToken);
    if (failure) {
      response.status(410);
      return renderMessagePage({ ...LINK_FAILURE_MESSAGES[failure], linkUrl: this.returnUrl });
    }
    if (check.status !== 'in_progress') {
      return renderMessagePage({ ...getOutcomeMessage(check), linkUrl: this.returnUrl });
    }
    return renderPage('identity/flow/views/flow', {
      ...PAGE_CONSTANTS,
      state: getFlowState(check),
    });
  }
}
