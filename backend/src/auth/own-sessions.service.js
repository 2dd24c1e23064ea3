import { Dependencies, Injectable } from '@nestjs/common';
import { findPage } from '../database/find-page.js';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { SessionsService } from './sessions.service.js';

/** A member's view of their signed-in devices. */
@Injectable()
@Dependencies(PrismaService, SessionsService)
export class OwnSessionsService {
  constructor(prisma, sessions) {
    this.prisma = prisma;
    this.sessions = sessions;
  }

  listSessions(user, cursor) {
    return findPage(this.prisma.session, {
      where: { userId: user.id },
      sortField: 'lastUsedAt',
      cursor,
      mapRow: (session) => ({
        id: session.id,
        deviceName: session.deviceName,
        createdAt: session.createdAt,
        lastUsedAt: session.lastUsedAt,
        isCurrent: session.id === user.sessionId,
      }),
    });
  }

  async revokeSession(user, sessionId) {
    const where = { id: sessionId, userId: user.id };
    if ((await this.prisma.session.count({ where })) === 0) throw new NotFoundError('device');
    await this.sessions.endSession(sessionId);
  }

  async revokeOtherSessions(user) {
    await this.prisma.$transaction((transaction) =>
      this.sessions.endSessions(transaction, { userId: user.id, id: { not: user.sessionId } }),
    );
  }
}
