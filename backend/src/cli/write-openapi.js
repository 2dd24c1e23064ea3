import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module.js';
import { buildOpenApiDocument } from '../http/openapi.js';
import { runCommand } from './run-command.js';

const OUTPUT_URL = new URL('../../../openapi/openapi.json', import.meta.url);

await runCommand(async () => {
  // Preview mode instantiates no provider, so it needs neither settings nor a database.
  const app = await NestFactory.create(AppModule.forRoot({}), { preview: true, logger: ['error'] });
  await writeFile(OUTPUT_URL, `${JSON.stringify(buildOpenApiDocument(app), null, 2)}\n`);
});
