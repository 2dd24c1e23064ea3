import { EVENT_SIGNATURE_HEADER, signEvent } from '@stowhood/backend/integrations/gateway-events';

const REDELIVERY_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 10_000;

/** Delivers signed events to the backend, and again until the backend acknowledges them. */
export class EventSender {
  #store;
  #url;
  #secret;
  #redeliveryTimer;

  /** While true, events are only recorded, so that a caller can deliver them in any order. */
  isPaused = false;

  constructor(store, { eventUrl, eventSecret }) {
    this.#store = store;
    this.#url = eventUrl;
    this.#secret = eventSecret;
    this.#redeliveryTimer = setInterval(() => this.#redeliverEvents(), REDELIVERY_INTERVAL_MS);
    this.#redeliveryTimer.unref();
  }

  async publishEvent(event) {
    this.#store.saveRecord('events', { ...event, isDelivered: false });
    if (!this.isPaused) await this.deliverEvent(event);
  }

  serializeEvent({ isDelivered, ...event }) {
    const body = JSON.stringify(event);
    return { body, signature: signEvent(body, this.#secret) };
  }

  /** Resolves to whether the backend acknowledged `event`. */
  async deliverEvent(event) {
    const { body, signature } = this.serializeEvent(event);
    const response = await fetch(this.#url, {
      method: 'POST',
      body,
      headers: { 'Content-Type': 'application/json', [EVENT_SIGNATURE_HEADER]: signature },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(() => Response.error());
    await response.body?.cancel();
    if (response.ok) this.#store.saveRecord('events', { ...event, isDelivered: true });
    return response.ok;
  }

  stop() {
    clearInterval(this.#redeliveryTimer);
  }

  async #redeliverEvents() {
    if (this.isPaused) return;
    for (const event of this.#store.listRecords('events')) {
      if (!event.isDelivered) await this.deliverEvent(event);
    }
  }
}
