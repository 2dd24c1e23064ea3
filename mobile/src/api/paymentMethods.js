import { useQueryClient } from '@tanstack/react-query';
import { showToast } from '../components/overlay/Toast';
import { useHostedPage } from '../hooks/useHostedPage';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const CARDS_QUERY_KEY = ['paymentMethods'];

export function usePaymentMethods() {
  return useApiQuery({ queryKey: CARDS_QUERY_KEY, url: '/payment-methods' });
}

/** Opens the hosted card page over the current screen, and is pending until that page closes. */
export function useAddCard() {
  const openHostedPage = useHostedPage(['paymentMethods']);
  return useApiMutation({
    buildRequest: () => ({ method: 'POST', url: '/payment-methods/setup' }),
    onSuccess: ({ url }) => openHostedPage(url),
    onError: (error) => showToast(error.message, { tone: 'bad' }),
  });
}

/** A write that responds with the list of cards. Its variable is the card's id. */
function useCardMutation(buildRequest) {
  const queryClient = useQueryClient();
  return useApiMutation({
    buildRequest,
    invalidates: ['paymentMethods'],
    onSuccess: (cards) => queryClient.setQueryData(CARDS_QUERY_KEY, cards),
  });
}

export function useSelectDefaultCard() {
  return useCardMutation((cardId) => ({
    method: 'POST',
    url: `/payment-methods/${cardId}/default`,
  }));
}

export function useRemoveCard() {
  return useCardMutation((cardId) => ({ method: 'DELETE', url: `/payment-methods/${cardId}` }));
}
