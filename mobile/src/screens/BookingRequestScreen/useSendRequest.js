import { useNavigation } from '@react-navigation/native';
import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { formatPrice } from '@stowhood/domain/money';
import { buildQuote } from '@stowhood/domain/pricing';
import { useState } from 'react';
import { useCreateBooking } from '../../api/bookings';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { useDialog } from '../../components/overlay/useDialog';

// These refusals open a dialog or a screen instead of showing an error.
const HANDLED_ERROR_CODES = ['price_changed', 'verification_required'];

/**
 * Sends a request at the rent that the renter agreed to, which starts as `initialRentCents`. A quote
 * that refreshed in the background is not agreement: the server refuses, and the renter is asked.
 */
export function useSendRequest({ form, quoteQuery, initialRentCents, onSent }) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { mutate, error, isPending } = useCreateBooking();
  const [agreedRentCents, setAgreedRentCents] = useState(initialRentCents);

  function postRequest(request) {
    mutate(request, { onSuccess: onSent, onError: (refusal) => handleRefusal(refusal, request) });
  }

  function handleRefusal(refusal, request) {
    if (refusal.code === 'price_changed') {
      confirmNewPrice(request);
    } else if (refusal.code === 'verification_required') {
      navigation.navigate('Verification', { reason: 'book' });
    } else {
      applyFieldErrors(form, refusal);
    }
  }

  async function confirmNewPrice(request) {
    const title = 'The price has changed';
    const { data: quote, error: quoteError } = await quoteQuery.refetch();
    if (quoteError) {
      await dialog.alert({ title, message: quoteError.message });
      return;
    }

    const isConfirmed = await dialog.confirm({
      title,
      message: `It’s now ${formatPrice(quote.totalCents)} every ${PERIOD_DAYS} days, instead of ${formatPrice(request.expectedTotalCents)}. Your request hasn’t been sent.`,
      confirmLabel: `Request at ${formatPrice(quote.totalCents)}`,
      cancelLabel: 'Not now',
    });
    if (!isConfirmed) return;
    setAgreedRentCents(quote.monthlyPriceCents);
    postRequest({ ...request, expectedTotalCents: quote.totalCents });
  }

  function sendRequest(fields) {
    const { totalCents } = buildQuote(agreedRentCents, quoteQuery.data.plan);
    postRequest({ ...fields, expectedTotalCents: totalCents });
  }

  return {
    sendRequest,
    isSending: isPending,
    error: HANDLED_ERROR_CODES.includes(error?.code) ? null : error,
  };
}
