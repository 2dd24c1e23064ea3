import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const RELEASE_PATHS = [
  'package.json',
  'backend/package.json',
  'backend/dist',
  'backend/generated',
  'backend/prisma',
  'backend/prisma.config.js',
  'console/dist',
  'domain/package.json',
  'domain/src',
];

/** Makes Node resolve a linked package's imports in the copy, where no dev dependency exists. */
export const RELEASE_NODE_OPTIONS = '--preserve-symlinks --preserve-symlinks-main';

/**
 * Fills `releaseDirectory` with what `npm run build && npm prune --omit=dev` leaves of the server.
 * Packages are linked, because copying them would write a gigabyte.
 */
export async function createReleaseCopy(releaseDirectory) {
  for (const relativePath of RELEASE_PATHS) {
    const sourcePath = path.join(PROJECT_DIRECTORY, relativePath);
    await cp(sourcePath, path.join(releaseDirectory, relativePath), { recursive: true });
  }

  const lockfile = JSON.parse(await readFile(path.join(PROJECT_DIRECTORY, 'package-lock.json')));
  for (const [packagePath, { dev, link, resolved }] of Object.entries(lockfile.packages)) {
    const isTopLevel = packagePath.split('node_modules/').length === 2;
    const targetPath = link
      ? path.join(releaseDirectory, resolved)
      : path.join(PROJECT_DIRECTORY, packagePath);
    if (dev || !isTopLevel || !existsSync(targetPath)) continue;

    const linkPath = path.join(releaseDirectory, packagePath);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(targetPath, linkPath);
  }
}
