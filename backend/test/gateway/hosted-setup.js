import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';

/** Starts a setup at the API route `path`, and resolves to the URL of its hosted page. */
export async function startSetup(member, path) {
  const { url } = await requireSuccess(member.api.post(path));
  return url;
}

export function submitHostedPage(url, values = { behavior: 'succeeds' }) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(values), redirect: 'manual' });
}

/** Submits the page and follows its redirect. Resolves to the app link that the API redirects to. */
export async function completeHostedPage(url, values) {
  const submission = await submitHostedPage(url, values);
  const response = await fetch(submission.headers.get('location'), { redirect: 'manual' });
  return response.headers.get('location');
}
