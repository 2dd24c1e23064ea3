import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { ACCOUNT_RULES } from './account.js';
import { validateText } from './field-rules.js';

export const DEFAULT_PHONE_COUNTRY = 'US';

/** Returns the E.164 form of `text`, or null when it is not a valid phone number. */
export function normalizePhone(text, defaultCountry = DEFAULT_PHONE_COUNTRY) {
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function validatePhoneNumber(value, defaultCountry) {
  const textError = validateText(value, ACCOUNT_RULES.phone);
  if (textError) return textError;
  if (!normalizePhone(value, defaultCountry)) return 'Enter a phone number with its area code.';
  return undefined;
}

/** Returns the ISO 3166 country code of an E.164 number. */
export function getPhoneCountry(phone) {
  return parsePhoneNumberFromString(phone).country;
}

/** Returns the digits of an E.164 number that follow its country code. */
export function getNationalNumber(phone) {
  return parsePhoneNumberFromString(phone).nationalNumber;
}

export function formatPhone(phone) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  const isNorthAmerican = phoneNumber.countryCallingCode === '1';
  return isNorthAmerican ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
