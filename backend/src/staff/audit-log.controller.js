import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { ValidQuery } from '../http/parameters.js';
import { AuditLogService } from './audit-log.service.js';
import { AuditLogQueryDto } from './dto/audit-log.dto.js';
import { StaffOnly } from './staff.decorators.js';

@Controller('staff/audit-log')
@StaffOnly('admin')
@Dependencies(AuditLogService)
export class AuditLogController {
  constructor(auditLog) {
    this.auditLog = auditLog;
  }

  @Get()
  @ApiOperation({ summary: 'Search the audit log by record id or reason, newest first' })
  @Bind(ValidQuery(AuditLogQueryDto))
  listEntries(query) {
    return this.auditLog.listEntries(query);
  }
}
