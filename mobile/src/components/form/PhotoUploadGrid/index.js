import { useState } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../../theme/createStyleHook';
import { PhotoViewer } from '../../overlay/PhotoViewer';
import { useDialog } from '../../overlay/useDialog';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { Field } from '../Field';
import { DraggableCell } from './DraggableCell';
import { getPreviewPhoto, PhotoTile } from './PhotoTile';

function listMoveOptions(index, itemCount) {
  return [
    index > 0 && { value: 0, label: 'Make cover', icon: 'star-outline' },
    index > 1 && { value: index - 1, label: 'Move earlier', icon: 'arrow-back' },
    index < itemCount - 1 && { value: index + 1, label: 'Move later', icon: 'arrow-forward' },
  ].filter(Boolean);
}

/** One line for each distinct failure, such as "Photos 2, 5: That photo is over 10 MB." */
function describeFailures(items) {
  const positionsByMessage = new Map();
  items.forEach(({ failure }, index) => {
    if (!failure) return;
    const positions = positionsByMessage.get(failure.message) ?? [];
    positionsByMessage.set(failure.message, [...positions, index + 1]);
  });
  return Array.from(
    positionsByMessage,
    ([message, positions]) =>
      `${positions.length > 1 ? 'Photos' : 'Photo'} ${positions.join(', ')}: ${message}`,
  ).join('\n');
}

/**
 * The photos of `uploads` (from `usePhotoUploads`) in a Field, each with its progress, retry and
 * removal. With `hasCover` they are larger, can be reordered, and the first is marked as the cover.
 */
export function PhotoUploadGrid({ uploads, hasCover = false, error, ...fieldProps }) {
  const styles = useStyles();
  const dialog = useDialog();
  const [viewedIndex, setViewedIndex] = useState(null);
  const { items, maxCount } = uploads;
  const columnCount = hasCover ? 2 : 3;
  const cellStyle = [styles.cell, hasCover ? styles.largeCell : styles.smallCell];
  const isReorderable = hasCover && items.length > 1;

  async function chooseMove(index) {
    const options = listMoveOptions(index, items.length);
    const toIndex = await dialog.choose({ title: `Photo ${index + 1}`, options });
    if (toIndex !== undefined) uploads.moveItem(index, toIndex);
  }

  return (
    <Field
      {...fieldProps}
      error={describeFailures(items) || error}
      counter={items.length > 0 && `${items.length} / ${maxCount}`}
    >
      <View style={styles.grid}>
        {items.map((item, index) => (
          <DraggableCell
            key={item.key}
            index={index}
            itemCount={items.length}
            columnCount={columnCount}
            isEnabled={isReorderable}
            onMove={uploads.moveItem}
            style={cellStyle}
          >
            <PhotoTile
              item={item}
              position={index + 1}
              isCover={hasCover && index === 0}
              progress={uploads.getProgress(item.key)}
              onPress={() => (isReorderable ? chooseMove(index) : setViewedIndex(index))}
              onRetry={() => uploads.retryItem(item.key)}
              onRemove={() => uploads.removeItem(item.key)}
            />
          </DraggableCell>
        ))}
        {items.length < maxCount && (
          <View style={[cellStyle, hasCover && items.length === 0 && styles.wideCell]}>
            <Touchable
              aria-label="Add photos"
              onPress={() => uploads.addPhotos()}
              style={styles.addTile}
            >
              <Icon name="camera-outline" tone="accent" size={26} />
              <Text variant={hasCover ? 'smallLabel' : 'captionLabel'} tone="accent" align="center">
                Add photos
              </Text>
            </Touchable>
          </View>
        )}
      </View>
      <PhotoViewer
        photos={items.map(getPreviewPhoto)}
        index={viewedIndex}
        onClose={() => setViewedIndex(null)}
      />
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  smallCell: { width: '33.33%', aspectRatio: 1 },
  largeCell: { width: '50%', aspectRatio: 5 / 4 },
  wideCell: { width: '100%', aspectRatio: 2 },
  addTile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
