import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack({ SMS_COUNTRIES: 'GB,XX,US' });

test('lists the known countries of SMS_COUNTRIES in their order', async () => {
  const { body } = await stack.api.get('/sms-countries');

  expect(body.items).toEqual([
    { code: 'GB', name: 'United Kingdom', callingCode: '44', exampleNumber: '07400 123456' },
    { code: 'US', name: 'United States', callingCode: '1', exampleNumber: '(201) 555-0123' },
  ]);
});
