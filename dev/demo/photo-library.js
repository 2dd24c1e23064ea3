import { randomUUID } from 'node:crypto';
import { link, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { encodePhoto, PHOTO_VARIANTS } from '@stowhood/backend/photos/encode-photo';
import { PhotoFilesService } from '@stowhood/backend/photos/photo-files.service';
import { renderScene } from '../scenes/render-scene.js';

/**
 * Renders and encodes each scene once. Every use gets its own Photo row and its own hard links to
 * the files, so deleting one host's photos leaves every other host's intact.
 */
export class PhotoLibrary {
  #files;
  #originals = new Map();

  constructor(stack) {
    this.#files = stack.app.get(PhotoFilesService);
  }

  /** `scene` is the argument of `renderScene`. Resolves to `{ id, width, height, blurhash }`. */
  async copyScene(scene) {
    const key = JSON.stringify(scene);
    if (!this.#originals.has(key)) {
      this.#originals.set(key, this.#writeOriginal(scene));
      return this.#originals.get(key);
    }

    const original = await this.#originals.get(key);
    const id = randomUUID();
    for (const variant of PHOTO_VARIANTS) {
      const filePath = this.#files.getFilePath(id, variant);
      await mkdir(path.dirname(filePath), { recursive: true });
      await link(this.#files.getFilePath(original.id, variant), filePath);
    }
    return { ...original, id };
  }

  async #writeOriginal(scene) {
    const id = randomUUID();
    const { variants, ...attributes } = await encodePhoto(await renderScene(scene));
    await this.#files.writeFiles(id, variants);
    return { ...attributes, id };
  }
}
