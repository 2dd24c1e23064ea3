import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

const SCROLLED_AWAY_OFFSET = 160;

// A new message scrolls into view, unless the user is reading older ones.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: SCROLLED_AWAY_OFFSET };

function ThreadStart({ query }) {
  const styles = useStyles();
  if (query.hasNextPage || !query.data) {
    return (
      <Button
        label="Load earlier messages"
        variant="quiet"
        size="small"
        isLoading={query.isFetching}
        onPress={() => query.fetchNextPage()}
        style={styles.earlierButton}
      />
    );
  }
  return (
    <View style={styles.safetyNote}>
      <Icon name="shield-checkmark-outline" tone="quiet" size={18} />
      <Text variant="caption" tone="quiet" align="center">
        Book and pay on Stowhood, where the host guarantee and protection plans apply.
      </Text>
    </View>
  );
}

/** An inverted list: offset 0 is the newest row, and its end is the oldest one loaded. */
export function MessageList({ rows, query, renderRow }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const sendingKey = rows[0].deliveryState === 'sending' ? rows[0].key : null;

  useEffect(() => {
    if (sendingKey) listRef.current.scrollToOffset({ offset: 0 });
  }, [sendingKey]);

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <View role="log" aria-label="Messages" style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={16}
        // Each row holds gesture handlers, and the default would keep 21 screens of them mounted.
        windowSize={7}
        // Skips the mounted cells when only the list's own state changes.
        strictMode
        onEndReached={loadOlderMessages}
        onScroll={({ nativeEvent }) =>
          setIsScrolledAway(nativeEvent.contentOffset.y > SCROLLED_AWAY_OFFSET)
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={<ThreadStart query={query} />}
        contentContainerStyle={styles.content}
      />
      {isScrolledAway && (
        <IconButton
          icon="chevron-down"
          label="Go to the latest message"
          variant="outlined"
          onPress={() => listRef.current.scrollToOffset({ offset: 0 })}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ shadows, spacing }) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  safetyNote: {
    alignItems: 'center',
    paddingTop: spacing.gutter,
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
  },
  earlierButton: { marginTop: spacing.sm },
  latestButton: { position: 'absolute', right: spacing.md, bottom: spacing.md, ...shadows.raised },
}));
