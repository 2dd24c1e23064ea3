import { useQueryClient } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { invalidateResources } from '../api/queryClient';
import { showToast } from '../components/overlay/Toast';

let isOpen = false;

/** Android also delivers a hosted page's return link to the navigator, which must ignore it. */
export function isHostedPageOpen() {
  return isOpen;
}

/**
 * Returns `openHostedPage(url)`. It resolves when the page opens an app link or the user closes it,
 * after refetching `resources` (for example `['me', 'verification']`).
 */
export function useHostedPage(resources) {
  const queryClient = useQueryClient();

  return async function openHostedPage(url) {
    // Both mutations of a double tap arrive here.
    if (isOpen) return;
    isOpen = true;
    try {
      // An ephemeral session shares no cookies with Safari, so iOS shows no sign-in consent alert.
      await WebBrowser.openAuthSessionAsync(url, Linking.createURL(''), {
        preferEphemeralSession: true,
      });
    } catch {
      showToast('That page couldn’t be opened. Try again.', { tone: 'bad' });
    } finally {
      isOpen = false;
    }
    await invalidateResources(queryClient, resources);
  };
}
