import { Dependencies, Injectable } from '@nestjs/common';
import { STAFF_VISIBLE_CHECK_STATUSES } from '@stowhood/domain/identity';
import { PrismaService } from '../../database/prisma.service.js';
import { NotFoundError } from '../../http/api-errors.js';
import { AuditLogService } from '../../staff/audit-log.service.js';
import { findCountedPage } from '../../staff/find-counted-page.js';
import { IdentityFilesService } from '../images/identity-files.service.js';
import { CASE_INCLUDE, IdentityCaseMapper } from './identity-case.mapper.js';

/** What staff see of ID checks. Each view is logged before anything is returned. */
@Injectable()
@Dependencies(PrismaService, AuditLogService, IdentityFilesService, IdentityCaseMapper)
export class IdentityCasesService {
  constructor(prisma, auditLog, files, caseMapper) {
    this.prisma = prisma;
    this.auditLog = auditLog;
    this.files = files;
    this.caseMapper = caseMapper;
  }

  async listQueue(cursor) {
    const page = await findCountedPage(this.prisma.identityCheck, {
      cursor,
      where: { status: 'in_review' },
      include: CASE_INCLUDE,
      sortField: 'submittedAt',
      direction: 'asc',
      mapRow: (check) => check,
    });
    const documentUses = await this.#findDocumentUses(page.items);
    const items = page.items.map((check) => this.caseMapper.toQueueRow(check, documentUses));
    return { ...page, items };
  }

  async viewCase(staff, checkId) {
    const check = await this.findCheck(checkId);
    await this.#logView(staff, check, 'view_identity_check');
    return this.caseMapper.toCase(check, await this.#findDocumentUses([check]));
  }

  async viewImage(staff, checkId, kind) {
    const check = await this.findCheck(checkId);
    const image = check.images.find((candidate) => candidate.kind === kind);
    if (!image) throw new NotFoundError('photo');
    await this.#logView(staff, check, 'view_identity_image', { kind });
    return this.files.readImage(image);
  }

  async findCheck(checkId) {
    const check = await this.prisma.identityCheck.findFirst({
      where: { id: checkId, status: { in: STAFF_VISIBLE_CHECK_STATUSES } },
      include: CASE_INCLUDE,
    });
    if (!check) throw new NotFoundError('ID check');
    return check;
  }

  #findDocumentUses(checks) {
    const documentHashes = checks.map(({ documentHash }) => documentHash).filter(Boolean);
    return this.prisma.identityCheck.findMany({
      where: { documentHash: { in: documentHashes } },
      select: { documentHash: true, user: true },
    });
  }

  #logView(staff, { id, userId }, action, details) {
    const entry = { staffId: staff.id, action, targetId: id, userId, details };
    return this.auditLog.recordEntry(this.prisma, entry);
  }
}
