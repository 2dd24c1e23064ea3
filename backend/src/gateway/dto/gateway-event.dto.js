import { ApiPropertyOptional } from '@nestjs/swagger';
import { ValidateIf } from 'class-validator';
import { EnumField, NumberField, TextField } from '../../http/dto-fields.js';

const ID_LENGTH = { minLength: 1, maxLength: 255 };
const AMOUNT_RULE = { label: 'amountCents', min: 1, max: 100_000_000, isInteger: true };

const isChargeback = ({ type }) => type === 'charge.charged_back';

export class GatewayEventDto {
  @TextField({ label: 'id', ...ID_LENGTH })
  id;

  @EnumField(['setup.completed', 'charge.charged_back'])
  type;

  @TextField({ label: 'objectId', ...ID_LENGTH }, { description: 'The id of the setup or charge' })
  objectId;

  @ValidateIf(isChargeback)
  @ApiPropertyOptional()
  @TextField({ label: 'idempotencyKey', ...ID_LENGTH }, { description: 'Required for a charge' })
  idempotencyKey;

  @ValidateIf(isChargeback)
  @ApiPropertyOptional()
  @NumberField(AMOUNT_RULE, { description: 'Required for a charge' })
  amountCents;
}
