const BUCKET_COUNT = 30;
const BUCKET_SIZES_CENTS = [500, 1000, 1500, 2000, 2500, 5000, 10_000, 20_000];
// The few dearest spaces share the last bucket, so that they do not squeeze the rest together.
const SCALE_PERCENTILE = 95;

/** Nearest-rank percentile, or null when `prices` is empty. */
export function findPercentile(prices, percent) {
  const sortedPrices = prices.toSorted((first, second) => first - second);
  return sortedPrices[Math.ceil((percent / 100) * prices.length) - 1] ?? null;
}

/** Bucket n counts the prices up to (n + 1) × `bucketCents`; the last one has no upper limit. */
export function buildPriceHistogram(prices) {
  const scaleCents = findPercentile(prices, SCALE_PERCENTILE) ?? 0;
  const bucketCents = BUCKET_SIZES_CENTS.find((size) => size * BUCKET_COUNT >= scaleCents);
  const counts = new Array(BUCKET_COUNT).fill(0);
  for (const price of prices) {
    counts[Math.min(BUCKET_COUNT, Math.ceil(price / bucketCents)) - 1] += 1;
  }
  return { bucketCents, counts, medianCents: findPercentile(prices, 50) };
}
