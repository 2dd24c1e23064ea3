import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { from, lastValueFrom } from 'rxjs';
import { isWriteRequest } from '../http/is-write-request.js';
import { IdempotencyService } from './idempotency.service.js';
import { SAFE_TO_RERUN_METADATA } from './safe-to-rerun.decorator.js';

/** Applies to signed-in members only, so sign-in responses are never stored. */
@Injectable()
@Dependencies(IdempotencyService, Reflector)
export class IdempotencyInterceptor {
  constructor(idempotency, reflector) {
    this.idempotency = idempotency;
    this.reflector = reflector;
  }

  intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    const key = request.headers['idempotency-key'];
    if (!key || !request.user || !isWriteRequest(request)) return next.handle();

    const write = {
      userId: request.user.id,
      key,
      route: `${request.method} ${request.originalUrl}`,
      body: request.body,
      isSafeToRerun: this.reflector.get(SAFE_TO_RERUN_METADATA, context.getHandler()),
    };
    return from(this.idempotency.executeRequestOnce(write, () => lastValueFrom(next.handle())));
  }
}
