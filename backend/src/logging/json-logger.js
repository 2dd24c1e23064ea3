import pino from 'pino';
import { getRoutePattern } from '../http/get-route-pattern.js';

// An error's other properties can hold query values and recipients.
function serializeError(error) {
  const { type, message, code, stack } = pino.stdSerializers.err(error);
  return { type, message, code, stack };
}

/** Writes Nest's logs and one line per request to standard output, as JSON. */
export class JsonLogger {
  constructor(settings) {
    this.pino = pino({ level: settings.LOG_LEVEL, serializers: { err: serializeError } });
  }

  // URLs, headers and bodies can hold tokens and addresses, so only the route pattern is logged.
  createRequestMiddleware() {
    return (request, response, next) => {
      const startTime = performance.now();
      response.on('close', () => {
        const durationMs = Math.round(performance.now() - startTime);
        const route = `${request.method} ${getRoutePattern(request)}`;
        this.pino.info({ statusCode: response.statusCode, durationMs }, route);
      });
      next();
    };
  }

  debug(message, ...parameters) {
    this.#writeEntry('debug', message, parameters);
  }

  log(message, ...parameters) {
    this.#writeEntry('info', message, parameters);
  }

  warn(message, ...parameters) {
    this.#writeEntry('warn', message, parameters);
  }

  error(message, ...parameters) {
    this.#writeEntry('error', message, parameters);
  }

  // Nest passes the name of the logging class last.
  #writeEntry(level, message, parameters) {
    const context = parameters.at(-1);
    if (typeof message === 'string') this.pino[level]({ context }, message);
    else this.pino[level]({ context, err: message });
  }
}
