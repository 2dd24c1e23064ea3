import { ActivityIndicator, FlatList } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { QueryState } from './QueryState';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';
import { useScrollEdge } from './useScrollEdge';

/**
 * A FlatList over `query.data.items` (from `usePagedQuery`, or any query for `{ items }`), with
 * infinite scroll, pull to refresh, and the `skeleton`, error and `empty` states. Rows are 12 apart
 * inside the gutters. Put it in a `<Screen isScrollable={false}>`. Other props go to the FlatList.
 */
export function PagedList({ query, empty, skeleton, contentContainerStyle, ...listProps }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.gutter;
  const refreshControl = useRefreshControl(query.refetch);
  const { scrollEdge, onScroll } = useScrollEdge();

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <>
      {scrollEdge}
      <FlatList
        data={query.data?.items}
        onEndReached={handleEndReached}
        onScroll={onScroll}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <QueryState query={query} skeleton={skeleton}>
            {() => empty}
          </QueryState>
        }
        ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : null}
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
        {...listProps}
      />
    </>
  );
}

function NextPageFooter({ query }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (query.isFetching) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={colors.accentText}
        style={styles.spinner}
      />
    );
  }
  return (
    <Button label="Show more" variant="quiet" size="small" onPress={() => query.fetchNextPage()} />
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  spinner: { height: sizes.touchTarget },
}));
