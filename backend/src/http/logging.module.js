import { LoggerModule } from 'nestjs-pino';
import { SETTINGS } from '../settings/settings.js';
import { getRoutePattern } from './get-route-pattern.js';

// URLs, headers and bodies can hold tokens and addresses, so only the route pattern is logged.
function buildLoggerOptions(settings) {
  const describeRequest = (request) => `${request.method} ${getRoutePattern(request)}`;
  return {
    pinoHttp: {
      level: settings.LOG_LEVEL,
      customSuccessMessage: describeRequest,
      customErrorMessage: describeRequest,
      serializers: {
        req: ({ id }) => ({ id }),
        res: ({ statusCode }) => ({ statusCode }),
        err: ({ type, message, code, stack }) => ({ type, message, code, stack }),
      },
    },
  };
}

export const LoggingModule = LoggerModule.forRootAsync({
  inject: [SETTINGS],
  useFactory: buildLoggerOptions,
});
