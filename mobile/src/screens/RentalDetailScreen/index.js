import { BOOKING_STATUS_GROUPS } from '@stowhood/domain/booking-lifecycle';
import { useQueryClient } from '@tanstack/react-query';
import { useBooking } from '../../api/bookings';
import { invalidateResources } from '../../api/queryClient';
import { BookingClaims } from '../../components/claims/BookingClaims';
import { ItemSummary } from '../../components/items/ItemSummary';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Timeline } from '../../components/ui/Timeline';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useAcknowledgeNotices } from '../../live/useAcknowledgeNotices';
import { buildTimelineSteps } from './buildTimelineSteps';
import { CompetingRequests } from './components/CompetingRequests';
import { HandoverRecords } from './components/HandoverRecords';
import { HelpLinks } from './components/HelpLinks';
import { LocationCard } from './components/LocationCard';
import { MoneyHistory } from './components/MoneyHistory';
import { PartiesCard } from './components/PartiesCard';
import { PriceCard } from './components/PriceCard';
import { RentalReviews } from './components/RentalReviews';
import { RulesCard } from './components/RulesCard';
import { StatusHeader } from './components/StatusHeader';
import { isHandoverDue } from './isHandoverDue';

const FOOTER_EVENTS = ['approve', 'decline', 'pay'];

export function RentalDetailScreen({ route }) {
  const queryClient = useQueryClient();
  const query = useBooking(route.params.bookingId);
  const { actions, actionSheet } = useBookingActions(query.data);
  const footerActions = actions.filter(({ event }) => FOOTER_EVENTS.includes(event)).reverse();
  const closingActions = actions.filter(({ event }) => !FOOTER_EVENTS.includes(event));
  useAcknowledgeNotices(`rentals/${route.params.bookingId}`);

  const footerButtons = footerActions.map(({ event, buttonProps }) => (
    <Button key={event} {...buttonProps} />
  ));
  return (
    <Screen
      title="Rental"
      onRefresh={() => invalidateResources(queryClient, ['bookings', 'reviews', 'claims'])}
      footer={footerButtons.length > 0 && <ButtonRow>{footerButtons}</ButtonRow>}
    >
      <QueryState query={query}>
        {(booking) => (
          <>
            <RentalSections booking={booking} />
            {closingActions.map(({ event, buttonProps }) => (
              <Button key={event} {...buttonProps} />
            ))}
          </>
        )}
      </QueryState>
      {actionSheet}
    </Screen>
  );
}

function RentalSections({ booking }) {
  const isHost = booking.role === 'host';
  const isAwaitingHost = isHost && booking.status === 'requested';
  const isPast = BOOKING_STATUS_GROUPS.past.includes(booking.status);
  const showsHandoverFirst = isHandoverDue(booking);
  return (
    <>
      <StatusHeader booking={booking} />
      {booking.status === 'completed' && <RentalReviews booking={booking} />}
      {showsHandoverFirst && <HandoverRecords booking={booking} />}
      <PartiesCard booking={booking} />
      {isAwaitingHost && <ItemSummary booking={booking} />}
      {booking.competingRequestCount > 0 && <CompetingRequests booking={booking} />}
      {!isHost && !isPast && <LocationCard booking={booking} />}
      <PriceCard booking={booking} />
      <MoneyHistory booking={booking} />
      {!showsHandoverFirst && <HandoverRecords booking={booking} />}
      <BookingClaims booking={booking} />
      {isHost && !isPast && <LocationCard booking={booking} />}
      {!isAwaitingHost && <ItemSummary booking={booking} />}
      <RulesCard booking={booking} />
      <Card title="Timeline">
        <Timeline steps={buildTimelineSteps(booking)} />
      </Card>
      <HelpLinks booking={booking} />
    </>
  );
}
