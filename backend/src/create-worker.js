import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module.js';
import { JsonLogger } from './logging/json-logger.js';

/** Builds the application's services around `integrations`, without an HTTP server. */
export async function createWorker(integrations) {
  const app = await NestFactory.createApplicationContext(AppModule.forRoot(integrations), {
    abortOnError: false,
    bufferLogs: true,
  });
  app.useLogger(new JsonLogger(integrations.settings));
  return app;
}
