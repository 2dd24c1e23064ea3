import { Dependencies, Injectable, Logger } from '@nestjs/common';
import pg from 'pg';
import { SETTINGS } from '../settings/settings.js';
import { LIVE_EVENTS_CHANNEL } from './live-events.service.js';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 10_000;

/** Keeps one LISTEN connection open, and replaces it when it drops or stops answering. */
@Injectable()
@Dependencies(SETTINGS)
export class LiveSubscriptionService {
  #logger = new Logger(LiveSubscriptionService.name);
  #handlers;
  #client;
  #probeTimer;
  #reconnectTimer;

  isListening = false;

  constructor(settings) {
    this.settings = settings;
  }

  /** Calls `onEvent({ userIds, event })` for each event, and `onInterruption()` when some may be lost. */
  async startListening(handlers) {
    this.#handlers = handlers;
    await this.#openConnection();
  }

  async beforeApplicationShutdown() {
    clearTimeout(this.#reconnectTimer);
    await this.#closeConnection();
  }

  async #openConnection() {
    const client = new pg.Client({
      connectionString: this.settings.DATABASE_URL,
      application_name: LIVE_EVENTS_CHANNEL,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    const handleError = (error) => this.#replaceConnection(client, error);
    client.on('error', handleError);
    client.on('notification', ({ payload }) => this.#handlers.onEvent(JSON.parse(payload)));
    this.#client = client;
    this.#probeTimer = setInterval(
      () => client.query('SELECT 1').catch(handleError),
      PROBE_INTERVAL_MS,
    );

    try {
      await client.connect();
      await client.query(`LISTEN ${LIVE_EVENTS_CHANNEL}`);
      this.isListening = true;
    } catch (error) {
      handleError(error);
    }
  }

  #replaceConnection(failedClient, error) {
    // One failure can raise several errors.
    if (failedClient !== this.#client) return;

    this.#logger.warn(`LISTEN connection lost: ${error.message}`);
    this.#closeConnection();
    this.#handlers.onInterruption();
    this.#reconnectTimer = setTimeout(() => this.#openConnection(), RECONNECT_DELAY_MS);
  }

  async #closeConnection() {
    const client = this.#client;
    this.#client = undefined;
    this.isListening = false;
    clearInterval(this.#probeTimer);
    await client?.end();
  }
}
