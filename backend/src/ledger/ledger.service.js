import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../integrations/clock.js';
import { buildMovementLines } from './ledger-lines.js';

@Injectable()
@Dependencies(Clock)
export class LedgerService {
  constructor(clock) {
    this.clock = clock;
  }

  /** The database rejects unbalanced `lines`, and a second entry of `kind` for `sourceId`. */
  async appendEntry(transaction, kind, sourceId, lines) {
    await transaction.$executeRaw`
      WITH entry AS (
        INSERT INTO "LedgerEntry" (kind, "sourceId", "createdAt")
        VALUES (${kind}::"LedgerEntryKind", ${sourceId}::uuid, ${this.clock.now()})
        RETURNING id
      )
      INSERT INTO "LedgerLine" ("entryId", account, "amountCents")
      SELECT entry.id, line.key::"LedgerAccount", line.value::integer
      FROM entry, jsonb_each(${JSON.stringify(lines)}::jsonb) AS line
      WHERE line.value::integer <> 0`;
  }

  /** Moves the whole amount of a payment or payout between the two accounts of `kind`. */
  appendMovement(transaction, kind, { id, amountCents }) {
    return this.appendEntry(transaction, kind, id, buildMovementLines(kind, amountCents));
  }
}
