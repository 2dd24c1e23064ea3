import { EmailAddressField, PhoneNumberField } from '../../auth/dto/contact-fields.js';

export class PhoneCheckDto {
  @PhoneNumberField()
  phone;
}

export class EmailCheckDto {
  @EmailAddressField()
  email;
}
