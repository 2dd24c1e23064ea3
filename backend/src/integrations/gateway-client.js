import { CURRENCY } from '@stowhood/domain/money';

const REFUSAL_STATUS = 402;

/** The gateway gave no usable response, so the call may or may not have taken effect. */
export class GatewayUnavailableError extends Error {
  constructor(message, { responseStatus, cause } = {}) {
    super(message, { cause });
    this.responseStatus = responseStatus;
  }
}

/**
 * Implements the contract in docs/payment-gateway.md.
 *
 * `chargeCard`, `refundCharge` and `sendTransfer` resolve to `{ status: 'succeeded', providerRef }`
 * or `{ status: 'refused', reason }`. When one throws GatewayUnavailableError, the caller repeats
 * it with the same `idempotencyKey` and parameters until the result is known.
 */
export class GatewayClient {
  #baseUrl;
  #apiKey;
  #timeoutMs;

  constructor({ GATEWAY_URL, GATEWAY_API_KEY, GATEWAY_TIMEOUT_MS }) {
    this.#baseUrl = GATEWAY_URL.replace(/\/$/, '');
    this.#apiKey = GATEWAY_API_KEY;
    this.#timeoutMs = GATEWAY_TIMEOUT_MS;
  }

  /** `kind` is "card" or "payout_account". Resolves to `{ id, url }` of the hosted page. */
  createSetup({ kind, customerId, returnUrl }) {
    return this.sendRequest('POST', '/setups', { body: { kind, customerId, returnUrl } });
  }

  /** Resolves to `{ id, status, card?, payoutAccount? }`. */
  getSetup(setupRef) {
    return this.sendRequest('GET', `/setups/${encodeURIComponent(setupRef)}`);
  }

  async deleteCard(cardRef) {
    await this.sendRequest('DELETE', `/cards/${encodeURIComponent(cardRef)}`);
  }

  chargeCard({ cardRef, ...movement }) {
    return this.#moveMoney('/charges', { cardId: cardRef }, movement);
  }

  refundCharge({ chargeRef, ...movement }) {
    return this.#moveMoney('/refunds', { chargeId: chargeRef }, movement);
  }

  sendTransfer({ accountRef, ...movement }) {
    return this.#moveMoney('/transfers', { accountId: accountRef }, movement);
  }

  /** Resolves to the body of a 2xx response, or of a refusal if the call has an `idempotencyKey`. */
  async sendRequest(method, path, { body, idempotencyKey } = {}) {
    let response;
    try {
      response = await fetch(this.#baseUrl + path, {
        method,
        body: JSON.stringify(body),
        headers: {
          Authorization: `Bearer ${this.#apiKey}`,
          ...(body && { 'Content-Type': 'application/json' }),
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        },
        redirect: 'error',
        signal: AbortSignal.timeout(this.#timeoutMs),
      });
      const text = await response.text();
      const isRefusal = Boolean(idempotencyKey) && response.status === REFUSAL_STATUS;
      if (!response.ok && !isRefusal) throw new Error(`status ${response.status}`);
      return text ? JSON.parse(text) : undefined;
    } catch (cause) {
      throw new GatewayUnavailableError(`Gateway call ${method} ${path} failed: ${cause.message}`, {
        responseStatus: response?.status,
        cause,
      });
    }
  }

  async #moveMoney(path, target, { idempotencyKey, amountCents, description }) {
    const body = { ...target, amountCents, currency: CURRENCY, description };
    const result = await this.sendRequest('POST', path, { body, idempotencyKey });

    if (result?.status === 'succeeded' && result.id) {
      return { status: 'succeeded', providerRef: result.id };
    }
    if (result?.status === 'refused' && result.reason) {
      return { status: 'refused', reason: result.reason };
    }
    throw new GatewayUnavailableError(`Gateway call POST ${path} returned no final status`);
  }
}
