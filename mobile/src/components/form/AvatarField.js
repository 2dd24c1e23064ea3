import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { IconDisc } from '../ui/IconDisc';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/**
 * The profile photo control. `upload` comes from `useAvatarUpload`; `photoUrl` is the saved photo.
 * With `onRemove`, a photo can also be removed.
 */
export function AvatarField({ name, photoUrl, upload, onRemove }) {
  const styles = useStyles();
  const previewUrl = upload.previewUrl ?? photoUrl;
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Touchable aria-label="Profile photo" onPress={upload.choosePhoto}>
          <Avatar name={name} photoUrl={previewUrl} size={76} />
          <IconDisc icon="camera" tone="onAccent" size={30} style={styles.cameraMark} />
        </Touchable>
        <View style={styles.actions}>
          <Button
            label={previewUrl ? 'Change photo' : 'Add a photo'}
            variant="quiet"
            size="small"
            onPress={upload.choosePhoto}
          />
          {onRemove && previewUrl ? (
            <Button label="Remove photo" variant="quiet" size="small" onPress={onRemove} />
          ) : (
            <Text variant="small" tone="quiet" style={styles.hint}>
              Optional, but it builds trust.
            </Text>
          )}
        </View>
      </View>
      {upload.isUploading && <ProgressBar label="Uploading photo" progress={upload.progress} />}
      {upload.error && (
        <Notice
          tone="bad"
          title="Your photo wasn’t uploaded"
          message={upload.error.message}
          action={
            upload.error.isNetworkError
              ? { label: 'Upload again', onPress: upload.retry }
              : undefined
          }
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  field: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cameraMark: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    borderWidth: 2,
    borderColor: colors.page,
  },
  actions: { flex: 1, alignItems: 'flex-start' },
  hint: { marginTop: -spacing.sm, padding: spacing.sm, paddingTop: 0, pointerEvents: 'none' },
}));
