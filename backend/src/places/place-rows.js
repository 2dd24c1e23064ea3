/** Builds and inserts Place rows. */
import { buildSearchKey, isDirection, isStreetSuffix, splitWords } from './search-keys.js';
import { STATE_NAMES } from './us-states.js';

const INSERT_PLACES_SQL = `
  INSERT INTO "Place" SELECT * FROM json_populate_recordset(NULL::"Place", $1)
  ON CONFLICT DO NOTHING`;

const STATE_KEYS = new Map(
  Object.entries(STATE_NAMES).map(([code, name]) => [code, [code, name].map(buildSearchKey)]),
);

export function formatLocality({ city, stateCode }) {
  return `${city}, ${stateCode}`;
}

export function parseLocality(locality) {
  const [, city, stateCode] = locality.match(/^(.+), (\w\w)$/);
  return { city, stateCode };
}

/** `town` is `{ name, stateCode, lat, lng, population?, aliases? }`. */
export function buildTownRows(town) {
  const locality = formatLocality({ city: town.name, stateCode: town.stateCode });
  const regionKeys = STATE_KEYS.get(town.stateCode);
  return buildRows(town, { precision: 'town', label: locality, locality, regionKeys });
}

/** `zip` is `{ zipCode, city, stateCode, lat, lng }`. */
export function buildZipRows(zip) {
  const locality = formatLocality(zip);
  const label = `${locality} ${zip.zipCode}`;
  return buildRows(
    { ...zip, name: zip.zipCode },
    { precision: 'zip', label, locality, regionKeys: [''] },
  );
}

/** `neighborhood` is `{ name, city, stateCode, lat, lng, population?, aliases? }`. */
export function buildNeighborhoodRows(neighborhood) {
  return buildRowsInTown(neighborhood, 'neighborhood');
}

/** `street` is `{ name, city, stateCode, lat, lng }`. Its direction and suffix may be left out of a query. */
export function buildStreetRows(street) {
  const words = splitWords(street.name);
  const start = words.length > 2 && isDirection(words[0]) ? 1 : 0;
  const suffixIndex = words.findLastIndex(isStreetSuffix);
  const end = suffixIndex > start ? suffixIndex : words.length;
  const aliases = [
    words.slice(start),
    words.slice(0, end),
    words.slice(start, end),
    words.slice(start, end + 1),
  ];
  return buildRowsInTown({ ...street, aliases: aliases.map((alias) => alias.join(' ')) }, 'street');
}

/** Where a label and name are already stored, or repeated in `rows`, the first one stays. */
export async function insertPlaces(database, rows) {
  await database.query(INSERT_PLACES_SQL, [JSON.stringify(rows)]);
}

function buildRowsInTown(place, precision) {
  const locality = formatLocality(place);
  const cityKey = buildSearchKey(place.city);
  const regionKeys = STATE_KEYS.get(place.stateCode).flatMap((key) => [`${cityKey} ${key}`, key]);
  return buildRows(place, { precision, label: `${place.name}, ${locality}`, locality, regionKeys });
}

function buildRows(place, { precision, label, locality, regionKeys }) {
  const { name, aliases = [], population = 0, lat, lng } = place;
  const searchKeys = new Set([name, ...aliases].map(buildSearchKey));
  return [...searchKeys].map((searchKey, index) => ({
    label,
    searchKey,
    isAlias: index > 0,
    precision,
    locality,
    regionKeys: `|${regionKeys.join('|')}`,
    population,
    lat,
    lng,
  }));
}
