import { TakedownNotice } from '../../../components/listing/TakedownNotice';
import { Notice } from '../../../components/ui/Notice';
import { useStartRequest } from '../../../hooks/useStartRequest';

const OWN_LISTING_MESSAGES = {
  active: 'Renters see it as it appears here.',
  paused: 'It’s paused, so it isn’t in Search and takes no requests.',
  draft: 'It’s a draft, so only you can see it.',
};

/** Says why the listing can't simply be requested. Renders nothing when it can. */
export function AvailabilityNotice({ listing, openBooking }) {
  const startRequest = useStartRequest(listing.id);

  if (listing.takedownReason) return <TakedownNotice reason={listing.takedownReason} />;
  if (listing.isOwn) {
    return (
      <Notice
        icon="eye"
        title="This is your listing"
        message={OWN_LISTING_MESSAGES[listing.status]}
      />
    );
  }
  if (openBooking?.isRequest) {
    return (
      <Notice
        icon="time"
        title="You’ve requested this space"
        message="We’ll let you know as soon as there’s an answer."
      />
    );
  }
  if (openBooking) {
    const action = listing.isAvailable && { label: 'Request another spot', onPress: startRequest };
    return <Notice tone="good" title="You’re renting this space" action={action} />;
  }
  if (listing.isAvailable) return null;
  return (
    <Notice
      tone="caution"
      title={listing.isFull ? 'This space is full' : 'This space isn’t taking requests right now'}
      message="Save it with the heart to check back later."
    />
  );
}
