import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { Sweep } from '../jobs/job.decorators.js';
import { abandonChecks } from './abandon-checks.js';
import { IdentityFilesService } from './images/identity-files.service.js';

const DELETION_BATCH_SIZE = 1000;

@Injectable()
@Dependencies(PrismaService, Clock, IdentityFilesService)
export class IdentityRetentionService {
  constructor(prisma, clock, files) {
    this.prisma = prisma;
    this.clock = clock;
    this.files = files;
  }

  @Sweep('identity:delete-expired-images')
  async deleteExpiredImages() {
    const now = this.clock.now();
    await abandonChecks(this.prisma, { status: 'in_progress', expiresAt: { lte: now } }, now);

    const checks = await this.prisma.identityCheck.findMany({
      where: { deleteImagesAt: { lte: now } },
      select: { id: true },
      take: DELETION_BATCH_SIZE,
    });
    const checkIds = checks.map(({ id }) => id);

    // The deadline is cleared last, so that the next sweep finishes an interrupted one.
    for (const checkId of checkIds) await this.files.deleteCheckImages(checkId);
    await this.prisma.identityImage.deleteMany({ where: { checkId: { in: checkIds } } });
    await this.prisma.identityCheck.updateMany({
      where: { id: { in: checkIds } },
      data: { encryptedFields: null, deleteImagesAt: null },
    });
  }
}
