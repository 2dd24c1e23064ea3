import { ACCOUNT_RULES, normalizeEmail } from '@stowhood/domain/account';
import { validateText } from '@stowhood/domain/field-rules';
import { normalizePhone, validatePhoneNumber } from '@stowhood/domain/phone-numbers';
import { CustomField } from '../../http/dto-fields.js';

export function EmailAddressField(options) {
  const schema = { type: String, format: 'email' };
  const validate = (value) => validateText(value, ACCOUNT_RULES.email);
  return CustomField({ schema, parseText: normalizeEmail, validate }, options);
}

/** Takes a number as people type it and yields its E.164 form. */
export function PhoneNumberField(options) {
  const schema = { type: String, example: '(312) 555-0142' };
  const parseText = (text) => normalizePhone(text) ?? text;
  return CustomField(
    { schema, parseText, validate: (value) => validatePhoneNumber(value) },
    options,
  );
}
