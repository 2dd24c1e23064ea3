import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { SETTINGS } from '../settings/settings.js';
import { PHOTO_VARIANTS } from './encode-photo.js';

@Injectable()
@Dependencies(SETTINGS)
export class PhotoFilesService {
  constructor(settings) {
    this.rootDirectory = path.resolve(settings.PHOTO_DIRECTORY);
  }

  getFilePath(photoId, variant) {
    return path.join(this.rootDirectory, photoId.slice(0, 2), `${photoId}-${variant}.jpg`);
  }

  async writeFiles(photoId, variants) {
    for (const variant of PHOTO_VARIANTS) {
      const filePath = this.getFilePath(photoId, variant);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, variants[variant], { flush: true });
    }
  }

  async deleteFiles(photoId) {
    for (const variant of PHOTO_VARIANTS) {
      await rm(this.getFilePath(photoId, variant), { force: true });
    }
  }
}
