import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { PageQueryDto } from '../http/page-query.dto.js';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { IdempotencyScope } from '../idempotency/idempotency-scope.decorator.js';
import { CurrentStaff, StaffOnly } from '../staff/staff.decorators.js';
import { MemberSearchDto, StaffNoteDto } from './dto/back-office.dto.js';
import { MemberRecordsService } from './member-records.service.js';

@Controller('staff/members')
@StaffOnly()
@Dependencies(MemberRecordsService)
export class MemberRecordsController {
  constructor(members) {
    this.members = members;
  }

  @Get()
  @ApiOperation({ summary: 'Search members by name, e-mail address, phone number or id' })
  @Bind(ValidQuery(MemberSearchDto))
  searchMembers(query) {
    return this.members.searchMembers(query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a member with their contact details' })
  @Bind(IdParam())
  getMember(userId) {
    return this.members.getMember(userId);
  }

  @Get(':id/history')
  @ApiOperation({ summary: 'List staff’s decisions about a member' })
  @Bind(IdParam(), ValidQuery(PageQueryDto))
  listHistory(userId, { cursor }) {
    return this.members.listHistory(userId, cursor);
  }

  @Get(':id/notes')
  @ApiOperation({ summary: 'List staff notes on a member' })
  @Bind(IdParam(), ValidQuery(PageQueryDto))
  listNotes(userId, { cursor }) {
    return this.members.listNotes(userId, cursor);
  }

  @Post(':id/notes')
  @HttpCode(204)
  @ApiOperation({ summary: 'Add a staff note on a member' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(StaffNoteDto), IdempotencyScope())
  addNote(staff, userId, { text }, idempotencyScope) {
    return this.members.addNote(staff.id, userId, text, idempotencyScope);
  }
}
