import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/createStyleHook';
import { IconButton } from '../ui/IconButton';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { ModalLayer } from './ModalLayer';
import { Zoomable } from './Zoomable';

/** A full-screen swipeable gallery of `photos`. It opens at `index` and is closed while that is null. */
export function PhotoViewer({ photos, index, onClose }) {
  return (
    <ModalLayer
      isVisible={index != null}
      label="Photos"
      onClose={onClose}
      animationIn="fadeIn"
      animationOut="fadeOut"
    >
      <Gallery photos={photos} openedIndex={index ?? 0} onClose={onClose} />
    </ModalLayer>
  );
}

function Gallery({ photos, openedIndex, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const listRef = useRef(null);
  const [initialIndex] = useState(openedIndex);
  const [currentIndex, setCurrentIndex] = useState(openedIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function scrollBy(pageCount) {
    setIsZoomed(false);
    listRef.current.scrollToOffset({ offset: (currentIndex + pageCount) * width });
  }

  return (
    <View style={styles.gallery}>
      <StatusBar style="light" />
      <FlatList
        ref={listRef}
        data={photos}
        horizontal
        tabIndex={0}
        pagingEnabled
        scrollEnabled={!isZoomed}
        windowSize={3}
        initialNumToRender={1}
        initialScrollIndex={initialIndex}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <Zoomable
            width={width}
            height={height}
            isZoomed={isZoomed && index === currentIndex}
            onZoomChange={setIsZoomed}
          >
            <Photo
              photo={item}
              label={`Photo ${index + 1} of ${photos.length}`}
              contentFit="contain"
              isZoomable
              style={[styles.photo, { width, height }]}
            />
          </Zoomable>
        )}
      />
      <IconButton
        icon="close"
        label="Close"
        variant="scrim"
        onPress={onClose}
        style={[styles.close, { top: insets.top }]}
      />
      {photos.length > 1 && (
        <View style={[styles.pager, { bottom: insets.bottom }]}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            tone="onScrim"
            isDisabled={currentIndex <= 0}
            onPress={() => scrollBy(-1)}
          />
          <Text variant="smallLabel" tone="onScrim">
            {currentIndex + 1} / {photos.length}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            tone="onScrim"
            isDisabled={currentIndex >= photos.length - 1}
            onPress={() => scrollBy(1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  gallery: { flex: 1, backgroundColor: colors.backdrop },
  photo: { backgroundColor: colors.backdrop },
  close: { position: 'absolute', left: 0, margin: spacing.md },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
