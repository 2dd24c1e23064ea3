import { useNavigation } from '@react-navigation/native';
import { BOOKING_RULES } from '@stowhood/domain/booking-rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { usePaymentMethods } from '../../api/paymentMethods';
import { useQuote } from '../../api/quotes';
import { showToast } from '../../components/overlay/Toast';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useStoredItem } from '../../session/storedItemStore';
import { buildDefaultValues, findRequestProblem, toRequestFields } from './requestValues';
import { useSendRequest } from './useSendRequest';

function findPaymentProblem(quoteQuery, card) {
  if (!quoteQuery.data) return 'The price hasn’t loaded yet.';
  if (!card) return 'Add a card to pay with.';
  return card.isExpired ? 'Your card has expired. Choose another.' : undefined;
}

/** The state of the request form. `submitProps` are for its SubmitBar. */
export function useRequestForm(listing, { earliestStartDate, monthlyPriceCents }) {
  const navigation = useNavigation();
  const storedItem = useStoredItem();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: buildDefaultValues({ listing, storedItem, earliestStartDate }),
  });
  const values = useWatch({ control: form.control });
  const uploads = usePhotoUploads({
    purpose: 'item',
    maxCount: BOOKING_RULES.itemPhotoIds.maxCount,
  });
  const quoteQuery = useQuote(
    { listingId: listing.id, planId: values.planId },
    { placeholderData: keepPreviousData },
  );
  const cardsQuery = usePaymentMethods();
  const card = cardsQuery.data?.items.find(({ isDefault }) => isDefault);
  const allowLeaving = useConfirmDiscard(form.formState.isDirty || uploads.items.length > 0, {
    title: 'Discard this request?',
    message: 'It hasn’t been sent to the host.',
  });

  const { sendRequest, isSending, error } = useSendRequest({
    form,
    quoteQuery,
    initialRentCents: monthlyPriceCents,
    onSent({ conversationId }) {
      showToast('Request sent');
      allowLeaving();
      navigation.popTo('Conversation', { conversationId });
    },
  });

  const submitProps = {
    missing:
      findRequestProblem(values, earliestStartDate) ??
      uploads.missing ??
      (values.acceptRules ? undefined : 'Agree to the rules.') ??
      findPaymentProblem(quoteQuery, card),
    error,
    isLoading: isSending,
    isDisabled: quoteQuery.isPlaceholderData,
    onPress: form.handleSubmit(() =>
      sendRequest({
        ...toRequestFields(values),
        listingId: listing.id,
        itemPhotoIds: uploads.photoIds,
      }),
    ),
  };

  return { form, values, uploads, quoteQuery, cardsQuery, card, submitProps };
}
