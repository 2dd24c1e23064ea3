import { Dependencies, Injectable } from '@nestjs/common';
import pMap from 'p-map';
import { Clock } from '../integrations/clock.js';
import { SETTINGS } from '../settings/settings.js';

const BATCH_SIZE = 200;

@Injectable()
@Dependencies(SETTINGS, Clock)
export class DeadlinesService {
  #isShuttingDown = false;

  constructor(settings, clock) {
    this.settings = settings;
    this.clock = clock;
  }

  /**
   * Calls `processRow(id)` for each row of a Prisma model whose `deadlineField` has passed, with
   * one batch in memory. It must recheck the deadline, as another worker may have had the row.
   */
  processDueRows(model, deadlineField, processRow) {
    const rows = iterateDueRows(model, deadlineField, this.clock.now());
    return this.processRows(rows, ({ id }) => processRow(id));
  }

  /**
   * Works concurrently and resolves to the row count. A row that throws stops no other; the errors
   * are thrown together at the end.
   */
  async processRows(rows, processRow) {
    const errors = [];
    const results = await pMap(
      this.#takeUntilShutdown(rows),
      async (row) => {
        try {
          await processRow(row);
        } catch (error) {
          errors.push(error);
        }
      },
      { concurrency: this.settings.WORKER_CONCURRENCY },
    );
    if (errors.length === 0) return results.length;

    // graphile-worker logs and stores only the message.
    const summary = `${errors.length} of ${results.length} rows failed`;
    throw new AggregateError(errors, `${summary}. First error: ${errors[0].stack}`);
  }

  /** The first step of a shutdown. Running sweeps leave their remaining rows to the next ones. */
  onModuleDestroy() {
    this.#isShuttingDown = true;
  }

  async *#takeUntilShutdown(rows) {
    if (this.#isShuttingDown) return;
    for await (const row of rows) {
      yield row;
      if (this.#isShuttingDown) return;
    }
  }
}

async function* iterateDueRows(model, deadlineField, now) {
  let where = { [deadlineField]: { lte: now } };
  while (true) {
    const rows = await model.findMany({
      where,
      select: { id: true, [deadlineField]: true },
      orderBy: [{ [deadlineField]: 'asc' }, { id: 'asc' }],
      take: BATCH_SIZE,
    });
    yield* rows;
    if (rows.length < BATCH_SIZE) return;

    const { id, [deadlineField]: deadline } = rows.at(-1);
    where = {
      [deadlineField]: { gte: deadline, lte: now },
      OR: [{ [deadlineField]: { gt: deadline } }, { id: { gt: id } }],
    };
  }
}
