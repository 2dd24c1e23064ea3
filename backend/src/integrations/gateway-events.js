import { createHmac } from 'node:crypto';
import { areSecretsEqual } from '../keyring/keyring.service.js';

export const EVENT_SIGNATURE_HEADER = 'gateway-signature';

/**
 * The job that a chargeback event becomes, so that billing handles it without a module dependency.
 * Its payload is `{ chargeRef, idempotencyKey, amountCents }`, all of the charge. It may run twice,
 * and before the result of the charge is known.
 */
export const CHARGEBACK_JOB = 'billing:record-chargeback';

export function signEvent(rawBody, secret) {
  return `sha256=${createHmac('sha256', secret).update(rawBody).digest('hex')}`;
}

/** Signatures carry no expiry: events may arrive late, and handling one twice changes nothing. */
export function isValidEventSignature(rawBody, signature, secret) {
  return areSecretsEqual(signature, signEvent(rawBody, secret));
}
