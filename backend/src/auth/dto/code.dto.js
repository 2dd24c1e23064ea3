import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { TextField } from '../../http/dto-fields.js';

export class CodeDto {
  @TextField(ACCOUNT_RULES.code)
  code;
}
