import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { useTheme } from '../../../theme/useTheme';

export function ProfileFigures({ profile: { rating, reviewCount, completedRentalCount } }) {
  const styles = useStyles();
  const hasRating = rating !== null;
  return (
    <View style={styles.container}>
      <View style={styles.figures}>
        <Figure
          value={hasRating ? rating.toFixed(1) : '–'}
          label={hasRating ? 'Rating' : 'No rating'}
          hasStar={hasRating}
        />
        <Figure value={reviewCount} label={reviewCount === 1 ? 'Review' : 'Reviews'} />
        <Figure
          value={completedRentalCount}
          label={completedRentalCount === 1 ? 'Past rental' : 'Past rentals'}
        />
      </View>
    </View>
  );
}

function Figure({ value, label, hasStar = false }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible style={styles.figure}>
      <View style={styles.value}>
        {hasStar && <Icon name="star" size={16} color={colors.star} />}
        <Text variant="subtitle">{value}</Text>
      </View>
      <Text variant="caption" tone="quiet" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  container: { padding: spacing.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  // No padding here: to break lines, Yoga resolves a percentage `minWidth` against the row's parent.
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '33%', alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
