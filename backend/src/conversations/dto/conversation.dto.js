import { IdField, NumberField } from '../../http/dto-fields.js';

export const SEQUENCE_RULE = { min: 0, max: 2 ** 31 - 1, isInteger: true };

export class OpenConversationDto {
  @IdField()
  listingId;
}

export class MarkConversationReadDto {
  @NumberField(
    { ...SEQUENCE_RULE, label: 'sequence' },
    { optional: true, description: 'The last message that was seen. Defaults to the newest.' },
  )
  sequence;
}
