import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Avatar } from '../ui/Avatar';
import { IconDisc } from '../ui/IconDisc';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The profile photo control. `upload` comes from `useAvatarUpload`; `photoUrl` is the saved photo. */
export function AvatarField({ name, photoUrl, upload }) {
  const styles = useStyles();
  const previewUrl = upload.previewUrl ?? photoUrl;
  const label = previewUrl ? 'Change photo' : 'Add a photo';
  return (
    <View style={styles.field}>
      <Touchable aria-label={label} onPress={upload.choosePhoto} style={styles.row}>
        <View>
          <Avatar name={name} photoUrl={previewUrl} size={76} />
          <IconDisc icon="camera" tone="onAccent" size={30} style={styles.cameraMark} />
        </View>
        <View style={styles.copy}>
          <Text variant="label" tone="accent">
            {label}
          </Text>
          <Text variant="small" tone="quiet">
            Optional, but it builds trust.
          </Text>
        </View>
      </Touchable>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  cameraMark: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    borderWidth: 2,
    borderColor: colors.page,
  },
  copy: { flex: 1 },
}));
