import { Injectable } from '@nestjs/common';

export const LIVE_EVENTS_CHANNEL = 'live_events';

/** Publishes through NOTIFY, which PostgreSQL delivers only when `transaction` commits. */
@Injectable()
export class LiveEventsService {
  /** The JSON of `event` must stay under NOTIFY's limit of 8,000 bytes. */
  async publishEvent(transaction, userIds, event) {
    const payload = JSON.stringify({ userIds, event });
    await transaction.$executeRaw`SELECT pg_notify(${LIVE_EVENTS_CHANNEL}, ${payload})`;
  }

  /** Makes the users' apps refetch every query whose key starts with one of `resources`. */
  async publishChange(transaction, userIds, resources) {
    await this.publishEvent(transaction, userIds, { type: 'changed', resources });
  }
}
