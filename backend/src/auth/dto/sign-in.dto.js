import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { TextField } from '../../http/dto-fields.js';
import { EmailAddressField, PhoneNumberField } from './contact-fields.js';

export class SignInCodeDto {
  @EmailAddressField({ optional: true })
  email;

  @PhoneNumberField({ optional: true })
  phone;
}

export class SignInDto extends SignInCodeDto {
  @TextField(ACCOUNT_RULES.code)
  code;

  @TextField(ACCOUNT_RULES.deviceName, { optional: true, nullable: true })
  deviceName;
}
