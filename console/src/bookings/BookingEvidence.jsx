import { Typography } from '@mui/material';
import { HANDOVER_KIND_LABELS } from '@stowhood/domain/booking-rules';
import { ITEM_CATEGORY_LABELS } from '@stowhood/domain/listing-options';
import { formatPrice } from '@stowhood/domain/money';
import { ConversationPanel } from '../components/ConversationPanel';
import { Entry } from '../components/Entry';
import { Facts } from '../components/Facts';
import { Panel } from '../components/Panel';
import { PhotoGallery } from '../components/PhotoGallery';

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
