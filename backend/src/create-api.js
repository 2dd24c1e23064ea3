import { NestFactory } from '@nestjs/core';
import { WsAdapter } from '@nestjs/platform-ws';
import helmet from 'helmet';
import { AppModule } from './app.module.js';
import { DtoValidationPipe } from './http/dto-validation.pipe.js';
import { ErrorFilter } from './http/error.filter.js';
import { ExpressHttpAdapter } from './http/express-http-adapter.js';
import { createJsonBodyMiddleware } from './http/json-body.js';
import { serveOpenApi } from './http/openapi.js';
import { JsonLogger } from './logging/json-logger.js';
import { MetricsService } from './metrics/metrics.service.js';

const CORS_PREFLIGHT_TTL_SECONDS = 7200;
// Longer than a proxy's usual 60 seconds, so that it never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

function buildCspDirectives(settings) {
  return {
    // The console fetches ID images with its token and shows them from blobs.
    imgSrc: ["'self'", 'data:', 'blob:', settings.PUBLIC_URL],
    // Upgrading requests would break the hosted pages wherever PUBLIC_URL is plain HTTP.
    upgradeInsecureRequests: null,
  };
}

/** Builds the HTTP application around `integrations`; the caller makes it listen. */
export async function createApi(integrations) {
  const { settings } = integrations;
  const app = await NestFactory.create(AppModule.forRoot(integrations), new ExpressHttpAdapter(), {
    abortOnError: false,
    bodyParser: false,
    bufferLogs: true,
  });

  const logger = new JsonLogger(settings);
  app.useLogger(logger);
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.set('etag', false);
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.use(logger.createRequestMiddleware());
  app.use(app.get(MetricsService).createRequestMiddleware());
  app.use(helmet({ contentSecurityPolicy: { directives: buildCspDirectives(settings) } }));
  app.enableCors({ origin: settings.CORS_ORIGINS, maxAge: CORS_PREFLIGHT_TTL_SECONDS });
  app.use(createJsonBodyMiddleware());
  app.useGlobalPipes(new DtoValidationPipe());
  app.useGlobalFilters(new ErrorFilter());
  app.useWebSocketAdapter(new WsAdapter(app));
  serveOpenApi(app);
  return app;
}
