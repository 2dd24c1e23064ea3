import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { countUpToCap, findCountedPage } from '../staff/find-counted-page.js';
import { CLAIM_VIEWS } from './claim-views.js';
import { CLAIM_DETAIL_INCLUDE, CLAIM_SUMMARY_INCLUDE, ClaimMapper } from './claim.mapper.js';

@Injectable()
@Dependencies(PrismaService, ClaimMapper)
export class ClaimQueueService {
  constructor(prisma, claimMapper) {
    this.prisma = prisma;
    this.claimMapper = claimMapper;
  }

  listClaims({ cursor, view = 'open', userId, bookingId }) {
    const { where, ...order } = CLAIM_VIEWS[view];
    return findCountedPage(this.prisma.claim, {
      ...order,
      cursor,
      where: { ...where, bookingId, filerId: userId },
      include: { ...CLAIM_SUMMARY_INCLUDE, filer: true },
      mapRow: (claim) => this.claimMapper.toStaffSummary(claim),
    });
  }

  async getClaim(id) {
    const claim = await this.prisma.claim.findUnique({
      where: { id },
      include: CLAIM_DETAIL_INCLUDE,
    });
    if (!claim) throw new NotFoundError('claim');
    const filerClaimCount = await countUpToCap(this.prisma.claim, {
      where: { filerId: claim.filerId },
    });
    return { ...this.claimMapper.toStaffDetail(claim), filerClaimCount };
  }
}
