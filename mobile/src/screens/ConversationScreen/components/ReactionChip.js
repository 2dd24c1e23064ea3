import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useCurrentUserId } from '../../../session/sessionStore';
import { createStyleHook } from '../../../theme/createStyleHook';

const HIT_SLOP = 8;

/** The reactions on a message, overlapping the bottom edge of its bubble. */
export function ReactionChip({ reactions, counterpartName, onPress }) {
  const styles = useStyles();
  const currentUserId = useCurrentUserId();
  const emojis = [...new Set(reactions.map(({ emoji }) => emoji))];
  const descriptions = reactions.map(
    ({ userId, emoji }) => `${userId === currentUserId ? 'You' : counterpartName} reacted ${emoji}`,
  );
  return (
    <Touchable
      aria-label={descriptions.join(', ')}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={styles.chip}
    >
      <Text variant="small">{emojis.join(' ')}</Text>
      {reactions.length > emojis.length && (
        <Text variant="captionLabel" tone="quiet">
          {reactions.length}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
}));
