import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PhotoViewer } from '../../../components/overlay/PhotoViewer';
import { Badge } from '../../../components/ui/Badge';
import { Photo } from '../../../components/ui/Photo';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';
import { GALLERY_HEIGHT } from '../ListingDetailScreen.styles';

export function Gallery({ photos }) {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState(null);
  const photoSize = { width, height: GALLERY_HEIGHT };
  if (photos.length === 0) return <Photo photo={null} style={photoSize} />;

  return (
    <View>
      <FlatList
        data={photos}
        horizontal
        pagingEnabled
        bounces={false}
        windowSize={3}
        initialNumToRender={2}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setViewedIndex(index)}
          >
            <Photo photo={item} style={photoSize} />
          </Touchable>
        )}
      />
      {photos.length > 1 && (
        <Badge
          label={`${currentIndex + 1} / ${photos.length}`}
          tone="onScrim"
          style={styles.counter}
        />
      )}
      <PhotoViewer photos={photos} index={viewedIndex} onClose={() => setViewedIndex(null)} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    pointerEvents: 'none',
  },
}));
