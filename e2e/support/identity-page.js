import { renderSpecimenImage } from '@stowhood/dev/specimens/specimens.js';

const TITLE_BY_IMAGE_KIND = {
  front: 'Front of your ID',
  back: 'Back of your ID',
  photo_page: 'Passport photo page',
  selfie: 'Now a selfie',
};

/** Gives consent on the hosted ID check and picks the document whose label has `name`. */
export async function chooseDocument(page, name) {
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await page.getByRole('button', { name }).click();
}

export async function chooseFile(page, buffer) {
  // The buttons move when the page learns that it has no camera.
  await page.getByText('The live camera is off').waitFor();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function uploadSpecimen(page, imageKind, holder) {
  await page.getByRole('heading', { name: TITLE_BY_IMAGE_KIND[imageKind] }).waitFor();
  await chooseFile(page, await renderSpecimenImage('good', imageKind, holder));
  await page.getByRole('button', { name: /Use this photo|Send for review/ }).click();
}
