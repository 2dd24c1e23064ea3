import { Dependencies, Injectable } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';
import { CodesService } from '../auth/codes.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { ForbiddenError, UnauthorizedError } from '../http/api-errors.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { AuditLogService } from './audit-log.service.js';
import { StaffAccountsService } from './staff-accounts.service.js';
import { StaffSessionsService } from './staff-sessions.service.js';
import { toStaffMember } from './staff.mapper.js';

const CODE_PURPOSE = 'staff_sign_in';
const CHALLENGE_EXPIRED_MESSAGE = 'This sign-in has expired. Start again.';
const TOTP_ATTEMPT_LIMIT = {
  name: 'totp-attempts',
  maxHits: 5,
  windowSeconds: secondsInHour,
  message: 'That’s too many wrong codes.',
};

@Injectable()
@Dependencies(
  PrismaService,
  CodesService,
  RateLimitsService,
  StaffAccountsService,
  StaffSessionsService,
  AuditLogService,
)
export class StaffSignInService {
  constructor(prisma, codes, rateLimits, accounts, sessions, auditLog) {
    this.prisma = prisma;
    this.codes = codes;
    this.rateLimits = rateLimits;
    this.accounts = accounts;
    this.sessions = sessions;
    this.auditLog = auditLog;
  }

  // Never reads the StaffMember table, so only an address's owner learns whether it has access.
  sendEmailCode(email, ipAddress) {
    return this.codes.sendCode({ purpose: CODE_PURPOSE, email }, ipAddress);
  }

  async createChallenge({ email, code }) {
    await this.codes.consumeCode({ purpose: CODE_PURPOSE, email }, code);
    const staff = await this.prisma.staffMember.findUnique({ where: { email, isActive: true } });
    if (!staff) throw new ForbiddenError('not_staff', 'This address has no access to the console.');
    const options = { isChallenge: true };
    return { challengeToken: await this.sessions.createSession(this.prisma, staff.id, options) };
  }

  async signIn({ challengeToken, code }) {
    const challenge = await this.sessions.findSession(challengeToken, { isChallenge: true });
    if (!challenge) throw new UnauthorizedError(CHALLENGE_EXPIRED_MESSAGE);
    const { staff } = challenge;

    await this.rateLimits.consumeHit(TOTP_ATTEMPT_LIMIT, staff.id);
    const token = await this.prisma.$transaction(async (transaction) => {
      await this.accounts.consumeTotp(transaction, staff, code);
      const { count } = await transaction.staffSession.deleteMany({ where: { id: challenge.id } });
      if (count === 0) throw new UnauthorizedError(CHALLENGE_EXPIRED_MESSAGE);
      await this.auditLog.recordEntry(transaction, {
        staffId: staff.id,
        action: 'sign_in',
        targetId: staff.id,
      });
      return this.sessions.createSession(transaction, staff.id);
    });
    await this.rateLimits.refundHit(TOTP_ATTEMPT_LIMIT, staff.id);
    return { token, staff: toStaffMember(staff) };
  }
}
