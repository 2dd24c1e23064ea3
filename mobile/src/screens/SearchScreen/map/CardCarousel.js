import { useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { ListingCard } from '../../../components/listing/ListingCard';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

const MIN_HEIGHT_FOR_LARGE_CARD = 720;
const ENTERING = FadeInDown.duration(200);

/** One card at a time. A swipe, or the arrows, calls `onIndexChange`. */
export function CardCarousel({ cards, index, origin, onIndexChange, onHeightChange, onClose }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_LARGE_CARD;

  function handleScroll({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (nearestIndex !== index && cards[nearestIndex]) onIndexChange(nearestIndex);
  }

  return (
    <Animated.View
      entering={ENTERING}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={styles.carousel}
    >
      <View style={styles.toolbar}>
        {cards.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label="Previous space"
              isDisabled={index === 0}
              onPress={() => listRef.current.scrollToIndex({ index: index - 1 })}
            />
            <Text variant="captionLabel" maxFontSizeMultiplier={1.4}>
              {index + 1} of {cards.length}
            </Text>
            <IconButton
              icon="chevron-forward"
              label="Next space"
              isDisabled={index === cards.length - 1}
              onPress={() => listRef.current.scrollToIndex({ index: index + 1 })}
            />
          </View>
        )}
        <IconButton
          icon="close"
          label="Close the card"
          variant="floating"
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      <FlatList
        ref={listRef}
        data={cards}
        horizontal
        pagingEnabled
        initialNumToRender={2}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: itemIndex * width,
        })}
        onScroll={handleScroll}
        renderItem={({ item }) => (
          <View style={[styles.page, { width }]}>
            <ListingCard
              card={item}
              origin={origin}
              layout={isCompact ? 'compact' : 'short'}
              style={styles.card}
            />
          </View>
        )}
      />
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, isDark, radii, shadows, sizes, spacing }) => ({
  carousel: { pointerEvents: 'box-none' },
  toolbar: {
    flexDirection: 'row',
    paddingHorizontal: sizes.tabBarMargin,
    pointerEvents: 'box-none',
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  closeButton: { marginLeft: 'auto' },
  page: {
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: sizes.tabBarMargin,
  },
  card: shadows.raised,
}));
