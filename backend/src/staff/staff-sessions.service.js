import { Dependencies, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { CODE_TTL_MINUTES } from '@stowhood/domain/account';
import { STAFF_SESSION_HOURS } from '@stowhood/domain/staff-rules';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { HOURLY, Sweep } from '../jobs/job.decorators.js';

@Injectable()
@Dependencies(PrismaService, JwtService, Clock)
export class StaffSessionsService {
  constructor(prisma, jwt, clock) {
    this.prisma = prisma;
    this.jwt = jwt;
    this.clock = clock;
  }

  /** Returns the new session's token. A challenge is good only for entering the TOTP. */
  async createSession(transaction, staffId, { isChallenge = false } = {}) {
    const now = this.clock.now();
    const expiresAt = isChallenge
      ? addMinutes(now, CODE_TTL_MINUTES)
      : addHours(now, STAFF_SESSION_HOURS);
    const session = await transaction.staffSession.create({
      data: { staffId, isChallenge, expiresAt },
    });
    return this.jwt.sign({ sid: session.id });
  }

  /** Returns the session of `token` with its `staff`, or null when it is not valid. */
  async findSession(token, { isChallenge = false } = {}) {
    const claims = await this.jwt.verifyAsync(token).catch(() => null);
    if (!claims) return null;
    return this.prisma.staffSession.findFirst({
      where: {
        id: claims.sid,
        isChallenge,
        expiresAt: { gt: this.clock.now() },
        staff: { isActive: true },
      },
      include: { staff: true },
    });
  }

  async endSession(sessionId) {
    await this.prisma.staffSession.deleteMany({ where: { id: sessionId } });
  }

  @Sweep('staff:delete-expired-sessions', HOURLY)
  async deleteExpiredSessions() {
    await this.prisma.staffSession.deleteMany({ where: { expiresAt: { lte: this.clock.now() } } });
  }
}
