/**
 * A Payment, Refund or Payout keeps a `nextCallAt` until its result is stored. A caller moves it
 * forward before calling the gateway, so if the reply is lost or the process dies, a sweep repeats
 * the call under the same idempotency key. No lock is held meanwhile.
 */
import { Logger } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { GatewayUnavailableError } from './gateway-client.js';

const LEASE_MINUTES = 1;
const REFUSAL_RETRY_HOURS = 24;
const logger = new Logger('GatewayCalls');

export function getLeaseExpiry(now) {
  return addMinutes(now, LEASE_MINUTES);
}

/** Resolves to false when the row's call is not due or another process has leased it. */
export async function acquireCallLease(model, id, now) {
  const { count } = await model.updateMany({
    where: { id, nextCallAt: { lte: now } },
    data: { nextCallAt: getLeaseExpiry(now) },
  });
  return count === 1;
}

/** Resolves to the result of `gatewayCall`, or to null when the result is unknown. */
export async function awaitKnownResult(gatewayCall) {
  try {
    return await gatewayCall;
  } catch (error) {
    if (!(error instanceof GatewayUnavailableError)) throw error;
    logger.warn(`Gateway result unknown; the call will be repeated: ${error.message}`);
    return null;
  }
}

/** Updates a Refund or Payout, or resolves to false if the attempt's result is already stored. */
export async function updateCurrentAttempt(model, { id, attempt }, data) {
  const { count } = await model.updateMany({
    where: { id, attempt, nextCallAt: { not: null } },
    data,
  });
  return count === 1;
}

/** The gateway replays a refusal, so a refused Refund or Payout needs a new attempt number. */
export function buildNextAttempt(failureReason, now) {
  return {
    failureReason,
    attempt: { increment: 1 },
    nextCallAt: addHours(now, REFUSAL_RETRY_HOURS),
  };
}
