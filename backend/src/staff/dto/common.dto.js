import { STAFF_RULES } from '@stowhood/domain/staff-rules';
import { IdField, TextField } from '../../http/dto-fields.js';
import { PageQueryDto } from '../../http/page-query.dto.js';

export class StaffReasonDto {
  @TextField(STAFF_RULES.reason)
  reason;
}

export class StaffSearchDto extends PageQueryDto {
  @TextField(STAFF_RULES.search, { optional: true })
  q;
}

export class MemberRecordsDto extends PageQueryDto {
  @IdField({ optional: true, description: 'Only the records of this member' })
  userId;
}

export class MemberRecordSearchDto extends MemberRecordsDto {
  @TextField(STAFF_RULES.search, { optional: true })
  q;
}
