import { STAFF_ROLES, STAFF_RULES } from '@stowhood/domain/staff-rules';
import { EmailAddressField } from '../../auth/dto/contact-fields.js';
import { BooleanField, EnumField, TextField } from '../../http/dto-fields.js';
import { StaffReasonDto } from './common.dto.js';

export class AddStaffDto extends StaffReasonDto {
  @EmailAddressField()
  email;

  @TextField(STAFF_RULES.name)
  name;

  @EnumField(STAFF_ROLES)
  role;
}

export class StaffAccessDto extends StaffReasonDto {
  @EnumField(STAFF_ROLES, { optional: true })
  role;

  @BooleanField({ optional: true })
  isActive;
}
