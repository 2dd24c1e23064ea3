import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { sendRequest } from './client';
import { createUuid } from './createUuid';
import { invalidateResources } from './queryClient';

// The number of successful writes, across all hooks, for each `invalidates` list.
const writeCounts = new Map();

function getWriteCount(resourceNames) {
  return writeCounts.get(resourceNames.join()) ?? 0;
}

function recordWrite(resourceNames) {
  if (resourceNames.length === 0) return;
  writeCounts.set(resourceNames.join(), getWriteCount(resourceNames) + 1);
}

// The server repeats these for as long as the key lasts. After any other error, even a refusal such
// as a 429, an earlier attempt under the key may have been applied.
function requiresNewKey(error) {
  return error.status === 402 || error.code === 'request_interrupted';
}

/**
 * `useMutation` for a write. `buildRequest(variables)` returns `{ method, url, data }`, and
 * `invalidates` lists the resource names to refetch afterwards. A request that is repeated after
 * a failure reuses its Idempotency-Key, so the server applies it once. One that is repeated while
 * it is in flight, as by a double tap, shares its response.
 */
export function useApiMutation({ buildRequest, invalidates = [], onSettled, ...mutationOptions }) {
  const queryClient = useQueryClient();
  const unresolvedAttempt = useRef(undefined);
  const pendingResponses = useRef(new Map());

  async function sendIdempotentRequest(request, fingerprint) {
    const attempt = unresolvedAttempt.current;
    // A later write may have undone the attempt, as Resume undoes Pause, and the old key would then
    // replay a success without applying anything.
    const isRetry =
      attempt?.fingerprint === fingerprint && attempt.writeCount === getWriteCount(invalidates);
    const idempotencyKey = isRetry ? attempt.idempotencyKey : createUuid();
    unresolvedAttempt.current = undefined;
    try {
      const body = await sendRequest({
        ...request,
        headers: { 'Idempotency-Key': idempotencyKey },
      });
      recordWrite(invalidates);
      return body;
    } catch (error) {
      if (!requiresNewKey(error)) {
        const writeCount = getWriteCount(invalidates);
        unresolvedAttempt.current = { fingerprint, idempotencyKey, writeCount };
      }
      throw error;
    } finally {
      pendingResponses.current.delete(fingerprint);
    }
  }

  // A button is disabled only by the next render, which a second tap can precede.
  function sendRequestOnce(variables) {
    const request = buildRequest(variables);
    const fingerprint = JSON.stringify(request);
    if (!pendingResponses.current.has(fingerprint)) {
      pendingResponses.current.set(fingerprint, sendIdempotentRequest(request, fingerprint));
    }
    return pendingResponses.current.get(fingerprint);
  }

  return useMutation({
    mutationFn: sendRequestOnce,
    onSettled(data, error, ...rest) {
      // A refusal such as 402 or 409 also means that the cached state is out of date.
      if (!error?.isNetworkError) invalidateResources(queryClient, invalidates);
      return onSettled?.(data, error, ...rest);
    },
    ...mutationOptions,
  });
}
