import { useNavigation } from '@react-navigation/native';
import { listBookingActions } from '@stowhood/domain/booking-lifecycle';
import { useState } from 'react';
import { useBookingTransition } from '../api/bookings';
import { BOOKING_ACTIONS } from '../components/bookings/bookingActions';
import { ReasonSheet } from '../components/bookings/ReasonSheet';
import { showToast } from '../components/overlay/Toast';
import { useDialog } from '../components/overlay/useDialog';

/**
 * Returns `{ actions, actionSheet }` for a booking from the API, which may still be undefined.
 * Each action is `{ event, buttonProps }` and states its effect before it acts. Render
 * `actionSheet` once, whether or not there are actions.
 */
export function useBookingActions(booking) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const transition = useBookingTransition(booking?.id);
  const [reasonPrompt, setReasonPrompt] = useState(null);

  const closeReasonPrompt = () => setReasonPrompt((prompt) => ({ ...prompt, isVisible: false }));

  async function startAction(event) {
    const action = BOOKING_ACTIONS[event];
    const effect = action.describeEffect(booking);
    if (action.reasonSuggestions && booking.role === 'host') {
      transition.reset();
      setReasonPrompt({ event, effect, isVisible: true });
      return;
    }
    const isDestructive = action.variant === 'danger';
    if (await dialog.confirm({ ...action, message: effect, isDestructive })) await sendEvent(event);
  }

  async function sendEvent(event) {
    try {
      announceResult(event, await transition.mutateAsync({ event }));
    } catch (error) {
      await (error.isNetworkError ? offerRetry(event, error) : explainRefusal(event, error));
    }
  }

  async function offerRetry(event, { message }) {
    if (await dialog.confirm({ title: 'No connection', message, confirmLabel: 'Try again' })) {
      await sendEvent(event);
    }
  }

  async function explainRefusal(event, { status, message }) {
    const title = status === 402 ? 'The payment didn’t go through' : 'That didn’t go through';
    const isOwnCardRefused = status === 402 && event === 'pay';
    if (!isOwnCardRefused) {
      await dialog.alert({ title, message });
      return;
    }
    const labels = { confirmLabel: 'Use another card', cancelLabel: 'Not now' };
    if (await dialog.confirm({ title, message, ...labels })) navigation.navigate('PaymentMethods');
  }

  function sendEventWithReason(reason) {
    const { event } = reasonPrompt;
    transition.mutate(
      { event, reason },
      {
        onSuccess(updatedBooking) {
          closeReasonPrompt();
          announceResult(event, updatedBooking);
        },
        // The sheet shows the error, and may have been closed while the request was pending.
        onError: () => setReasonPrompt(reasonPrompt),
      },
    );
  }

  const actions = (booking ? listBookingActions(booking) : []).map((event) => ({
    event,
    buttonProps: {
      label: BOOKING_ACTIONS[event].label,
      variant: BOOKING_ACTIONS[event].variant,
      isLoading: transition.isPending && transition.variables.event === event,
      isDisabled: transition.isPending,
      onPress: () => startAction(event),
    },
  }));

  const actionSheet = reasonPrompt && (
    <ReasonSheet
      key={reasonPrompt.event}
      action={BOOKING_ACTIONS[reasonPrompt.event]}
      effect={reasonPrompt.effect}
      isVisible={reasonPrompt.isVisible}
      error={transition.error}
      isLoading={transition.isPending}
      onSubmit={sendEventWithReason}
      onClose={closeReasonPrompt}
    />
  );
  return { actions, actionSheet };
}

function announceResult(event, { isChargePending }) {
  if (isChargePending) showToast('We’re confirming the payment with the bank.', { tone: 'info' });
  else showToast(BOOKING_ACTIONS[event].successMessage);
}
