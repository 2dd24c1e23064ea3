import { truncatePreview } from '@stowhood/domain/messages';
import { useBookings } from '../../../api/bookings';
import { Notice } from '../../../components/ui/Notice';
import { toReusedValues } from '../requestValues';

/** Offers the answers of the renter's latest request for such items, until they type their own. */
export function PreviousRequestNotice({ form, values, listing }) {
  const { data } = useBookings({ role: 'renter' });
  const categories = values.itemCategory ? [values.itemCategory] : listing.allowedItems;
  const booking = data?.items.find(({ itemCategory }) => categories.includes(itemCategory));
  if (!booking || values.itemDescription !== '') return null;

  function fillForm() {
    for (const [name, value] of Object.entries(toReusedValues(booking))) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Notice
      icon="copy"
      title="Same things as last time?"
      message={truncatePreview(booking.itemDescription)}
      action={{ label: 'Use these details', onPress: fillForm }}
    />
  );
}
