import { truncatePreview } from '@stowhood/domain/messages';
import { useState } from 'react';
import { useBookings } from '../../../api/bookings';
import { Notice } from '../../../components/ui/Notice';
import { toReusedValues } from '../requestValues';

/** Offers the answers of the renter's latest request for such items. */
export function PreviousRequestNotice({ form, values, listing }) {
  const [isApplied, setIsApplied] = useState(false);
  const { data } = useBookings({ role: 'renter' });
  const categories = values.itemCategory ? [values.itemCategory] : listing.allowedItems;
  const booking = data?.items.find(({ itemCategory }) => categories.includes(itemCategory));
  if (!booking || isApplied) return null;

  function fillForm() {
    for (const [name, value] of Object.entries(toReusedValues(booking))) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
    setIsApplied(true);
  }

  return (
    <Notice
      icon="copy"
      title="Same things as last time?"
      message={truncatePreview(booking.itemDescription)}
      action={{
        label: 'Use these details',
        // Hiding the notice instead would move the field that the renter is typing in.
        isDisabled: values.itemDescription !== '',
        onPress: fillForm,
      }}
    />
  );
}
