import { Dependencies, Injectable, Logger } from '@nestjs/common';
import pg from 'pg';
import { SETTINGS } from '../settings/settings.js';

const CONNECTION_TIMEOUT_MS = 10_000;
// A new connection starts with empty catalog caches and no prepared statements.
const IDLE_TIMEOUT_MS = 600_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const DEFAULT_PARAMETERS = {
  // Prisma's adapter exchanges timestamps without an offset.
  TimeZone: 'UTC',
  // Compiling a query takes far longer than running any of ours.
  jit: 'off',
  // Frees the row locks of a process that froze or lost its network mid-transaction.
  idle_in_transaction_session_timeout: '60s',
};

/** Shared by Prisma, the job runner, and hot paths that use prepared statements. */
@Injectable()
@Dependencies(SETTINGS)
export class DatabasePool extends pg.Pool {
  /** `parameters` are PostgreSQL configuration parameters for each connection. */
  constructor(settings, parameters = {}) {
    super({
      connectionString: settings.DATABASE_URL,
      max: settings.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idleTimeoutMillis: IDLE_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      options: Object.entries({ ...DEFAULT_PARAMETERS, ...parameters })
        .map(([name, value]) => `-c ${name}=${value}`)
        .join(' '),
    });

    // Without listeners, a dropped connection is an uncaught exception.
    const logger = new Logger(DatabasePool.name);
    const logError = (error) => logger.warn(`PostgreSQL connection lost: ${error.message}`);
    this.on('error', logError);
    this.on('connect', (client) => client.on('error', logError));
  }

  /**
   * Makes the callback's `release` idempotent. graphile-worker releases its LISTEN connection twice
   * if that drops while the runner stops, and pg's error would be an unhandled rejection.
   */
  connect(callback) {
    if (!callback) return super.connect();

    return super.connect((error, client, release) => {
      let isCheckedOut = !error;
      callback(error, client, (releaseError) => {
        if (!isCheckedOut) return;
        isCheckedOut = false;
        release(releaseError);
      });
    });
  }

  async onApplicationShutdown() {
    await this.end();
  }
}
