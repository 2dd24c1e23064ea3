import { TEST_BANK_ACCOUNTS, TEST_CARDS, TEST_ROUTING_NUMBER } from './test-instruments.js';

const EXPIRY_PATTERN = /^(0?[1-9]|1[0-2])\s*\/?\s*(?:20)?(\d{2})$/;

/**
 * The hosted page of each kind of setup. `readForm(values, now)` returns `{ error }`, or the
 * `{ behavior, expiry? }` to complete the setup with.
 */
export const HOSTED_FORMS = {
  card: {
    title: 'Add a card',
    intro: 'Stowhood never sees your card number. Nothing is charged until a host approves.',
    choicesTitle: 'Tap a test card',
    submitLabel: 'Save card',
    instruments: TEST_CARDS,
    fields: [
      { name: 'number', label: 'Card number', placeholder: '4242 4242 4242 4242' },
      { name: 'expiry', label: 'Expires', placeholder: 'MM / YY', isHalfWidth: true },
      { name: 'securityCode', label: 'Security code', placeholder: '123', isHalfWidth: true },
    ],
    readForm: readCardForm,
  },
  payout_account: {
    title: 'Where should payouts go?',
    intro: 'Stowhood sends your money to this bank account and never sees its number.',
    choicesTitle: 'Tap a test account',
    submitLabel: 'Save bank account',
    instruments: TEST_BANK_ACCOUNTS,
    fields: [
      { name: 'routingNumber', label: 'Routing number', placeholder: TEST_ROUTING_NUMBER },
      { name: 'number', label: 'Account number', placeholder: TEST_BANK_ACCOUNTS[0].number },
    ],
    readForm: readBankAccountForm,
  },
};

function readCardForm({ number, expiry = '', securityCode }, now) {
  const card = TEST_CARDS.find((candidate) => candidate.number === extractDigits(number));
  if (!card) return { error: { number: 'Test mode takes only the test cards above.' } };

  const [, month, year] = String(expiry).trim().match(EXPIRY_PATTERN) ?? [];
  if (!month) return { error: { expiry: 'Enter it as MM / YY.' } };
  const [expiryMonth, expiryYear] = [Number(month), 2000 + Number(year)];
  if (Date.UTC(expiryYear, expiryMonth) <= now)
    return { error: { expiry: 'That date has passed.' } };
  if (!/^\d{3,4}$/.test(securityCode)) return { error: { securityCode: 'Enter 3 or 4 digits.' } };
  return { behavior: card.behavior, expiry: { expiryMonth, expiryYear } };
}

function readBankAccountForm({ routingNumber, number }) {
  if (extractDigits(routingNumber) !== TEST_ROUTING_NUMBER) {
    return { error: { routingNumber: `Test mode takes only ${TEST_ROUTING_NUMBER}.` } };
  }
  const account = TEST_BANK_ACCOUNTS.find(
    (candidate) => candidate.number === extractDigits(number),
  );
  if (!account) return { error: { number: 'Test mode takes only the test accounts above.' } };
  return { behavior: account.behavior };
}

function extractDigits(text) {
  return String(text).replace(/\D/g, '');
}
