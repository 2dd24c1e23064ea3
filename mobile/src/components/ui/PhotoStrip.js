import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { PhotoViewer } from '../overlay/PhotoViewer';
import { Photo } from './Photo';
import { Touchable } from './Touchable';

/** A row of thumbnails that scrolls sideways. Each opens `photos` full screen. */
export function PhotoStrip({ photos }) {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState(null);
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setViewedIndex(index)}
          >
            <Photo photo={photo} isThumbnail style={styles.thumbnail} />
          </Touchable>
        ))}
      </ScrollView>
      <PhotoViewer photos={photos} index={viewedIndex} onClose={() => setViewedIndex(null)} />
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  row: { gap: spacing.sm },
  thumbnail: { width: 84, height: 84, borderRadius: radii.md },
}));
