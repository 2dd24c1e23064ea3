import { createMember, generateEmail, startMemberSession } from '@stowhood/dev/fixtures/members.js';
import { expect, test } from './support/test.js';

test('a member who joined by phone adds an e-mail address after a step-up', async ({
  stack,
  openApp,
}) => {
  const member = await createMember(stack, { email: null });
  const email = generateEmail();
  const page = await openApp(member, { path: '/sign-in-security' });
  const codeInput = page.getByRole('textbox', { name: 'Code' });

  await page.getByRole('button', { name: 'Add an e-mail address' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('heading', { name: 'Confirm it’s you' }).waitFor();
  await codeInput.fill(stack.inbox.findLatestCode(member.phone));
  await page.getByRole('heading', { name: 'Enter your code' }).waitFor();
  await codeInput.fill(stack.inbox.findLatestCode(email));

  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('a member signs out their other devices', async ({ stack, openApp }) => {
  const member = await createMember(stack);
  const otherDevice = await startMemberSession(stack, member, 'Pixel 9');
  const page = await openApp(member, { path: '/sign-in-security' });

  await page.getByRole('button', { name: 'Sign out other devices' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Pixel 9')).toBeHidden();
  expect((await otherDevice.api.get('/me')).status).toBe(401);
});
