import { mkdir, mkdtemp, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { copyDirectory } from '../../src/backup/copy-directory.js';

let rootDirectory, sourceDirectory, targetDirectory;

beforeEach(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'stowhood-'));
  sourceDirectory = path.join(rootDirectory, 'source');
  targetDirectory = path.join(rootDirectory, 'target');
  await mkdir(path.join(sourceDirectory, '01'), { recursive: true });
  await writeFile(path.join(sourceDirectory, '01/kept.jpg'), 'photo');
});
afterEach(() => rm(rootDirectory, { recursive: true }));

test('skips a file that is listed but gone by the time it is read', async () => {
  await symlink('missing.jpg', path.join(sourceDirectory, '01/deleted.jpg'));

  await copyDirectory(sourceDirectory, targetDirectory);

  expect(await readdir(path.join(targetDirectory, '01'))).toEqual(['kept.jpg']);
});

test('fails when a file cannot be written', async () => {
  await mkdir(path.join(targetDirectory, '01/kept.jpg'), { recursive: true });

  await expect(copyDirectory(sourceDirectory, targetDirectory)).rejects.toMatchObject({
    syscall: 'copyfile',
  });
});
