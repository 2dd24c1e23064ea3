import { CLAIM_KIND_LABELS } from '@stowhood/domain/claim-rules';
import { formatPrice } from '@stowhood/domain/money';
import { View } from 'react-native';
import { getClaimBadge } from '../../../components/claims/claimPresentation';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useStyles } from '../ClaimDetailScreen.styles';

function describeOutcome({ status, isAwaitingAnswer, amountCents, approvedCents }) {
  if (status === 'denied') return 'We couldn’t approve this claim.';
  if (approvedCents === amountCents) return 'Approved in full.';
  if (approvedCents) return `Approved in part, of the ${formatPrice(amountCents)} you claimed.`;
  if (isAwaitingAnswer) return 'We need your reply to go on.';
  return 'We’ll notify you when we have a question or a decision.';
}

export function ClaimHeader({ claim }) {
  const styles = useStyles();
  const { kind, amountCents, approvedCents, decisionReason } = claim;
  return (
    <Card>
      <View style={styles.spacedRow}>
        <Text variant="smallLabel" tone="quiet">
          {CLAIM_KIND_LABELS[kind]}
        </Text>
        <Badge {...getClaimBadge(claim)} />
      </View>
      <View style={styles.heading}>
        <Text role="heading" variant="display">
          {formatPrice(approvedCents ?? amountCents)}
        </Text>
        <Text variant="small" tone="quiet">
          {describeOutcome(claim)}
        </Text>
      </View>
      {approvedCents !== null && (
        <ProgressBar progress={approvedCents / amountCents} label="Share approved" tone="good" />
      )}
      {decisionReason !== null && (
        <View style={styles.heading}>
          <Text variant="smallLabel">Why</Text>
          <Text>{decisionReason}</Text>
        </View>
      )}
    </Card>
  );
}
