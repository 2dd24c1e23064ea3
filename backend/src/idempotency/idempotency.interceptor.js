import { Dependencies, Injectable } from '@nestjs/common';
import { from, lastValueFrom } from 'rxjs';
import { isWriteRequest } from '../http/is-write-request.js';
import { IdempotencyService } from './idempotency.service.js';

/** Applies to signed-in members only, so sign-in responses are never stored. */
@Injectable()
@Dependencies(IdempotencyService)
export class IdempotencyInterceptor {
  constructor(idempotency) {
    this.idempotency = idempotency;
  }

  intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    const key = request.headers['idempotency-key'];
    if (!key || !request.user || !isWriteRequest(request)) return next.handle();

    const scope = {
      userId: request.user.id,
      key,
      route: `${request.method} ${request.originalUrl}`,
      body: request.body,
    };
    return from(this.idempotency.executeRequestOnce(scope, () => lastValueFrom(next.handle())));
  }
}
