import { CLAIM_KIND_LABELS, CLAIM_RULES } from '@stowhood/domain/claim-rules';
import { EnumField, IdField, IdListField, NumberField, TextField } from '../../http/dto-fields.js';

export class FileClaimDto {
  @IdField()
  bookingId;

  @EnumField(Object.keys(CLAIM_KIND_LABELS))
  kind;

  @TextField(CLAIM_RULES.description)
  description;

  @NumberField(CLAIM_RULES.amountCents)
  amountCents;

  @IdListField(CLAIM_RULES.photoIds, { optional: true })
  photoIds;
}

export class ClaimAnswerDto {
  @TextField(CLAIM_RULES.answer)
  text;

  @IdListField(CLAIM_RULES.photoIds, { optional: true })
  photoIds;
}
