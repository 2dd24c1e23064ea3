import { Fragment, useState } from 'react';
import { useReviews } from '../../api/reviews';
import { QueryState } from '../layout/QueryState';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SkeletonList } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { ReviewItem } from './ReviewItem';

const PREVIEW_COUNT = 3;

/** A Card with the reviews of `listingId` or `userId`, for a scrolling screen. Other props go to it. */
export function ReviewList({ listingId, userId, ...cardProps }) {
  const query = useReviews({ listingId, userId });
  const [isExpanded, setIsExpanded] = useState(false);

  function renderReviews({ items }) {
    const visibleReviews = isExpanded ? items : items.slice(0, PREVIEW_COUNT);
    const hasMore = visibleReviews.length < items.length || query.hasNextPage;
    return (
      <Card {...cardProps}>
        {items.length === 0 && (
          <Text tone="quiet">No reviews yet. They come only from completed rentals.</Text>
        )}
        {visibleReviews.map((review, index) => (
          <Fragment key={review.id}>
            {index > 0 && <Divider />}
            <ReviewItem review={review} />
          </Fragment>
        ))}
        {hasMore && (
          <Button
            label="Show more reviews"
            variant="secondary"
            size="small"
            isLoading={query.isFetchingNextPage}
            onPress={() => (isExpanded ? query.fetchNextPage() : setIsExpanded(true))}
          />
        )}
      </Card>
    );
  }

  return (
    <QueryState query={query} skeleton={<SkeletonList count={1} />}>
      {renderReviews}
    </QueryState>
  );
}
