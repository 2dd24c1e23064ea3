import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useIsOffline } from '../api/connectivity';
import { useSessionStore } from '../session/sessionStore';
import { applyLiveEvent, refreshResources } from './applyLiveEvent';
import { maintainLiveConnection } from './liveConnection';
import { announceEvent } from './notices';

function useResumeCount() {
  const [resumeCount, countResume] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    let previousState = AppState.currentState;
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is only 'inactive' behind a permission prompt or Control Center, and keeps its sockets.
      if (previousState === 'background') countResume();
      previousState = state;
    });
    return () => subscription.remove();
  }, []);
  return resumeCount;
}

/** Keeps the session's WebSocket open and applies its events. */
export function LiveUpdates() {
  const queryClient = useQueryClient();
  const { token, userId } = useSessionStore();
  // A socket can look open after a network loss or a suspension, so each of those gets a new one.
  const isOffline = useIsOffline();
  const resumeCount = useResumeCount();

  useEffect(() => {
    if (!token || isOffline) return undefined;

    const controller = new AbortController();
    maintainLiveConnection({
      token,
      signal: controller.signal,
      onEvent(event) {
        applyLiveEvent(queryClient, event);
        announceEvent(queryClient, event, userId);
      },
      // The 401 for this request ends the session, as for any other.
      onUnauthorized: () => refreshResources(queryClient, ['me']),
    });
    return () => controller.abort();
  }, [queryClient, token, userId, isOffline, resumeCount]);

  return null;
}
