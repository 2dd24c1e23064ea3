import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { EventSender } from './event-sender.js';
import { MONEY_OPERATIONS } from './money-operations.js';
import { RecordStore } from './record-store.js';
import { SandboxError } from './sandbox-error.js';
import { TEST_BANK_ACCOUNTS, TEST_CARDS } from './test-instruments.js';

const SETUP_TTL_HOURS = 1;
const CARD_VALIDITY_YEARS = 3;

/** A payment gateway that moves no real money. gateway-router.js serves it over HTTP. */
export class Sandbox {
  #store;

  /** Delays every money call. */
  latencyMs = 0;

  /** How long the "slow" fault delays a call before it takes effect. */
  slowDelayMs = 200;

  /**
   * Called with `{ operation, idempotencyKey }` for each money call. It may return "slow",
   * "server_error" (nothing happens) or "lost_reply" (the money moves, then the connection drops).
   */
  chooseFault = null;

  constructor({ clock, journalPath, eventUrl, eventSecret }) {
    this.clock = clock;
    this.#store = new RecordStore(journalPath);
    this.events = new EventSender(this.#store, { eventUrl, eventSecret });
  }

  resetFaults() {
    this.chooseFault = null;
    this.latencyMs = 0;
  }

  /** Lists cards, accounts, setups, charges, refunds, transfers, chargebacks or events. */
  listRecords(collectionName) {
    return this.#store.listRecords(collectionName);
  }

  createCard(customerId, behavior, expiry) {
    const { brand, number } = findInstrument(TEST_CARDS, behavior);
    return this.#createRecord('cards', {
      customerId,
      behavior,
      brand,
      last4: number.slice(-4),
      ...(expiry ?? this.getDefaultCardExpiry()),
    });
  }

  getDefaultCardExpiry() {
    return { expiryMonth: 12, expiryYear: this.clock.now().getFullYear() + CARD_VALIDITY_YEARS };
  }

  deleteCard(cardId) {
    const card = this.#store.findRecord('cards', cardId);
    if (card) this.#store.saveRecord('cards', { ...card, isDeleted: true });
  }

  createAccount(customerId, behavior) {
    const { bankName, number } = findInstrument(TEST_BANK_ACCOUNTS, behavior);
    return this.#createRecord('accounts', {
      customerId,
      behavior,
      bankName,
      last4: number.slice(-4),
    });
  }

  /** Changes how the card or bank account `instrumentId` responds from now on. */
  setBehavior(instrumentId, behavior) {
    const collectionName = this.#store.findRecord('cards', instrumentId) ? 'cards' : 'accounts';
    const instrument = this.#getRecord(collectionName, instrumentId);
    this.#store.saveRecord(collectionName, { ...instrument, behavior });
  }

  createSetup({ kind, customerId, returnUrl }) {
    return this.#createRecord('setups', { kind, customerId, returnUrl, status: 'open' });
  }

  getSetup(setupId) {
    const setup = this.#getRecord('setups', setupId);
    const isPastExpiry = addHours(setup.createdAt, SETUP_TTL_HOURS) <= this.clock.now();
    return setup.status === 'open' && isPastExpiry ? { ...setup, status: 'expired' } : setup;
  }

  /** Does what submitting the hosted page does, and resolves to the event that it publishes. */
  async completeSetup(setupId, { behavior, expiry }) {
    const setup = this.getSetup(setupId);
    if (setup.status !== 'open') throw new SandboxError(409, `Setup ${setupId} is ${setup.status}`);

    const result =
      setup.kind === 'card'
        ? { card: this.createCard(setup.customerId, behavior, expiry) }
        : { payoutAccount: this.createAccount(setup.customerId, behavior) };
    this.#store.saveRecord('setups', { ...setup, ...result, status: 'completed' });
    return this.#publishEvent({ type: 'setup.completed', objectId: setupId });
  }

  /** Runs a "charge", "refund" or "transfer" once per `idempotencyKey`, and returns its record. */
  moveMoney(operation, idempotencyKey, parameters) {
    const { collectionName, applyRequest } = MONEY_OPERATIONS[operation];
    const fingerprint = JSON.stringify([operation, parameters]);

    const previousUse = this.#store.findRecord('idempotencyKeys', idempotencyKey);
    if (previousUse?.fingerprint === fingerprint) {
      return this.#getRecord(collectionName, previousUse.recordId);
    }
    if (previousUse) {
      throw new SandboxError(409, `Key ${idempotencyKey} was used with other parameters`);
    }

    const reason = applyRequest(this.#store, parameters);
    const status = reason ? 'refused' : 'succeeded';
    const record = this.#createRecord(collectionName, {
      ...parameters,
      idempotencyKey,
      status,
      reason,
    });
    this.#store.saveRecord('idempotencyKeys', { fingerprint, recordId: record.id }, idempotencyKey);
    return record;
  }

  async createChargeback(chargeId) {
    const charge = this.#getRecord('charges', chargeId);
    this.#store.saveRecord('charges', { ...charge, isChargedBack: true });
    const chargeback = this.#createRecord('chargebacks', {
      chargeId,
      amountCents: charge.amountCents,
      status: 'succeeded',
    });
    await this.#publishEvent({
      type: 'charge.charged_back',
      objectId: chargeId,
      idempotencyKey: charge.idempotencyKey,
      amountCents: charge.amountCents,
    });
    return chargeback;
  }

  async #publishEvent(fields) {
    const event = { id: randomUUID(), ...fields };
    await this.events.publishEvent(event);
    return event;
  }

  #createRecord(collectionName, fields) {
    const createdAt = this.clock.now().toISOString();
    return this.#store.saveRecord(collectionName, { ...fields, id: randomUUID(), createdAt });
  }

  #getRecord(collectionName, id) {
    const record = this.#store.findRecord(collectionName, id);
    if (!record) throw new SandboxError(404, `No record ${id} in ${collectionName}`);
    return record;
  }
}

function findInstrument(instruments, behavior) {
  const instrument = instruments.find((candidate) => candidate.behavior === behavior);
  if (!instrument) throw new SandboxError(422, `Unknown behavior "${behavior}"`);
  return instrument;
}
