import { Dependencies, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { SESSION_IDLE_DAYS } from '@stowhood/domain/account';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { LRUCache } from 'lru-cache';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { HOURLY, Sweep } from '../jobs/job.decorators.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { SessionLoader } from './session-loader.js';

// lastUsedAt is written at most this often, so that most requests cause no write.
const LAST_USED_RESOLUTION_MINUTES = 10;
const SWEEP_BATCH_SIZE = 200;
const MAX_CACHED_TOKENS = 10_000;

@Injectable()
@Dependencies(PrismaService, SessionLoader, JwtService, Clock, LiveEventsService)
export class SessionsService {
  // A token has no expiry of its own, so its signature needs checking only once. Its session expires.
  #claimsByToken = new LRUCache({
    max: MAX_CACHED_TOKENS,
    memoMethod: (token) => this.jwt.verify(token),
  });

  constructor(prisma, sessionLoader, jwt, clock, liveEvents) {
    this.prisma = prisma;
    this.sessionLoader = sessionLoader;
    this.jwt = jwt;
    this.clock = clock;
    this.liveEvents = liveEvents;
  }

  /** Returns the new session's bearer token. */
  async createSession(user, deviceName) {
    const now = this.clock.now();
    const session = await this.prisma.session.create({
      data: { userId: user.id, deviceName, createdAt: now, lastUsedAt: now },
    });
    return this.jwt.sign({ sub: user.authSubject, sid: session.id });
  }

  /** Returns the member that `token` belongs to, or null when its session is not valid. */
  async authenticateToken(token) {
    const claims = this.#verifyToken(token);
    if (!claims) return null;

    const session = await this.sessionLoader.load(claims.sid);
    if (!session) return null;
    const { authSubject, lastUsedAt, ...user } = session;
    if (authSubject !== claims.sub || lastUsedAt <= this.#getIdleCutoff()) return null;

    const now = this.clock.now();
    if (lastUsedAt < subMinutes(now, LAST_USED_RESOLUTION_MINUTES)) {
      await this.prisma.session.updateMany({
        where: { id: user.sessionId },
        data: { lastUsedAt: now },
      });
    }
    return user;
  }

  /** Deletes the sessions that match the Prisma filter `where`, and announces each one's end. */
  async endSessions(transaction, where) {
    const sessions = await transaction.session.findMany({ where });
    await transaction.session.deleteMany({ where: { id: { in: sessions.map(({ id }) => id) } } });
    for (const { id, userId } of sessions) {
      await this.liveEvents.publishEvent(transaction, [userId], {
        type: 'session_ended',
        sessionId: id,
      });
    }
  }

  async endSession(sessionId) {
    await this.prisma.$transaction((transaction) =>
      this.endSessions(transaction, { id: sessionId }),
    );
  }

  @Sweep('sessions:end-idle', HOURLY)
  async endIdleSessions() {
    let sessions;
    do {
      sessions = await this.prisma.session.findMany({
        where: { lastUsedAt: { lte: this.#getIdleCutoff() } },
        select: { id: true },
        take: SWEEP_BATCH_SIZE,
      });
      await this.endSessions(this.prisma, { id: { in: sessions.map(({ id }) => id) } });
    } while (sessions.length === SWEEP_BATCH_SIZE);
  }

  #getIdleCutoff() {
    return subHours(this.clock.now(), SESSION_IDLE_DAYS * 24);
  }

  #verifyToken(token) {
    try {
      return this.#claimsByToken.memo(token);
    } catch {
      return null;
    }
  }
}
