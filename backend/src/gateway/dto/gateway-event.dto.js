import { EnumField, TextField } from '../../http/dto-fields.js';

const ID_LENGTH = { minLength: 1, maxLength: 255 };

export class GatewayEventDto {
  @TextField({ label: 'id', ...ID_LENGTH })
  id;

  @EnumField(['setup.completed', 'charge.charged_back'])
  type;

  @TextField({ label: 'objectId', ...ID_LENGTH }, { description: 'The id of the setup or charge' })
  objectId;
}
