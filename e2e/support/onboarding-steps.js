/** What a new member does on the screens before a first rental. Each step starts on a tab. */
import { expect } from '@playwright/test';
import { generatePhone } from '@stowhood/dev/fixtures/members.js';
import { createHolder } from '@stowhood/dev/specimens/specimens.js';
import { chooseDocument, uploadSpecimen } from './identity-page.js';
import { pressButton } from './rental-steps.js';
import { addPhoto, chooseOption, fillTextFields } from './request-steps.js';

export async function openAccountRow(page, name) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name }).click();
}

/** Signing up by SMS also counts as the phone check. */
export async function signUpBySms(page, stack, { name, city }) {
  const phone = generatePhone();
  await pressButton(page, 'Continue with phone');
  await fillTextFields(page, { 'Phone number': phone.replace('+1', '') });
  await pressButton(page, 'Send code');
  await expect.poll(() => stack.inbox.findLatestCode(phone)).toBeDefined();
  await page.getByRole('textbox', { name: 'Code' }).fill(stack.inbox.findLatestCode(phone));

  await fillTextFields(page, { Name: name, City: city });
  await page.getByRole('checkbox', { name: /I accept the terms/ }).check();
  await pressButton(page, 'Continue');
}

/** Resolves to the license's document number. */
export async function submitLicense(page, stack, name) {
  const [givenName, familyName] = name.toUpperCase().split(' ');
  const holder = createHolder('good', stack.clock.now(), { givenName, familyName });
  await openAccountRow(page, 'Verification');
  const [hostedPage] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Start ID check'),
  ]);
  await chooseDocument(hostedPage, 'license');
  for (const kind of ['front', 'back', 'selfie']) await uploadSpecimen(hostedPage, kind, holder);
  await expect(page.getByRole('heading', { name: 'We’re checking your ID' })).toBeVisible();
  await hostedPage.close();
  await pressButton(page, 'Back');
  return holder.documentNumber;
}

export async function approveIdentityCheck(consolePage, { name, documentNumber }) {
  const queueRow = consolePage.getByRole('region', { name: 'ID checks queue' }).getByText(name);
  await queueRow.click();
  await consolePage.getByText(name.toUpperCase(), { exact: true }).waitFor();
  await consolePage.getByRole('button', { name: 'Approve' }).click();
  await consolePage.getByLabel('Document number').fill(documentNumber);
  await consolePage.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  await expect(consolePage.getByRole('dialog')).toHaveCount(0);
  await expect(queueRow).toHaveCount(0);
}

export async function publishGarage(page, { address, title, price }) {
  await openAccountRow(page, 'My listings');
  await pressButton(page, 'New listing');
  await chooseOption(page, 'Garage');
  await pressButton(page, 'Continue');
  await fillTextFields(page, { Width: '10', Length: '20' });
  await pressButton(page, 'Continue');
  await fillTextFields(page, { 'Street address': `${address.houseNumber} ${address.street}` });
  await page.getByRole('button', { name: address.label }).click();
  await pressButton(page, 'Continue');

  await fillTextFields(page, { Title: title });
  await addPhoto(page);
  await pressButton(page, 'Continue');

  await chooseOption(page, 'Any time');
  await pressButton(page, 'Continue');
  await fillTextFields(page, { 'Monthly price': price });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('group', { name: title })).toContainText('Active');
  await pressButton(page, 'Back');
}
