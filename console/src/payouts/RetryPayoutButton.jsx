import { formatAmount } from '@stowhood/domain/money';
import { ActionButton } from '../components/ActionButton';
import { ReasonInput } from '../components/inputs';

export function RetryPayoutButton({ payout }) {
  return (
    <ActionButton
      label="Retry"
      size="small"
      title={`Retry the ${formatAmount(payout.amountCents)} payout`}
      description="It’s sent now, to the recipient’s current payout account."
      path={`payouts/${payout.id}/retry`}
      successMessage="Retrying the payout."
    >
      <ReasonInput
        suggestions={['They updated their bank account.', 'Their bank cleared the problem.']}
      />
    </ActionButton>
  );
}
