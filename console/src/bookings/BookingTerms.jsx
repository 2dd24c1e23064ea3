import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import {
  SPACE_FEATURE_LABELS,
  SPACE_TYPE_LABELS,
  VEHICLE_CONDITION_LABELS,
} from '@stowhood/domain/listing-options';
import { formatPrice } from '@stowhood/domain/money';
import { Facts } from '../components/Facts';
import { formatLabels } from '../components/formats';
import { MemberLink } from '../components/MemberLink';
import { Panel } from '../components/Panel';
import { RecordLink } from '../components/RecordLink';

/** The parties, and the terms as they were at the request. */
export function BookingTerms({ booking, action }) {
  const { listing, space, planName, startDate, endDate } = booking;
  return (
    <Panel title="Booking terms" action={action}>
      <MemberLink member={booking.renter} caption="Renter" />
      <MemberLink member={booking.host} caption="Host" />
      <Facts
        items={[
          [
            'Listing',
            <RecordLink key="listing" resource="listings" id={listing.id}>
              {listing.title}
            </RecordLink>,
          ],
          ['Address', booking.address],
          [
            'Space',
            SPACE_TYPE_LABELS[space.spaceType] +
              (space.climateControlled ? ', climate controlled' : ''),
          ],
          ['Features', formatLabels(space.features, SPACE_FEATURE_LABELS)],
          ['Start', formatCalendarDate(startDate)],
          ['Last day', endDate && formatCalendarDate(endDate)],
          [
            'Rent',
            `${formatPrice(booking.monthlyPriceCents)} plus a ${formatPrice(booking.renterFeeCents)} fee`,
          ],
          [
            'Plan',
            planName ? `${planName}, up to ${formatPrice(booking.planCoverageCents)}` : 'None',
          ],
          ['Unpaid rent', booking.unpaidRentCents > 0 && formatPrice(booking.unpaidRentCents)],
          ['Vehicle rules', formatLabels(booking.vehicleConditions, VEHICLE_CONDITION_LABELS)],
          ['House rules', booking.houseRules],
        ]}
      />
    </Panel>
  );
}
