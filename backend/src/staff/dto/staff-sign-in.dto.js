import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { CodeDto } from '../../auth/dto/code.dto.js';
import { EmailAddressField } from '../../auth/dto/contact-fields.js';
import { TextField } from '../../http/dto-fields.js';

export class StaffEmailDto {
  @EmailAddressField()
  email;
}

export class StaffChallengeDto extends StaffEmailDto {
  @TextField(ACCOUNT_RULES.code)
  code;
}

export class StaffSessionDto extends CodeDto {
  @TextField({ label: 'challengeToken', minLength: 1, maxLength: 1000 })
  challengeToken;
}
