import { appendFileSync, existsSync, readFileSync } from 'node:fs';

/**
 * Collections of records in memory. Each write appends one line to a journal, which is replayed at
 * start-up, so that a write costs the same however many records exist.
 */
export class RecordStore {
  #collections = new Map();
  #journalPath;

  constructor(journalPath) {
    this.#journalPath = journalPath;
    const journal = existsSync(journalPath) ? readFileSync(journalPath, 'utf8') : '';
    for (const line of journal.split('\n').filter(Boolean)) {
      const [collectionName, key, record] = JSON.parse(line);
      this.#getCollection(collectionName).set(key, record);
    }
  }

  findRecord(collectionName, key) {
    return this.#getCollection(collectionName).get(key);
  }

  listRecords(collectionName) {
    return [...this.#getCollection(collectionName).values()];
  }

  saveRecord(collectionName, record, key = record.id) {
    appendFileSync(this.#journalPath, `${JSON.stringify([collectionName, key, record])}\n`);
    this.#getCollection(collectionName).set(key, record);
    return record;
  }

  #getCollection(name) {
    if (!this.#collections.has(name)) this.#collections.set(name, new Map());
    return this.#collections.get(name);
  }
}
