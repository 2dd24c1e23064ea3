import { HANDOVER_KINDS, HANDOVER_RULES } from '@stowhood/domain/booking-rules';
import { EnumField, IdListField, TextField } from '../../http/dto-fields.js';

export class HandoverDto {
  @EnumField(HANDOVER_KINDS)
  kind;

  @TextField(HANDOVER_RULES.note, { optional: true })
  note;

  @IdListField(HANDOVER_RULES.photoIds, { optional: true })
  photoIds;
}
