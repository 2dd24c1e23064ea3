import { Typography } from '@mui/material';
import { HANDOVER_KIND_LABELS } from '@stowhood/domain/booking-rules';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import {
  ITEM_CATEGORY_LABELS,
  SPACE_FEATURE_LABELS,
  SPACE_TYPE_LABELS,
  VEHICLE_CONDITION_LABELS,
} from '@stowhood/domain/listing-options';
import { formatPrice } from '@stowhood/domain/money';
import { ConversationPanel } from '../components/ConversationPanel';
import { Entry } from '../components/Entry';
import { Facts } from '../components/Facts';
import { formatLabels } from '../components/formats';
import { MemberLink } from '../components/MemberLink';
import { Panel } from '../components/Panel';
import { PhotoGallery } from '../components/PhotoGallery';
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

/** What the parties recorded: the hand-overs, the declared items and their conversation. */
export function BookingEvidence({ booking }) {
  return (
    <>
      <Panel title="Hand-over record">
        {booking.handovers.length === 0 && (
          <Typography color="textSecondary">Neither side has made one.</Typography>
        )}
        {booking.handovers.map(({ id, kind, authorRole, note, photos, createdAt, confirmedAt }) => (
          <Entry
            key={id}
            title={`${HANDOVER_KIND_LABELS[kind]} by the ${authorRole}, ${confirmedAt ? 'confirmed' : 'not confirmed'}`}
            createdAt={createdAt}
            text={note}
          >
            <PhotoGallery photos={photos} label={`${HANDOVER_KIND_LABELS[kind]} photo`} />
          </Entry>
        ))}
      </Panel>
      <Panel title="Declared items">
        <Facts
          items={[
            [ITEM_CATEGORY_LABELS[booking.itemCategory], booking.itemDescription],
            ['Value', formatPrice(booking.itemValueCents)],
          ]}
        />
        <PhotoGallery photos={booking.itemPhotos} label="Item photo" />
      </Panel>
      <ConversationPanel
        conversationId={booking.conversationId}
        members={[booking.renter, booking.host]}
      />
    </>
  );
}
