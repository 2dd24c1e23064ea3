import {
  buildBoundsAround,
  computeDistanceMeters,
  computeHalfHeightMeters,
  formatDistance,
  getBoundsCenter,
} from '@stowhood/domain/geo';
import { formatMatchCount } from '@stowhood/domain/search-rules';
import { useSearchSuggestions } from '../../../api/search';
import { getPublicPoint } from '../../../components/listing/getPublicPoint';
import { ListRow } from '../../../components/ui/ListRow';
import { Photo } from '../../../components/ui/Photo';
import { Skeleton } from '../../../components/ui/Skeleton';
import { createStyleHook } from '../../../theme/createStyleHook';
import { describeFilter } from '../filters/describeFilter';
import { clearFilters, removeFilter, useSearchFilters } from '../filters/useSearchFilters';

export const NO_RESULTS_TITLE = 'No spaces here yet — widen the map';

const ZOOM_OUT_FACTOR = 3;

function widenBounds(bounds) {
  const radiusMeters = computeHalfHeightMeters(bounds) * ZOOM_OUT_FACTOR;
  return buildBoundsAround(getBoundsCenter(bounds), radiusMeters);
}

/** The rows that lead out of an empty search: a filter to drop, and the nearest match. */
export function SearchAlternatives({ area, params }) {
  const styles = useStyles();
  const { filters } = useSearchFilters();
  const { data, isPending } = useSearchSuggestions(params);
  if (isPending) return <Skeleton width="70%" height={36} style={styles.skeleton} />;

  const nearestMatch = data?.nearestMatch;
  const nearestPoint = nearestMatch && getPublicPoint(nearestMatch);
  const droppable = data?.droppableFilters.find(({ filter }) => filter in filters);
  const hasFilters = Object.keys(filters).length > 0;

  if (!droppable && !nearestMatch) {
    return hasFilters ? (
      <ListRow icon="options-outline" title="Clear all filters" onPress={clearFilters} />
    ) : (
      <ListRow
        icon="expand-outline"
        title="Zoom out"
        onPress={() => area.showBounds(widenBounds(area.bounds))}
      />
    );
  }

  return (
    <>
      {droppable && (
        <ListRow
          icon="options-outline"
          title={`Remove “${describeFilter(droppable.filter, filters)}”`}
          subtitle={`${formatMatchCount(droppable)} here without it`}
          onPress={() => removeFilter(droppable.filter)}
        />
      )}
      {nearestMatch && (
        <ListRow
          leading={<Photo photo={nearestMatch.photo} isThumbnail style={styles.thumbnail} />}
          title="Go to the nearest match"
          subtitle={[
            `${formatDistance(computeDistanceMeters(area.origin, nearestPoint))} away`,
            nearestMatch.locality,
          ]
            .filter(Boolean)
            .join(' in ')}
          onPress={() => area.showPoint(nearestPoint)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  skeleton: { margin: spacing.lg },
  thumbnail: { width: 36, height: 36, borderRadius: radii.sm },
}));
