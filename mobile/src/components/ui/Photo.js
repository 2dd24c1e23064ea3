import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from './Icon';

const FADE_IN_MS = 150;

/**
 * Shows `photo` (`{ url, thumbnailUrl?, blurhash?, id? }`), or `fallbackIcon` when it is null.
 * `style` sets the size and radius. `isThumbnail` loads the small rendition. `label` is its alt text.
 * `isZoomable` keeps the pixels that exceed the view's size.
 */
export function Photo({
  photo,
  label = '',
  isThumbnail = false,
  isZoomable = false,
  contentFit = 'cover',
  fallbackIcon = 'image-outline',
  style,
}) {
  const styles = useStyles();
  const rendition = isThumbnail && photo?.thumbnailUrl ? 'thumbnailUrl' : 'url';
  return (
    <View style={[styles.frame, style]}>
      {photo ? (
        <Image
          // A signed URL changes between responses, so the disk cache is keyed by id.
          source={{ uri: photo[rendition], cacheKey: photo.id && `${photo.id}.${rendition}` }}
          placeholder={photo.blurhash ? { blurhash: photo.blurhash } : undefined}
          placeholderContentFit={contentFit}
          contentFit={contentFit}
          // A local file has no `id` and no size limit, and Android crashes on a very large bitmap.
          allowDownscaling={!isZoomable || !photo.id}
          recyclingKey={photo.id}
          transition={FADE_IN_MS}
          accessible={label !== ''}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fallbackIcon} tone="accent" size={28} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
}));
