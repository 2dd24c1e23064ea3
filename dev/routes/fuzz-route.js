import { inspect } from 'node:util';
import { SimpleFaker } from '@faker-js/faker';
import { ALLOWED_CALLERS } from './access-table.js';
import { generateCorruption } from './generate-corruption.js';

const INSPECT_OPTIONS = { depth: 4, maxStringLength: 60, breakLength: Infinity };

/**
 * Sends `requestCount` corrupted copies of the route's example as an allowed caller. Resolves to
 * `{ status, corruption }` for each, where `corruption` is a printable description.
 */
export async function fuzzRoute(harness, route, { schemas, requestCount, seed }) {
  const random = new SimpleFaker();
  random.seed([seed, ...Buffer.from(route.name)]);
  const ids = Object.values(harness.records).flatMap(({ id }) => id ?? []);
  const recordIds = [...ids, ...ids.map((id) => id.toUpperCase())];
  const [callerName] = ALLOWED_CALLERS[route.name];
  const results = [];
  let call;

  while (results.length < requestCount) {
    call ??= await harness.prepareCall(route, callerName);
    const corruption = generateCorruption(route, call.example, { schemas, recordIds, random });
    const { status } = await call.sendRequest({ ...call.example, ...corruption });
    results.push({ status, corruption: inspect(corruption, INSPECT_OPTIONS) });

    // A write or a rate limit would otherwise turn the remaining requests away early.
    const hasWritten = status < 400 && route.method !== 'GET';
    if (hasWritten || status === 429) call = undefined;
  }
  return results;
}
