import { createParamDecorator } from '@nestjs/common';

export const TRANSACTIONAL_METADATA = Symbol('transactional');

/**
 * Binds the scope of the request's Idempotency-Key, if it has one. The route must pass it to
 * `IdempotencyService.runTransactionOnce`, which stores the outcome in place of the interceptor.
 */
export const IdempotencyScope = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest().idempotencyScope,
  [(target, key) => Reflect.defineMetadata(TRANSACTIONAL_METADATA, true, target[key])],
);
