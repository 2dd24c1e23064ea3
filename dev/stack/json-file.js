import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function readJsonFile(filePath, defaultValue) {
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : defaultValue;
}

// Written under a temporary name first, so that Ctrl-C cannot leave half a file.
export function writeJsonFile(filePath, value) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.tmp`, JSON.stringify(value));
  renameSync(`${filePath}.tmp`, filePath);
}
