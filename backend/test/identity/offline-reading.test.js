import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { createHolder, renderSpecimenImage } from '@stowhood/dev/specimens/specimens.js';
import { startHttpServer } from '@stowhood/dev/stack/servers.js';
import { DOCUMENT_TYPES } from '@stowhood/domain/identity';
import express from 'express';

const PRELOAD_PATH = path.join(import.meta.dirname, 'block-network.cjs');
const READER_PATH = path.join(import.meta.dirname, '../../src/identity/reading/reader-process.js');
const TODAY = '2027-01-11';

function runWithoutNetwork(nodeArguments, input) {
  const options = { input, encoding: 'utf8', timeout: 60_000 };
  return spawnSync(process.execPath, ['--require', PRELOAD_PATH, ...nodeArguments], options);
}

test.each(Object.entries(DOCUMENT_TYPES))(
  'a %s is read without opening a connection',
  async (documentType, { readableKind }) => {
    const holder = createHolder('good', new Date(TODAY), { documentNumber: 'X40318276' });
    const photo = await renderSpecimenImage('good', readableKind, holder);

    const { stdout, stderr } = runWithoutNetwork([READER_PATH, documentType, TODAY], photo);

    expect(stderr).not.toContain('Blocked connection');
    expect(JSON.parse(stdout).documentNumber).toBe('X40318276');
  },
);

test('the preload reports a fetch from a worker thread', async () => {
  const server = await startHttpServer(express());
  const script = `new worker_threads.Worker("fetch('${server.url}')", { eval: true })`;

  const { stderr } = runWithoutNetwork(['--eval', script]);
  await server.stop();

  expect(stderr).toContain('Blocked connection');
});
