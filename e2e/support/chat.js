export function getThread(page) {
  return page.getByRole('log', { name: 'Messages' });
}

/** `content` is a message's text, or "Photo". */
export function getBubble(page, content) {
  return getThread(page).getByRole('button', { name: `: ${content}` });
}

export function getMessageInput(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function submitMessage(page, text) {
  await getMessageInput(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Long-presses a bubble and resolves to the layer that opens. */
export async function openMessageActions(page, content) {
  const actions = page.getByRole('dialog', { name: 'Message actions' });
  await actions.waitFor({ state: 'detached' });
  await getBubble(page, content).hover();
  await page.mouse.down();
  await actions.waitFor();
  await page.mouse.up();
  return actions;
}

export async function attachPhoto(page, buffer) {
  await page.getByRole('button', { name: 'Attach photos' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
}
