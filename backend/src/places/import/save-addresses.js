import { buildStreetRows, insertPlaces } from '../place-rows.js';

const UPSERT_ADDRESSES_SQL = `
  INSERT INTO "Address" SELECT * FROM json_populate_recordset(NULL::"Address", $1)
  ON CONFLICT ("streetLabel", "houseNumber", "zipCode")
  DO UPDATE SET lat = excluded.lat, lng = excluded.lng
  WHERE ("Address".lat, "Address".lng) <> (excluded.lat, excluded.lng)`;

/**
 * Stores `{ houseNumber, street, city, stateCode, zipCode, lat, lng }` records and their streets.
 * A known address takes the new coordinates; a new street takes those of its first address.
 */
export async function saveAddresses(database, addresses) {
  const streetRowsByKey = new Map();
  const addressRowsByKey = new Map();
  for (const { houseNumber, street, city, stateCode, zipCode, lat, lng } of addresses) {
    const streetKey = [street, city, stateCode].join('\n');
    if (!streetRowsByKey.has(streetKey)) {
      streetRowsByKey.set(streetKey, buildStreetRows({ name: street, city, stateCode, lat, lng }));
    }
    const [{ label: streetLabel }] = streetRowsByKey.get(streetKey);
    const addressKey = [streetKey, houseNumber, zipCode].join('\n');
    addressRowsByKey.set(addressKey, { streetLabel, houseNumber, zipCode, lat, lng });
  }
  await insertPlaces(database, [...streetRowsByKey.values()].flat());
  await database.query(UPSERT_ADDRESSES_SQL, [JSON.stringify([...addressRowsByKey.values()])]);
}
