import { insertPlaces } from '../place-rows.js';

/** Loads every US town and ZIP code in one statement, unless they are already loaded. */
export async function loadGazetteer(database) {
  const { rowCount } = await database.query(`SELECT FROM "Place" WHERE precision = 'zip' LIMIT 1`);
  if (rowCount > 0) return;

  // Imported on demand, because the data packages are tens of megabytes.
  const { readGazetteerRows } = await import('./read-gazetteer.js');
  const rows = readGazetteerRows();
  // In key order, the rows of one prefix share a few pages.
  rows.sort((first, second) => (first.searchKey < second.searchKey ? -1 : 1));
  await insertPlaces(database, rows);
  await database.query('ANALYZE "Place"');
}
