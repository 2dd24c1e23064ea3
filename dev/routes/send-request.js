import { EVENT_SIGNATURE_HEADER, signEvent } from '@stowhood/backend/integrations/gateway-events';

/**
 * Sends `request`, as from `buildExampleRequest`, and resolves to `{ status, text }`. `params` go
 * into the path unescaped; `rawQuery` and `rawBody` replace the encoded `query` and `body`.
 */
export async function sendRouteRequest(apiUrl, route, caller, request) {
  const { params, query = {}, body, form, headers, signingSecret } = request;
  const { rawQuery = appendFields(new URLSearchParams(), query) } = request;
  const { rawBody = JSON.stringify(body) } = request;
  const path = route.path.replace(/{(\w+)}/g, (_placeholder, name) => params[name]);

  const response = await fetch(`${apiUrl}${path}?${rawQuery}`, {
    method: route.method,
    redirect: 'manual',
    body: rawBody ?? (form && appendFields(new FormData(), form)),
    headers: {
      ...(caller.token && { Authorization: `Bearer ${caller.token}` }),
      ...(rawBody && { 'Content-Type': 'application/json' }),
      ...(signingSecret && { [EVENT_SIGNATURE_HEADER]: signEvent(rawBody, signingSecret) }),
      ...headers,
    },
  });
  return { status: response.status, text: await response.text() };
}

/** An array becomes a repeated field, and `undefined` is left out. */
function appendFields(container, fields) {
  for (const [name, value] of Object.entries(fields)) {
    for (const item of [value].flat()) {
      const isSendable = typeof item === 'string' || item instanceof Blob;
      if (item !== undefined) container.append(name, isSendable ? item : JSON.stringify(item));
    }
  }
  return container;
}
