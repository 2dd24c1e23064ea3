import { memo } from 'react';
import { View } from 'react-native';
import { getPublicPoint } from '../../../components/listing/getPublicPoint';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

// Holds the shadow, which Android would clip, and brings a pill's touch target to 44 points.
const MARKER_MARGIN = 7;
const DEVICE_MARKER_SIZE = 40;
const TONE_BY_STATE = { unseen: 'default', seen: 'quiet', selected: 'onInverse' };

/** A map marker for a pin from `layOutPins`. `state` is 'unseen', 'seen' or 'selected'. */
export function buildPinMarker(pin, { state, isSaved, onPress }) {
  const { card, label, isDot, cardCount } = pin;
  const stackLabel = cardCount > 1 ? `, and ${cardCount - 1} more here` : '';
  return {
    key: [card.id, label, isDot, cardCount > 1, state, isSaved].join(':'),
    ...getPublicPoint(card),
    width: pin.width + 2 * MARKER_MARGIN,
    height: pin.height + 2 * MARKER_MARGIN,
    label: `${label} a month, ${card.title}${stackLabel}`,
    content: (
      <PricePin label={label} isDot={isDot} cardCount={cardCount} state={state} isSaved={isSaved} />
    ),
    onPress,
  };
}

export function buildDeviceMarker(point) {
  const size = { width: DEVICE_MARKER_SIZE, height: DEVICE_MARKER_SIZE };
  return { key: 'device', ...point, ...size, content: <DeviceDot /> };
}

/** A pill that stands for several cards has a second one showing from behind it. */
const PricePin = memo(function PricePin({ label, isDot, cardCount, state, isSaved }) {
  const styles = useStyles();
  if (isDot) return <View style={[styles.pin, styles[state], styles.dot]} />;
  return (
    <>
      {cardCount > 1 && <View style={[styles.pin, styles[state], styles.rearPill]} />}
      <View style={[styles.pin, styles[state]]}>
        <Text
          variant="smallLabel"
          tone={TONE_BY_STATE[state]}
          allowFontScaling={false}
          style={state !== 'seen' && styles.bold}
        >
          {label}
        </Text>
        {isSaved && (
          <View style={styles.savedMark}>
            <Icon name="heart" tone="bad" size={12} />
          </View>
        )}
      </View>
    </>
  );
});

function DeviceDot() {
  const styles = useStyles();
  return (
    <View style={styles.deviceMarker}>
      <View style={styles.deviceHalo} />
      <View style={styles.deviceDot} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, fonts, isDark, radii }) => ({
  pin: {
    flex: 1,
    margin: MARKER_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: `0 2px 4px ${colors.shadow}`,
  },
  unseen: isDark
    ? { borderColor: colors.outline, backgroundColor: colors.fieldBorder }
    : { borderColor: colors.fieldBorder, backgroundColor: colors.card },
  seen: { borderColor: colors.fieldBorder, backgroundColor: colors.skeleton },
  selected: {
    borderColor: colors.inverse,
    backgroundColor: colors.inverse,
    transform: [{ scale: 1.08 }],
  },
  rearPill: { position: 'absolute', top: 4, bottom: -4, left: 3, right: 3 },
  bold: { fontFamily: fonts.bold },
  dot: { borderWidth: 1.5, borderColor: colors.quietText },
  savedMark: {
    position: 'absolute',
    top: -6,
    right: -4,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  deviceMarker: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  deviceHalo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    opacity: 0.2,
  },
  deviceDot: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
