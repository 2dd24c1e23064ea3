import { CLAIM_RULES } from '@stowhood/domain/claim-rules';
import { EnumField, IdField, NumberField, TextField } from '../../http/dto-fields.js';
import { MemberRecordsDto, StaffReasonDto } from '../../staff/dto/common.dto.js';
import { CLAIM_VIEWS } from '../claim-views.js';

export class ClaimQueueDto extends MemberRecordsDto {
  @EnumField(Object.keys(CLAIM_VIEWS), { optional: true })
  view;

  @IdField({ optional: true })
  bookingId;
}

export class ClaimQuestionDto {
  @TextField(CLAIM_RULES.question)
  question;
}

export class ClaimApprovalDto extends StaffReasonDto {
  @NumberField(CLAIM_RULES.amountCents)
  amountCents;
}
