import { createParamDecorator, Dependencies, Injectable } from '@nestjs/common';
import { NotFoundError } from '../../http/api-errors.js';
import { readBrowserToken } from './browser-cookie.js';
import { FlowLinksService } from './flow-links.service.js';

/** Admits only the browser that opened the unexpired link in the `token` path parameter. */
@Injectable()
@Dependencies(FlowLinksService)
export class FlowLinkGuard {
  constructor(links) {
    this.links = links;
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const { check } = await this.links.resolveLink(request.params.token, readBrowserToken(request));
    if (!check) throw new NotFoundError('ID check');
    request.identityCheck = check;
    return true;
  }
}

export const CurrentCheck = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest().identityCheck,
);
