import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';
import { apiClient } from '../../src/api/client';
import { accountRoutes } from './accountRoutes';
import { HttpError } from './HttpError';
import { marketplaceRoutes } from './marketplaceRoutes';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /sms-countries',
  'POST /auth/code',
  'POST /auth/session',
];

/** Returns the parameters when `request` matches a `route` such as 'GET /users/:id', else null. */
function matchRoute(route, request) {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(request.route);
  return match && { ...match.groups };
}

/** An in-memory fake of the API's routes. */
class FakeApi {
  tables = {
    users: [],
    listings: [],
    bookings: [],
    conversations: [],
    messages: [],
    claims: [],
    reports: [],
  };
  codesByDestination = new Map();
  usersByToken = new Map();
  isReachable = true;
  #handlers = { ...accountRoutes, ...marketplaceRoutes };
  #faults = [];
  #requests = [];

  insertRow(tableName, fields) {
    const row = { id: randomUUID(), createdAt: new Date().toISOString(), ...fields };
    this.tables[tableName].push(row);
    return row;
  }

  createUser(overrides) {
    return this.insertRow('users', {
      email: `member${this.tables.users.length}@example.com`,
      displayName: 'Jordan Lee',
      city: 'Chicago, IL',
      status: 'active',
      reviewCount: 0,
      termsAcceptedAt: new Date().toISOString(),
      hasAcceptedCurrentTerms: true,
      ...overrides,
    });
  }

  createToken(user) {
    const token = randomUUID();
    this.usersByToken.set(token, user);
    return token;
  }

  /** Adds or replaces a route. `handler({ api, user, token, params, query, body })` returns the body. */
  setRoute(route, handler) {
    this.#handlers[route] = handler;
  }

  /** Makes the next request to `route` fail. `fault` is 'timeout' or an HttpError. */
  failNextRequest(route, fault) {
    this.#faults.push({ route, fault });
  }

  getRequests(route) {
    return this.#requests.filter((request) => matchRoute(route, request));
  }

  async handleRequest(config) {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      headers: config.headers,
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
    };
    this.#requests.push(request);

    const fault = this.#takeFault(request);
    if (fault === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);
    }

    try {
      if (fault) throw fault;
      return { status: 200, data: JSON.stringify(await this.#dispatchRequest(request)), config };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      throw new AxiosError(error.message, undefined, config, null, {
        status: error.status,
        data: error.body,
      });
    }
  }

  #takeFault(request) {
    const index = this.#faults.findIndex(({ route }) => matchRoute(route, request));
    return index === -1 ? undefined : this.#faults.splice(index, 1)[0].fault;
  }

  #dispatchRequest(request) {
    const token = request.headers.Authorization?.replace('Bearer ', '');
    const user = this.usersByToken.get(token);
    if (!user && !PUBLIC_ROUTES.includes(request.route)) throw new HttpError(401);

    for (const [route, handler] of Object.entries(this.#handlers)) {
      const params = matchRoute(route, request);
      if (params) return handler({ ...request, api: this, user, token, params });
    }
    throw new HttpError(404);
  }
}

/** Creates an empty fake API and sends the app's requests to it. */
export function installFakeApi() {
  const api = new FakeApi();
  apiClient.defaults.adapter = (config) => api.handleRequest(config);
  return api;
}
