import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

/** Unlike `fs.cp`, it skips an entry that a sweep deletes during the copy. It follows symlinks. */
export async function copyDirectory(sourceDirectory, targetDirectory) {
  await mkdir(targetDirectory, { recursive: true });
  for (const name of await readdir(sourceDirectory)) {
    await copyEntry(path.join(sourceDirectory, name), path.join(targetDirectory, name));
  }
}

async function copyEntry(sourcePath, targetPath) {
  try {
    if ((await stat(sourcePath)).isDirectory()) await copyDirectory(sourcePath, targetPath);
    else await copyFile(sourcePath, targetPath);
  } catch (error) {
    if (error.code !== 'ENOENT' || existsSync(sourcePath)) throw error;
  }
}
