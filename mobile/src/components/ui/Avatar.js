import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from './Icon';
import { Text } from './Text';

function getInitials(name) {
  const words = name.trim().split(/\s+/, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** A round `photoUrl` over the initials of `name`. Decorative: show the name beside it. */
export function Avatar({ name, photoUrl, size = 44, isVerified = false, style }) {
  const styles = useStyles();
  const initials = getInitials(name ?? '');
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      <View style={styles.circle}>
        {initials ? (
          <Text
            variant="heading"
            tone="accent"
            allowFontScaling={false}
            style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
          >
            {initials}
          </Text>
        ) : (
          <Icon name="person" tone="accent" size={size * 0.45} />
        )}
        {photoUrl ? (
          <Image
            source={photoUrl}
            accessibilityLabel=""
            recyclingKey={photoUrl}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      {isVerified && (
        <View style={styles.verifiedMark}>
          <Icon name="shield-checkmark" tone="good" size={Math.max(12, size * 0.24)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  circle: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  verifiedMark: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
