import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { UnauthorizedError } from '../http/api-errors.js';
import { isWriteRequest } from '../http/is-write-request.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { SETTINGS } from '../settings/settings.js';
import { PUBLIC_METADATA, REQUIREMENTS_METADATA } from './access.decorators.js';
import { readBearerToken } from './read-bearer-token.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
@Dependencies(Reflector, SessionsService, RateLimitsService, SETTINGS)
export class SessionGuard {
  constructor(reflector, sessions, rateLimits, settings) {
    this.reflector = reflector;
    this.sessions = sessions;
    this.rateLimits = rateLimits;
    this.writeLimit = {
      name: 'writes-per-user',
      maxHits: settings.WRITES_PER_USER_PER_MINUTE,
      windowSeconds: 60,
      message: 'You’re going a little fast.',
    };
  }

  async canActivate(context) {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(PUBLIC_METADATA, targets)) return true;

    const request = context.switchToHttp().getRequest();
    const user = await this.sessions.authenticateToken(readBearerToken(request));
    if (!user) throw new UnauthorizedError();
    request.user = user;
    context.switchToHttp().getResponse().set('Cache-Control', 'no-store');

    if (isWriteRequest(request)) await this.rateLimits.consumeHit(this.writeLimit, user.id);
    const assertions = this.reflector.getAllAndOverride(REQUIREMENTS_METADATA, targets) ?? [];
    for (const assertRequirement of assertions) assertRequirement(user);
    return true;
  }
}
