import { Dependencies, Injectable } from '@nestjs/common';
import { BansService } from '../auth/bans.service.js';
import { Clock } from '../integrations/clock.js';
import { abandonChecks } from './abandon-checks.js';

@Injectable()
@Dependencies(Clock, BansService)
export class IdentityErasureService {
  constructor(clock, bans) {
    this.clock = clock;
    this.bans = bans;
  }

  /**
   * Part of account deletion. `user` is the locked row as it was before its status and phone were
   * cleared. The images stop being served at once, and the next sweep deletes their files.
   */
  async eraseIdentityData(transaction, user) {
    if (user.status === 'suspended') await this.#banUser(transaction, user);

    const now = this.clock.now();
    const where = { userId: user.id };
    await abandonChecks(
      transaction,
      { ...where, status: { in: ['in_progress', 'in_review'] } },
      now,
    );
    await transaction.identityImage.deleteMany({ where: { check: where } });
    await transaction.identityCheck.updateMany({
      where,
      data: { documentHash: null, encryptedFields: null, rejectionNote: null, deleteImagesAt: now },
    });
  }

  // A rejected document may be someone else's, and banning it would lock its owner out.
  async #banUser(transaction, { id, phone }) {
    const checks = await transaction.identityCheck.findMany({
      where: { userId: id, status: { not: 'rejected' }, documentHash: { not: null } },
    });
    const documentHashes = checks.map(({ documentHash }) => documentHash);
    await this.bans.banIdentifiers(transaction, { phone, documentHashes });
  }
}
