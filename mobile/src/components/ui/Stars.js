import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

function Star({ isFilled, size }) {
  const { colors } = useTheme();
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? colors.star : colors.outline}
    />
  );
}

/** Five read-only stars, `value` of them filled. */
export function Stars({ value, size = 14, style }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${value} out of 5 stars`} style={[styles.row, style]}>
      {STAR_VALUES.map((starValue) => (
        <Star key={starValue} isFilled={starValue <= Math.round(value)} size={size} />
      ))}
    </View>
  );
}

/** Five stars to choose from. `onChange` receives 1 to 5. */
export function StarsInput({ value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Rating" style={[styles.row, style]}>
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          aria-checked={starValue === value}
          aria-label={starValue === 1 ? '1 star' : `${starValue} stars`}
          onPress={() => onChange(starValue)}
          style={styles.target}
        >
          <Star isFilled={starValue <= value} size={36} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', gap: 2 },
  target: { padding: spacing.xs },
}));
