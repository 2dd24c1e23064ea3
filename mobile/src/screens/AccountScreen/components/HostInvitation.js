import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useOwnListings } from '../../../api/listings';
import { SCENE_SIZE, StreetScene } from '../../../components/brand/StreetScene';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { ILLUSTRATION_COLORS } from '../../../theme/illustrationColors';

/** Shown until the user has a listing. */
export function HostInvitation() {
  const styles = useStyles();
  const navigation = useNavigation();
  const listingCount = useOwnListings().data?.items.length;
  if (listingCount !== 0) return null;

  return (
    <Card isPadded={false}>
      <View style={styles.scene}>
        <StreetScene />
      </View>
      <View style={styles.body}>
        <Text role="heading" variant="subtitle">
          Got room to spare?
        </Text>
        <Text variant="small" tone="quiet">
          List your garage, driveway or closet for free, and keep the full price.
        </Text>
        <Button
          label="Become a host"
          size="small"
          onPress={() => navigation.navigate('MyListings')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ scheme, spacing }) => ({
  scene: {
    aspectRatio: SCENE_SIZE.width / SCENE_SIZE.height,
    backgroundColor: ILLUSTRATION_COLORS[scheme].sky,
  },
  body: { gap: spacing.xs, padding: spacing.lg },
  button: { marginTop: spacing.sm },
}));
