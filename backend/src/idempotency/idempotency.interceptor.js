import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { from, lastValueFrom } from 'rxjs';
import { isWriteRequest } from '../http/is-write-request.js';
import { TRANSACTIONAL_METADATA } from './idempotency-scope.decorator.js';
import { IdempotencyService } from './idempotency.service.js';
import { SAFE_TO_RERUN_METADATA } from './safe-to-rerun.decorator.js';

/**
 * Applies to signed-in members, and to staff only on routes that bind `IdempotencyScope`, so session
 * tokens and authenticator secrets are never stored.
 */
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
    if (!key || !isWriteRequest(request)) return next.handle();

    const isTransactional = this.reflector.get(TRANSACTIONAL_METADATA, context.getHandler());
    const caller = request.user ?? (isTransactional && request.staff);
    if (!caller) return next.handle();

    const route = `${request.method} ${request.originalUrl}`;
    const scope = this.idempotency.buildScope(caller.id, key, route, request.body);
    const handleRequest = () => lastValueFrom(next.handle());
    if (isTransactional) {
      request.idempotencyScope = scope;
      return from(this.idempotency.replayOrExecuteRequest(scope, handleRequest));
    }
    const isSafeToRerun = this.reflector.get(SAFE_TO_RERUN_METADATA, context.getHandler());
    return from(this.idempotency.executeRequestOnce(scope, handleRequest, isSafeToRerun));
  }
}
