import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUploadPhoto } from '../api/photos';
import { useSessionStore } from '../session/sessionStore';
import { deliverEntry } from './deliverEntry';
import { useOutboxFiles } from './outboxPhotos';
import { useOutboxStore } from './outboxStore';

/** Sends the outbox one message at a time, skipping those that the server refused. */
export function OutboxSender() {
  const queryClient = useQueryClient();
  const uploadPhoto = useUploadPhoto();
  const files = useOutboxFiles();
  const nextClientId = useOutboxStore(
    ({ entries }) => entries.find(({ failureReason }) => !failureReason)?.clientId,
  );

  useEffect(() => {
    if (!nextClientId) return undefined;
    const controller = new AbortController();
    deliverEntry(nextClientId, { queryClient, files, uploadPhoto, signal: controller.signal });
    return () => controller.abort();
  }, [nextClientId, queryClient, files, uploadPhoto]);

  // Unsent photos follow the queue: erased at sign-out, kept after a 401.
  useEffect(
    () =>
      useSessionStore.subscribe(({ token, hasExpired }) => {
        if (token === null && !hasExpired) files.deleteStore();
      }),
    [files],
  );

  return null;
}
