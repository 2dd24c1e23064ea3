import { useNavigation } from '@react-navigation/native';
import { PERIOD_DAYS, REQUEST_TTL_HOURS } from '@stowhood/domain/booking-rules';
import { useAddCard } from '../../../api/paymentMethods';
import { QueryState } from '../../../components/layout/QueryState';
import { CardRow } from '../../../components/payments/CardRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Skeleton } from '../../../components/ui/Skeleton';
import { createStyleHook } from '../../../theme/createStyleHook';

export function PaymentCard({ query, card, hostName }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const addCard = useAddCard();

  return (
    <Card title="Pay with">
      <QueryState query={query} skeleton={<Skeleton height={56} />}>
        {() =>
          card ? (
            <CardRow
              card={card}
              accessibilityHint="Opens your payment methods"
              style={styles.cardRow}
              onPress={() => navigation.navigate('PaymentMethods')}
            />
          ) : (
            <Button
              label="Add a card"
              icon="card-outline"
              variant="secondary"
              isLoading={addCard.isPending}
              onPress={() => addCard.mutate()}
            />
          )
        }
      </QueryState>
      <Notice
        title="You won’t be charged yet"
        message={`${hostName} has ${REQUEST_TTL_HOURS} hours to answer. The first ${PERIOD_DAYS} days are charged on approval. After that you pay every ${PERIOD_DAYS} days, until either of you ends the rental.`}
      />
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  cardRow: { paddingHorizontal: 0, paddingVertical: 0 },
}));
