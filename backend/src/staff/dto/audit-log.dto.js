import { AUDIT_ACTIONS } from '@stowhood/domain/audit-actions';
import { EnumField, IdField } from '../../http/dto-fields.js';
import { MemberRecordSearchDto } from './common.dto.js';

export class AuditLogQueryDto extends MemberRecordSearchDto {
  @IdField({ optional: true })
  staffId;

  @EnumField(Object.keys(AUDIT_ACTIONS), { optional: true })
  action;
}
