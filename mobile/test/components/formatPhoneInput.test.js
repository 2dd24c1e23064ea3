import { formatPhoneInput } from '../../src/components/form/formatPhoneInput';

test.each([
  ['3125550142', '(312) 555-0142'],
  ['312.555.0142', '(312) 555-0142'],
  ['+13125550142', '+1 312 555 0142'],
])('a pasted %s becomes %s', (text, expected) => {
  expect(formatPhoneInput(text, '', 'US')).toBe(expected);
});

test('backspace deletes the closing parenthesis', () => {
  expect(formatPhoneInput('(312', '(312)', 'US')).toBe('(312');
});
