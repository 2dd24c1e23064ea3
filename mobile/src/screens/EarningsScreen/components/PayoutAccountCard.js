import { useSetUpPayouts } from '../../../api/payouts';
import { showToast } from '../../../components/overlay/Toast';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconDisc } from '../../../components/ui/IconDisc';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useStepUp } from '../../../hooks/useStepUp';

/** `failureReason` is the gateway's reason for a payout that is still unpaid, if there is one. */
export function PayoutAccountCard({ account, failureReason }) {
  const setUpPayouts = useSetUpPayouts();
  const { runWithStepUp, stepUpSheet } = useStepUp();

  async function openHostedSetup() {
    try {
      await runWithStepUp(() => setUpPayouts.mutateAsync());
    } catch (error) {
      showToast(error.message, { tone: 'bad' });
    }
  }

  const buttonProps = { isLoading: setUpPayouts.isPending, onPress: openHostedSetup };
  return (
    <>
      {account.status === 'ready' ? (
        <ListGroup>
          <ListRow
            leading={<IconDisc icon="business" tone={failureReason ? 'caution' : 'good'} />}
            title={account.bankName}
            subtitle={`Payouts go to •••• ${account.last4}`}
            accessory={
              <Button
                label="Change"
                aria-label="Change payout account"
                variant="quiet"
                size="small"
                {...buttonProps}
              />
            }
          />
        </ListGroup>
      ) : (
        <Card
          title={
            account.status === 'pending' ? 'Payout setup isn’t finished' : 'Add your bank account'
          }
        >
          <Text tone="quiet">
            You need one to publish a space, and to be paid for a rental or a claim.
          </Text>
          <Button label="Set up payouts" {...buttonProps} />
        </Card>
      )}
      {Boolean(failureReason) && (
        <Notice
          tone="bad"
          title="A payout didn’t go through"
          message={`${failureReason} The money is still yours. We keep trying, with a new account if you change it.`}
        />
      )}
      {stepUpSheet}
    </>
  );
}
