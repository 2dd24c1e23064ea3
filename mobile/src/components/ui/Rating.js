import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A compact average such as "★ 4.8 (12)". Renders nothing when `rating` is null. */
export function Rating({ rating, reviewCount, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (rating == null) return null;

  const average = Number(rating).toFixed(1);
  const reviewNoun = reviewCount === 1 ? 'review' : 'reviews';
  const countLabel = reviewCount ? `, ${reviewCount} ${reviewNoun}` : '';
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${average} out of 5${countLabel}`}
      style={[styles.row, style]}
    >
      <Icon name="star" size={14} color={colors.star} />
      <Text variant="smallLabel">{average}</Text>
      {reviewCount > 0 && (
        <Text variant="small" tone="quiet">
          ({reviewCount})
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
