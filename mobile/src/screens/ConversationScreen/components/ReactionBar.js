import { REACTIONS } from '@stowhood/domain/messages';
import { useEffect } from 'react';
import { Text } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';
import { REACTION_BAR_HEIGHT } from '../computeActionsLayout';

const SPRING_CONFIG = { duration: 320, dampingRatio: 0.62 };
const RISE_DISTANCE = 20;
const STAGGER_MS = 28;

function SpringUp({ delayMs = 0, style, ...viewProps }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - progress.get()) * RISE_DISTANCE },
      { scale: (1 + progress.get()) / 2 },
    ],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withSpring(1, SPRING_CONFIG)));
  }, [delayMs, progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}

export function ReactionBar({ selectedEmoji, onPick }) {
  const styles = useStyles();
  return (
    <SpringUp role="toolbar" aria-label="Reactions" style={styles.bar}>
      {REACTIONS.map(({ emoji, label }, index) => (
        <SpringUp key={emoji} delayMs={index * STAGGER_MS}>
          <Touchable
            aria-label={emoji === selectedEmoji ? `Remove ${label.toLowerCase()}` : label}
            onPress={() => onPick(emoji)}
            style={[styles.option, emoji === selectedEmoji && styles.selectedOption]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Touchable>
        </SpringUp>
      ))}
    </SpringUp>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, sizes }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: REACTION_BAR_HEIGHT,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedOption: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  emoji: { fontSize: 26, lineHeight: 34 },
}));
