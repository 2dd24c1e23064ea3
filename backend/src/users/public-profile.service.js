import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { buildPartyFilter } from '../bookings/booking-access.js';
import { UserMapper } from './user.mapper.js';

@Injectable()
@Dependencies(PrismaService, UserMapper)
export class PublicProfileService {
  constructor(prisma, userMapper) {
    this.prisma = prisma;
    this.userMapper = userMapper;
  }

  /** A member has no public profile until they finish Profile setup. */
  async getProfile(userId) {
    const user = await this.prisma.user.findUnique({ where: { id: userId } });
    if (!user?.termsAcceptedAt) throw new NotFoundError('member');

    const completedRentalCount = await this.prisma.booking.count({
      where: { ...buildPartyFilter(userId), status: 'completed' },
    });
    return { ...this.userMapper.toPublicProfile(user), completedRentalCount };
  }
}
