import { ActionButton } from '../components/ActionButton';
import { ReasonInput } from '../components/inputs';

const TAKEDOWN_REASONS = [
  'The listing doesn’t match the space.',
  'The space isn’t safe for storage.',
  'We couldn’t confirm your right to rent it out.',
];

export function TakeDownButton(actionProps) {
  return (
    <ActionButton
      label="Take down"
      color="error"
      title="Take this listing down"
      description="It’s hidden and its open requests are declined. The host can’t publish it, or a new listing at that address, until staff lift the takedown. Running rentals go on."
      successMessage="Listing taken down."
      {...actionProps}
    >
      <ReasonInput reader="the host" suggestions={TAKEDOWN_REASONS} />
    </ActionButton>
  );
}
