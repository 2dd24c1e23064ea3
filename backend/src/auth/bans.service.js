import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service.js';
import { ForbiddenError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { KeyringService } from '../keyring/keyring.service.js';
import { SETTINGS } from '../settings/settings.js';

/** Keyed hashes of the phone numbers and documents with which no one may join again. */
@Injectable()
@Dependencies(PrismaService, Clock, KeyringService, SETTINGS)
export class BansService {
  constructor(prisma, clock, keyring, settings) {
    this.prisma = prisma;
    this.clock = clock;
    this.keyring = keyring;
    this.settings = settings;
  }

  async banIdentifiers(transaction, { phone, documentHashes }) {
    const hashes = phone ? [this.#hashPhone(phone), ...documentHashes] : documentHashes;
    await transaction.bannedIdentifier.createMany({
      data: hashes.map((hash) => ({ hash, createdAt: this.clock.now() })),
      skipDuplicates: true,
    });
  }

  async isHashBanned(transaction, hash) {
    return (await transaction.bannedIdentifier.count({ where: { hash } })) > 0;
  }

  /** Call it only after the number's code is confirmed, so that only its holder learns of a ban. */
  async assertPhoneAllowed(phone) {
    if (await this.isHashBanned(this.prisma, this.#hashPhone(phone))) {
      throw new ForbiddenError(
        'phone_banned',
        `This number can’t be used on Stowhood. If that’s a mistake, write to ${this.settings.SUPPORT_EMAIL}.`,
      );
    }
  }

  #hashPhone(phone) {
    return this.keyring.computeHash('banned-phone', phone);
  }
}
