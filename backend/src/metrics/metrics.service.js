import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { Gauge, Histogram, Registry } from 'prom-client';
import { DatabasePool } from '../database/database-pool.js';
import { getRoutePattern } from '../http/get-route-pattern.js';
import { Clock } from '../integrations/clock.js';

// Half of Prometheus's default scrape timeout.
const QUERY_TIMEOUT_MS = 5000;
const QUEUE_STATE_SQL = `
  SELECT
    (SELECT count(*)::int FROM graphile_worker.jobs
     WHERE locked_at IS NULL AND attempts >= max_attempts) AS "failedJobCount",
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

  #failedJobs = new Gauge({
    name: 'stowhood_failed_jobs',
    help: 'Jobs that have used up their attempts',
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
      await this.#updateQueueGauges();
      this.#databaseUp.set(1);
    } catch (error) {
      this.#logger.warn(`Queue state query failed: ${error.message}`);
      this.#queueLag.reset();
      this.#databaseUp.set(0);
    }
    return this.registry.metrics();
  }

  async #updateQueueGauges() {
    const { rows } = await this.pool.query({
      text: QUEUE_STATE_SQL,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    const { failedJobCount, ...dueTimesByQueue } = rows[0];
    this.#failedJobs.set(failedJobCount);

    const now = this.clock.now();
    for (const [queue, dueAt] of Object.entries(dueTimesByQueue)) {
      this.#queueLag.set({ queue }, dueAt && dueAt < now ? (now - dueAt) / 1000 : 0);
    }
  }
}
