import { useNavigation } from '@react-navigation/native';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { CLAIM_WINDOW_DAYS } from '@stowhood/domain/claim-rules';
import { formatPrice } from '@stowhood/domain/money';
import {
  ARTICLE_SLUG_BY_KIND,
  getCoverageName,
} from '../../../components/claims/claimPresentation';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';

export function CoverageCard({ terms }) {
  const navigation = useNavigation();
  const { kind, limitCents, remainingCents, deadlineDate } = terms;
  const limit =
    remainingCents === limitCents
      ? `Up to ${formatPrice(limitCents)}`
      : `${formatPrice(remainingCents)} left of ${formatPrice(limitCents)}`;

  return (
    <ListGroup>
      <ListRow
        icon="shield-checkmark"
        title={limit}
        subtitle={`${getCoverageName(terms)} · What’s covered`}
        onPress={() => navigation.navigate('Article', { slug: ARTICLE_SLUG_BY_KIND[kind] })}
      />
      <ListRow
        icon="calendar"
        title={deadlineDate ? `File by ${formatCalendarDate(deadlineDate)}` : 'File any time'}
        subtitle={`Until ${CLAIM_WINDOW_DAYS} days after the rental ends`}
      />
    </ListGroup>
  );
}
