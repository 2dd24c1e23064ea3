import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { SETTINGS } from '../settings/settings.js';

const CIPHER = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Derives one key per `purpose` from APP_SECRET, so that no key serves two uses. */
@Injectable()
@Dependencies(SETTINGS)
export class KeyringService {
  #keys = new Map();

  constructor(settings) {
    this.settings = settings;
  }

  getKey(purpose) {
    if (!this.#keys.has(purpose)) {
      const keyBytes = hkdfSync('sha256', this.settings.APP_SECRET, '', purpose, KEY_LENGTH);
      this.#keys.set(purpose, createSecretKey(Buffer.from(keyBytes)));
    }
    return this.#keys.get(purpose);
  }

  computeHash(purpose, ...values) {
    const hmac = createHmac('sha256', this.getKey(purpose));
    return hmac.update(JSON.stringify(values)).digest('base64url');
  }

  encryptBytes(purpose, plaintext) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(CIPHER, this.getKey(purpose), iv);
    return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  }

  decryptBytes(purpose, encrypted) {
    const iv = encrypted.subarray(0, IV_LENGTH);
    const decipher = createDecipheriv(CIPHER, this.getKey(purpose), iv);
    decipher.setAuthTag(encrypted.subarray(-TAG_LENGTH));
    const ciphertext = encrypted.subarray(IV_LENGTH, -TAG_LENGTH);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  }
}

/** Compares two strings in constant time. */
export function areSecretsEqual(actual, expected) {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
