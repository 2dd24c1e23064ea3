import { MESSAGE_RULES, REACTION_EMOJIS } from '@stowhood/domain/messages';
import { EnumField, IdField, NumberField, TextField } from '../../http/dto-fields.js';
import { SEQUENCE_RULE } from './conversation.dto.js';

export class MessagePageQueryDto {
  @NumberField({ ...SEQUENCE_RULE, label: 'cursor' }, { optional: true, fromQuery: true })
  cursor;
}

export class SendMessageDto {
  @TextField(MESSAGE_RULES.clientId, { description: 'A repeat returns the stored message.' })
  clientId;

  @TextField(MESSAGE_RULES.body, { optional: true })
  body;

  @IdField({ optional: true, nullable: true })
  photoId;
}

export class ReactionDto {
  @EnumField(REACTION_EMOJIS)
  emoji;
}
