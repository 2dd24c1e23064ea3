import { computeDistanceMeters } from '@stowhood/domain/geo';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useListResults } from '../../../api/search';
import { PagedList } from '../../../components/layout/PagedList';
import { useBottomInset } from '../../../components/layout/useBottomInset';
import { getPublicPoint } from '../../../components/listing/getPublicPoint';
import { ListingCard } from '../../../components/listing/ListingCard';
import { ListingCardsSkeleton } from '../../../components/listing/ListingCardsSkeleton';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListGroup } from '../../../components/ui/ListGroup';
import { createStyleHook } from '../../../theme/createStyleHook';
import { SIZES, SPACING } from '../../../theme/tokens';
import { markListingSeen, useSearchStore } from '../searchStore';
import { NO_RESULTS_TITLE, SearchAlternatives } from './SearchAlternatives';
import { SortRow } from './SortRow';
import { VIEW_TOGGLE_OFFSET, ViewToggle } from './ViewToggle';

function sortCards(cards, sort, origin) {
  const getSortKey = (card) =>
    sort === 'price' ? card.monthlyPriceCents : computeDistanceMeters(origin, getPublicPoint(card));
  return [...cards].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Offline, a list that was never loaded shows the map's last results. */
function useListQuery(search, sort, origin) {
  const listQuery = useListResults(search.params, sort);
  if (listQuery.data || !listQuery.error?.isNetworkError || !search.results) return listQuery;
  const items = sortCards(search.results.items, sort, origin);
  return { data: { items }, refetch: listQuery.refetch };
}

export function ResultsList({ area, search, onShowMap }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const sort = useSearchStore((state) => state.sort);
  const listQuery = useListQuery(search, sort, area.origin);
  const toggleBottom = useBottomInset() + VIEW_TOGGLE_OFFSET;

  const paramsKey = JSON.stringify(search.params);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [paramsKey]);

  return (
    <View style={styles.page}>
      <PagedList
        ref={listRef}
        query={listQuery}
        initialNumToRender={4}
        renderItem={({ item }) => (
          <ListingCard card={item} origin={area.origin} onOpen={() => markListingSeen(item.id)} />
        )}
        ListHeaderComponent={
          listQuery.data?.items.length > 0 ? (
            <SortRow sort={sort} originName={area.originName} />
          ) : null
        }
        skeleton={<ListingCardsSkeleton />}
        empty={
          <View>
            <EmptyState icon="map-outline" title={NO_RESULTS_TITLE} />
            <ListGroup>
              <SearchAlternatives area={area} params={search.params} />
            </ListGroup>
          </View>
        }
        contentContainerStyle={[
          styles.content,
          { paddingBottom: toggleBottom + SIZES.touchTarget + SPACING.lg },
        ]}
      />
      <ViewToggle
        icon="map"
        label="Show map"
        onPress={onShowMap}
        style={[styles.toggle, { bottom: toggleBottom }]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.lg, paddingTop: 0, paddingHorizontal: sizes.tabBarMargin },
  toggle: { position: 'absolute', alignSelf: 'center' },
}));
