import { createApiClient } from '../fixtures/api-client.js';
import { createDatabaseSnapshot } from './database-snapshot.js';
import { buildExampleRequest } from './example-requests.js';
import { createSampleRecords } from './sample-records.js';
import { sendRouteRequest } from './send-request.js';

/** Fills the database of `stack` with sample records, on which any route can then be called. */
export async function createRouteHarness(stack) {
  const records = await createSampleRecords(stack);
  const restoreSnapshot = await createDatabaseSnapshot(stack);
  const { host, renter, member, agent, admin } = records;
  const callers = {
    anonymous: {},
    member,
    host,
    renter,
    suspendedHost: { ...host, isSuspended: true },
    suspendedRenter: { ...renter, isSuspended: true },
    agent,
    admin,
  };

  return {
    records,
    /** Undoes earlier calls. Resolves to the route's valid `example` and a function that sends one. */
    async prepareCall(route, callerName, apiUrl = stack.apiUrl) {
      const account = callers[callerName];
      const caller = { ...account, api: createApiClient(apiUrl, account.token) };
      await restoreSnapshot();
      const example = await buildExampleRequest(stack, records, route, caller);
      // Unlike the console's route, this leaves open requests in place for the caller to act on.
      if (caller.isSuspended) {
        await stack.prisma.user.update({ where: { id: caller.id }, data: { status: 'suspended' } });
      }
      return {
        example,
        sendRequest: (request) => sendRouteRequest(apiUrl, route, caller, request),
      };
    },
  };
}
