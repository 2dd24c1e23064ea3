import { formatPrice } from '@stowhood/domain/money';
import { formatMoneyInput } from '@stowhood/domain/typed-numbers';
import { useBooking } from '../../../api/bookings';
import { Notice } from '../../../components/ui/Notice';

/** Offers a host the claim for unpaid rent. `onAccept` receives the form's values. */
export function UnpaidRentNotice({ bookingId, onAccept }) {
  const { data: booking } = useBooking(bookingId);
  if (booking?.role !== 'host' || booking.unpaidRentCents <= 0) return null;

  const { unpaidDayCount, unpaidRentCents } = booking;
  const description = `Unpaid rent for ${unpaidDayCount} ${unpaidDayCount === 1 ? 'day' : 'days'}`;
  return (
    <Notice
      title={description}
      message="The guarantee covers the days that your renter didn’t pay for."
      action={{
        label: `Claim ${formatPrice(unpaidRentCents)}`,
        onPress: () => onAccept({ description, amountCents: formatMoneyInput(unpaidRentCents) }),
      }}
    />
  );
}
