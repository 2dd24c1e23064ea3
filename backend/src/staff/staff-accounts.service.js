import { Dependencies, Injectable } from '@nestjs/common';
import { isUniqueViolation, PrismaService } from '../database/prisma.service.js';
import { ConflictError, NotFoundError, ValidationError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { KeyringService } from '../keyring/keyring.service.js';
import { AuditLogService } from './audit-log.service.js';
import { findCountedPage } from './find-counted-page.js';
import { toStaffMember } from './staff.mapper.js';
import { findTotpStep, generateTotpEnrollment } from './totp.js';

export const TOTP_KEY_PURPOSE = 'staff-totp';
const TEAM_PAGE_SIZE = 200;

/** `adminId` is the admin who acts, or null for the command line. */
@Injectable()
@Dependencies(PrismaService, Clock, KeyringService, AuditLogService)
export class StaffAccountsService {
  constructor(prisma, clock, keyring, auditLog) {
    this.prisma = prisma;
    this.clock = clock;
    this.keyring = keyring;
    this.auditLog = auditLog;
  }

  listStaff(cursor) {
    const options = { cursor, direction: 'asc', pageSize: TEAM_PAGE_SIZE, mapRow: toStaffMember };
    return findCountedPage(this.prisma.staffMember, options);
  }

  /** The result holds the TOTP secret, which is never returned again. */
  async addStaff(adminId, { email, name, role, reason }) {
    const { enrollment, encryptedTotpSecret } = this.#createAuthenticator(email);
    try {
      return await this.prisma.$transaction(async (transaction) => {
        const staff = await transaction.staffMember.create({
          data: { email, name, role, encryptedTotpSecret, createdAt: this.clock.now() },
        });
        await this.auditLog.recordEntry(transaction, {
          staffId: adminId,
          action: 'add_staff',
          targetId: staff.id,
          reason,
          details: { role },
        });
        return { ...toStaffMember(staff), ...enrollment };
      });
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
      throw new ValidationError({ email: 'A staff member already has this e-mail address.' });
    }
  }

  updateAccess(adminId, staffId, { role, isActive, reason }) {
    if (staffId === adminId) {
      throw new ConflictError('own_access', 'Ask another admin to change your own access.');
    }
    const access = { role, isActive };
    const entry = { staffId: adminId, action: 'update_staff', reason, details: access };
    return this.#updateAndSignOut(staffId, access, entry);
  }

  /** `where` is `{ id }` or `{ email }`. */
  async resetAuthenticator(adminId, where, reason) {
    const staff = await this.prisma.staffMember.findUnique({ where });
    if (!staff) throw new NotFoundError('staff member');
    const { enrollment, encryptedTotpSecret } = this.#createAuthenticator(staff.email);
    const entry = { staffId: adminId, action: 'reset_authenticator', reason };
    await this.#updateAndSignOut(staff.id, { encryptedTotpSecret, lastTotpStep: 0 }, entry);
    return { ...toStaffMember(staff), ...enrollment };
  }

  /** Uses up the time step of `code`, or throws a ValidationError. */
  async consumeTotp(transaction, staff, code) {
    const secret = this.keyring.decryptBytes(TOTP_KEY_PURPOSE, staff.encryptedTotpSecret);
    const step = findTotpStep(secret.toString(), code, this.clock.now());
    if (step === null)
      throw new ValidationError({ code: 'That code isn’t right.' }, 'code_incorrect');

    const { count } = await transaction.staffMember.updateMany({
      where: { id: staff.id, lastTotpStep: { lt: step } },
      data: { lastTotpStep: step },
    });
    if (count === 0) {
      throw new ValidationError(
        { code: 'That code was already used. Wait for the next one.' },
        'code_expired',
      );
    }
  }

  #createAuthenticator(email) {
    const enrollment = generateTotpEnrollment(email);
    const secret = Buffer.from(enrollment.totpSecret);
    return { enrollment, encryptedTotpSecret: this.keyring.encryptBytes(TOTP_KEY_PURPOSE, secret) };
  }

  #updateAndSignOut(staffId, data, auditEntry) {
    return this.prisma.$transaction(async (transaction) => {
      const [staff] = await transaction.staffMember.updateManyAndReturn({
        where: { id: staffId },
        data,
      });
      if (!staff) throw new NotFoundError('staff member');
      await transaction.staffSession.deleteMany({ where: { staffId } });
      await this.auditLog.recordEntry(transaction, { ...auditEntry, targetId: staffId });
      return toStaffMember(staff);
    });
  }
}
