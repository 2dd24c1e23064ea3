/**
 * SQL expressions for generated rows. `n` is the number of the listing that a row belongs to, and
 * `k` counts a table's rows for that listing. Both start at 0. Ids derive from them, so that a row
 * refers to another without a join.
 */

const HISTORY_DAYS = 730;

/** The sample host and renter are the parties to the oldest rows, which fill their lists' pages. */
export const IS_SAMPLE_ROW = 'n < 80';
export const ROW_ID = buildId('n');
export const ROW_HASH = 'md5(n::text)';
export const RARE_WORD = `translate(left(${ROW_HASH}, 8), '0123456789', 'hiklmnorst')`;

export function buildId(number) {
  return `('00000000-0000-7000-8000-' || 100000000000 + ${number})::uuid`;
}

/** The id of row `index` of listing `n`, in a table with up to ten rows for each listing. */
export function buildChildId(index = 'k') {
  return buildId(`10 * n + ${index}`);
}

export function buildCase(condition, value, otherValue = 'NULL') {
  return `CASE WHEN ${condition} THEN ${value} ELSE ${otherValue} END`;
}

export function buildCycle(texts, number = 'n') {
  return `(ARRAY[${texts.map((text) => `'${text}'`)}])[1 + ${number} % ${texts.length}]`;
}

/** The expressions that depend on the size, the time or the sample `records`. */
export function buildRowContext({ records, listingCount, now }) {
  // The first half of the users are hosts. Prime factors scatter each user's rows over a table.
  const hostCount = Math.floor(listingCount / 2);
  const buildPartyId = ({ id }, number) =>
    buildCase(IS_SAMPLE_ROW, `'${id}'::uuid`, buildId(number));
  const currentTime = `'${now.toISOString()}'::timestamptz`;

  return {
    records,
    listingCount,
    currentTime,
    tomorrow: `${currentTime} + interval '24 hours'`,
    createdAt: `(${currentTime} - interval '${HISTORY_DAYS * 24} hours' / ${listingCount} * (${listingCount} - n))`,
    hostId: buildPartyId(records.host, `n * 7919 % ${hostCount}`),
    renterId: buildPartyId(records.renter, `${hostCount} + n * 104729 % ${hostCount}`),
  };
}
