/** The geocoder's SQL. `database` is a pg pool or client. */
import { STATE_NAMES } from './us-states.js';

export const MAX_RESULT_COUNT = 8;

const KM_PER_DEGREE = 111.2;
const MAX_LOCALITY_DISTANCE_KM = 80;
const MAX_STREET_DISTANCE_FROM_ZIP_KM = 25;
// Bounds the work for a short prefix, however many streets are imported.
const MAX_STREETS_PER_RANGE = 500;

function buildDistanceSql(latSql, lngSql) {
  return `${KM_PER_DEGREE} * sqrt((lat - ${latSql}) ^ 2 + ((lng - ${lngSql}) * cosd(${latSql})) ^ 2)`;
}

// Expands the ranges in $1 (see key-ranges.js). A wildcard becomes only the letters between the
// first and last stored keys that share its head, so a typo costs a few index probes per character.
function buildRangesSql(precisionSql) {
  return `(
    SELECT start, start || "endCharacter" AS "end", "regionKey"
    FROM json_to_recordset($1) AS input(key text, "endCharacter" text, "regionKey" text),
      split_part(key, '.', 1) AS head,
      LATERAL (
        SELECT key AS start WHERE key = head
        UNION ALL
        SELECT replace(key, '.', letter)
        FROM (
          SELECT min("searchKey"), max("searchKey") FROM "Place"
          WHERE ${precisionSql} AND "searchKey" > head AND "searchKey" < head || '~'
        ) AS stored, string_to_table(' abcdefghijklmnopqrstuvwxyz', NULL) AS letter
        WHERE key <> head AND min IS NOT NULL
          AND head || letter BETWEEN left(min, length(head) + 1) AND max
      ) AS expansion
  ) AS range`;
}

const IS_AREA_SQL = `precision <> 'street'`;
const IS_STREET_SQL = `precision = 'street'`;
const IN_RANGE_SQL = `"searchKey" >= start AND "searchKey" < "end" AND strpos("regionKeys", '|' || "regionKey") > 0`;
const CENTER_DISTANCE_SQL = buildDistanceSql('$2::float8', '$3::float8');

// One point is worth a tenfold population. Nearness gives up to 3, and half of that at 60 km.
const SCORE_SQL = `log(population + 100.0::float8)
  + CASE WHEN "searchKey" = start THEN 1.5 ELSE 0 END::float8
  - CASE WHEN "isAlias" THEN 1 ELSE 0 END
  + coalesce(3 / (1 + ${CENTER_DISTANCE_SQL} / 60), 0)`;

const STATE_KEYS_SQL = `'{${Object.keys(STATE_NAMES).join(',').toLowerCase()}}'::text[]`;

// "mi" starts "missouri" too, but means Michigan. The penalty outweighs population and nearness.
const OTHER_STATE_PENALTY_SQL = `CASE
  WHEN "regionKey" = ANY(${STATE_KEYS_SQL}) AND strpos("regionKeys", '|' || "regionKey" || '|') = 0
  THEN 8 ELSE 0 END`;

// OFFSET 0 keeps the subquery from being flattened, so that each range is one index probe.
const FIND_AREAS_SQL = `
  SELECT label, locality, lat, lng, precision, population, "isAlias",
    ${SCORE_SQL} - ${OTHER_STATE_PENALTY_SQL} AS score
  FROM ${buildRangesSql(IS_AREA_SQL)}, LATERAL (
    SELECT * FROM "Place"
    WHERE ${IS_AREA_SQL} AND ${IN_RANGE_SQL} AND (NOT "isAlias" OR "searchKey" = start)
    OFFSET 0
  ) AS place
  ORDER BY score DESC, "searchKey", label
  LIMIT ${2 * MAX_RESULT_COUNT}`;

const FIND_STREETS_SQL = `
  SELECT
    rtrim(concat_ws(' ', "houseNumber", label, "zipCode")) AS label,
    coalesce(address.lat, street.lat) AS lat,
    coalesce(address.lng, street.lng) AS lng,
    CASE WHEN "houseNumber" IS NULL THEN 'street' ELSE 'address' END AS precision,
    score + CASE WHEN "houseNumber" IS NULL THEN 0 ELSE 10 END AS score
  FROM ${buildRangesSql(IS_STREET_SQL)}
  CROSS JOIN LATERAL (
    SELECT label, lat, lng, ${SCORE_SQL} AS score FROM "Place"
    WHERE ${IS_STREET_SQL} AND ${IN_RANGE_SQL}
      AND ($5::text IS NULL OR ${CENTER_DISTANCE_SQL} < ${MAX_STREET_DISTANCE_FROM_ZIP_KM})
    LIMIT ${MAX_STREETS_PER_RANGE}
  ) AS street
  LEFT JOIN LATERAL (
    SELECT * FROM "Address"
    WHERE "streetLabel" = label AND "houseNumber" = $4 AND ($5 IS NULL OR "zipCode" IN ($5, ''))
    LIMIT ${MAX_RESULT_COUNT}
  ) AS address ON true
  ORDER BY score DESC, label
  LIMIT ${2 * MAX_RESULT_COUNT}`;

const FIND_ZIPS_SQL = `
  SELECT "searchKey" AS "zipCode", label, locality, lat, lng, precision FROM "Place"
  WHERE precision = 'zip' AND "searchKey" = ANY($1)`;

// The index orders by plain degrees, so its first few are reordered by true distance.
const FIND_LOCALITIES_SQL = `
  SELECT (
    SELECT locality FROM (
      SELECT locality, ${buildDistanceSql('"pointLat"', '"pointLng"')} AS distance FROM "Place"
      WHERE precision = 'zip'
      ORDER BY point(lng, lat) <-> point("pointLng", "pointLat")
      LIMIT 5
    ) AS nearby
    WHERE distance < ${MAX_LOCALITY_DISTANCE_KM}
    ORDER BY distance
    LIMIT 1
  )
  FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS input("pointLat", "pointLng", position)
  ORDER BY position`;

/** Towns, neighborhoods and ZIP codes in `ranges`, best first. An alias matches only in full. */
export async function findAreas(database, ranges, center) {
  const values = buildRangeValues(ranges, center);
  const { rows } = await database.query({ name: 'find-areas', text: FIND_AREAS_SQL, values });
  return rows;
}

/** Streets in `ranges`, each replaced by its address where `houseNumber` is loaded. */
export async function findStreets(database, ranges, { center, houseNumber, zipCode }) {
  const values = [...buildRangeValues(ranges, center), houseNumber, zipCode];
  const { rows } = await database.query({ name: 'find-streets', text: FIND_STREETS_SQL, values });
  return rows;
}

export async function findZips(database, zipCodes) {
  const { rows } = await database.query(FIND_ZIPS_SQL, [zipCodes]);
  return rows;
}

/** For each point, the town of the nearest ZIP code, or null if none is near. */
export async function findLocalities(database, points) {
  const values = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  const { rows } = await database.query(FIND_LOCALITIES_SQL, values);
  return rows.map(({ locality }) => locality);
}

function buildRangeValues(ranges, center) {
  return [JSON.stringify(ranges), center?.lat, center?.lng];
}
