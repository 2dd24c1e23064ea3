import { useNavigation } from '@react-navigation/native';
import { CLAIMABLE_BOOKING_STATUSES } from '@stowhood/domain/claim-rules';
import { formatPrice } from '@stowhood/domain/money';
import { formatRelativeDay } from '@stowhood/domain/relative-times';
import { useBookingClaims } from '../../api/claims';
import { createStyleHook } from '../../theme/createStyleHook';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { getClaimBadge, getCoverageName } from './claimPresentation';

/** The user's claims on `booking`, and the way to file one. */
export function BookingClaims({ booking }) {
  if (!CLAIMABLE_BOOKING_STATUSES.includes(booking.status)) return null;
  return <ClaimsCard bookingId={booking.id} />;
}

function ClaimsCard({ bookingId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data, error, refetch } = useBookingClaims(bookingId);
  const { terms, items = [] } = data ?? {};

  return (
    <Card title="Claims">
      {terms && (
        <Text variant="small" tone="quiet">
          {terms.blocker?.message ?? describeCoverage(terms)}
        </Text>
      )}
      {error && !data && (
        <Notice
          tone="caution"
          message="Your claims didn’t load."
          action={{ label: 'Try again', onPress: () => refetch() }}
        />
      )}
      {items.map((claim) => (
        <ListRow
          key={claim.id}
          title={`${formatPrice(claim.amountCents)} claim`}
          subtitle={
            claim.approvedCents
              ? `${formatPrice(claim.approvedCents)} approved`
              : formatRelativeDay(claim.createdAt)
          }
          accessory={<Badge {...getClaimBadge(claim)} />}
          style={styles.row}
          onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}
        />
      ))}
      {!terms?.blocker && (
        <Button
          label="File a claim"
          icon="shield-outline"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('FileClaim', { bookingId })}
        />
      )}
    </Card>
  );
}

function describeCoverage(terms) {
  return `Something damaged or missing? The ${getCoverageName(terms)} covers up to ${formatPrice(terms.limitCents)}.`;
}

const useStyles = createStyleHook(() => ({ row: { paddingHorizontal: 0, paddingVertical: 0 } }));
