import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { sendRequest } from './client';
import { createUuid } from './createUuid';
import { invalidateResources } from './queryClient';

/**
 * `useMutation` for a write. `buildRequest(variables)` returns `{ method, url, data }`, and
 * `invalidates` lists the resource names to refetch afterwards. A request that is repeated after a
 * network error reuses its Idempotency-Key, so the server applies it once.
 */
export function useApiMutation({ buildRequest, invalidates = [], onSettled, ...mutationOptions }) {
  const queryClient = useQueryClient();
  const unresolvedKeys = useRef(new Map());

  async function sendIdempotently(variables) {
    const request = buildRequest(variables);
    const fingerprint = JSON.stringify(request);
    const idempotencyKey = unresolvedKeys.current.get(fingerprint) ?? createUuid();
    // Only an immediate repeat is a retry. After any other write, the same request is a new one.
    unresolvedKeys.current.clear();
    try {
      return await sendRequest({ ...request, headers: { 'Idempotency-Key': idempotencyKey } });
    } catch (error) {
      if (error.isNetworkError) unresolvedKeys.current.set(fingerprint, idempotencyKey);
      throw error;
    }
  }

  return useMutation({
    mutationFn: sendIdempotently,
    onSettled(data, error, ...rest) {
      // A refusal such as 402 or 409 also means that the cached state is out of date.
      if (!error?.isNetworkError) invalidateResources(queryClient, invalidates);
      return onSettled?.(data, error, ...rest);
    },
    ...mutationOptions,
  });
}
