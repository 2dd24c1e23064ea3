import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { PageQueryDto } from '../http/page-query.dto.js';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { StaffReasonDto } from './dto/common.dto.js';
import { AddStaffDto, StaffAccessDto } from './dto/team.dto.js';
import { StaffAccountsService } from './staff-accounts.service.js';
import { CurrentStaff, StaffOnly } from './staff.decorators.js';

@Controller('staff/team')
@StaffOnly('admin')
@Dependencies(StaffAccountsService)
export class TeamController {
  constructor(accounts) {
    this.accounts = accounts;
  }

  @Get()
  @ApiOperation({ summary: 'List staff' })
  @Bind(ValidQuery(PageQueryDto))
  listStaff({ cursor }) {
    return this.accounts.listStaff(cursor);
  }

  @Post()
  @ApiOperation({ summary: 'Add a staff member and return their TOTP secret, once' })
  @Bind(CurrentStaff(), ValidBody(AddStaffDto))
  addStaff(admin, body) {
    return this.accounts.addStaff(admin.id, body);
  }

  @Post(':id/access')
  @HttpCode(200)
  @ApiOperation({ summary: 'Change a staff member’s role or deactivate them, and sign them out' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(StaffAccessDto))
  updateAccess(admin, staffId, body) {
    return this.accounts.updateAccess(admin.id, staffId, body);
  }

  @Post(':id/authenticator')
  @ApiOperation({ summary: 'Replace a staff member’s TOTP secret, and sign them out' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(StaffReasonDto))
  resetAuthenticator(admin, id, { reason }) {
    return this.accounts.resetAuthenticator(admin.id, { id }, reason);
  }
}
