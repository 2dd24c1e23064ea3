import { pressButton } from './rental-steps.js';

/** Opens an action's dialog, fills the inputs named by the keys of `values`, and submits it. */
export async function performAction(page, name, values) {
  await pressButton(page, name);
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(values)) {
    await dialog.getByRole('textbox', { name: label }).fill(value);
  }
  await pressButton(dialog, name);
}
