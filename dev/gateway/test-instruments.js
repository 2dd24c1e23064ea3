/** The only cards and bank accounts that the sandbox accepts. */

export const TEST_CARDS = [
  { behavior: 'succeeds', brand: 'visa', number: '4242424242424242', label: 'Always pays' },
  { behavior: 'declines', brand: 'visa', number: '4000000000000002', label: 'Always declines' },
  {
    behavior: 'declines_on_renewal',
    brand: 'mastercard',
    number: '5555555555554444',
    label: 'Pays once, then declines',
  },
];

export const TEST_ROUTING_NUMBER = '110000000';

export const TEST_BANK_ACCOUNTS = [
  {
    behavior: 'succeeds',
    bankName: 'Lakeshore Savings',
    number: '000123456789',
    label: 'Receives payouts',
  },
  {
    behavior: 'declines',
    bankName: 'Prairie Credit Union',
    number: '000111111116',
    label: 'Rejects payouts',
  },
];
