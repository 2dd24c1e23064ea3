import { useWindowDimensions, View } from 'react-native';
import { Photo } from '../../../components/ui/Photo';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useActiveUpload, useLocalPhotoUri } from '../../../outbox/outboxPhotos';
import { createStyleHook } from '../../../theme/createStyleHook';

const PHOTO_WIDTH_FRACTION = 0.64;
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1.8;
const JOINED_CORNER_RADIUS = 6;

/** Known before the image loads, so the list does not jump. A picker can report a size of 0. */
function usePhotoSize({ width, height }) {
  const photoWidth = Math.round(useWindowDimensions().width * PHOTO_WIDTH_FRACTION);
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height || 1));
  return { minWidth: photoWidth, height: Math.round(photoWidth / aspectRatio) };
}

function StoredPhoto({ photo }) {
  return <Photo photo={photo} isThumbnail style={usePhotoSize(photo)} />;
}

function UnsentPhoto({ localPhoto }) {
  const styles = useStyles();
  const uri = useLocalPhotoUri(localPhoto.fileName);
  const { fileName, progress } = useActiveUpload();
  return (
    <>
      <Photo photo={uri && { url: uri }} style={usePhotoSize(localPhoto)} />
      {fileName === localPhoto.fileName && progress < 1 && (
        <ProgressBar progress={progress} label="Uploading photo" style={styles.progress} />
      )}
    </>
  );
}

export function Bubble({ message: { body, photo, localPhoto }, isOwn, startsGroup = true }) {
  const styles = useStyles();
  const joinedStyle = isOwn ? styles.joinedOwnBubble : styles.joinedOtherBubble;
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.otherBubble,
        !startsGroup && joinedStyle,
      ]}
    >
      {photo && <StoredPhoto photo={photo} />}
      {localPhoto && <UnsentPhoto localPhoto={localPhoto} />}
      {body !== '' && (
        <Text tone={isOwn ? 'onAccent' : 'default'} style={styles.body}>
          {body}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  bubble: { overflow: 'hidden', borderRadius: radii.xl, pointerEvents: 'none' },
  ownBubble: { borderBottomRightRadius: JOINED_CORNER_RADIUS, backgroundColor: colors.accent },
  otherBubble: {
    borderBottomLeftRadius: JOINED_CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  joinedOwnBubble: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  joinedOtherBubble: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
  body: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 11 },
  progress: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.lg },
}));
