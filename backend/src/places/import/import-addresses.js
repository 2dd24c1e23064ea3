import { findLocalities, findZips } from '../place-queries.js';
import { parseLocality } from '../place-rows.js';
import { parseAddress } from './parse-address.js';
import { readAddressRecords } from './read-address-records.js';
import { saveAddresses } from './save-addresses.js';

const BATCH_SIZE = 5000;

/**
 * Imports the file in batches, so memory use does not depend on its size. Calls
 * `onRejection({ lineNumber, cause })` for each bad row and `onProgress(counts)` after each batch.
 * Resolves to the counts: `{ importedCount, rejectedCount }`.
 */
export async function importAddresses(database, filePath, { onRejection, onProgress }) {
  const counts = { importedCount: 0, rejectedCount: 0 };
  for await (const batch of readBatches(filePath)) {
    const rows = await fillLocalities(database, batch);
    const addresses = rows.filter((row) => row.address).map((row) => row.address);
    await saveAddresses(database, addresses);

    for (const row of rows.filter(({ cause }) => cause)) onRejection(row);
    counts.importedCount += addresses.length;
    counts.rejectedCount += rows.length - addresses.length;
    onProgress?.(counts);
  }
  await database.query('ANALYZE "Place", "Address"');
  return counts;
}

async function* readBatches(filePath) {
  let batch = [];
  for await (const { lineNumber, fields, cause } of readAddressRecords(filePath)) {
    batch.push({ lineNumber, ...(cause ? { cause } : parseAddress(fields)) });
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/** Takes a missing city or state from the row's ZIP code, or else from the nearest one. */
async function fillLocalities(database, rows) {
  const addresses = rows.filter((row) => row.address).map((row) => row.address);
  const zips = await findZips(database, [...new Set(addresses.map(({ zipCode }) => zipCode))]);
  const localitiesByZip = new Map(zips.map(({ zipCode, locality }) => [zipCode, locality]));
  const localitiesByCell = await findLocalitiesByCell(database, addresses);

  return rows.map((row) => {
    const { lineNumber, address } = row;
    if (!address) return row;
    const nearestLocality = localitiesByCell.get(buildCellKey(address));
    if (!nearestLocality) {
      return {
        lineNumber,
        cause: `LON ${address.lng}, LAT ${address.lat} is not near any US ZIP code`,
      };
    }
    const { city, stateCode } = parseLocality(
      localitiesByZip.get(address.zipCode) ?? nearestLocality,
    );
    return {
      lineNumber,
      address: {
        ...address,
        city: address.city || city,
        stateCode: address.stateCode || stateCode,
      },
    };
  });
}

// Points in one cell, about 1 km across, share a lookup.
async function findLocalitiesByCell(database, points) {
  const cellKeys = [...new Set(points.map(buildCellKey))];
  const centers = cellKeys
    .map((key) => key.split(',').map(Number))
    .map(([lat, lng]) => ({ lat, lng }));
  const localities = await findLocalities(database, centers);
  return new Map(cellKeys.map((key, index) => [key, localities[index]]));
}

function buildCellKey({ lat, lng }) {
  return `${lat.toFixed(2)},${lng.toFixed(2)}`;
}
