import { ScrollView } from 'react-native';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Photo } from '../../../components/ui/Photo';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';

export function AttachmentTray({ assets, onRemove }) {
  const styles = useStyles();
  if (assets.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tray}
    >
      {assets.map((asset, index) => (
        <Touchable
          key={asset.uri}
          aria-label={`Remove photo ${index + 1}`}
          onPress={() => onRemove(asset)}
        >
          <Photo photo={{ url: asset.uri }} style={styles.photo} />
          <IconDisc icon="close" tone="onScrim" size={24} style={styles.removeMark} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  tray: { gap: spacing.sm, paddingTop: spacing.xs },
  photo: { width: 60, height: 60, borderRadius: radii.md },
  removeMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
