import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { KeyringService } from '../../keyring/keyring.service.js';
import { SETTINGS } from '../../settings/settings.js';

const IMAGE_KEY_PURPOSE = 'identity-image';

/** Stores IdentityImage rows' bytes encrypted, in one directory per check. */
@Injectable()
@Dependencies(SETTINGS, KeyringService)
export class IdentityFilesService {
  constructor(settings, keyring) {
    this.rootDirectory = path.resolve(settings.PHOTO_DIRECTORY, 'identity');
    this.keyring = keyring;
  }

  async writeImage(image, bytes) {
    const filePath = this.#getFilePath(image);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, this.keyring.encryptBytes(IMAGE_KEY_PURPOSE, bytes), { flush: true });
  }

  async readImage(image) {
    return this.keyring.decryptBytes(IMAGE_KEY_PURPOSE, await readFile(this.#getFilePath(image)));
  }

  deleteImage(image) {
    return rm(this.#getFilePath(image), { force: true });
  }

  /** Also deletes any file whose upload was interrupted before its row was saved. */
  deleteCheckImages(checkId) {
    return rm(path.join(this.rootDirectory, checkId), { recursive: true, force: true });
  }

  #getFilePath({ checkId, id }) {
    return path.join(this.rootDirectory, checkId, `${id}.enc`);
  }
}
