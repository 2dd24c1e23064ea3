import { DEFAULT_PHONE_COUNTRY } from '@stowhood/domain/phone-numbers';
import { AsYouType, parseIncompletePhoneNumber } from 'libphonenumber-js';

/** Formats `text`, the content of a phone number input that held `previousText` before the edit. */
export function formatPhoneInput(text, previousText, country = DEFAULT_PHONE_COUNTRY) {
  // Formatting after a backspace would restore the punctuation that was just deleted.
  const isPunctuationDeleted =
    text.length === previousText.length - 1 &&
    parseIncompletePhoneNumber(text) === parseIncompletePhoneNumber(previousText);
  return isPunctuationDeleted ? text : new AsYouType(country).input(text);
}
