import { createPlainImage } from '@stowhood/dev/fixtures/photos.js';
import { pressButton } from './rental-steps.js';

/** `texts` maps the label of each text field to what is typed in it. */
export async function fillTextFields(scope, texts) {
  for (const [name, text] of Object.entries(texts)) {
    await scope.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export function chooseOption(scope, name) {
  return scope.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

/** Adds `bytes`, or a small plain image, to the photo grid on `page`. */
export async function addPhoto(page, bytes) {
  const buffer = bytes ?? (await createPlainImage().jpeg().toBuffer());
  await pressButton(page, 'Add photos');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** From Listing detail, opens the request form and fills in all that it requires. */
export async function fillRequest(
  page,
  { category = 'Boxes', description = 'Twelve boxes of books', value = '$1,200' } = {},
) {
  await pressButton(page, 'Request to book');
  await chooseOption(page, category);
  await fillTextFields(page, { Description: description, 'Estimated value': value });
  await page.getByRole('checkbox', { name: 'I agree to these rules' }).check();
}
