import { ACCOUNT_RULES, CODE_LENGTH } from '@stowhood/domain/account';

export const CONTACT_CHANNELS = {
  phone: {
    title: ACCOUNT_RULES.phone.label,
    addHeading: 'What’s your number?',
    changeHeading: 'What’s your new number?',
    message: `We’ll text it a ${CODE_LENGTH}-digit code. Other members never see your number.`,
    editLabel: 'Use a different number',
    successMessage: 'Phone number verified',
  },
  email: {
    title: ACCOUNT_RULES.email.label,
    addHeading: 'What’s your e-mail?',
    changeHeading: 'What’s your new address?',
    message: `We’ll send it a ${CODE_LENGTH}-digit code. You can then sign in with it too.`,
    editLabel: 'Use a different address',
    successMessage: 'E-mail address saved',
  },
};
