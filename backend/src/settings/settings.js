import { cleanEnv, email, EnvMissingError, host, makeValidator, port, str } from 'envalid';
import proxyAddress from 'proxy-addr';

/** Injection token for the object that `loadSettings` returns. */
export const SETTINGS = Symbol('settings');

const MIN_SECRET_LENGTH = 32;
const HTTP_SCHEMES = ['http', 'https'];
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

const secret = makeValidator((value) => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new Error(`must have at least ${MIN_SECRET_LENGTH} characters`);
  }
  return value;
});

function assertUrl(value, schemes) {
  const prefixes = schemes.map((scheme) => `${scheme}://`);
  if (!prefixes.some((prefix) => value.toLowerCase().startsWith(prefix))) {
    throw new Error(`must start with ${prefixes.join(' or ')}`);
  }
  if (!URL.canParse(value)) throw new Error('must be a URL');
}

// envalid's url() accepts any scheme, and echoes an invalid value, which may hold a password.
function defineUrl({ schemes, placeholders = [], ...spec }) {
  return makeValidator((value) => {
    assertUrl(value, schemes);
    const missing = placeholders.filter((placeholder) => !value.includes(placeholder));
    if (missing.length > 0) throw new Error(`must contain ${missing.join(' and ')}`);
    return value;
  })(spec);
}

const positiveInteger = makeValidator((value) => {
  const number = Number(value);
  if (!Number.isInteger(number) || number < 1) throw new Error('must be an integer of at least 1');
  return number;
});

function splitList(value) {
  return value.split(/[\s,]+/).filter(Boolean);
}

function parseHttpOrigin(value) {
  assertUrl(value, HTTP_SCHEMES);
  return new URL(value).origin;
}

// Web views and extensions have schemes of their own, for which `URL.origin` is "null".
function parseBrowserOrigin(value) {
  const url = URL.parse(value);
  if (!url?.host) throw new Error('must list origins such as https://app.example.com');
  return `${url.protocol}//${url.host}`;
}

function parseProxyList(value) {
  const proxies = splitList(value);
  // Throws on an entry that Express would refuse.
  proxyAddress.compile(proxies);
  return proxies;
}

const proxyList = makeValidator(parseProxyList);
const list = makeValidator(splitList);
const origin = makeValidator(parseHttpOrigin);
const originList = makeValidator((value) => splitList(value).map(parseBrowserOrigin));

const SETTING_SPECS = {
  DATABASE_URL: defineUrl({
    schemes: ['postgres', 'postgresql'],
    desc: 'PostgreSQL connection URL',
  }),
  DATABASE_POOL_SIZE: positiveInteger({ default: 10 }),
  APP_SECRET: secret({ desc: 'root of the signing, hashing and encryption keys' }),
  HOST: host({ default: '127.0.0.1' }),
  PORT: port({ default: 4000 }),
  METRICS_HOST: host({ default: '127.0.0.1' }),
  API_METRICS_PORT: port({ default: undefined }),
  WORKER_METRICS_PORT: port({ default: undefined }),
  PUBLIC_URL: origin({ desc: 'origin at which phones and browsers reach the API' }),
  APP_LINK_PREFIX: str({ default: 'stowhood://' }),
  CORS_ORIGINS: originList({ default: [] }),
  TRUSTED_PROXIES: proxyList({ default: [] }),
  PHOTO_DIRECTORY: str({ desc: 'directory for uploaded images' }),
  SMTP_URL: defineUrl({ schemes: ['smtp', 'smtps'], desc: 'URL of the mail server' }),
  MAIL_FROM: str({ desc: 'From header of outgoing mail' }),
  SUPPORT_EMAIL: email({ desc: 'address at which members reach support' }),
  SMS_URL_TEMPLATE: defineUrl({
    schemes: HTTP_SCHEMES,
    desc: 'URL of the SMS gateway',
    placeholders: ['{to}', '{text}'],
  }),
  SMS_COUNTRIES: list({ default: ['US', 'CA'] }),
  GATEWAY_URL: defineUrl({ schemes: HTTP_SCHEMES, desc: 'base URL of the payment gateway' }),
  GATEWAY_API_KEY: secret({ desc: 'bearer token for the payment gateway' }),
  GATEWAY_EVENT_SECRET: secret({ desc: 'key with which the payment gateway signs events' }),
  GATEWAY_TIMEOUT_MS: positiveInteger({ default: 10_000 }),
  CODES_PER_IP_PER_HOUR: positiveInteger({ default: 30 }),
  WRITES_PER_USER_PER_MINUTE: positiveInteger({ default: 240 }),
  WORKER_CONCURRENCY: positiveInteger({ default: 24 }),
  LOG_LEVEL: str({ choices: LOG_LEVELS, default: 'info' }),
};

export class SettingsError extends Error {}

/**
 * Validates `environment` and throws a SettingsError that names every missing or invalid setting.
 * `names` limits the check to the settings that a command needs.
 */
export function loadSettings(environment, names = Object.keys(SETTING_SPECS)) {
  const specs = Object.fromEntries(names.map((name) => [name, SETTING_SPECS[name]]));
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const settings = cleanEnv(Object.fromEntries(nonEmptyEntries), specs, {
    reporter: throwOnInvalidSettings,
  });
  // Nest probes providers for lifecycle hooks, which envalid's strict proxy would reject.
  return Object.freeze({ ...settings });
}

function throwOnInvalidSettings({ errors }) {
  const lines = Object.entries(errors).map(([name, error]) =>
    error instanceof EnvMissingError
      ? `  ${name}: missing (${SETTING_SPECS[name].desc})`
      : `  ${name}: ${error.message}`,
  );
  if (lines.length > 0) throw new SettingsError(['Invalid settings:', ...lines].join('\n'));
}
