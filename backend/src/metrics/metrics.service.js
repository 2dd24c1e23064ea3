import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { Gauge, Histogram, Registry } from 'prom-client';
import { DatabasePool } from '../database/database-pool.js';
import { getRoutePattern } from '../http/get-route-pattern.js';
import { Clock } from '../integrations/clock.js';

const OLDEST_DUE_WORK_SQL = `
  SELECT
    (SELECT min(run_at) FROM graphile_worker.jobs
     WHERE locked_at IS NULL AND attempts < max_attempts) AS jobs,
    (SELECT min("nextCallAt") FROM "Payment") AS charges,
    (SELECT min("nextCallAt") FROM "Refund") AS refunds,
    (SELECT min("nextCallAt") FROM "Payout") AS payouts`;

@Injectable()
@Dependencies(DatabasePool, Clock)
export class MetricsService {
  #logger = new Logger(MetricsService.name);

  registry = new Registry();

  #requestDuration = new Histogram({
    name: 'stowhood_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [this.registry],
  });

  #databaseUp = new Gauge({
    name: 'stowhood_database_up',
    help: '1 if PostgreSQL responded during this scrape, otherwise 0',
    registers: [this.registry],
  });

  #waitingQueries = new Gauge({
    name: 'stowhood_database_waiting_queries',
    help: 'Queries waiting for a connection from the pool',
    registers: [this.registry],
  });

  #queueLag = new Gauge({
    name: 'stowhood_queue_lag_seconds',
    help: 'How long the oldest item in each queue has been due',
    labelNames: ['queue'],
    registers: [this.registry],
  });

  constructor(pool, clock) {
    this.pool = pool;
    this.clock = clock;
  }

  createRequestMiddleware() {
    return (request, response, next) => {
      const stopTimer = this.#requestDuration.startTimer({ method: request.method });
      response.once('finish', () =>
        stopTimer({ route: getRoutePattern(request), status: response.statusCode }),
      );
      next();
    };
  }

  /** Resolves to all metrics in Prometheus's text format, also while the database is down. */
  async renderMetrics() {
    this.#waitingQueries.set(this.pool.waitingCount);
    try {
      await this.#updateQueueLag();
      this.#databaseUp.set(1);
    } catch (error) {
      this.#logger.warn(`Queue lag query failed: ${error.message}`);
      this.#queueLag.reset();
      this.#databaseUp.set(0);
    }
    return this.registry.metrics();
  }

  async #updateQueueLag() {
    const { rows } = await this.pool.query(OLDEST_DUE_WORK_SQL);
    const now = this.clock.now();
    for (const [queue, dueAt] of Object.entries(rows[0])) {
      this.#queueLag.set({ queue }, dueAt && dueAt < now ? (now - dueAt) / 1000 : 0);
    }
  }
}
