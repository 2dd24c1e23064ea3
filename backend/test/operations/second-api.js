import { LOOPBACK_HOST } from '@stowhood/dev/stack/servers.js';
import { createApi } from '../../src/create-api.js';

/** Starts another API beside that of `stack`, with `settingOverrides`. */
export async function startSecondApi(stack, settingOverrides) {
  const settings = { ...stack.settings, ...settingOverrides };
  const app = await createApi({ ...stack.integrations, settings });
  await app.listen(0, LOOPBACK_HOST);
  return { app, url: await app.getUrl() };
}
