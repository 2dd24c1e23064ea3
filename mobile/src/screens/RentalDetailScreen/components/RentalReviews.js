import { useNavigation } from '@react-navigation/native';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { Fragment } from 'react';
import { useBookingReviews } from '../../../api/reviews';
import {
  formatBookingDate,
  getCounterparty,
} from '../../../components/bookings/bookingPresentation';
import { QueryState } from '../../../components/layout/QueryState';
import { ReviewItem } from '../../../components/reviews/ReviewItem';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Notice } from '../../../components/ui/Notice';
import { SkeletonList } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';

export function RentalReviews({ booking }) {
  const navigation = useNavigation();
  const query = useBookingReviews(booking.id);
  const { displayName } = getCounterparty(booking);

  function renderReviews({ items, canReview, hasHiddenReview, closesAt }) {
    if (canReview) {
      // `closesAt` is the midnight that follows the last day.
      const lastDate = formatBookingDate(subMilliseconds(closesAt, 1), booking);
      return (
        <Card title="How did it go?">
          <Text tone="quiet">
            {hasHiddenReview
              ? `${displayName} has reviewed you. Write yours to read it.`
              : 'Your review helps your neighbors choose.'}{' '}
            You can write it through {lastDate}.
          </Text>
          <Button
            label="Write a review"
            icon="star"
            onPress={() => navigation.navigate('WriteReview', { bookingId: booking.id })}
          />
        </Card>
      );
    }
    return (
      <Card title="Reviews">
        {items.length === 0 && (
          <Text tone="quiet">Reviews closed on {formatBookingDate(closesAt, booking)}.</Text>
        )}
        {items.map((review, index) => (
          <Fragment key={review.id}>
            {index > 0 && <Divider />}
            <ReviewItem review={review} />
            {!review.publishedAt && (
              <Notice
                icon="eye-off"
                title="Only you can see this for now"
                message={`It shows once ${displayName} reviews you, or on ${formatBookingDate(closesAt, booking)}.`}
              />
            )}
          </Fragment>
        ))}
      </Card>
    );
  }

  return (
    <QueryState query={query} skeleton={<SkeletonList count={1} />}>
      {renderReviews}
    </QueryState>
  );
}
