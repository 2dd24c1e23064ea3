import { Dependencies, Injectable } from '@nestjs/common';
import { UnauthorizedError } from '../http/api-errors.js';
import { EVENT_SIGNATURE_HEADER, isValidEventSignature } from '../integrations/gateway-events.js';
import { SETTINGS } from '../settings/settings.js';

@Injectable()
@Dependencies(SETTINGS)
export class EventSignatureGuard {
  constructor(settings) {
    this.secret = settings.GATEWAY_EVENT_SECRET;
  }

  canActivate(context) {
    const { rawBody, headers } = context.switchToHttp().getRequest();
    const signature = headers[EVENT_SIGNATURE_HEADER];
    if (rawBody && signature && isValidEventSignature(rawBody, signature, this.secret)) return true;
    throw new UnauthorizedError('The Gateway-Signature header does not match the body.');
  }
}
