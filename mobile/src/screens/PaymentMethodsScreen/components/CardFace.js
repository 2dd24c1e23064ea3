import { View } from 'react-native';
import { describeExpiry, getCardBrand } from '../../../components/payments/cardLabels';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

/** A drawing of the default card. Decorative: the list below it holds the same facts. */
export function CardFace({ card }) {
  const styles = useStyles();
  const textProps = { tone: 'onAccent', allowFontScaling: false };
  return (
    <View aria-hidden style={styles.face}>
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
      <View style={styles.row}>
        <Text variant="subtitle" {...textProps}>
          {getCardBrand(card.brand).name}
        </Text>
        <Icon name="wifi" tone="onAccent" size={24} style={styles.contactlessMark} />
      </View>
      <Text variant="headline" {...textProps} style={styles.number}>
        •••• •••• •••• {card.last4}
      </Text>
      <View style={styles.row}>
        <Text variant="smallLabel" {...textProps}>
          {describeExpiry(card)}
        </Text>
        <Text variant="smallLabel" {...textProps}>
          Default
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, fonts, radii, spacing }) => ({
  face: {
    aspectRatio: 1.75,
    overflow: 'hidden',
    justifyContent: 'space-between',
    padding: spacing.gutter,
    borderRadius: radii.xl,
    backgroundColor: colors.accent,
  },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
    opacity: 0.12,
  },
  outerRing: { width: 320, right: -130, bottom: -170 },
  innerRing: { width: 200, right: -70, bottom: -110 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  contactlessMark: { transform: [{ rotate: '90deg' }] },
  number: { fontFamily: fonts.semibold, letterSpacing: 1 },
}));
