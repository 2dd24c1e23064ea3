import {
  ACCOUNT_RULES,
  CODE_LENGTH,
  normalizeEmail,
  normalizePhone,
  validatePhoneNumber,
} from '@stowhood/domain/account';
import { validateText } from '@stowhood/domain/field-rules';
import { EmailInput } from '../../components/form/EmailInput';
import { PhoneNumberInput } from '../../components/form/PhoneNumberInput';

export const CONTACT_CHANNELS = {
  phone: {
    title: ACCOUNT_RULES.phone.label,
    addHeading: 'What’s your number?',
    changeHeading: 'What’s your new number?',
    message: `We’ll text it a ${CODE_LENGTH}-digit code. Other members never see your number.`,
    missing: 'Enter your number with its area code.',
    editLabel: 'Use a different number',
    successMessage: 'Phone number verified',
    Input: PhoneNumberInput,
    validate: (text) => validatePhoneNumber(text),
    normalize: normalizePhone,
  },
  email: {
    title: ACCOUNT_RULES.email.label,
    addHeading: 'What’s your e-mail?',
    changeHeading: 'What’s your new address?',
    message: `We’ll send it a ${CODE_LENGTH}-digit code. You can then sign in with it too.`,
    missing: 'Enter your e-mail address to continue.',
    editLabel: 'Use a different address',
    successMessage: 'E-mail address saved',
    Input: EmailInput,
    validate: (text) => validateText(text, ACCOUNT_RULES.email),
    normalize: normalizeEmail,
  },
};
