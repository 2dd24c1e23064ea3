import { View } from 'react-native';
import { createStyleHook } from '../../../theme/createStyleHook';
import { Badge } from '../../ui/Badge';
import { playLongPressHaptic } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { Photo } from '../../ui/Photo';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { LONG_PRESS_MS } from './DraggableCell';

/** The stored photo of an upload item, or its local file until then. An expired item has neither. */
export function getPreviewPhoto({ photo, asset }) {
  return photo ?? { url: asset?.uri };
}

export function PhotoTile({ item, position, isCover, progress, onPress, onRetry, onRemove }) {
  const styles = useStyles();
  const { photo, failure } = item;

  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={`Photo ${position}`}
        onPress={onPress}
        onLongPress={playLongPressHaptic}
        delayLongPress={LONG_PRESS_MS}
        style={styles.fill}
      >
        <Photo photo={getPreviewPhoto(item)} isThumbnail style={styles.photo} />
      </Touchable>
      {photo && isCover && <Badge label="Cover" icon="star" tone="onScrim" style={styles.cover} />}
      {!photo && !failure && (
        <View style={styles.overlay}>
          <ProgressBar
            label={`Uploading photo ${position}`}
            progress={progress}
            style={styles.progress}
          />
        </View>
      )}
      {failure?.canRetry && (
        <Touchable aria-label={`Retry photo ${position}`} onPress={onRetry} style={styles.overlay}>
          <Icon name="refresh" tone="onScrim" size={24} />
          <Text variant="captionLabel" tone="onScrim">
            Retry
          </Text>
        </Touchable>
      )}
      {failure && !failure.canRetry && (
        <View style={[styles.overlay, styles.refused]}>
          <Icon name="alert-circle" tone="bad" size={24} />
          <Text variant="captionLabel" tone="bad" align="center">
            Can’t be used
          </Text>
        </View>
      )}
      <Touchable aria-label={`Remove photo ${position}`} onPress={onRemove} style={styles.remove}>
        <View style={styles.removeDisc}>
          <Icon name="close" tone="onScrim" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.lg },
  fill: { flex: 1 },
  photo: { flex: 1, pointerEvents: 'none' },
  cover: { position: 'absolute', bottom: spacing.sm, left: spacing.sm, pointerEvents: 'none' },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.scrim,
  },
  refused: { backgroundColor: colors.badTint },
  progress: { width: '60%' },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.scrim },
}));
