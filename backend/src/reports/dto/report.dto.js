import {
  REPORT_OUTCOME_LABELS,
  REPORT_RULES,
  REPORT_TARGET_LABELS,
} from '@stowhood/domain/report-rules';
import { EnumField, IdField, TextField } from '../../http/dto-fields.js';
import { MemberRecordsDto, StaffReasonDto } from '../../staff/dto/common.dto.js';
import { REPORT_VIEWS } from '../report-views.js';

export class FileReportDto {
  @EnumField(Object.keys(REPORT_TARGET_LABELS))
  targetType;

  @IdField()
  targetId;

  @TextField(REPORT_RULES.reason)
  reason;

  @TextField(REPORT_RULES.details, { optional: true })
  details;
}

export class ReportQueueDto extends MemberRecordsDto {
  @EnumField(Object.keys(REPORT_VIEWS), { optional: true })
  view;
}

export class CloseReportDto extends StaffReasonDto {
  @EnumField(Object.keys(REPORT_OUTCOME_LABELS))
  outcome;
}
