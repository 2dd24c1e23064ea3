import { NestFactory } from '@nestjs/core';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module.js';

/** Builds the application's services around `integrations`, without an HTTP server. */
export async function createWorker(integrations) {
  const app = await NestFactory.createApplicationContext(AppModule.forRoot(integrations), {
    abortOnError: false,
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  return app;
}
