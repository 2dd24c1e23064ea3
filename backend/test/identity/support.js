import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createPlainImage } from '@stowhood/dev/fixtures/photos.js';

export function createBlankPhoto() {
  return createPlainImage({ width: 320, height: 240 }).jpeg().toBuffer();
}

export async function getVerificationStatus(member) {
  return (await member.api.get('/verification/status')).body;
}

/** The bytes of every file that is stored for `check`. */
export function readStoredFiles(stack, check) {
  const directory = path.join(stack.settings.PHOTO_DIRECTORY, 'identity', check.id);
  if (!existsSync(directory)) return [];
  return readdirSync(directory).map((name) => readFileSync(path.join(directory, name)));
}
